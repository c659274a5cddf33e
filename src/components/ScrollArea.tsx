import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, MAX_FORM_WIDTH, SPACE } from '../config/spacing';
import { useIsCovered } from '../context/LayerContext';

interface ScrollAreaProps extends PropsWithChildren {
  /** Set when the content has no control, so that a keyboard can still scroll it. */
  readonly isFocusable?: boolean;
  readonly ref?: Ref<ScrollView>;
  readonly contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling column of bounded width. A tap that no control handles closes the keyboard. */
export function ScrollArea({
  children,
  isFocusable,
  ref,
  contentStyle,
}: ScrollAreaProps): ReactElement {
  const isCovered = useIsCovered();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      tabIndex={isFocusable && !isCovered ? 0 : -1}
      contentContainerStyle={styles.container}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: GUTTER,
  },
});
