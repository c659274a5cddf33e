import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type TextInput } from 'react-native';

import { MAX_BODY_LENGTH } from '../../config/limits';
import { SPACE } from '../../config/spacing';
import { LINE_HEIGHT_RATIO, TYPE_SCALE } from '../../config/typography';
import type { BodyEditing } from '../../hooks/useBodyEditing';
import type { DraftEditor } from '../../hooks/useDraft';
import { useStoreValue } from '../../hooks/useStore';
import { useWindowShape } from '../../hooks/useWindowShape';
import { TextField } from '../TextField';

// The body scrolls by itself at a height that fits above the keyboard, so the cursor stays in view.
const BODY_SHARE_OF_WINDOW = { narrow: 0.3, short: 0.3, wide: 0.4 };

interface BodyFieldProps {
  readonly editor: DraftEditor;
  readonly bodyEditing: BodyEditing;
  readonly ref: RefObject<TextInput | null>;
}

/** The only component that a keystroke in the body renders. */
export function BodyField({ editor, bodyEditing, ref }: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const value = useStoreValue(editor.draft, (draft) => draft.body);
  const height = useWindowDimensions().height * BODY_SHARE_OF_WINDOW[useWindowShape()];
  return (
    <TextField
      {...bodyEditing.selectionProps}
      ref={ref}
      label={t('editor.body')}
      placeholder={t('editor.body_placeholder')}
      testID="editor-body"
      multiline
      lengthLimit={MAX_BODY_LENGTH}
      value={value}
      error={editor.invalidFields.body ? t('editor.body_required') : undefined}
      onChangeText={(body) => editor.updateDraft({ body })}
      style={[styles.body, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  body: {
    paddingTop: SPACE.md,
    lineHeight: TYPE_SCALE.body.size * LINE_HEIGHT_RATIO,
    verticalAlign: 'top',
  },
});
