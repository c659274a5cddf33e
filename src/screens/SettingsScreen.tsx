import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DirectionControl,
  FontSizeSlider,
  PeriodSplitToggle,
  SpaceSplitToggle,
} from '../components/BookOptions';
import { Card, Section } from '../components/Layout';
import { ActionRow, ContentRow, RowGroup, ToggleRow } from '../components/Rows';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { ScrollArea } from '../components/ScrollArea';
import { SegmentedControl } from '../components/SegmentedControl';
import { InputSettings } from '../components/settings/InputSettings';
import { TaskProgress } from '../components/TaskProgress';
import { TextField } from '../components/TextField';
import { HelpText } from '../components/UiText';
import { useServices, useSettings } from '../context/ServicesContext';
import { useLongTask } from '../hooks/useLongTask';
import { useProjectTransfer } from '../hooks/useProjectTransfer';
import { useStore } from '../hooks/useStore';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import type { RouteParams } from '../types/navigation';
import { settingsSchema } from '../types/settings';

export function SettingsScreen({
  navigation,
}: NativeStackScreenProps<RouteParams, 'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device, library } = useServices();
  const { projects } = useStore(library.state);
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const longTask = useLongTask();
  const transfer = useProjectTransfer(longTask);

  return (
    <>
      <ScreenFrame>
        <ScreenHeader title={t('settings.title')} backTestID="settings-back" />
        <ScrollArea>
          <Section title={t('settings.app_section')}>
            <Card>
              <SegmentedControl
                label={t('settings.language')}
                testID="settings-language"
                options={settingsSchema.shape.language.options}
                getOptionLabel={(option) => t(`languages.${option}`)}
                value={settings.language}
                onChange={(language) => updateSettings({ language })}
              />
              <SegmentedControl
                label={t('settings.appearance')}
                testID="settings-appearance"
                options={settingsSchema.shape.appearance.options}
                getOptionLabel={(option) => t(`settings.appearance_${option}`)}
                value={settings.appearance}
                onChange={(appearance) => updateSettings({ appearance })}
              />
            </Card>
          </Section>
          <Section title={t('settings.defaults_section')}>
            <RowGroup>
              <ContentRow>
                <DirectionControl
                  testID="settings-direction"
                  value={settings.defaultDirection}
                  onChange={(defaultDirection) => updateSettings({ defaultDirection })}
                />
                <FontSizeSlider
                  testID="settings-font-size"
                  value={settings.defaultFontSize}
                  onChange={(defaultFontSize) => updateSettings({ defaultFontSize })}
                />
              </ContentRow>
              <SpaceSplitToggle
                testID="settings-split-space"
                value={settings.defaultSplitOnSpace}
                onChange={(defaultSplitOnSpace) => updateSettings({ defaultSplitOnSpace })}
              />
              <PeriodSplitToggle
                testID="settings-split-period"
                value={settings.defaultSplitOnPeriod}
                onChange={(defaultSplitOnPeriod) => updateSettings({ defaultSplitOnPeriod })}
              />
            </RowGroup>
          </Section>
          <Section title={t('settings.books_section')}>
            <RowGroup>
              <ContentRow>
                <TextField
                  label={t('settings.publisher')}
                  placeholder={t('settings.publisher_placeholder')}
                  testID="settings-publisher"
                  value={settings.publisher}
                  onChangeText={(publisher) => updateSettings({ publisher })}
                />
              </ContentRow>
              <ActionRow
                icon="share-outline"
                label={t('transfer.export_all')}
                description={t('transfer.export_all_help')}
                testID="settings-export-all"
                disabled={projects.length === 0}
                onPress={() => transfer.shareProjects(projects)}
              />
              <ActionRow
                icon="download-outline"
                label={t('transfer.import')}
                description={t('transfer.import_help')}
                testID="settings-import"
                onPress={() => transfer.importArchive(navigation.popToTop)}
              />
            </RowGroup>
          </Section>
          <Section title={t('keys.title')}>
            <InputSettings testID="settings" />
          </Section>
          <Section title={t('settings.support_section')}>
            <RowGroup>
              <ActionRow
                icon="help-circle-outline"
                label={t('help.title')}
                testID="settings-help"
                onPress={() => navigation.navigate('Help')}
              />
              <ActionRow
                icon="information-circle-outline"
                label={t('about.title')}
                testID="settings-about"
                onPress={() => navigation.navigate('About')}
              />
              <ToggleRow
                icon="bug-outline"
                label={t('settings.crash_reports')}
                description={t(
                  device.crashReporter
                    ? 'settings.crash_reports_help'
                    : 'settings.crash_reports_unavailable',
                )}
                testID="settings-crash-reports"
                value={settings.crashReports}
                onChange={(crashReports) => updateSettings({ crashReports })}
              />
            </RowGroup>
          </Section>
          <Section title={t('settings.advanced_section')}>
            <Card>
              <SegmentedControl
                label={t('settings.smil_layout')}
                testID="settings-smil"
                options={settingsSchema.shape.smilLayout.options}
                getOptionLabel={(option) =>
                  t(option === 'single' ? 'settings.smil_single' : 'settings.smil_per_phrase')
                }
                value={settings.smilLayout}
                onChange={(smilLayout) => updateSettings({ smilLayout })}
              />
              <HelpText>{t('settings.smil_help')}</HelpText>
            </Card>
          </Section>
        </ScrollArea>
      </ScreenFrame>
      {longTask.runningTask && <TaskProgress task={longTask.runningTask} />}
    </>
  );
}
