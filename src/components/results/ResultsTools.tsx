import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { ReadingResults } from '../../hooks/useAssessment';
import type { StudioProps } from '../../hooks/useStudio';
import type { ResultsView } from '../../lib/assessment/resultsView';
import { getResultBaseName } from '../../lib/assessment/writeCsv';
import { writeReport } from '../../lib/assessment/writeReport';
import { pickEarlierReading } from '../../services/assessmentFiles';
import { Button } from '../Button';
import { Row } from '../Layout';
import { TextField } from '../TextField';

interface ResultsToolsProps extends StudioProps {
  readonly results: ReadingResults;
  readonly view: ResultsView;
}

/** The reader code, the report and the comparison. */
export function ResultsTools({
  studio: { snapshot, assessment },
  results,
  view,
}: ResultsToolsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const runAction = useAction();
  const { phrases } = snapshot.text;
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
    <>
      <TextField
        label={t('results.reader_code')}
        placeholder={t('results.reader_code_placeholder')}
        testID="results-reader-code"
        autoCorrect={false}
        value={results.readerCode}
        onChangeText={(readerCode) => assessment.updateResults({ readerCode })}
      />
      <Row wraps>
        <Button
          grows
          isCompact
          variant="secondary"
          icon="print-outline"
          label={t('results.print')}
          testID="results-print"
          onPress={() => void runAction(() => device.printer.printHtml(createReport()))}
        />
        <Button
          grows
          isCompact
          variant="secondary"
          icon="document-outline"
          label={t('results.share_report')}
          testID="results-share-report"
          onPress={() =>
            void runAction(() =>
              device.printer.sharePdf(createReport(), getResultBaseName(title, results.session)),
            )
          }
        />
        <Button
          grows
          isCompact
          variant="secondary"
          icon="git-compare-outline"
          label={t('results.compare')}
          testID="results-compare"
          onPress={() => void runAction(compareReadings)}
        />
      </Row>
    </>
  );
}
