import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhrasePiece, UnspokenPiece } from './LinePieceView';
import { PAGE_MARGIN, usePage } from './PageContext';
import { PageMedia } from './PageMedia';
import { SPACE } from '../../config/spacing';
import { useStoreValue } from '../../hooks/useStore';
import { layOutLine } from '../../lib/typeset/linePieces';
import type { PageBlock } from '../../lib/typeset/pageLayout';

const PageBlockView = memo(function PageBlockView({
  block,
}: {
  readonly block: PageBlock;
}): ReactElement {
  const { layout, axes, em, focusView, transport } = usePage();
  const pieces = useMemo(() => layOutLine(layout, block), [layout, block]);
  const isDimmed = useStoreValue(transport.cursor, (cursor) => {
    const phrase = focusView && cursor ? layout.text.phrases[cursor.phraseIndex] : undefined;
    return phrase !== undefined && (phrase.end <= block.start || phrase.start >= block.end);
  });
  const size = {
    [axes.inlineSize]: layout.lineLength * em + 2 * PAGE_MARGIN,
    [axes.blockSize]: block.blockSize * em,
  };

  return (
    <View style={[size, block.media && styles.media, isDimmed && styles.dimmed]}>
      {block.media && <PageMedia key={block.media.id} item={block.media} />}
      {pieces.map((piece, index) =>
        piece.phraseIndex === null ? (
          <UnspokenPiece key={index} piece={piece} />
        ) : (
          <PhrasePiece key={index} piece={piece} phraseIndex={piece.phraseIndex} />
        ),
      )}
    </View>
  );
});

export function renderPageBlock({ item }: { readonly item: PageBlock }): ReactElement {
  return <PageBlockView block={item} />;
}

const styles = StyleSheet.create({ media: { padding: SPACE.sm }, dimmed: { opacity: 0.25 } });
