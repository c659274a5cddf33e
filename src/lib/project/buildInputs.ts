import type { Clip } from '../../types/clip';
import {
  projectContentSchema,
  type MediaItem,
  type Project,
  type ProjectStatus,
  type ProjectSummary,
} from '../../types/project';
import type { Settings } from '../../types/settings';
import { getRenderKey } from '../clips/renderKey';

interface BuildInputs {
  readonly project: Project;
  readonly media: readonly MediaItem[];
  readonly goodClips: readonly (Clip | undefined)[];
}

/** The app settings that end up in a built book. */
export function getBuildSettingsKey(settings: Settings): string {
  return `${settings.smilLayout}:${settings.publisher}`;
}

/** Everything that a built book depends on, as the text that its fingerprint hashes. */
export function serializeBuildInputs(inputs: BuildInputs, settings: Settings): string {
  return JSON.stringify([
    projectContentSchema.parse(inputs.project),
    inputs.media.map((item) => [item.id, item.paragraphIndex, item.description]),
    inputs.goodClips.map((clip) => clip && getRenderKey(clip)),
    getBuildSettingsKey(settings),
  ]);
}

/** The stored status, lowered if a setting has changed since the book was built. */
export function getSummaryStatus(summary: ProjectSummary, settings: Settings): ProjectStatus {
  const isOutdated = summary.builtSettingsKey !== getBuildSettingsKey(settings);
  return summary.status === 'built' && isOutdated ? 'recorded' : summary.status;
}
