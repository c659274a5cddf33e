import { prepareBook } from './bookSource';
import { ignoreError } from '../../lib/async';
import { EPUB_MIME_TYPE, listEpubFiles } from '../../lib/epub/epubFiles';
import { CancellationError, CodedError } from '../../lib/errors';
import {
  getBookDirectory,
  getBuildManifestPath,
  getDaisyDirectory,
  getDaisyZipPath,
} from '../../lib/paths';
import { toSafeFileName, toUniqueFileName } from '../../lib/text/safeFileName';
import type { AppServices } from '../appServices';
import { readFileChunks } from '../archives/fileChunks';
import { writeZip } from '../archives/zipWriter';
import type { FileStore } from '../device/storage';
import type { ExternalDirectory } from '../device/transfer';
import { createExportFile, type ShareableFile } from '../exportFile';
import { createCheckpoint, type TaskControl } from '../progress';
import { readBuildManifest } from '../projects/buildStatus';
import type { OpenProject } from '../projects/openProject';
import { assertFreeSpace } from '../storage/freeSpace';

export type BookFormat = 'zip' | 'directory' | 'epub' | 'mp3';

/** Sizes in bytes. The EPUB is not written until it is chosen; it holds the directory's files. */
export async function measureBookFormats(
  files: FileStore,
  project: OpenProject,
): Promise<Record<BookFormat, number>> {
  const zip = await getDaisyZip(files, project);
  const directoryBytes =
    (await files.getSize(getDaisyDirectory(getBookDirectory(project.id)))) ?? 0;
  return {
    zip: (await files.getSize(zip.path)) ?? 0,
    directory: directoryBytes,
    epub: directoryBytes,
    mp3: (await readBuildManifest(files, project.id))?.audioBytes ?? 0,
  };
}

/** The built zip. Rejects unless it exists and was made from the project as it is now. */
export async function getDaisyZip(files: FileStore, project: OpenProject): Promise<ShareableFile> {
  const bookDirectory = getBookDirectory(project.id);
  const path = getDaisyZipPath(bookDirectory, getTitle(project));
  // Without its manifest the book counts as not built, which brings Create back.
  if ((await files.getSize(path)) === null)
    await files.removePath(getBuildManifestPath(bookDirectory));
  await project.refreshStatus();
  if (project.snapshot.getState().project.status !== 'built') throw new CodedError('book_outdated');
  return { path, mimeType: 'application/zip' };
}

export async function exportEpub(
  services: AppServices,
  project: OpenProject,
  control: TaskControl,
): Promise<ShareableFile> {
  const { files } = services.device;
  const path = await createExportFile(
    files,
    `${toSafeFileName(getTitle(project))}.epub`,
    async (epubPath) => {
      const { book } = await prepareBook(services, project.snapshot.getState(), control);
      await writeZip(files, epubPath, listEpubFiles(book), control);
    },
  );
  return { path, mimeType: EPUB_MIME_TYPE };
}

/** The cached MP3s have one format and no tags, so joining their bytes gives a valid stream. */
export async function exportMp3(
  services: AppServices,
  project: OpenProject,
  control: TaskControl,
): Promise<ShareableFile> {
  const { files } = services.device;
  const checkpoint = createCheckpoint(control.signal);
  const path = await createExportFile(
    files,
    `${toSafeFileName(getTitle(project))}.mp3`,
    async (mp3Path) => {
      const { book, audioBytes } = await prepareBook(
        services,
        project.snapshot.getState(),
        control,
      );
      await assertFreeSpace(files, audioBytes);
      for (const [index, clip] of book.audio.entries()) {
        await readFileChunks(files, clip.path, { offset: 0, byteCount: clip.byteCount }, (chunk) =>
          files.appendBytes(mp3Path, chunk),
        );
        control.onProgress({ step: 'writing', completed: index + 1, total: book.audio.length });
        await checkpoint();
      }
    },
  );
  return { path, mimeType: 'audio/mpeg' };
}

/** Copies the built book into a new directory under `parent`, and returns that directory's name. */
export async function exportDaisyDirectory(
  files: FileStore,
  project: OpenProject,
  parent: ExternalDirectory,
  control: TaskControl,
): Promise<string> {
  await getDaisyZip(files, project);
  const sourceDirectory = getDaisyDirectory(getBookDirectory(project.id));
  const checkpoint = createCheckpoint(control.signal);
  let target: ExternalDirectory | undefined;
  try {
    const fileNames = await files.listNames(sourceDirectory);
    const name = toUniqueFileName(toSafeFileName(getTitle(project)), await parent.listNames());
    target = await parent.createDirectory(name);
    for (const [index, fileName] of fileNames.entries()) {
      await checkpoint();
      await target.copyFileFrom(`${sourceDirectory}/${fileName}`);
      control.onProgress({ step: 'writing', completed: index + 1, total: fileNames.length });
    }
    return name;
  } catch (error) {
    await target?.removeDirectory().catch(ignoreError);
    throw error instanceof CancellationError
      ? error
      : new CodedError('directory_export_failed', {}, { cause: error });
  }
}

function getTitle(project: OpenProject): string {
  return project.snapshot.getState().text.phrases[0].text;
}
