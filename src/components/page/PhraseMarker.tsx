import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toBoxStyle } from './pageAxes';
import { usePage } from './PageContext';
import { RADIUS } from '../../config/spacing';
import type { PhraseStatus } from '../../types/clip';

const MARKER_SIZE = 0.3;
const MARKER_GAP = 0.13;

// Shapes differ as well as colours: a filled marker has a good clip, and a diamond needs a check.
const MARKERS = {
  recorded: { color: 'done', isFilled: true, isDiamond: false },
  flagged: { color: 'danger', isFilled: true, isDiamond: true },
  silent: { color: 'danger', isFilled: false, isDiamond: true },
  stale: { color: 'warningText', isFilled: false, isDiamond: false },
} as const;

interface PhraseMarkerProps {
  readonly phraseIndex: number;
  readonly status: Exclude<PhraseStatus, 'missing'>;
}

export function PhraseMarker({ phraseIndex, status }: PhraseMarkerProps): ReactElement {
  const { axes, em, layout, foregroundPalette } = usePage();
  const { color, isFilled, isDiamond } = MARKERS[status];
  const box = {
    inlineOffset: MARKER_GAP,
    inlineSize: MARKER_SIZE,
    blockOffset: layout.metrics.baseStart + 1 + MARKER_GAP,
    blockSize: MARKER_SIZE,
  };
  return (
    <View
      testID={`recording-${isFilled ? 'dot' : status}-${phraseIndex}`}
      style={[
        toBoxStyle(axes, em, box),
        isDiamond ? styles.diamond : styles.circle,
        {
          borderColor: foregroundPalette[color],
          backgroundColor: foregroundPalette[isFilled ? color : 'transparent'],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  circle: { borderWidth: 1.5, borderRadius: RADIUS.pill },
  diamond: { borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
