import type { ClipIndex } from '../../lib/clips/clipIndex';
import type { Clip, TakeAudio } from '../../types/clip';
import type { MediaItem, Project } from '../../types/project';
import type { BookText } from '../../types/text';
import type { DeviceServices } from '../device';

export type StorageDevice = Pick<DeviceServices, 'keyValueStore' | 'files' | 'crypto'>;

export interface ProjectData {
  readonly project: Project;
  /** In reading order. */
  readonly media: readonly MediaItem[];
  /** Every clip, stale and silent ones included. */
  readonly clips: readonly Clip[];
}

export interface ProjectSnapshot extends ProjectData, ClipIndex {
  /** Keeps its identity until the text or the split options change. */
  readonly text: BookText;
}

export interface PhraseAudio {
  readonly phraseIndex: number;
  readonly audio: TakeAudio;
}
