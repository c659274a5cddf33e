import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitPicker } from './SplitPicker';
import type { Palette } from '../../config/colors';
import { MAX_LISTED_PHRASE_LENGTH } from '../../config/limits';
import { SPACE } from '../../config/spacing';
import { useStyles } from '../../context/AppearanceContext';
import { joinPhrases, splitPhraseAt } from '../../lib/editing/phraseEditing';
import { splitPhrases } from '../../lib/text/splitPhrases';
import { truncateText } from '../../lib/text/truncateText';
import type { Phrase, SplitOptions } from '../../types/text';
import { Badge } from '../Badge';
import { IconButton } from '../Button';
import { Fill, Row } from '../Layout';
import { HelpText, UiText } from '../UiText';

interface PhrasePreviewProps extends SplitOptions {
  readonly body: string;
  /** `oldBody` is the text that the edit was made on, which can lag behind typing. */
  readonly onEditBody: (oldBody: string, newBody: string) => void;
}

/** Lists the phrases as they will be recorded, and lets the user split or join them. */
export const PhrasePreview = memo(function PhrasePreview({
  body,
  splitOnSpace,
  splitOnPeriod,
  onEditBody,
}: PhrasePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const phrases = useMemo(
    () => splitPhrases(body, { splitOnSpace, splitOnPeriod }),
    [body, splitOnSpace, splitOnPeriod],
  );
  const [phraseToSplit, setPhraseToSplit] = useState<Phrase | null>(null);

  return (
    <FlashList
      data={phrases}
      tabIndex={-1}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <HelpText testID="preview-count" style={styles.summary}>
          {phrases.length > 0
            ? t('preview.summary', { count: phrases.length })
            : t('preview.empty')}
        </HelpText>
      }
      renderItem={({ item: phrase, index }) => (
        <View testID={`preview-phrase-${phrase.index}`} style={styles.row}>
          <Row>
            <Badge label={String(phrase.index)} tone="info" />
            <Fill>
              <UiText>{truncateText(phrase.text, MAX_LISTED_PHRASE_LENGTH)}</UiText>
            </Fill>
            <IconButton
              icon={phrase === phraseToSplit ? 'close' : 'cut-outline'}
              label={t('preview.split', { number: phrase.index })}
              testID={`preview-split-${phrase.index}`}
              onPress={() => setPhraseToSplit(phrase === phraseToSplit ? null : phrase)}
            />
            <IconButton
              icon="link-outline"
              label={t('preview.join', { number: phrase.index })}
              testID={`preview-join-${phrase.index}`}
              disabled={index === phrases.length - 1}
              onPress={() => onEditBody(body, joinPhrases(body, phrase, phrases[index + 1]))}
            />
          </Row>
          {phrase === phraseToSplit && (
            <SplitPicker
              body={body}
              phrase={phrase}
              onPick={(sourceOffset) => onEditBody(body, splitPhraseAt(body, sourceOffset))}
            />
          )}
        </View>
      )}
    />
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    summary: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
    row: {
      paddingLeft: SPACE.lg,
      paddingRight: SPACE.sm,
      paddingVertical: SPACE.xs,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });
