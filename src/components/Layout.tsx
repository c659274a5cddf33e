import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { UiText } from './UiText';
import type { Palette } from '../config/colors';
import { RADIUS, SPACE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles(createStyles).card, style]} />;
}

/** With `wraps`, children that do not fit move to a new line, as they must with enlarged text. */
export function Row({
  wraps,
  style,
  ...props
}: ViewProps & { readonly wraps?: boolean }): ReactElement {
  const styles = useStyles(createStyles);
  return <View {...props} style={[styles.row, wraps && styles.wrapping, style]} />;
}

/** Takes the remaining space of its parent. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles(createStyles).fill, style]} />;
}

export function Section({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <UiText
        role="heading"
        variant="captionBold"
        color="textSecondary"
        style={styles.sectionTitle}
      >
        {title}
      </UiText>
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: SPACE.md,
      padding: SPACE.lg,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
      boxShadow: `0 1px 3px ${palette.shadow}`,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    wrapping: { flexWrap: 'wrap' },
    fill: { flex: 1 },
    section: { gap: SPACE.sm },
    sectionTitle: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
  });
