import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TransportButton } from './TransportButton';
import { GUTTER, SPACE } from '../../config/spacing';
import type { ReaderPhase } from '../../hooks/useReaderView';
import type { RecordButtonHandlers } from '../../hooks/useStudioInput';
import { useWindowShape } from '../../hooks/useWindowShape';
import { IconButton } from '../Button';

const PHASE_ICONS = {
  ready: 'play',
  reading: 'play-skip-forward',
  finished: 'happy-outline',
} as const;

interface ReaderButtonProps {
  readonly phase: ReaderPhase;
  readonly handlers: RecordButtonHandlers;
}

/** The child's one button. Its size and position are the same in every phase. */
export function ReaderButton({ phase, handlers }: ReaderButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFinished = phase === 'finished';
  return (
    <View style={[styles.buttonArea, useWindowShape() === 'short' ? styles.beside : styles.below]}>
      <TransportButton
        {...handlers}
        size="reader"
        color={isFinished ? 'calm' : 'primary'}
        icon={PHASE_ICONS[phase]}
        label={t(`reader.${phase}`)}
        spokenLabel={t(isFinished ? 'reader.finished' : 'reader.button_spoken')}
        testID="reader-button"
      />
    </View>
  );
}

export function ReaderExit({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.exit}>
      <IconButton
        icon="lock-closed-outline"
        color="textTertiary"
        label={t('reader.exit')}
        testID="reader-exit"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttonArea: { padding: GUTTER },
  below: { height: '28%', minHeight: 180, paddingTop: SPACE.xs },
  beside: { width: '32%', paddingLeft: SPACE.xs },
  exit: { alignItems: 'flex-start', paddingHorizontal: SPACE.sm },
});
