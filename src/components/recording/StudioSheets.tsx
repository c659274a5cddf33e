import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplaySheet } from './DisplaySheet';
import { KeysSheet } from './KeysSheet';
import { MoreSheet } from './MoreSheet';
import { PhraseSheet } from './PhraseSheet';
import { ReviewSheet } from './ReviewSheet';
import { ShareSheet } from './ShareSheet';
import { WaveformSheet } from './WaveformSheet';
import type { BookOutput } from '../../hooks/useBookOutput';
import type { StudioProps } from '../../hooks/useStudio';
import { Icon } from '../Icon';
import { ResultsSheet } from '../results/ResultsSheet';
import { GradientPanel } from '../TaskProgress';

interface StudioSheetsProps extends StudioProps {
  readonly output: BookOutput;
  readonly onOpenHelp: () => void;
}

/** The Recording screen's open sheet, if any. */
export function StudioSheets({
  studio,
  output,
  onOpenHelp,
}: StudioSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const { sheet, assessment } = studio;
  switch (sheet?.name) {
    case undefined:
      return null;
    case 'display':
      return <DisplaySheet studio={studio} />;
    case 'more':
      return (
        <MoreSheet studio={studio} onShareProject={output.shareProject} onOpenHelp={onOpenHelp} />
      );
    case 'keys':
      return <KeysSheet studio={studio} />;
    case 'review':
      return <ReviewSheet studio={studio} />;
    case 'phrase':
      return (
        <PhraseSheet key={sheet.phraseIndex} studio={studio} phraseIndex={sheet.phraseIndex} />
      );
    case 'waveform':
      return <WaveformSheet studio={studio} phraseIndex={sheet.phraseIndex} />;
    case 'share':
      return <ShareSheet studio={studio} onShare={output.shareBook} />;
    case 'results':
      return assessment.results && <ResultsSheet studio={studio} results={assessment.results} />;
    case 'built':
      return (
        <GradientPanel
          testID="build"
          title={t('build.done_title')}
          message={t('build.done_message')}
          fraction={1}
          ringContent={<Icon name="checkmark" color="onGradient" size={72} />}
          mainAction={{
            label: t('share.title'),
            testID: 'build-share',
            onPress: () => studio.openSheet({ name: 'share' }),
          }}
          dismissAction={{
            label: t('common.done'),
            testID: 'build-done',
            onPress: studio.closeSheet,
          }}
        />
      );
  }
}
