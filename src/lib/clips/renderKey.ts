import type { TakeAudio } from '../../types/clip';

/** Identifies the edited sound of a take. It starts with `<takeId>.` and is safe in a file name. */
export function getRenderKey(take: TakeAudio): string {
  const gainCentibels = Math.round(take.gainDb * 10);
  return `${take.takeId}.${take.trimStartSample}_${take.trimEndSample}_${gainCentibels}`;
}
