import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { toBoxStyle } from './pageAxes';
import { PAGE_MARGIN, usePage, type Page } from './PageContext';
import { PhraseMarker } from './PhraseMarker';
import { PieceGlyphs } from './PieceGlyphs';
import { MAX_LISTED_PHRASE_LENGTH } from '../../config/limits';
import { useStoreValue } from '../../hooks/useStore';
import { truncateText } from '../../lib/text/truncateText';
import type { LinePiece } from '../../lib/typeset/linePieces';
import { joinLabel, Touchable } from '../Touchable';

// In ems.
const HIGHLIGHT_PADDING = 0.12;
const HIGHLIGHT_RADIUS = 0.18;

const HIGHLIGHT_COLORS = {
  active: { edge: 'highlightEdge', fill: 'highlight' },
  selected: { edge: 'primary', fill: 'tint' },
  none: { edge: 'transparent', fill: 'transparent' },
} as const;

interface PieceProps {
  readonly piece: LinePiece;
}

/** Indents, word spaces and lines of bare punctuation. */
export function UnspokenPiece({ piece }: PieceProps): ReactElement {
  const page = usePage();
  return (
    <View style={positionPiece(page, piece)}>
      <PieceGlyphs
        piece={piece}
        layout={page.layout}
        em={page.em}
        color={page.foregroundPalette.text}
      />
    </View>
  );
}

/** Every piece of a phrase takes a press, but only the first is exposed to assistive technology. */
export function PhrasePiece({
  piece,
  phraseIndex,
}: PieceProps & { readonly phraseIndex: number }): ReactElement {
  const page = usePage();
  const status = useStoreValue(
    page.snapshot,
    (snapshot) => snapshot.phraseStatuses[phraseIndex] ?? 'missing',
  );
  // Constant during a reading, so that a tap neither renders the control nor changes its label.
  const isCurrent = useStoreValue(
    page.transport.cursor,
    (cursor) => page.isInteractive && cursor?.phraseIndex === phraseIndex,
  );
  const text = truncateText(page.phrases[phraseIndex].text, MAX_LISTED_PHRASE_LENGTH);
  const { isPhraseStart } = piece;

  return (
    <Touchable
      label={joinLabel(
        text,
        page.showsMarkers ? page.labels[`status_${status}`] : null,
        isCurrent ? page.labels.current : null,
      )}
      testID={`recording-${isPhraseStart ? 'phrase' : 'continuation'}-${phraseIndex}`}
      aria-hidden={!isPhraseStart}
      disabled={!page.isInteractive}
      accessibilityActions={
        page.isInteractive ? [{ name: 'openMenu', label: page.labels.menu }] : []
      }
      onAccessibilityAction={() => page.onOpenPhraseMenu(phraseIndex)}
      onPressIn={() => page.pressedPhraseIndex.setState(phraseIndex)}
      onPressOut={() => page.pressedPhraseIndex.setState(null)}
      onPress={() => page.onPressPhrase(phraseIndex)}
      style={[
        styles.phrase,
        positionPiece(page, piece),
        { outlineColor: page.foregroundPalette.primary },
      ]}
    >
      <HighlightedGlyphs piece={piece} />
      {isPhraseStart && page.showsMarkers && status !== 'missing' && (
        <PhraseMarker phraseIndex={phraseIndex} status={status} />
      )}
    </Touchable>
  );
}

function HighlightedGlyphs({ piece }: PieceProps): ReactElement {
  const page = usePage();
  const { phraseIndex } = piece;
  const cursorKind = useStoreValue(page.transport.cursor, (cursor) =>
    cursor?.phraseIndex === phraseIndex ? cursor.kind : null,
  );
  const isPressed = useStoreValue(page.pressedPhraseIndex, (index) => index === phraseIndex);
  const kind = cursorKind ?? (isPressed ? 'selected' : 'none');
  // During a reading every highlight stays mounted, so that a tap only changes colours.
  const hasHighlight = kind !== 'none' || !page.isInteractive;
  return (
    <>
      {hasHighlight && <Highlight piece={piece} kind={kind} />}
      <PieceGlyphs
        piece={piece}
        layout={page.layout}
        em={page.em}
        color={page.foregroundPalette[kind === 'active' ? 'highlightText' : 'text']}
      />
    </>
  );
}

function Highlight({
  piece,
  kind,
}: PieceProps & { readonly kind: keyof typeof HIGHLIGHT_COLORS }): ReactElement {
  const { axes, em, layout, foregroundPalette } = usePage();
  const { rubyStart, baseStart, rubySize } = layout.metrics;
  const blockOffset = Math.max(
    0,
    (rubySize > 0 && layout.text.rubyGroups.length > 0
      ? rubyStart
      : baseStart - HIGHLIGHT_PADDING) - HIGHLIGHT_PADDING,
  );
  const box = {
    inlineOffset: -HIGHLIGHT_PADDING / 2,
    inlineSize: piece.inlineSize + HIGHLIGHT_PADDING,
    blockOffset,
    blockSize: baseStart + 1 + 2 * HIGHLIGHT_PADDING - blockOffset,
  };
  return (
    <View
      testID={kind === 'active' ? `recording-highlight-${piece.phraseIndex}` : undefined}
      style={[
        toBoxStyle(axes, em, box),
        styles.highlight,
        {
          borderRadius: HIGHLIGHT_RADIUS * em,
          borderColor: foregroundPalette[HIGHLIGHT_COLORS[kind].edge],
          backgroundColor: foregroundPalette[HIGHLIGHT_COLORS[kind].fill],
        },
      ]}
    />
  );
}

function positionPiece(
  { axes, em, layout }: Page,
  { inlineOffset, inlineSize }: LinePiece,
): ViewStyle {
  return toBoxStyle(axes, em, {
    inlineOffset: inlineOffset + PAGE_MARGIN / em,
    inlineSize,
    blockOffset: 0,
    blockSize: layout.metrics.pitch,
  });
}

const styles = StyleSheet.create({
  // A phrase is as large as its text, and keeps its contrast while pressed or disabled.
  phrase: { minWidth: 0, minHeight: 0, opacity: 1, borderRadius: 4, outlineOffset: -1 },
  highlight: { borderWidth: 1 },
});
