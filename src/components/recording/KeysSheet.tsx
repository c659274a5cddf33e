import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ControllerProps } from '../../hooks/useRecordingController';
import { Badge } from '../Badge';
import { Card, Row } from '../Layout';
import { InputSettings } from '../settings/InputSettings';
import { Sheet } from '../Sheet';
import { UiText } from '../UiText';

const KEYS = ['space', 'enter', 'digit1', 'tab'] as const;

export function KeysSheet({ controller }: ControllerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('keys.title')} testID="keys" onClose={controller.closeSheet}>
      <Card>
        {KEYS.map((key) => (
          <Row key={key} wraps>
            <Badge tone="info" label={t(`keys.${key}`)} />
            <UiText>{t(`keys.${key}_action`)}</UiText>
          </Row>
        ))}
      </Card>
      <InputSettings testID="keys" />
    </Sheet>
  );
}
