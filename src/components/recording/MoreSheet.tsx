import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { formatBytes } from '../../lib/formatBytes';
import { Section } from '../Layout';
import { ActionRow, RowGroup } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

interface MoreSheetProps extends ControllerProps {
  readonly onShareProject: () => void;
  readonly onOpenHelp: () => void;
}

export function MoreSheet({
  controller: { project, openSheet, closeSheet },
  onShareProject,
  onOpenHelp,
}: MoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { playbackRate } = useSettings();
  const updateSettings = useUpdateSettings();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const usage = useAsyncValue(useCallback(() => project.measureStorage(), [project]));

  async function removeUnusedTakes(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('more.remove_unused_title'),
      message: t('more.remove_unused_message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await runAction(() => project.removeUnusedTakes());
    usage.reloadValue();
  }

  return (
    <Sheet title={t('more.title')} testID="more" onClose={closeSheet}>
      <SegmentedControl
        label={t('more.playback_rate')}
        testID="more-rate"
        options={PLAYBACK_RATES}
        getOptionLabel={(rate) => t('units.rate', { value: rate })}
        value={playbackRate}
        onChange={(rate) => updateSettings({ playbackRate: rate })}
      />
      <Section
        title={
          usage.value
            ? t('more.storage', { size: formatBytes(usage.value.totalBytes) })
            : t('more.storage_unknown')
        }
      >
        <RowGroup>
          <ActionRow
            icon="trash-outline"
            tone="error"
            label={t('more.remove_unused')}
            value={usage.value && formatBytes(usage.value.unusedBytes)}
            testID="more-remove-unused"
            disabled={!usage.value?.unusedBytes}
            onPress={() => void removeUnusedTakes()}
          />
          <ActionRow
            icon="share-outline"
            label={t('transfer.export')}
            description={t('transfer.export_help')}
            testID="more-export"
            onPress={onShareProject}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ActionRow
          icon="keypad-outline"
          label={t('keys.title')}
          testID="more-keys"
          onPress={() => openSheet({ name: 'keys' })}
        />
        <ActionRow
          icon="help-circle-outline"
          label={t('help.title')}
          testID="more-help"
          onPress={onOpenHelp}
        />
      </RowGroup>
    </Sheet>
  );
}
