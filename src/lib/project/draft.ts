import { DEFAULT_COMFORT } from '../../config/defaults';
import {
  projectContentSchema,
  type Draft,
  type MediaItem,
  type Project,
  type ProjectContent,
} from '../../types/project';
import type { Settings } from '../../types/settings';
import { parseMarkup } from '../text/markup';
import { normalizeSingleLine, normalizeText } from '../text/normalizeText';
import { getPlainTitle, type BookSource } from '../text/parseBookText';

export function createEmptyDraft(projectId: string, settings: Settings): Draft {
  return {
    projectId,
    title: '',
    author: null,
    body: '',
    direction: settings.defaultDirection,
    splitOnSpace: settings.defaultSplitOnSpace,
    splitOnPeriod: settings.defaultSplitOnPeriod,
    language: null,
    media: [],
  };
}

export function createDraftOf(project: Project, media: readonly MediaItem[]): Draft {
  return { ...projectContentSchema.parse(project), projectId: project.id, media: [...media] };
}

export function findEmptyFields(draft: Draft): { title: boolean; body: boolean } {
  return {
    title: getPlainTitle(draft.title).trim() === '',
    body: listParagraphs(draft.body, 1).length === 0,
  };
}

/** The base text of the first non-blank lines, without parsing the rest of a long body. */
export function listParagraphs(body: string, maxCount: number): string[] {
  const paragraphs: string[] = [];
  for (const [rawLine] of body.matchAll(/.+/g)) {
    for (const line of normalizeText(rawLine).split('\n')) {
      const text = parseMarkup(line).baseText.trim();
      if (text !== '') paragraphs.push(text);
      if (paragraphs.length === maxCount) return paragraphs;
    }
  }
  return paragraphs;
}

export function hasSameText(left: BookSource, right: BookSource): boolean {
  return (
    left.title === right.title &&
    left.body === right.body &&
    left.splitOnSpace === right.splitOnSpace &&
    left.splitOnPeriod === right.splitOnPeriod
  );
}

export function isSameDraft(left: Draft, right: Draft): boolean {
  return (
    hasSameText(left, right) &&
    (left.author ?? '') === (right.author ?? '') &&
    left.direction === right.direction &&
    left.language === right.language &&
    JSON.stringify(left.media) === JSON.stringify(right.media)
  );
}

export function toProjectContent(draft: Draft): ProjectContent {
  return {
    ...projectContentSchema.parse(draft),
    title: normalizeSingleLine(draft.title),
    author: normalizeSingleLine(draft.author ?? '') || null,
  };
}

export function createProject(draft: Draft, fontSize: number, createdAt: string): Project {
  return {
    ...toProjectContent(draft),
    id: draft.projectId,
    fontSize,
    comfort: DEFAULT_COMFORT,
    createdAt,
    updatedAt: createdAt,
    textRevision: 0,
    status: 'draft',
    builtPath: null,
    builtAt: null,
    builtSettingsKey: null,
    phraseCount: 0,
    recordedCount: 0,
  };
}
