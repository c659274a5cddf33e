import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Card } from './Layout';
import { ScrollArea } from './ScrollArea';
import type { ControlProps } from './Touchable';
import { UiText } from './UiText';
import type { Tone } from '../config/colors';
import { GUTTER, MAX_DIALOG_WIDTH, MAX_FORM_WIDTH, SPACE } from '../config/spacing';
import { useReduceMotion } from '../context/AppearanceContext';
import { translateError } from '../lib/errors';

const PULSE_MS = 700;

interface EmptyStateProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
  readonly testID: string;
  readonly action: ControlProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  testID,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={styles.empty}>
      <IconTile name={icon} size={88} tone={tone} />
      <UiText role="heading" variant="subheading" isCentered>
        {title}
      </UiText>
      <UiText color="textSecondary" isCentered>
        {message}
      </UiText>
      <Button {...action} variant="secondary" />
    </View>
  );
}

interface ErrorStateProps {
  readonly error: unknown;
  readonly testID: string;
  readonly onRetry: () => void;
}

export function ErrorState({ error, testID, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollArea>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        {...translateError(error, t)}
        testID={testID}
        action={{ label: t('common.retry'), testID: `${testID}-retry`, onPress: onRetry }}
      />
    </ScrollArea>
  );
}

export function LoadingCards(): ReactElement {
  const { t } = useTranslation();
  const reducesMotion = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducesMotion) return;
    const fades = [0.4, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducesMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.loading, { opacity }]}
    >
      <Card style={styles.loadingCard} />
      <Card style={styles.loadingCard} />
      <Card style={styles.loadingCard} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.hero,
  },
  loading: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: GUTTER,
  },
  loadingCard: { height: 90 },
});
