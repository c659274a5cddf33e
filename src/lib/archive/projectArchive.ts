import { z } from 'zod';

import type { ZipEntry } from './zipDirectory';
import {
  MAX_ARCHIVE_BYTES,
  MAX_BODY_LENGTH,
  MAX_FIELD_LENGTH,
  MAX_MEDIA_COUNT,
} from '../../config/limits';
import { clipListSchema } from '../../types/clip';
import { mediaItemSchema, projectSchema } from '../../types/project';
import { CodedError } from '../errors';
import { sumBy } from '../math';

// The layout is described in docs/storage-format.md.

export const ARCHIVE_FORMAT_VERSION = 1;
export const ARCHIVE_EXTENSION = '.koeori';
export const ARCHIVE_MANIFEST_NAME = 'koeori.json';
export const PROJECT_DATA_NAME = 'project.json';
/** JSON entries are parsed in memory. */
const MAX_JSON_ENTRY_BYTES = 100_000_000;

const UNSAFE_ENTRY_NAME = /^\/|^[A-Za-z]:|\\|(^|\/)\.\.(\/|$)/;
const FINISHED_BOOK_ENTRY_NAME = /(^|\/)ncc\.html$|^mimetype$/i;
const PROJECT_FILE_NAME = /^projects\/\d+\/(clips|media)\/[\w-]+(\.[\w-]+)+$/;

export const archiveVersionSchema = z.object({ version: z.int() });

export const archiveManifestSchema = z.object({
  version: z.literal(ARCHIVE_FORMAT_VERSION),
  projectCount: z.int().positive(),
});

export const archivedProjectSchema = z.object({
  project: projectSchema.extend({
    title: z.string().min(1).max(MAX_FIELD_LENGTH),
    author: z.string().max(MAX_FIELD_LENGTH).nullable(),
    body: z.string().max(MAX_BODY_LENGTH),
  }),
  media: z.array(mediaItemSchema).max(MAX_MEDIA_COUNT),
  clips: clipListSchema,
});

export function getProjectEntryDirectory(projectIndex: number): string {
  return `projects/${projectIndex}`;
}

/** Refuses an archive from its directory alone. Returns the number of bytes that it unpacks to. */
export function validateArchiveEntries(entries: readonly ZipEntry[]): number {
  if (entries.some(({ name }) => UNSAFE_ENTRY_NAME.test(name)))
    throw new CodedError('import_unsafe_path');
  if (!entries.some(({ name }) => name === ARCHIVE_MANIFEST_NAME)) {
    const isFinishedBook = entries.some(({ name }) => FINISHED_BOOK_ENTRY_NAME.test(name));
    throw new CodedError(isFinishedBook ? 'import_finished_book' : 'import_not_archive');
  }
  const totalBytes = sumBy(entries, (entry) => entry.uncompressedBytes);
  const hasOversizedJson = entries.some(
    (entry) => entry.name.endsWith('.json') && entry.uncompressedBytes > MAX_JSON_ENTRY_BYTES,
  );
  if (totalBytes > MAX_ARCHIVE_BYTES || hasOversizedJson) throw new CodedError('import_too_large');
  return totalBytes;
}

/** Whether the entry is a take or a media file. Only these are unpacked. */
export function isProjectFileEntry(entry: ZipEntry): boolean {
  return PROJECT_FILE_NAME.test(entry.name);
}
