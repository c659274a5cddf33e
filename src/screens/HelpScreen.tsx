import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../components/Badge';
import { IconTile } from '../components/Icon';
import { Card, Row } from '../components/Layout';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { ScrollArea } from '../components/ScrollArea';
import { UiText } from '../components/UiText';

const TOPICS = [
  { id: 'making', icon: 'book-outline' },
  { id: 'correcting', icon: 'cut-outline' },
  { id: 'playing', icon: 'share-outline' },
  { id: 'assessment', icon: 'stopwatch-outline' },
  { id: 'keys', icon: 'keypad-outline' },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenHeader title={t('help.title')} backTestID="help-back" />
      <ScrollArea isFocusable>
        {TOPICS.map(({ id, icon }) => (
          <Card key={id} testID={`help-${id}`}>
            <Row>
              <IconTile name={icon} size={38} />
              <UiText role="heading" variant="bodyBold">
                {t(`help.${id}.title`)}
              </UiText>
            </Row>
            {t(`help.${id}.steps`, { returnObjects: true }).map((step, index) => (
              <Row key={step} style={styles.step}>
                <Badge label={String(index + 1)} tone="neutral" />
                <UiText>{step}</UiText>
              </Row>
            ))}
          </Card>
        ))}
      </ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
