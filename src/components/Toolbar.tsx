import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type ControlProps } from './Touchable';
import { UiText } from './UiText';
import { RADIUS, SPACE } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';

interface ToolButtonProps extends ControlProps {
  readonly icon: IconName;
  readonly spokenLabel?: string;
  readonly isBusy?: boolean;
}

/** A toolbar item: an icon over a short label. */
export function ToolButton({
  icon,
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
        <Icon name={icon} color="primary" size={20} />
      )}
      <UiText variant="label" color="primary" isCentered>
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
