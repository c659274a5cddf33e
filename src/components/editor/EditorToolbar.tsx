import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MEDIA_COUNT } from '../../config/limits';
import { BottomBar } from '../BottomBar';
import { Toolbar, ToolButton } from '../Toolbar';

interface EditorToolbarProps {
  readonly mediaCount: number;
  readonly isPickingMedia: boolean;
  readonly onPaste: () => void;
  readonly onInsertSpace: () => void;
  readonly onEditRuby: () => void;
  readonly onPickMedia: () => void;
  /** Omitted when the preview is already beside the form. */
  readonly onOpenPreview?: () => void;
}

export const EditorToolbar = memo(function EditorToolbar(props: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const usage = `${props.mediaCount}/${MAX_MEDIA_COUNT}`;
  return (
    <BottomBar>
      <Toolbar>
        <ToolButton
          icon="clipboard-outline"
          label={t('editor.paste')}
          testID="editor-paste"
          onPress={props.onPaste}
        />
        <ToolButton
          icon="square-outline"
          label={t('editor.space')}
          spokenLabel={t('editor.space_spoken')}
          testID="editor-space"
          onPress={props.onInsertSpace}
        />
        <ToolButton
          icon="language-outline"
          label={t('ruby.title')}
          testID="editor-ruby"
          onPress={props.onEditRuby}
        />
        <ToolButton
          icon="image-outline"
          label={t('media.pick', { usage })}
          spokenLabel={t('media.pick_spoken', { usage })}
          testID="editor-media"
          isBusy={props.isPickingMedia}
          onPress={props.onPickMedia}
        />
        {props.onOpenPreview && (
          <ToolButton
            icon="list-outline"
            label={t('preview.open')}
            testID="editor-preview"
            onPress={props.onOpenPreview}
          />
        )}
      </Toolbar>
    </BottomBar>
  );
});
