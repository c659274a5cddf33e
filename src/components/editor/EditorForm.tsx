import { useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';

import { BodyField } from './BodyField';
import { EditorOptions } from './EditorOptions';
import { MediaList } from './MediaList';
import { TextNotices } from './TextNotices';
import { MAX_MEDIA_PARAGRAPH_INDEX } from '../../config/limits';
import type { BodyEditing } from '../../hooks/useBodyEditing';
import type { DraftEditor } from '../../hooks/useDraft';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStoreValue } from '../../hooks/useStore';
import { listParagraphs } from '../../lib/project/draft';
import { detectLanguage } from '../../lib/text/language';
import { Banner } from '../Banner';
import { Card } from '../Layout';
import { ScrollArea } from '../ScrollArea';
import { TextField } from '../TextField';

interface EditorFormProps {
  readonly editor: DraftEditor;
  readonly bodyEditing: BodyEditing;
  readonly bodyInputRef: RefObject<TextInput | null>;
}

export function EditorForm({ editor, bodyEditing, bodyInputRef }: EditorFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, settledDraft, updateDraft, invalidFields } = editor;
  const title = useStoreValue(draft, (state) => state.title);
  const author = useStoreValue(draft, (state) => state.author);
  const media = useStoreValue(draft, (state) => state.media);
  const direction = useStoreValue(draft, (state) => state.direction);
  const language = useStoreValue(draft, (state) => state.language);
  const splitOnSpace = useStoreValue(draft, (state) => state.splitOnSpace);
  const splitOnPeriod = useStoreValue(draft, (state) => state.splitOnPeriod);
  const detectedLanguage = useMemo(() => detectLanguage(settledDraft), [settledDraft]);
  const paragraphs = useMemo(
    () => listParagraphs(settledDraft.body, MAX_MEDIA_PARAGRAPH_INDEX),
    [settledDraft.body],
  );
  const updateSplitOptions = useStableCallback(editor.updateSplitOptions);
  const scrollRef = useRef<ScrollView>(null);
  const mediaCountRef = useRef(media.length);
  const hasInvalidField = invalidFields.title || invalidFields.body;

  useEffect(() => {
    if (hasInvalidField) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasInvalidField]);

  // A new item appears below the fold, where the user would not see that it was added.
  useEffect(() => {
    if (media.length > mediaCountRef.current) scrollRef.current?.scrollToEnd({ animated: false });
    mediaCountRef.current = media.length;
  }, [media.length]);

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
          value={title}
          error={invalidFields.title ? t('editor.title_required') : undefined}
          onChangeText={(text) => updateDraft({ title: text })}
        />
        <TextField
          label={t('editor.author')}
          testID="editor-author"
          autoCapitalize="words"
          value={author ?? ''}
          onChangeText={(text) => updateDraft({ author: text })}
        />
        <BodyField ref={bodyInputRef} editor={editor} bodyEditing={bodyEditing} />
        <TextNotices editor={editor} bodyEditing={bodyEditing} />
      </Card>
      <EditorOptions
        direction={direction}
        language={language}
        splitOnSpace={splitOnSpace}
        splitOnPeriod={splitOnPeriod}
        detectedLanguage={detectedLanguage}
        onChange={updateDraft}
        onChangeSplit={updateSplitOptions}
      />
      {media.length > 0 && (
        <MediaList media={media} paragraphs={paragraphs} onChange={updateDraft} />
      )}
    </ScrollArea>
  );
}
