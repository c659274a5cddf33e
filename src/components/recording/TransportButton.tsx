import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { ColorToken } from '../../config/colors';
import { RADIUS, SPACE } from '../../config/spacing';
import { usePalette } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useInitialFocus } from '../../hooks/useInitialFocus';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { UiText } from '../UiText';

// A press event this soon after a touch ended belongs to that touch.
const TOUCH_RELEASE_WINDOW_MS = 400;

const COLORS = {
  danger: { fill: 'danger', text: 'onDanger' },
  primary: { fill: 'primary', text: 'onPrimary' },
  tint: { fill: 'tint', text: 'onTint' },
  calm: { fill: 'successFill', text: 'successText' },
} satisfies Record<string, Record<'fill' | 'text', ColorToken>>;

const SIZES = {
  side: { iconSize: 22, textVariant: 'badge' },
  main: { iconSize: 26, textVariant: 'bodyBold' },
  reader: { iconSize: 56, textVariant: 'title' },
} as const;

interface TransportButtonProps {
  readonly onPress: (timeMs: number) => void;
  readonly onFocusChange?: (isFocused: boolean) => void;
  readonly label: string;
  /** Stays the same throughout a reading: a screen reader would speak a change into the microphone. */
  readonly spokenLabel?: string;
  readonly testID: string;
  readonly icon: IconName;
  readonly color: keyof typeof COLORS;
  /** A `main` or `reader` button takes the focus when it appears. */
  readonly size: keyof typeof SIZES;
  readonly disabled?: boolean;
}

/** Acts when the finger lands, with the touch's own time. A switch or screen reader acts on press. */
export function TransportButton({
  label,
  spokenLabel,
  testID,
  icon,
  color,
  size,
  disabled,
  onPress,
  onFocusChange,
}: TransportButtonProps): ReactElement {
  const { clock } = useServices().device;
  const palette = usePalette();
  const ref = useInitialFocus(size !== 'side');
  /** Infinite while a finger is down. */
  const touchEndMsRef = useRef(-Infinity);
  const { fill, text } = COLORS[color];

  // A button that its own press disables may never see that touch end.
  useEffect(() => {
    touchEndMsRef.current = -Infinity;
  }, [disabled]);

  function handleTouchStart(event: GestureResponderEvent): boolean {
    if (!disabled) {
      touchEndMsRef.current = Infinity;
      onPress(clock.convertTouchTime(event.nativeEvent.timestamp));
    }
    // The button still becomes the responder, and so shows that it is pressed.
    return false;
  }

  function handlePressOut(): void {
    touchEndMsRef.current = Math.min(touchEndMsRef.current, clock.getTimeMs());
  }

  function handlePress(): void {
    const timeMs = clock.getTimeMs();
    if (timeMs - touchEndMsRef.current > TOUCH_RELEASE_WINDOW_MS) onPress(timeMs);
  }

  return (
    <View
      onStartShouldSetResponderCapture={handleTouchStart}
      style={size !== 'side' && styles.growing}
    >
      <Touchable
        ref={ref}
        label={spokenLabel ?? label}
        testID={testID}
        disabled={disabled}
        onPress={handlePress}
        onPressOut={handlePressOut}
        onFocusChange={onFocusChange}
        style={[styles.button, styles[size], { backgroundColor: palette[fill] }]}
      >
        <Icon name={icon} color={text} size={SIZES[size].iconSize} />
        <UiText variant={SIZES[size].textVariant} color={text} isCentered>
          {label}
        </UiText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 64,
    minHeight: 64,
    paddingHorizontal: SPACE.xs,
  },
  side: { borderRadius: RADIUS.lg },
  main: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  reader: { borderRadius: RADIUS.sheet },
});
