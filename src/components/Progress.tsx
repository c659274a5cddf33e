import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '../config/colors';
import { RADIUS } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';

// Both are decorative: the figure that they show always stands beside them as text.

interface ProgressProps {
  /** 0–1. */
  readonly fraction: number;
  readonly color?: ColorToken;
  readonly trackColor?: ColorToken;
  readonly thickness?: number;
}

export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'border',
  thickness = 4,
}: ProgressProps): ReactElement {
  const palette = usePalette();
  // A transform and not a width, so that the level meter causes no layout ten times a second.
  const transform = [{ translateX: `${(fraction - 1) * 100}%` as const }];
  return (
    <View style={[styles.track, { backgroundColor: palette[trackColor] }]}>
      <View
        style={[styles.bar, { height: thickness, backgroundColor: palette[color], transform }]}
      />
    </View>
  );
}

export function ProgressRing({
  fraction,
  color = 'primary',
  trackColor = 'border',
  thickness = 4,
  size,
  children,
}: PropsWithChildren<ProgressProps & { readonly size: number }>): ReactElement {
  const palette = usePalette();
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={palette[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { borderRadius: RADIUS.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
