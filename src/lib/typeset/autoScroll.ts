import { findBlockIndex, type PageLayout } from './pageLayout';
import { findFirstIndex } from '../math';

// In ems. A line that is cut off by less than this has lost only blank space.
const VISIBILITY_TOLERANCE = 0.1;

/** The first block that starts at or after `blockOffset`. */
function findBlockAtOffset({ blocks }: PageLayout, blockOffset: number): number {
  return findFirstIndex(
    0,
    blocks.length - 1,
    (index) => blocks[index].blockOffset >= blockOffset - VISIBILITY_TOLERANCE,
  );
}

/** The first block in view when the page is scrolled to its end. */
function findLastScrollableBlock(layout: PageLayout): number {
  const { blockOffset, blockSize } = layout.blocks[layout.blocks.length - 1];
  return findBlockAtOffset(layout, blockOffset + blockSize - layout.viewportBlockSize);
}

/**
 * The block to bring to the start of the viewport, or null if the whole phrase and the start of
 * the next are in view already. Moving as far as possible is what makes the page move seldom.
 */
export function findScrollTarget(
  layout: PageLayout,
  phraseIndex: number,
  scrollOffset: number,
): number | null {
  const phrase = layout.text.phrases[phraseIndex];
  const lastNeededCell = layout.text.phrases.at(phraseIndex + 1)?.start ?? phrase.end - 1;
  const firstIndex = findBlockIndex(layout, phrase.start);
  const lastBlock = layout.blocks[findBlockIndex(layout, lastNeededCell)];
  const viewportEnd = scrollOffset + layout.viewportBlockSize + VISIBILITY_TOLERANCE;
  const isInView =
    firstIndex >= findBlockAtOffset(layout, scrollOffset) &&
    lastBlock.blockOffset + lastBlock.blockSize <= viewportEnd;
  return isInView ? null : firstIndex;
}

/** Remembers the reader's position as a cell, which outlives a change of size or window. */
export class ReadingPosition {
  private firstVisibleCell = 0;
  private lastVisibleCell = Infinity;

  recordScroll(layout: PageLayout, scrollOffset: number): void {
    const firstIndex = findBlockAtOffset(layout, scrollOffset);
    // Where the page merely opened at the remembered cell, snapping to the start of its line would
    // creep backwards with every new layout.
    const openingIndex = Math.min(
      findBlockIndex(layout, this.firstVisibleCell),
      findLastScrollableBlock(layout),
    );
    if (firstIndex !== openingIndex) this.firstVisibleCell = layout.blocks[firstIndex].start;
    this.lastVisibleCell =
      layout.blocks[findBlockAtOffset(layout, scrollOffset + layout.viewportBlockSize)].start;
  }

  /** Where a new layout opens: where the old one was, unless that hides a phrase that was in view. */
  findInitialBlock(layout: PageLayout, currentPhraseIndex: number | undefined): number {
    const { blocks, text } = layout;
    let index = findBlockIndex(layout, this.firstVisibleCell);
    if (currentPhraseIndex !== undefined && currentPhraseIndex < text.phrases.length) {
      const { start, end } = text.phrases[currentPhraseIndex];
      const wasInView = end > this.firstVisibleCell && start <= this.lastVisibleCell;
      if (wasInView)
        index = findScrollTarget(layout, currentPhraseIndex, blocks[index].blockOffset) ?? index;
    }
    return Math.min(index, findLastScrollableBlock(layout));
  }
}
