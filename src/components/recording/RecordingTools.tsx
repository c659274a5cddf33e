import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../config/spacing';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { Banner } from '../Banner';
import { Toolbar, ToolButton } from '../Toolbar';

interface RecordingToolsProps extends ControllerProps {
  readonly onEditText: () => void;
  readonly onEnterReaderView: () => void;
}

/** The toolbar and the microphone notice above the page. */
export function RecordingTools({
  controller,
  onEditText,
  onEnterReaderView,
}: RecordingToolsProps): ReactElement {
  const { t } = useTranslation();
  const { environment } = useServices().device;
  const runAction = useAction();
  const { isReading, openSheet, transport, canRecord } = controller;

  /** For the selected phrase, or else the one recorded last. */
  function openPhraseMenu(): void {
    const latestClip = controller.project.snapshot
      .getState()
      .clips.filter((clip) => !clip.stale)
      .at(-1);
    openSheet({
      name: 'phrase',
      phraseIndex: (transport.cursor.getState() ?? latestClip)?.phraseIndex ?? 0,
    });
  }

  return (
    <View style={styles.tools}>
      <Toolbar>
        <ToolButton
          icon="create-outline"
          label={t('recording.edit_text')}
          testID="recording-edit"
          disabled={isReading}
          onPress={onEditText}
        />
        <ToolButton
          icon="text-outline"
          label={t('display.title')}
          testID="recording-display"
          disabled={isReading}
          onPress={() => openSheet({ name: 'display' })}
        />
        <ToolButton
          icon="options-outline"
          label={t('recording.phrase')}
          spokenLabel={t('phrase.menu')}
          testID="recording-options"
          disabled={isReading || controller.mode === 'assessment'}
          onPress={openPhraseMenu}
        />
        <ToolButton
          icon="happy-outline"
          label={t('reader.open')}
          spokenLabel={t('reader.open_spoken')}
          testID="recording-reader"
          disabled={isReading || !canRecord}
          onPress={onEnterReaderView}
        />
        <ToolButton
          icon="ellipsis-horizontal-circle-outline"
          label={t('more.title')}
          testID="recording-more"
          disabled={isReading}
          onPress={() => openSheet({ name: 'more' })}
        />
      </Toolbar>
      {!canRecord && (
        <Banner
          tone="error"
          testID="recording-microphone-denied"
          message={t('errors.microphone_denied.message')}
          action={{
            label: t('common.open_settings'),
            testID: 'recording-open-settings',
            onPress: () => void runAction(() => environment.openSystemSettings()),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tools: { gap: SPACE.xs, paddingVertical: SPACE.xs } });
