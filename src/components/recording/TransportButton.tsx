import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ColorToken } from '../../config/colors';
import { RADIUS, SPACE } from '../../config/spacing';
import { usePalette } from '../../context/AppearanceContext';
import { useInitialFocus } from '../../hooks/useInitialFocus';
import { usePressTime } from '../../hooks/usePressTime';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { UiText } from '../UiText';

const COLOR_VARIANTS = {
  danger: { fill: 'danger', text: 'onDanger' },
  primary: { fill: 'primary', text: 'onPrimary' },
  tint: { fill: 'tint', text: 'onTint' },
  success: { fill: 'successFill', text: 'successText' },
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
  readonly color: keyof typeof COLOR_VARIANTS;
  /** A `main` or `reader` button takes the focus when it appears. */
  readonly size: keyof typeof SIZES;
  readonly disabled?: boolean;
}

/** Acts when the finger lands, not when it lifts. */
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
  const palette = usePalette();
  const ref = useInitialFocus(size !== 'side');
  const press = usePressTime(onPress, disabled);
  const { fill, text } = COLOR_VARIANTS[color];

  return (
    <GestureDetector gesture={press.gesture}>
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={press.onTouchCapture}
        style={size !== 'side' && styles.growing}
      >
        <Touchable
          ref={ref}
          label={spokenLabel ?? label}
          testID={testID}
          disabled={disabled}
          onPress={press.onPress}
          onPressOut={press.onTouchEnd}
          onFocusChange={onFocusChange}
          style={[styles.button, styles[size], { backgroundColor: palette[fill] }]}
        >
          <Icon name={icon} color={text} size={SIZES[size].iconSize} />
          <UiText variant={SIZES[size].textVariant} color={text} isCentered>
            {label}
          </UiText>
        </Touchable>
      </View>
    </GestureDetector>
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
