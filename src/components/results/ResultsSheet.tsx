import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultFigures } from './ResultFigures';
import { ResultRowView } from './ResultRowView';
import { ResultsTools } from './ResultsTools';
import { SPACE } from '../../config/spacing';
import { useReduceMotion } from '../../context/AppearanceContext';
import type { ReadingResults } from '../../hooks/useAssessment';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { useStore } from '../../hooks/useStore';
import { measurePhrases, type PhraseMeasure } from '../../lib/assessment/readingMetrics';
import { createResultsView } from '../../lib/assessment/resultsView';
import { getBookLanguage } from '../../lib/text/language';
import type { Miscue } from '../../types/assessment';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { HelpText } from '../UiText';

// The footer opens under the finger that was tapping Record. One tap too many must not press it.
const STRAY_TAP_GUARD_MS = 900;

export function ResultsSheet({
  controller,
  results,
}: ControllerProps & { readonly results: ReadingResults }): ReactElement {
  const { t } = useTranslation();
  const { assessment, closeSheet } = controller;
  const snapshot = useStore(controller.project.snapshot);
  const { phrases } = snapshot.text;
  const { session, miscues, earlierDurations } = results;
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const listRef = useRef<FlashListRef<PhraseMeasure>>(null);
  const reducesMotion = useReduceMotion();
  const isGuarded = !useHasElapsed(STRAY_TAP_GUARD_MS);
  const language = getBookLanguage(snapshot.project);
  const measures = useMemo(() => measurePhrases(session, phrases), [session, phrases]);
  const view = useMemo(
    () =>
      createResultsView(
        { session, measures, phraseCount: phrases.length, language, miscues, earlierDurations },
        t,
      ),
    [session, measures, phrases, language, miscues, earlierDurations, t],
  );

  // The marks open below their row, which may be the last one in view.
  useEffect(() => {
    if (expandedIndex !== null)
      void listRef.current?.scrollToIndex({
        index: expandedIndex,
        viewPosition: 0.5,
        animated: !reducesMotion,
      });
  }, [expandedIndex, reducesMotion]);

  function markPhrase(phraseIndex: number, miscue: Miscue | 'none'): void {
    const nextMiscues = new Map(miscues);
    if (miscue === 'none') nextMiscues.delete(phraseIndex);
    else nextMiscues.set(phraseIndex, miscue);
    assessment.updateResults({ miscues: nextMiscues });
  }

  return (
    <Sheet
      title={t('results.title')}
      testID="results"
      contentKind="list"
      onClose={closeSheet}
      footer={
        <Button
          grows
          icon="share-outline"
          label={t('results.export')}
          testID="results-export"
          disabled={isGuarded}
          onPress={() => void assessment.exportCsv()}
        />
      }
    >
      <FlashList
        ref={listRef}
        data={measures}
        tabIndex={-1}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            {view.partialNotice !== null && (
              <Banner tone="warning" testID="results-partial" message={view.partialNotice} />
            )}
            <ResultFigures view={view} />
            <TextField
              label={t('results.reader_code')}
              placeholder={t('results.reader_code_placeholder')}
              testID="results-reader-code"
              autoCorrect={false}
              value={results.readerCode}
              onChangeText={(readerCode) => assessment.updateResults({ readerCode })}
            />
            <ResultsTools controller={controller} results={results} view={view} />
            <HelpText>{t('results.rows_help')}</HelpText>
          </View>
        }
        ListFooterComponent={<HelpText style={styles.footer}>{t('results.method_note')}</HelpText>}
        renderItem={({ index }) => (
          <ResultRowView
            row={view.getRow(index)}
            isExpanded={index === expandedIndex}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
            onMark={(miscue) => markPhrase(index, miscue)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  footer: { padding: SPACE.lg },
});
