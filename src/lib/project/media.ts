import { MAX_MEDIA_COUNT, MAX_MEDIA_PARAGRAPH_INDEX, MAX_VIDEO_COUNT } from '../../config/limits';
import type { MediaItem } from '../../types/project';
import { clamp } from '../math';

/** Empty when the picker is blocked. */
export function getAllowedMediaKinds(media: readonly MediaItem[]): MediaItem['kind'][] {
  if (media.length >= MAX_MEDIA_COUNT) return [];
  const videoCount = media.filter((item) => item.kind === 'video').length;
  return videoCount < MAX_VIDEO_COUNT ? ['image', 'video'] : ['image'];
}

export function getLastMediaParagraph(paragraphCount: number): number {
  return clamp(paragraphCount, 1, MAX_MEDIA_PARAGRAPH_INDEX);
}

/** Sorts items into reading order. An item past the end of the text moves to its last paragraph. */
export function arrangeMedia(media: readonly MediaItem[], paragraphCount: number): MediaItem[] {
  const lastParagraph = getLastMediaParagraph(paragraphCount);
  return [...media]
    .sort((left, right) => left.paragraphIndex - right.paragraphIndex || left.order - right.order)
    .map((item, order) => ({
      ...item,
      order,
      paragraphIndex: Math.min(item.paragraphIndex, lastParagraph),
    }));
}

/** Exchanges two items, each taking the other's position in the list and in the book. */
export function swapMedia(
  media: readonly MediaItem[],
  firstIndex: number,
  secondIndex: number,
): MediaItem[] {
  return media.map((item, index) => {
    if (index !== firstIndex && index !== secondIndex) return item;
    const other = media[index === firstIndex ? secondIndex : firstIndex];
    return { ...other, paragraphIndex: item.paragraphIndex, order: item.order };
  });
}

export type MediaPaths = Pick<MediaItem, 'localPath' | 'posterPath'>;

export function listMediaPaths(item: MediaPaths): string[] {
  return item.posterPath ? [item.localPath, item.posterPath] : [item.localPath];
}
