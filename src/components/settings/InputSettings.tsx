import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/ServicesContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ContentRow, RowGroup, ToggleRow } from '../Rows';
import { Stepper } from '../Stepper';
import { HelpText } from '../UiText';

const MAX_DEBOUNCE_MS = 3000;
const DEBOUNCE_STEP_MS = 250;

/** Shown in Settings and in the Recording screen's key help. */
export function InputSettings({ testID }: { readonly testID: string }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup>
      <ToggleRow
        icon="keypad-outline"
        label={t('settings.key_shortcuts')}
        description={t('settings.key_shortcuts_help')}
        testID={`${testID}-shortcuts`}
        value={settings.keyShortcuts}
        onChange={(keyShortcuts) => updateSettings({ keyShortcuts })}
      />
      <ToggleRow
        icon="arrow-up-circle-outline"
        label={t('settings.controls_first')}
        description={t('settings.controls_first_help')}
        testID={`${testID}-controls-first`}
        value={settings.controlsFirst}
        onChange={(controlsFirst) => updateSettings({ controlsFirst })}
      />
      <ContentRow>
        <Stepper
          label={t('settings.debounce')}
          testID={`${testID}-debounce`}
          value={settings.readerDebounceMs}
          valueText={t('units.seconds', { value: settings.readerDebounceMs / 1000 })}
          min={0}
          max={MAX_DEBOUNCE_MS}
          step={DEBOUNCE_STEP_MS}
          onChange={(readerDebounceMs) => updateSettings({ readerDebounceMs })}
        />
        <HelpText>{t('settings.debounce_help')}</HelpText>
      </ContentRow>
    </RowGroup>
  );
}
