import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Palette } from '../../config/colors';
import { RADIUS } from '../../config/spacing';
import { usePalette, useStyles } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { translateError } from '../../lib/errors';
import { sumBy } from '../../lib/math';
import { readWaveform } from '../../services/audio/takeEditing';
import type { Clip } from '../../types/clip';
import { Banner } from '../Banner';

// The drawing is one unit wide per bar.
const BAR_COUNT = 120;
const HEIGHT = 96;
const EDGE_WIDTH = 0.6;

interface WaveformProps {
  /** Drawn end to end. The array must be memoised. */
  readonly clips: readonly Clip[];
  readonly startSample: number;
  readonly endSample: number;
}

/** Shows masters with the range between two samples highlighted. */
export function Waveform({ clips, startSample, endSample }: WaveformProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { value: peaks = [], error } = useAsyncValue(
    useCallback(() => readWaveform(files, clips, BAR_COUNT), [files, clips]),
  );
  if (error)
    return (
      <Banner tone="error" testID="waveform-error" message={translateError(error, t).message} />
    );

  const barsPerSample = BAR_COUNT / sumBy(clips, (clip) => clip.sampleCount);
  const start = startSample * barsPerSample;
  const end = endSample * barsPerSample;
  const bars = peaks.map((peak, index) => {
    const height = Math.max(1, peak * HEIGHT * 0.9);
    return `M${index + 0.5} ${(HEIGHT - height) / 2}v${height}`;
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('waveform.image')}
      testID="waveform-image"
      style={styles.frame}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${BAR_COUNT} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Rect x={start} width={end - start} height={HEIGHT} fill={palette.tint} />
        {bars.length > 0 && <Path d={bars.join('')} stroke={palette.onTint} strokeWidth={0.6} />}
        <Rect x={start} width={EDGE_WIDTH} height={HEIGHT} fill={palette.text} />
        <Rect x={end - EDGE_WIDTH} width={EDGE_WIDTH} height={HEIGHT} fill={palette.text} />
      </Svg>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { borderRadius: RADIUS.sm, overflow: 'hidden', backgroundColor: palette.track },
  });
