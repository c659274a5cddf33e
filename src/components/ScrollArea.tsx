import {
  createContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { GUTTER, MAX_FORM_WIDTH, SPACE } from '../config/spacing';
import { useIsCovered } from '../context/LayerContext';

/** A text field notes itself here while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

interface ScrollAreaProps extends PropsWithChildren {
  /** Set when the content has no control, so that a keyboard can still scroll it. */
  readonly isFocusable?: boolean;
  readonly ref?: RefObject<ScrollView | null>;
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
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const heightRef = useRef(0);

  /** The keyboard shrinks the area without scrolling it, which could leave the field behind it. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current && contentRef.current) {
      focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y, animated: false }),
      );
    }
    heightRef.current = layout.height;
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={handleLayout}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      tabIndex={isFocusable && !isCovered ? 0 : -1}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={focusedFieldRef}>{children}</FocusedFieldContext>
      </View>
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
