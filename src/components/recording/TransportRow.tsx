import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TransportButton } from './TransportButton';
import { SPACE } from '../../config/spacing';
import type { RecordingController } from '../../hooks/useRecordingController';
import { useStoreValue } from '../../hooks/useStore';
import type { RecordButtonHandlers } from '../../hooks/useRecordingInput';

interface TransportRowProps {
  readonly controller: RecordingController;
  readonly recordHandlers: RecordButtonHandlers;
}

export function TransportRow({ controller, recordHandlers }: TransportRowProps): ReactElement {
  const { t } = useTranslation();
  const { mode, isReading, activity, transport } = controller;
  const hasClips = useStoreValue(
    controller.project.snapshot,
    ({ project }) => project.recordedCount > 0,
  );
  const idleIcon = mode === 'authoring' ? 'mic' : 'stopwatch';
  return (
    <View style={styles.buttons}>
      <TransportButton
        {...recordHandlers}
        size="main"
        color={mode === 'authoring' ? 'danger' : 'primary'}
        icon={isReading ? 'play-skip-forward' : idleIcon}
        label={t(isReading ? 'recording.next' : `recording.start_${mode}`)}
        spokenLabel={t(`recording.start_${mode}_spoken`)}
        testID="recording-record"
        disabled={!controller.canRecord}
      />
      <TransportButton
        size="side"
        color="tint"
        icon="stop"
        label={t('recording.stop')}
        testID="recording-stop"
        disabled={activity === 'idle'}
        onPress={(timeMs) => transport.stopActivity(timeMs)}
      />
      <TransportButton
        size="side"
        color="tint"
        icon="play"
        label={t('recording.play')}
        testID="recording-play"
        disabled={isReading || !hasClips}
        onPress={() => void controller.narration.playOnward()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACE.sm } });
