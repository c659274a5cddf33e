import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { UiText } from './UiText';
import { TONE_TOKENS, type Tone } from '../config/colors';
import { RADIUS, SPACE } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';

interface BadgeProps {
  readonly label: string;
  readonly tone: Tone;
  readonly icon?: IconName;
  readonly testID?: string;
}

export function Badge({ label, tone, icon, testID }: BadgeProps): ReactElement {
  const { fill, text } = TONE_TOKENS[tone];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} color={text} size={14} />}
      <UiText variant="badge" color={text}>
        {label}
      </UiText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
  },
});
