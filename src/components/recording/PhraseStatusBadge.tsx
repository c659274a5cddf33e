import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../config/colors';
import type { PhraseStatus } from '../../types/clip';
import { Badge } from '../Badge';

const STATUS_TONES: Record<PhraseStatus, Tone> = {
  missing: 'neutral',
  stale: 'warning',
  silent: 'error',
  flagged: 'error',
  recorded: 'success',
};

export function PhraseStatusBadge({ status }: { readonly status: PhraseStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`phrase.status_${status}`)} />;
}
