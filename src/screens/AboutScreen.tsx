import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appIcon from '../../assets/icon.png';
import { Card, Section } from '../components/Layout';
import { ActionRow, RowGroup } from '../components/Rows';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { ScrollArea } from '../components/ScrollArea';
import { Sheet } from '../components/Sheet';
import { HelpText, UiText } from '../components/UiText';
import licenses from '../config/licenses.json';
import { RADIUS, SPACE } from '../config/spacing';
import { useServices } from '../context/ServicesContext';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().device.environment;
  const [openLicense, setOpenLicense] = useState<(typeof licenses)[number] | null>(null);
  return (
    <>
      <ScreenFrame>
        <ScreenHeader title={t('about.title')} backTestID="about-back" />
        <ScrollArea>
          <Card style={styles.identity}>
            <Image source={appIcon} accessibilityLabel={t('common.app_name')} style={styles.icon} />
            <UiText variant="heading">{t('common.app_name')}</UiText>
            <HelpText testID="about-version">
              {t('about.version', { version: appVersion })}
            </HelpText>
            <UiText isCentered>{t('about.tagline')}</UiText>
          </Card>
          <Section title={t('about.stored_title')}>
            <Card>
              <UiText>{t('about.stored')}</UiText>
            </Card>
          </Section>
          <Section title={t('about.sent_title')}>
            <Card>
              <UiText>{t('about.sent')}</UiText>
            </Card>
          </Section>
          <Section title={t('about.licenses')}>
            <Card>
              <UiText variant="caption">{t('about.encoder_notice')}</UiText>
            </Card>
            <RowGroup>
              {licenses.map((entry, index) => (
                <ActionRow
                  key={entry.name}
                  icon="document-text-outline"
                  tone="neutral"
                  label={entry.name}
                  description={entry.license}
                  testID={`about-license-${index}`}
                  onPress={() => setOpenLicense(entry)}
                />
              ))}
            </RowGroup>
          </Section>
        </ScrollArea>
      </ScreenFrame>
      {openLicense && (
        <Sheet
          title={openLicense.name}
          testID="license"
          contentKind="text"
          onClose={() => setOpenLicense(null)}
        >
          {/* iOS draws nothing for one text view as tall as the GPL. */}
          {openLicense.text.split('\n\n').map((paragraph, index) => (
            <HelpText key={index}>{paragraph}</HelpText>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs },
  icon: { width: 80, height: 80, borderRadius: RADIUS.xl },
});
