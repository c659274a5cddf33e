import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { useAction } from './useAction';
import type { DraftEditor } from './useDraft';
import { useStableCallback } from './useStableCallback';
import { MAX_BODY_LENGTH } from '../config/limits';
import { useIsCovered } from '../context/LayerContext';
import { useServices } from '../context/ServicesContext';
import { applyRuby, findRubyTarget, type RubyTarget } from '../lib/editing/rubyEditing';
import { replaceRange, type TextEdit } from '../lib/editing/textEdit';
import type { TextFields } from '../lib/editing/tidyText';
import { CodedError } from '../lib/errors';
import type { TextRange } from '../lib/text/markup';
import { normalizeText } from '../lib/text/normalizeText';

const FULL_WIDTH_SPACE = '\u3000';

export interface BodyEditing {
  readonly selectionProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  readonly selectRange: (range: TextRange) => void;
  /** Replaces the whole body without opening the keyboard. */
  readonly replaceBody: (fields: Partial<TextFields>) => void;
  readonly insertSpace: () => void;
  readonly pasteClipboard: () => void;
  /** Set while the ruby sheet is open. */
  readonly rubyTarget: RubyTarget | null;
  readonly openRubySheet: () => void;
  readonly closeRubySheet: () => void;
  readonly saveRuby: (reading: string | null, appliesToAll: boolean) => void;
}

/** The toolbar's edits at the body's cursor or selection. */
export function useBodyEditing(
  { draft, updateDraft }: DraftEditor,
  inputRef: RefObject<TextInput | null>,
): BodyEditing {
  const { environment } = useServices().device;
  const runAction = useAction();
  const isCovered = useIsCovered();
  const getBody = (): string => draft.getState().body;
  const selectionRef = useRef<TextRange>({ start: getBody().length, end: getBody().length });
  // Controlling the selection all the time would disturb IME composition, so it is set for one frame.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();
  const takesFocusRef = useRef(false);
  const [rubyTarget, setRubyTarget] = useState<RubyTarget | null>(null);

  useEffect(() => {
    if (!forcedSelection || isCovered) return;
    const frame = requestAnimationFrame(() => {
      if (takesFocusRef.current) inputRef.current?.focus();
      setForcedSelection(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [forcedSelection, isCovered, inputRef]);

  function forceSelection({ start, end }: TextRange, takesFocus: boolean): void {
    selectionRef.current = { start, end };
    takesFocusRef.current = takesFocus;
    setForcedSelection({ start, end });
  }

  const selectRange = useStableCallback((range: TextRange) => forceSelection(range, true));

  function applyEdit({ body, cursorOffset }: TextEdit): void {
    if (body.length > MAX_BODY_LENGTH)
      throw new CodedError('body_too_long', { limit: MAX_BODY_LENGTH });
    updateDraft({ body });
    selectRange({ start: cursorOffset, end: cursorOffset });
  }

  const insertText = useStableCallback((text: string) =>
    applyEdit(replaceRange(getBody(), selectionRef.current, text)),
  );

  return {
    selectionProps: {
      selection: forcedSelection,
      onSelectionChange: ({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
      },
    },
    selectRange,
    replaceBody: (fields) => {
      updateDraft(fields);
      // iOS moves the cursor when the text is replaced, and does not report where to.
      forceSelection({ start: 0, end: 0 }, false);
    },
    insertSpace: useStableCallback(() => {
      // Collapsed first, so that a selection is not overwritten.
      selectionRef.current = { start: selectionRef.current.start, end: selectionRef.current.start };
      void runAction(() => insertText(FULL_WIDTH_SPACE));
    }),
    pasteClipboard: useStableCallback(
      () =>
        void runAction(async () => {
          const text = normalizeText(await environment.readClipboardText());
          if (text === '') throw new CodedError('clipboard_empty');
          insertText(text);
        }),
    ),
    rubyTarget,
    openRubySheet: useStableCallback(
      () => void runAction(() => setRubyTarget(findRubyTarget(getBody(), selectionRef.current))),
    ),
    closeRubySheet: () => setRubyTarget(null),
    saveRuby: (reading, appliesToAll) => {
      if (rubyTarget)
        void runAction(() => applyEdit(applyRuby(getBody(), rubyTarget, reading, appliesToAll)));
      setRubyTarget(null);
    },
  };
}
