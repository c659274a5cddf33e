import { breakParagraph } from './lineBreaking';
import type { LineMetrics } from './lineMetrics';
import type { CellRange, ShapedText } from './shapeText';
import type { Direction, MediaItem } from '../../types/project';
import { findFirstIndex } from '../math';

// Lengths are in ems and along two axes, so that one layout serves both directions: `inline` runs
// along a line, and `block` from one line to the next.

const MAX_MEDIA_SHARE_OF_VIEWPORT = 0.7;

export interface PageOptions {
  readonly direction: Direction;
  readonly metrics: LineMetrics;
  readonly lineLength: number;
  readonly viewportBlockSize: number;
}

/** A line of text, or a media item, whose cell range is empty. */
export interface PageBlock extends CellRange {
  readonly blockOffset: number;
  readonly blockSize: number;
  readonly media: MediaItem | null;
}

export interface PageLayout extends PageOptions {
  readonly text: ShapedText;
  /** By cell: the glyph's advance, with letter spacing and any room added for a long reading. */
  readonly advances: Float64Array;
  readonly blocks: readonly PageBlock[];
}

/** Breaks the whole book into lines. Glyphs are positioned later, only for lines that are shown. */
export function layOutPage(
  text: ShapedText,
  media: readonly MediaItem[],
  options: PageOptions,
): PageLayout {
  const advances = computeAdvances(text, options);
  const blocks: PageBlock[] = [];
  let blockOffset = 0;

  function appendBlock(
    start: number,
    end: number,
    blockSize: number,
    item: MediaItem | null,
  ): void {
    blocks.push({ start, end, blockOffset, blockSize, media: item });
    blockOffset += blockSize;
  }

  for (const paragraph of text.paragraphs) {
    for (const item of media) {
      if (item.paragraphIndex !== paragraph.paragraphIndex) continue;
      appendBlock(paragraph.start, paragraph.start, getMediaBlockSize(item, options), item);
    }
    for (const line of breakParagraph(text, advances, paragraph, options.lineLength)) {
      appendBlock(line.start, line.end, options.metrics.pitch, null);
    }
  }
  return { ...options, text, advances, blocks };
}

/** The index of the line that holds `cell`. */
export function findBlockIndex({ blocks }: PageLayout, cell: number): number {
  return findFirstIndex(0, blocks.length - 1, (index) => blocks[index].end > cell);
}

function computeAdvances(
  { glyphs, rubyGroups }: ShapedText,
  { metrics, lineLength }: PageOptions,
): Float64Array {
  const { letterSpacing, rubySize } = metrics;
  const advances = new Float64Array(glyphs.length);
  for (let cell = 0; cell < glyphs.length; cell++)
    advances[cell] = glyphs[cell].advance + letterSpacing;

  for (const { start, end, reading } of rubyGroups) {
    let excessLength = reading.advance * rubySize;
    for (let cell = start; cell < end; cell++) excessLength -= advances[cell];
    if (excessLength <= 0) continue;
    // A glyph is centred in its cell, so equal shares make the end gaps half the inner ones.
    for (let cell = start; cell < end; cell++) {
      advances[cell] = Math.min(lineLength, advances[cell] + excessLength / (end - start));
    }
  }
  return advances;
}

/** A whole number of lines, so that the text after a picture stays on the same grid. */
function getMediaBlockSize(
  item: MediaItem,
  { direction, metrics, lineLength, viewportBlockSize }: PageOptions,
): number {
  const blockPerInline =
    direction === 'vertical' ? item.width / item.height : item.height / item.width;
  const size = Math.min(
    lineLength * blockPerInline,
    viewportBlockSize * MAX_MEDIA_SHARE_OF_VIEWPORT,
  );
  return Math.max(1, Math.round(size / metrics.pitch)) * metrics.pitch;
}
