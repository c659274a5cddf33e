import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { Page } from './PageContext';
import { FONT_FAMILIES } from '../../config/typography';
import type { VerticalForm } from '../../lib/typeset/glyphs';
import type { GlyphRun, LinePiece } from '../../lib/typeset/linePieces';

// Each text view is larger than its glyphs and centred on them, so it can neither wrap nor clip.
const SPARE_WIDTH = 1;
const SINGLE_LINE_HEIGHT = 1.4;
// Android rounds font sizes and line heights up to whole pixels; this keeps exact values exact.
const ROUNDING_GUARD = 0.001;

/** Towards the top right, in ems, as measured from BIZ UDGothic's own vertical glyphs. */
const CORNER_SHIFTS: Partial<Record<VerticalForm, number>> = { stop: 0.61, smallKana: 0.1 };
const ROTATIONS: Partial<Record<VerticalForm, TextStyle>> = {
  rotated: { transform: [{ rotate: '90deg' }] },
  mirrored: { transform: [{ rotate: '90deg' }, { scaleY: -1 }] },
};

interface PieceGlyphsProps extends Pick<Page, 'layout' | 'em'> {
  readonly piece: LinePiece;
  readonly color: string;
}

/** Most of a page's views. They read no context, so that starting a reading does not render them. */
export const PieceGlyphs = memo(function PieceGlyphs(props: PieceGlyphsProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glyphs]}>
      {props.piece.runs.map((run, index) => !run.glyphs[0].isSpace && renderRun(props, run, index))}
    </View>
  );
});

function renderRun(props: PieceGlyphsProps, run: GlyphRun, key: number): ReactElement {
  const { font, verticalForm } = run.glyphs[0];
  const form = props.layout.direction === 'vertical' ? verticalForm : null;
  const isStacked = form === 'upright' && run.glyphs.length > 1;
  const isBold = props.piece.phraseIndex === 0 && run.layer === 'base';
  const fontFamily =
    FONT_FAMILIES[font === 'latin' ? 'latin' : 'japanese'][isBold ? 'bold' : 'regular'];
  return (
    <Text
      key={key}
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.run,
        { color: props.color, fontFamily, ...positionRun(props, run, form, isStacked) },
        form && ROTATIONS[form],
      ]}
    >
      {run.glyphs.map((glyph) => glyph.text).join(isStacked ? '\n' : '')}
    </Text>
  );
}

function positionRun(
  { layout: { metrics }, em }: PieceGlyphsProps,
  run: GlyphRun,
  form: VerticalForm | null,
  isStacked: boolean,
): TextStyle {
  const { size } = run;
  const inlineCenter = run.inlineOffset + run.inlineSize / 2;
  const blockCenter =
    run.layer === 'base'
      ? metrics.baseStart + 0.5
      : metrics.rubyStart + metrics.rubySize - size / 2;
  const shift = size * ((form && CORNER_SHIFTS[form]) ?? 0);
  const centerX = form ? metrics.pitch - blockCenter + shift : inlineCenter;
  const centerY = form ? inlineCenter - shift : blockCenter;
  const width = (isStacked ? size : run.inlineSize) + size * SPARE_WIDTH;
  const lineHeight = isStacked ? size : size * SINGLE_LINE_HEIGHT;
  const height = isStacked ? run.inlineSize : lineHeight;
  return {
    left: (centerX - width / 2) * em,
    top: (centerY - height / 2) * em,
    width: width * em,
    fontSize: size * em - ROUNDING_GUARD,
    lineHeight: lineHeight * em - ROUNDING_GUARD,
  };
}

const styles = StyleSheet.create({
  glyphs: { pointerEvents: 'none' },
  run: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
});
