import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS, type ColorToken, type Tone } from '../config/colors';
import { usePalette } from '../context/AppearanceContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  neutral: 'help-circle',
};

interface IconProps {
  readonly name: IconName;
  readonly color: ColorToken;
  readonly size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

interface IconTileProps {
  readonly name: IconName;
  readonly size: number;
  readonly tone?: Tone;
}

export function IconTile({ name, size, tone = 'info' }: IconTileProps): ReactElement {
  const { fill, text } = TONE_TOKENS[tone];
  const backgroundColor = usePalette()[fill];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} color={text} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
