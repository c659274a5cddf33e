import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList } from 'react-native';

import { renderPageBlock } from './PageBlockView';
import type { PageBlock, PageLayout } from '../../lib/typeset/pageLayout';

// FlashList's default on phones. In a browser it would draw twice as many hidden rows.
const DRAW_DISTANCE = 250;

export interface BlockListHandle {
  scrollToBlock(index: number, animated: boolean): void;
}

export interface BlockListProps {
  readonly ref: Ref<BlockListHandle>;
  readonly layout: PageLayout;
  readonly em: number;
  readonly initialIndex: number;
  readonly tabIndex: 0 | -1;
  /** Reports, in ems, the layout's offset at the start of the viewport and the viewport's size. */
  readonly onScroll: (blockOffset: number, viewportBlockSize: number) => void;
}

export function RowList({
  ref,
  layout,
  em,
  initialIndex,
  tabIndex,
  onScroll,
}: BlockListProps): ReactElement {
  const listRef = useRef<FlashListRef<PageBlock>>(null);

  /** FlashList estimates the rows that it has not drawn, so its offsets drift from the layout's. */
  function measureDrift(): number {
    const index = Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0);
    return (listRef.current?.getLayout(index)?.y ?? 0) - layout.blocks[index].blockOffset * em;
  }

  useImperativeHandle(ref, () => ({
    scrollToBlock: (index, animated) => {
      // An animated target is near, and so measured. scrollToIndex renders five times to find one.
      if (animated)
        listRef.current?.scrollToOffset({
          offset: layout.blocks[index].blockOffset * em + measureDrift(),
          animated,
        });
      else void listRef.current?.scrollToIndex({ index, animated });
    },
  }));

  return (
    <FlashList
      ref={listRef}
      testID="recording-page"
      data={layout.blocks}
      renderItem={renderPageBlock}
      keyExtractor={getBlockKey}
      getItemType={getBlockType}
      initialScrollIndex={initialIndex || undefined}
      drawDistance={DRAW_DISTANCE}
      // The default is two rows per pass, with a synchronous layout after each pass.
      overrideProps={{ initialDrawBatchSize: countVisibleLines(layout) }}
      tabIndex={tabIndex}
      onScroll={({ nativeEvent }) =>
        onScroll(
          (nativeEvent.contentOffset.y - measureDrift()) / em,
          nativeEvent.layoutMeasurement.height / em,
        )
      }
    />
  );
}

/** A FlatList, because FlashList cannot run from right to left and still scroll exactly. */
export function ColumnList({
  ref,
  layout,
  em,
  initialIndex,
  tabIndex,
  onScroll,
}: BlockListProps): ReactElement {
  const listRef = useRef<FlatList<PageBlock>>(null);
  const { blocks } = layout;
  // While it has an initial index, the list can take offset 0 for "not scrolled yet" and draw nothing.
  const [pendingIndex, setPendingIndex] = useState(initialIndex);
  useImperativeHandle(ref, () => ({
    scrollToBlock: (index, animated) => listRef.current?.scrollToIndex({ index, animated }),
  }));

  return (
    <FlatList
      ref={listRef}
      testID="recording-page"
      horizontal
      inverted
      data={blocks}
      renderItem={renderPageBlock}
      keyExtractor={getBlockKey}
      getItemLayout={(_, index) => ({
        index,
        offset: blocks[index].blockOffset * em,
        length: blocks[index].blockSize * em,
      })}
      initialScrollIndex={pendingIndex}
      initialNumToRender={countVisibleLines(layout)}
      maxToRenderPerBatch={4}
      windowSize={3}
      // Clipping ignores transforms, so it would hide the wrong columns of an inverted list.
      removeClippedSubviews={false}
      scrollEventThrottle={16}
      tabIndex={tabIndex}
      onScroll={({ nativeEvent }) => {
        setPendingIndex(0);
        onScroll(nativeEvent.contentOffset.x / em, nativeEvent.layoutMeasurement.width / em);
      }}
    />
  );
}

function countVisibleLines({ viewportBlockSize, metrics }: PageLayout): number {
  return Math.ceil(viewportBlockSize / metrics.pitch);
}

function getBlockKey(_block: PageBlock, index: number): string {
  return String(index);
}

/** FlashList estimates sizes per type, and every line has the same size. */
function getBlockType(block: PageBlock): string {
  return block.media?.id ?? 'line';
}
