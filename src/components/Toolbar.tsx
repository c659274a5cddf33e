import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type ControlProps } from './Touchable';
import { UiText } from './UiText';
import type { ColorToken } from '../config/colors';
import { RADIUS, SPACE } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';

interface ToolButtonProps extends ControlProps {
  readonly icon: IconName;
  readonly color?: ColorToken;
  readonly spokenLabel?: string;
  readonly isBusy?: boolean;
}

/** A toolbar item: an icon over a short label. */
export function ToolButton({
  icon,
  color = 'primary',
  label,
  spokenLabel,
  isBusy,
  disabled,
  ...props
}: ToolButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      {...props}
      label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <Icon name={icon} color={color} size={20} />
      )}
      <UiText variant="label" color={color} isCentered>
        {label}
      </UiText>
    </Touchable>
  );
}

export function Toolbar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
