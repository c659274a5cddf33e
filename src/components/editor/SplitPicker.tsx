import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../config/spacing';
import { listPhraseTokens } from '../../lib/editing/phraseEditing';
import { truncateText } from '../../lib/text/truncateText';
import type { Phrase } from '../../types/text';
import { Button } from '../Button';
import { Row } from '../Layout';
import { HelpText } from '../UiText';

const PAGE_SIZE = 120;

interface SplitPickerProps {
  readonly body: string;
  readonly phrase: Phrase;
  readonly onPick: (sourceOffset: number) => void;
}

/** A button for each character or word at which a new phrase could start. */
export function SplitPicker({ body, phrase, onPick }: SplitPickerProps): ReactElement {
  const { t } = useTranslation();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const tokens = useMemo(
    () => listPhraseTokens(body, phrase, maxCount + 1),
    [body, phrase, maxCount],
  );
  return (
    <View style={styles.picker}>
      <HelpText>
        {t(tokens.length > 1 ? 'preview.split_help' : 'preview.split_impossible')}
      </HelpText>
      <Row wraps style={styles.tokens}>
        {tokens.slice(0, maxCount).map(({ text, sourceOffset }, index) => {
          const label = truncateText(text.trim());
          return (
            <Button
              key={sourceOffset}
              variant="secondary"
              label={label}
              spokenLabel={t('preview.split_before', { text: label })}
              testID={`preview-token-${index}`}
              disabled={index === 0}
              onPress={() => onPick(sourceOffset)}
              style={styles.token}
            />
          );
        })}
        {tokens.length > maxCount && (
          <Button
            variant="ghost"
            label={t('preview.show_more')}
            testID="preview-show-more"
            onPress={() => setMaxCount(maxCount + PAGE_SIZE)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  tokens: { gap: SPACE.xs },
  token: { paddingHorizontal: SPACE.sm },
});
