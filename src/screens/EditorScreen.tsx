import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '../components/Button';
import { EditorForm } from '../components/editor/EditorForm';
import { EditorToolbar } from '../components/editor/EditorToolbar';
import { PhrasePreview } from '../components/editor/PhrasePreview';
import { RubySheet } from '../components/editor/RubySheet';
import { Card, Fill } from '../components/Layout';
import { LoadingScreen } from '../components/LoadingScreen';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { Sheet } from '../components/Sheet';
import { UiText } from '../components/UiText';
import { GUTTER, MAX_FORM_WIDTH, SPACE } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useBodyEditing } from '../hooks/useBodyEditing';
import { useDraft } from '../hooks/useDraft';
import { useMediaPicker } from '../hooks/useMediaPicker';
import { useStableCallback } from '../hooks/useStableCallback';
import { useStoreValue } from '../hooks/useStore';
import { useWindowShape } from '../hooks/useWindowShape';
import { loadEditorSource, type EditorSource } from '../services/projects/draftEditing';
import type { RouteParams } from '../types/navigation';

export function EditorScreen({
  route,
}: NativeStackScreenProps<RouteParams, 'Editor'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { projectId } = route.params;
  const source = useAsyncValue(
    useCallback(() => loadEditorSource(services, projectId), [services, projectId]),
  );
  if (!source.value)
    return <LoadingScreen title={t('editor.heading_edit')} testID="editor" state={source} />;
  return <LoadedEditor source={source.value} />;
}

function LoadedEditor({ source }: { readonly source: EditorSource }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useWindowShape() === 'wide';
  const bodyInputRef = useRef<TextInput>(null);
  const editor = useDraft(source);
  const bodyEditing = useBodyEditing(editor, bodyInputRef);
  const { isPicking, pickMedia } = useMediaPicker(editor);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { draft, settledDraft } = editor;
  const isPreviewSheetShown = isPreviewOpen && !isWide;
  const previewBody = useStoreValue(
    draft,
    (state) => (isPreviewSheetShown ? state : settledDraft).body,
  );
  const splitOnSpace = useStoreValue(draft, (state) => state.splitOnSpace);
  const splitOnPeriod = useStoreValue(draft, (state) => state.splitOnPeriod);
  const mediaCount = useStoreValue(draft, (state) => state.media.length);
  const openPreview = useCallback(() => setIsPreviewOpen(true), []);
  const editBody = useStableCallback((oldBody: string, body: string) => {
    if (oldBody === draft.getState().body) bodyEditing.replaceBody({ body });
  });
  const preview = (
    <PhrasePreview
      body={previewBody}
      splitOnSpace={splitOnSpace}
      splitOnPeriod={splitOnPeriod}
      onEditBody={editBody}
    />
  );

  return (
    <>
      <ScreenFrame bottomColor="card">
        <ScreenHeader
          title={t(source.project ? 'editor.heading_edit' : 'editor.heading_new')}
          backTestID="editor-back"
          trailing={
            <Button
              isCompact
              label={t('common.done')}
              testID="editor-done"
              onPress={navigation.goBack}
            />
          }
        />
        <Fill style={isWide && styles.columns}>
          <Fill>
            <EditorForm editor={editor} bodyEditing={bodyEditing} bodyInputRef={bodyInputRef} />
          </Fill>
          {isWide && (
            <Card style={styles.previewCard}>
              <UiText role="heading" variant="bodyBold" style={styles.previewTitle}>
                {t('preview.title')}
              </UiText>
              {preview}
            </Card>
          )}
        </Fill>
        <EditorToolbar
          mediaCount={mediaCount}
          isPickingMedia={isPicking}
          onPaste={bodyEditing.pasteClipboard}
          onInsertSpace={bodyEditing.insertSpace}
          onEditRuby={bodyEditing.openRubySheet}
          onPickMedia={pickMedia}
          onOpenPreview={isWide ? undefined : openPreview}
        />
      </ScreenFrame>
      {bodyEditing.rubyTarget && (
        <RubySheet
          target={bodyEditing.rubyTarget}
          onSave={bodyEditing.saveRuby}
          onClose={bodyEditing.closeRubySheet}
        />
      )}
      {isPreviewSheetShown && (
        <Sheet
          title={t('preview.title')}
          testID="preview"
          contentKind="list"
          onClose={() => setIsPreviewOpen(false)}
        >
          {preview}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 2 * MAX_FORM_WIDTH,
    alignSelf: 'center',
  },
  previewCard: {
    flex: 0.8,
    gap: SPACE.xs,
    margin: GUTTER,
    marginLeft: 0,
    padding: 0,
    overflow: 'hidden',
  },
  previewTitle: { flexShrink: 0, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
