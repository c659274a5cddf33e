import { useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ScrollView, type TextInput } from 'react-native';

import { EditorOptions } from './EditorOptions';
import { MediaList } from './MediaList';
import { TextNotices } from './TextNotices';
import { MAX_BODY_LENGTH, MAX_MEDIA_PARAGRAPH_INDEX } from '../../config/limits';
import { SPACE } from '../../config/spacing';
import { LINE_HEIGHT_RATIO, TYPE_SCALE } from '../../config/typography';
import type { BodyEditing } from '../../hooks/useBodyEditing';
import type { DraftEditor } from '../../hooks/useDraft';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWindowShape } from '../../hooks/useWindowShape';
import { listParagraphs } from '../../lib/project/draft';
import { detectLanguage } from '../../lib/text/language';
import { Banner } from '../Banner';
import { Card } from '../Layout';
import { ScrollArea } from '../ScrollArea';
import { TextField } from '../TextField';

// The body scrolls by itself at a height that fits above the keyboard, so the cursor stays in view.
const BODY_SHARE_OF_WINDOW = { narrow: 0.3, short: 0.3, wide: 0.4 };

interface EditorFormProps {
  readonly editor: DraftEditor;
  readonly bodyEditing: BodyEditing;
  readonly bodyInputRef: RefObject<TextInput | null>;
}

export function EditorForm({ editor, bodyEditing, bodyInputRef }: EditorFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, settledDraft, updateDraft, invalidFields } = editor;
  const bodyHeight = useWindowDimensions().height * BODY_SHARE_OF_WINDOW[useWindowShape()];
  const detectedLanguage = useMemo(() => detectLanguage(settledDraft), [settledDraft]);
  const paragraphs = useMemo(
    () => listParagraphs(settledDraft.body, MAX_MEDIA_PARAGRAPH_INDEX),
    [settledDraft.body],
  );
  const updateSplitOptions = useStableCallback(editor.updateSplitOptions);
  const scrollRef = useRef<ScrollView>(null);
  const mediaCountRef = useRef(draft.media.length);
  const hasInvalidField = invalidFields.title || invalidFields.body;

  useEffect(() => {
    if (hasInvalidField) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasInvalidField]);

  // A new item appears below the fold, where the user would not see that it was added.
  useEffect(() => {
    if (draft.media.length > mediaCountRef.current)
      scrollRef.current?.scrollToEnd({ animated: false });
    mediaCountRef.current = draft.media.length;
  }, [draft.media.length]);

  return (
    <ScrollArea ref={scrollRef}>
      {editor.isRecovered && (
        <Banner
          tone="info"
          testID="editor-recovered"
          message={t('editor.recovered')}
          action={{
            label: t('common.discard'),
            testID: 'editor-recovered-discard',
            onPress: () => void editor.discardRecoveredDraft(),
          }}
        />
      )}
      {editor.hasAutosaveFailed && (
        <Banner
          tone="error"
          testID="editor-autosave-failed"
          message={t('editor.autosave_failed')}
        />
      )}
      <Card>
        <TextField
          label={t('editor.title')}
          testID="editor-title"
          value={draft.title}
          error={invalidFields.title ? t('editor.title_required') : undefined}
          onChangeText={(title) => updateDraft({ title })}
        />
        <TextField
          label={t('editor.author')}
          testID="editor-author"
          autoCapitalize="words"
          value={draft.author ?? ''}
          onChangeText={(author) => updateDraft({ author })}
        />
        <TextField
          {...bodyEditing.selectionProps}
          ref={bodyInputRef}
          label={t('editor.body')}
          placeholder={t('editor.body_placeholder')}
          testID="editor-body"
          multiline
          lengthLimit={MAX_BODY_LENGTH}
          value={draft.body}
          error={invalidFields.body ? t('editor.body_required') : undefined}
          onChangeText={(body) => updateDraft({ body })}
          style={[styles.body, { height: bodyHeight }]}
        />
        <TextNotices editor={editor} bodyEditing={bodyEditing} />
      </Card>
      <EditorOptions
        direction={draft.direction}
        language={draft.language}
        splitOnSpace={draft.splitOnSpace}
        splitOnPeriod={draft.splitOnPeriod}
        detectedLanguage={detectedLanguage}
        onChange={updateDraft}
        onChangeSplit={updateSplitOptions}
      />
      {draft.media.length > 0 && (
        <MediaList media={draft.media} paragraphs={paragraphs} onChange={updateDraft} />
      )}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingTop: SPACE.md,
    lineHeight: TYPE_SCALE.body.size * LINE_HEIGHT_RATIO,
    verticalAlign: 'top',
  },
});
