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
import type { ControllerProps } from '../../hooks/useRecordingController';
import { Icon } from '../Icon';
import { ResultsSheet } from '../results/ResultsSheet';
import { GradientPanel } from '../TaskProgress';

interface RecordingSheetsProps extends ControllerProps {
  readonly output: BookOutput;
  readonly onOpenHelp: () => void;
}

/** The Recording screen's open sheet, if any. */
export function RecordingSheets({
  controller,
  output,
  onOpenHelp,
}: RecordingSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const { sheet, assessment } = controller;
  switch (sheet?.name) {
    case undefined:
      return null;
    case 'display':
      return <DisplaySheet controller={controller} />;
    case 'more':
      return (
        <MoreSheet
          controller={controller}
          onShareProject={output.shareProject}
          onOpenHelp={onOpenHelp}
        />
      );
    case 'keys':
      return <KeysSheet controller={controller} />;
    case 'review':
      return <ReviewSheet controller={controller} />;
    case 'phrase':
      return (
        <PhraseSheet
          key={sheet.phraseIndex}
          controller={controller}
          phraseIndex={sheet.phraseIndex}
        />
      );
    case 'waveform':
      return <WaveformSheet controller={controller} phraseIndex={sheet.phraseIndex} />;
    case 'share':
      return <ShareSheet controller={controller} onShare={output.shareBook} />;
    case 'results':
      return (
        assessment.results && <ResultsSheet controller={controller} results={assessment.results} />
      );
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
            onPress: () => controller.openSheet({ name: 'share' }),
          }}
          dismissAction={{
            label: t('common.done'),
            testID: 'build-done',
            onPress: controller.closeSheet,
          }}
        />
      );
  }
}
