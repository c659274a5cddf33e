import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type ControlProps } from './Touchable';
import { UiText } from './UiText';
import type { ColorToken } from '../config/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary', edge: 'primary' },
  secondary: { fill: 'tint', text: 'onTint', edge: 'tint' },
  outline: { fill: 'card', text: 'text', edge: 'inputEdge' },
  ghost: { fill: 'transparent', text: 'primary', edge: 'transparent' },
  danger: { fill: 'danger', text: 'onDanger', edge: 'danger' },
  primaryOnGradient: { fill: 'onGradient', text: 'gradientStart', edge: 'onGradient' },
  outlineOnGradient: { fill: 'transparent', text: 'onGradient', edge: 'onGradient' },
} satisfies Record<string, Record<'fill' | 'text' | 'edge', ColorToken>>;

interface ButtonProps extends ControlProps {
  /** Replaces `label` for screen readers where that alone is ambiguous. */
  readonly spokenLabel?: string;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly isCompact?: boolean;
  /** Takes a share of the free width of its row. */
  readonly grows?: boolean;
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  variant = 'primary',
  icon,
  isCompact,
  grows,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, text, edge } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        grows && styles.growing,
        { backgroundColor: palette[fill], borderColor: palette[edge] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[text]} />
      ) : (
        <>
          {icon && <Icon name={icon} color={text} size={isCompact ? 18 : 20} />}
          <UiText variant={isCompact ? 'captionBold' : 'smallBold'} color={text} isCentered>
            {label}
          </UiText>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends ControlProps {
  readonly icon: IconName;
  readonly color?: ColorToken;
}

export function IconButton({ icon, color = 'primary', ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} style={styles.iconButton}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  compact: { gap: SPACE.xs, minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.md },
  growing: { flexGrow: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
