import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhraseStatusBadge } from './PhraseStatusBadge';
import type { Palette } from '../../config/colors';
import { MAX_LISTED_PHRASE_LENGTH } from '../../config/limits';
import { SPACE } from '../../config/spacing';
import { useStyles } from '../../context/AppearanceContext';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { useStore } from '../../hooks/useStore';
import { truncateText } from '../../lib/text/truncateText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { joinLabel, Touchable } from '../Touchable';
import { HelpText, UiText } from '../UiText';

/** The phrases that are missing or marked. */
export function ReviewSheet({
  controller: { project, transport, openSheet, closeSheet },
}: ControllerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { missingIndices, flaggedIndices, phraseStatuses, text } = useStore(project.snapshot);
  const phraseIndices = useMemo(
    () => [...new Set([...flaggedIndices, ...missingIndices])],
    [flaggedIndices, missingIndices],
  );

  function goToPhrase(phraseIndex: number): void {
    if (phraseStatuses[phraseIndex] === 'missing') {
      transport.selectPhrase(phraseIndex);
      closeSheet();
    } else {
      openSheet({ name: 'phrase', phraseIndex });
    }
  }

  return (
    <Sheet
      title={t('review.title')}
      testID="review"
      contentKind="list"
      onClose={closeSheet}
      footer={
        flaggedIndices.length > 0 ? (
          <Button
            grows
            label={t('review.check_flagged')}
            testID="review-flagged"
            onPress={() => goToPhrase(flaggedIndices[0])}
          />
        ) : undefined
      }
    >
      <FlashList
        data={phraseIndices}
        tabIndex={-1}
        ListHeaderComponent={<HelpText style={styles.help}>{t('review.help')}</HelpText>}
        renderItem={({ item: phraseIndex }) => {
          const status = phraseStatuses[phraseIndex];
          const excerpt = truncateText(text.phrases[phraseIndex].text, MAX_LISTED_PHRASE_LENGTH);
          return (
            <Touchable
              label={joinLabel(excerpt, t(`phrase.status_${status}`))}
              testID={`review-phrase-${phraseIndex}`}
              onPress={() => goToPhrase(phraseIndex)}
              style={styles.row}
            >
              <UiText>{excerpt}</UiText>
              <PhraseStatusBadge status={status} />
            </Touchable>
          );
        }}
      />
    </Sheet>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    help: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.xs,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.md,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      outlineOffset: -3,
    },
  });
