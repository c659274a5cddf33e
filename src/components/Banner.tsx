import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { Row } from './Layout';
import type { ControlProps } from './Touchable';
import { UiText } from './UiText';
import { TONE_TOKENS, type Tone } from '../config/colors';
import { RADIUS, SPACE } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface BannerProps {
  readonly tone: Tone;
  readonly message: string;
  readonly testID: string;
  readonly action?: ControlProps;
}

export function Banner({ tone, message, testID, action }: BannerProps): ReactElement {
  const { fill, text } = TONE_TOKENS[tone];
  useAnnouncement(tone === 'warning' || tone === 'error' ? message : null);
  return (
    <Row wraps testID={testID} style={[styles.banner, { backgroundColor: usePalette()[fill] }]}>
      <View style={styles.message}>
        <Icon name={TONE_ICONS[tone]} color={text} size={20} />
        <UiText variant="caption" color={text}>
          {message}
        </UiText>
      </View>
      {action && <Button {...action} variant="outline" isCompact />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', padding: SPACE.md, borderRadius: RADIUS.md },
  message: { flexDirection: 'row', gap: SPACE.sm, flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
