import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BodyEditing } from '../../hooks/useBodyEditing';
import type { DraftEditor } from '../../hooks/useDraft';
import { useStoreValue } from '../../hooks/useStore';
import { convertToFullWidth, listHalfWidthCharacters } from '../../lib/editing/fullWidth';
import { findTextProblems } from '../../lib/editing/textProblems';
import { canTidyText, tidyTextFields, type TextFields } from '../../lib/editing/tidyText';
import { containsJapanese } from '../../lib/text/language';
import { truncateText } from '../../lib/text/truncateText';
import { Banner } from '../Banner';

interface TextNoticesProps {
  readonly editor: DraftEditor;
  readonly bodyEditing: BodyEditing;
}

/** Offers to tidy or widen the text, and points at markup that needs the user's attention. */
export function TextNotices({
  editor: { draft, settledDraft },
  bodyEditing: { replaceBody, selectRange },
}: TextNoticesProps): ReactElement {
  const { t } = useTranslation();
  const [lastTidy, setLastTidy] = useState<{ before: TextFields; after: TextFields } | null>(null);
  const { title, body } = settledDraft;
  const isVertical = useStoreValue(draft, (state) => state.direction === 'vertical');
  const canTidy = useMemo(() => canTidyText(body), [body]);
  const isJapanese = useMemo(() => containsJapanese(body), [body]);
  const problems = useMemo(() => findTextProblems(body), [body]);
  const halfWidthCharacters = useMemo(
    () => (isVertical ? listHalfWidthCharacters(`${title}\n${body}`) : []),
    [isVertical, title, body],
  );
  // Undo is withdrawn once the body is edited, because it would drop those edits.
  const canUndoTidy = useStoreValue(draft, (state) => lastTidy?.after.body === state.body);

  function tidyDraft(): void {
    const before = draft.getState();
    const after = tidyTextFields(before);
    setLastTidy({ before, after });
    replaceBody(after);
  }

  function undoTidy({ before, after }: { before: TextFields; after: TextFields }): void {
    const current = draft.getState();
    replaceBody({
      body: before.body,
      title: current.title === after.title ? before.title : current.title,
      author: current.author === after.author ? before.author : current.author,
    });
    setLastTidy(null);
  }

  function convertDraft(): void {
    const current = draft.getState();
    replaceBody({
      title: convertToFullWidth(current.title),
      body: convertToFullWidth(current.body),
    });
  }

  return (
    <>
      {lastTidy && canUndoTidy ? (
        <Banner
          tone="success"
          testID="editor-tidy-done"
          message={t('editor.tidy_done')}
          action={{
            label: t('common.undo'),
            testID: 'editor-tidy-undo',
            onPress: () => undoTidy(lastTidy),
          }}
        />
      ) : (
        canTidy && (
          <Banner
            tone="info"
            testID="editor-tidy-offer"
            message={t(isJapanese ? 'editor.tidy_offer_notation' : 'editor.tidy_offer_line_breaks')}
            action={{ label: t('editor.tidy'), testID: 'editor-tidy', onPress: tidyDraft }}
          />
        )
      )}
      {problems.map((problem) => {
        const isRuby = problem.kind === 'malformedRuby';
        const testID = isRuby ? 'editor-ruby-warning' : 'editor-character-warning';
        return (
          <Banner
            key={problem.kind}
            tone="warning"
            testID={testID}
            message={t(isRuby ? 'editor.malformed_ruby' : 'editor.missing_character', {
              count: problem.occurrenceCount,
              line: problem.lineNumber,
              excerpt: problem.excerpt,
            })}
            action={{
              label: t('editor.show_problem'),
              testID: `${testID}-show`,
              onPress: () => selectRange(problem),
            }}
          />
        );
      })}
      {halfWidthCharacters.length > 0 && (
        <Banner
          tone="warning"
          testID="editor-half-width-warning"
          message={t('editor.half_width', {
            characters: truncateText(halfWidthCharacters.join(' ')),
          })}
          action={{
            label: t('editor.convert_full_width'),
            testID: 'editor-convert',
            onPress: convertDraft,
          }}
        />
      )}
    </>
  );
}
