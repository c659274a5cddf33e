import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../config/spacing';
import { useServices, useSettings } from '../../context/ServicesContext';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { ignoreError } from '../../lib/async';
import { Banner } from '../Banner';

/** Explains Record until the first recording ends. It floats, so that hiding it moves no text. */
export function RecordingIntro({
  controller: { mode, activity, canRecord },
  floats,
}: ControllerProps & { readonly floats: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { settings } = useServices();
  const isDue = !useSettings().hasSeenRecordingIntro && mode === 'authoring' && canRecord;
  const dismissIntro = useCallback(
    () => void settings.updateSettings({ hasSeenRecordingIntro: true }).catch(ignoreError),
    [settings],
  );

  // The flag is not a dependency: a failed write resets it, which would retry in a loop.
  useEffect(() => {
    if (activity === 'finishing' && !settings.state.getState().hasSeenRecordingIntro)
      dismissIntro();
  }, [activity, settings, dismissIntro]);

  if (!isDue || (floats && activity !== 'idle')) return null;
  return (
    <View style={floats && styles.floating}>
      <Banner
        tone="info"
        testID="recording-intro"
        message={t('recording.intro')}
        action={{ label: t('common.ok'), testID: 'recording-intro-dismiss', onPress: dismissIntro }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: SPACE.xl, right: SPACE.xl, bottom: SPACE.lg },
});
