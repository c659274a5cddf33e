import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import type { Palette } from '../config/colors';
import { MIN_TARGET_SIZE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';
import { useIsCovered, useReturnFocus } from '../context/LayerContext';

type InheritedProps = Pick<
  PressableProps,
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-busy'
  | 'aria-hidden'
  | 'onPressIn'
  | 'onPressOut'
>;

export interface ControlProps {
  readonly label: string;
  readonly testID: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
}

export interface TouchableProps extends ControlProps, InheritedProps {
  readonly children: ReactNode;
  readonly role?: 'button' | 'switch' | 'radio';
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: RefObject<View | null>;
  readonly onFocusChange?: (isFocused: boolean) => void;
}

/** Combines the texts that a control shows into the one label that a screen reader speaks. */
export function joinLabel(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The base of every control: a label, a role, a 44-point target, and pressed and focus marks. */
export function Touchable({
  label,
  role = 'button',
  style,
  ref,
  onPress,
  onFocusChange,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles(createStyles);
  const ownRef = useRef<View>(null);
  const viewRef = ref ?? ownRef;
  const claimReturnFocus = useReturnFocus(viewRef);
  const [isFocused, setIsFocused] = useState(false);
  const isExposed = !useIsCovered() && !props['aria-hidden'];
  const isFocusable = isExposed && !props.disabled;
  // A control that is disabled while it has the focus gets no blur event.
  if (isFocused && props.disabled) setIsFocused(false);

  function handleFocusChange(hasFocus: boolean): void {
    if (hasFocus) claimReturnFocus();
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Pressable
      {...props}
      ref={viewRef}
      role={role}
      aria-label={label}
      // On Android this, and not tabIndex, decides whether a keyboard can reach the control.
      accessible={isExposed}
      tabIndex={isFocusable ? 0 : -1}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      onPress={() => {
        claimReturnFocus();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
        isFocused && isFocusable && styles.focused,
        style,
      ]}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
    focused: {
      outlineWidth: 3,
      outlineStyle: 'solid',
      outlineColor: palette.text,
      outlineOffset: 1,
    },
  });
