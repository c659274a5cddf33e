import { memo, useEffect, useRef, useState, type ReactElement } from 'react';

import { ColumnList, RowList, type BlockListHandle } from './BlockLists';
import { useReduceMotion } from '../../context/AppearanceContext';
import { useIsCovered } from '../../context/LayerContext';
import { findScrollTarget, type ReadingPosition } from '../../lib/typeset/autoScroll';
import type { PageLayout } from '../../lib/typeset/pageLayout';
import type { Transport } from '../../services/recording/transport';

interface PageScrollerProps {
  readonly layout: PageLayout;
  readonly em: number;
  readonly cursor: Transport['cursor'];
  readonly position: ReadingPosition;
  /** Set while no phrase can take the focus, so that a keyboard can still scroll the page. */
  readonly isFocusable: boolean;
}

/** The virtualised lines of one layout, scrolled to follow the cursor. Remount it for a new layout. */
export const PageScroller = memo(function PageScroller({
  layout,
  em,
  cursor,
  position,
  isFocusable,
}: PageScrollerProps): ReactElement {
  const isCovered = useIsCovered();
  const reducesMotion = useReduceMotion();
  const [initialIndex] = useState(() =>
    position.findInitialBlock(layout, cursor.getState()?.phraseIndex),
  );
  const listRef = useRef<BlockListHandle>(null);
  const scrollOffsetRef = useRef(layout.blocks[initialIndex].blockOffset);
  const BlockList = layout.direction === 'vertical' ? ColumnList : RowList;

  useEffect(() => {
    let frame = 0;
    const unsubscribe = cursor.subscribe(() => {
      const phraseIndex = cursor.getState()?.phraseIndex;
      const index =
        phraseIndex === undefined
          ? null
          : findScrollTarget(layout, phraseIndex, scrollOffsetRef.current);
      if (index === null) return;
      const { blockOffset } = layout.blocks[index];
      const isNear = Math.abs(blockOffset - scrollOffsetRef.current) <= layout.viewportBlockSize;
      // Recorded at once in case a new layout comes first. The scroll waits for the highlight's frame.
      position.recordScroll(layout, blockOffset);
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() =>
        listRef.current?.scrollToBlock(index, isNear && !reducesMotion),
      );
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, [cursor, layout, position, reducesMotion]);

  return (
    <BlockList
      ref={listRef}
      layout={layout}
      em={em}
      initialIndex={initialIndex}
      tabIndex={isFocusable && !isCovered ? 0 : -1}
      onScroll={(blockOffset, viewportBlockSize) => {
        // A resize scrolls the old list just before a new layout replaces it.
        if (Math.abs(viewportBlockSize - layout.viewportBlockSize) > layout.metrics.pitch) return;
        scrollOffsetRef.current = blockOffset;
        position.recordScroll(layout, blockOffset);
      }}
    />
  );
});
