import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TransportButton } from './TransportButton';
import { SPACE } from '../../config/spacing';
import type { Studio } from '../../hooks/useStudio';
import type { RecordButtonHandlers } from '../../hooks/useStudioInput';

interface TransportRowProps {
  readonly studio: Studio;
  readonly recordHandlers: RecordButtonHandlers;
}

export function TransportRow({ studio, recordHandlers }: TransportRowProps): ReactElement {
  const { t } = useTranslation();
  const { mode, isReading, activity, transport } = studio;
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
        disabled={!studio.canRecord}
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
        disabled={isReading || studio.snapshot.project.recordedCount === 0}
        onPress={() => void studio.narration.playOnward()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACE.sm } });
