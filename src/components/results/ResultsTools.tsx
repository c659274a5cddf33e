import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { ReadingResults } from '../../hooks/useAssessment';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { useStore } from '../../hooks/useStore';
import type { ResultsView } from '../../lib/assessment/resultsView';
import { getResultBaseName } from '../../lib/assessment/writeCsv';
import { writeReport } from '../../lib/assessment/writeReport';
import { pickEarlierReading } from '../../services/assessmentFiles';
import { Toolbar, ToolButton } from '../Toolbar';

interface ResultsToolsProps extends ControllerProps {
  readonly results: ReadingResults;
  readonly view: ResultsView;
}

/** The report, the comparison, and Discard, which is kept away from where Record and Stop were. */
export function ResultsTools({
  controller: { project, assessment, closeSheet },
  results,
  view,
}: ResultsToolsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const runAction = useAction();
  const { phrases } = useStore(project.snapshot).text;
  const title = phrases[0].text;

  function createReport(): string {
    return writeReport(
      {
        title,
        readerCode: results.readerCode,
        startedAt: results.session.startedAt,
        language: i18n.language,
      },
      view,
      t,
    );
  }

  async function compareReadings(): Promise<void> {
    const earlierDurations = await pickEarlierReading(device, phrases);
    if (earlierDurations) assessment.updateResults({ earlierDurations });
  }

  return (
    <Toolbar>
      <ToolButton
        icon="print-outline"
        label={t('results.print')}
        testID="results-print"
        onPress={() => void runAction(() => device.printer.printHtml(createReport()))}
      />
      <ToolButton
        icon="document-outline"
        label={t('results.share_report')}
        testID="results-share-report"
        onPress={() =>
          void runAction(() =>
            device.printer.sharePdf(createReport(), getResultBaseName(title, results.session)),
          )
        }
      />
      <ToolButton
        icon="git-compare-outline"
        label={t('results.compare')}
        spokenLabel={t('results.compare_spoken')}
        testID="results-compare"
        onPress={() => void runAction(compareReadings)}
      />
      <ToolButton
        icon="trash-outline"
        color="danger"
        label={t('common.discard')}
        testID="results-discard"
        onPress={() => {
          closeSheet();
          assessment.discardResults();
        }}
      />
    </Toolbar>
  );
}
