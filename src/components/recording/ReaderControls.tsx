import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TransportButton } from './TransportButton';
import { GUTTER, SPACE } from '../../config/spacing';
import type { ReaderPhase, ReaderView } from '../../hooks/useReaderView';
import type { RecordButtonHandlers } from '../../hooks/useRecordingInput';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Button, IconButton } from '../Button';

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
        color={isFinished ? 'success' : 'primary'}
        icon={PHASE_ICONS[phase]}
        label={t(`reader.${phase}`)}
        spokenLabel={t(isFinished ? 'reader.finished' : 'reader.button_spoken')}
        testID="reader-button"
      />
    </View>
  );
}

export function ReaderExit({ reader }: { readonly reader: ReaderView }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.exit}>
      <IconButton
        icon={reader.isUnlocked ? 'lock-open-outline' : 'lock-closed-outline'}
        color="textTertiary"
        label={t(reader.isUnlocked ? 'reader.lock' : 'reader.unlock')}
        testID="reader-lock"
        onPress={reader.toggleLock}
      />
      {reader.isUnlocked && (
        <Button
          isCompact
          variant="outline"
          label={t('reader.exit')}
          testID="reader-exit"
          onPress={reader.exitView}
          style={styles.exitButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttonArea: { padding: GUTTER },
  below: { height: '28%', minHeight: 180, paddingTop: SPACE.xs },
  beside: { width: '32%', paddingLeft: SPACE.xs },
  exitButton: { flexShrink: 1 },
  exit: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACE.sm },
});
