import { z } from 'zod';

import { ClipJournal } from './clipJournal';
import type { ProjectContext } from './openProject';
import { readSidecars } from './takeFiles';
import type { ProjectData } from './types';
import { isGoodClip } from '../../lib/clips/clipIndex';
import { createEmptyDraft, createProject } from '../../lib/project/draft';
import type { Clip } from '../../types/clip';
import { directionSchema } from '../../types/project';

// Each field that is still valid is kept, whatever happened to the others.
const salvagedFieldsSchema = z.object({
  title: z.string().catch(''),
  author: z.string().nullable().catch(null),
  direction: directionSchema.catch('horizontal'),
  splitOnSpace: z.boolean().catch(false),
  splitOnPeriod: z.boolean().catch(false),
});

export function salvageFields(summary: unknown): z.infer<typeof salvagedFieldsSchema> {
  return salvagedFieldsSchema.safeParse(summary).data ?? salvagedFieldsSchema.parse({});
}

/** Reads what is left of a damaged project. A lost body is rebuilt from the words of its takes. */
export async function readSalvageableData(
  { device, records, settings }: ProjectContext,
  projectId: string,
  fallbackTitle: string,
): Promise<ProjectData> {
  const partialProject = await records.readPartialRecord(projectId);
  const list = await new ClipJournal(device.keyValueStore, projectId).readList().catch(() => null);
  const clips = list?.clips ?? (await readSidecars(device.files, projectId));
  const fields = salvageFields(partialProject.summary);
  const titleClip = clips.find((clip) => clip.phraseIndex === 0);
  const draft = {
    ...createEmptyDraft(projectId, settings.getState()),
    ...fields,
    title: fields.title || titleClip?.phraseExcerpt || fallbackTitle,
    body: partialProject.body ?? joinClipTexts(clips),
  };
  const project = createProject(
    draft,
    settings.getState().defaultFontSize,
    new Date().toISOString(),
  );
  return { project, media: partialProject.media, clips };
}

function joinClipTexts(clips: readonly Clip[]): string {
  return clips
    .filter((clip) => clip.phraseIndex > 0 && isGoodClip(clip))
    .sort((left, right) => left.phraseIndex - right.phraseIndex)
    .map((clip) => clip.phraseExcerpt)
    .join('\n');
}
