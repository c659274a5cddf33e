import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../config/colors';
import { GUTTER, MAX_FORM_WIDTH, SPACE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';

export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.card,
    },
    content: {
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      paddingHorizontal: GUTTER,
      paddingVertical: SPACE.sm,
    },
  });
