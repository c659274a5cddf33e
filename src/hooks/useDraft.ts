import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { useDebouncedStore, useStore, useStoreValue } from './useStore';
import { useServices } from '../context/ServicesContext';
import { ignoreError } from '../lib/async';
import { findEmptyFields, isSameDraft } from '../lib/project/draft';
import type { ReadonlyStore } from '../lib/store';
import { DraftAutosaver, type EditorSource } from '../services/projects/draftEditing';
import type { Draft } from '../types/project';
import type { SplitOptions } from '../types/text';

const TYPING_PAUSE_MS = 400;

export interface DraftEditor {
  /** Each part of the Editor subscribes to the fields that it shows. */
  readonly draft: ReadonlyStore<Draft>;
  /** The draft as of the last pause in typing. Work on the whole body reads this one. */
  readonly settledDraft: Draft;
  readonly updateDraft: (changes: Partial<Draft>) => void;
  /** Asks first if the change would make clips stale. */
  readonly updateSplitOptions: (changes: Partial<SplitOptions>) => void;
  /** Makes leaving wait for work that will still change the draft. */
  readonly deferLeaving: (work: Promise<unknown>) => void;
  /** The required fields that are empty, once the user has tried to leave. */
  readonly invalidFields: { readonly title: boolean; readonly body: boolean };
  readonly hasAutosaveFailed: boolean;
  /** True while the Editor shows edits that were recovered after a crash. */
  readonly isRecovered: boolean;
  readonly discardRecoveredDraft: () => Promise<void>;
}

/** The Editor's draft: saved as it is typed, and committed by every way of going back. */
export function useDraft({ project, committedDraft, recoveredDraft }: EditorSource): DraftEditor {
  const { t } = useTranslation();
  const { library, device } = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const [autosaver] = useState(
    () => new DraftAutosaver(library.drafts, recoveredDraft ?? committedDraft),
  );
  const [isRecovered, setIsRecovered] = useState(recoveredDraft !== null);
  const [showsErrors, setShowsErrors] = useState(false);
  const isLeavingRef = useRef(false);
  const pendingWorkRef = useRef<Promise<unknown>>(undefined);
  const { draft } = autosaver;
  const invalidFields = {
    title: useStoreValue(draft, (state) => showsErrors && findEmptyFields(state).title),
    body: useStoreValue(draft, (state) => showsErrors && findEmptyFields(state).body),
  };

  useEffect(
    () => device.environment.subscribeToForeground(() => autosaver.savePendingDraft()),
    [device, autosaver],
  );

  async function discardIfConfirmed(message: string): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('editor.discard_title'),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('editor.keep_editing'),
    });
    if (isConfirmed) await removeStoredDraft();
    return isConfirmed;
  }

  /** A failure must not trap the user here; Home then offers the draft again. */
  function removeStoredDraft(): Promise<void> {
    autosaver.cancelPendingSave();
    return library.discardDraft(committedDraft.projectId).catch(ignoreError);
  }

  async function prepareToLeave(): Promise<boolean> {
    await pendingWorkRef.current;
    const finalDraft = draft.getState();
    if (isSameDraft(finalDraft, committedDraft)) {
      await removeStoredDraft();
      return true;
    }
    const emptyFields = findEmptyFields(finalDraft);
    if (emptyFields.title || emptyFields.body) {
      setShowsErrors(true);
      return discardIfConfirmed(
        t(project ? 'editor.discard_edits_message' : 'editor.discard_new_message'),
      );
    }
    autosaver.savePendingDraft();
    return (
      (await runAction(() => library.commitDraft(finalDraft))) ||
      discardIfConfirmed(t('editor.discard_unsaved_message'))
    );
  }

  usePreventRemove(true, ({ data }) => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    void prepareToLeave().then((canLeave) => {
      isLeavingRef.current = canLeave;
      if (canLeave) navigation.dispatch(data.action);
    });
  });

  async function confirmSplitOptions(changes: Partial<SplitOptions>): Promise<boolean> {
    if (!project) return true;
    const source = draft.getState();
    const staleCount =
      (await project.countGoodClipsFor(source)) -
      (await project.countGoodClipsFor({ ...source, ...changes }));
    if (staleCount <= 0) return true;
    return confirmAction({
      tone: 'warning',
      isDestructive: false,
      title: t('editor.split_change_title'),
      message: t('editor.split_change_message', { count: staleCount }),
      confirmLabel: t('editor.split_change_confirm'),
    });
  }

  return {
    draft,
    settledDraft: useDebouncedStore(draft, TYPING_PAUSE_MS),
    updateDraft: autosaver.updateDraft,
    updateSplitOptions: (changes) =>
      void runAction(
        async () => (await confirmSplitOptions(changes)) && autosaver.updateDraft(changes),
      ),
    deferLeaving: (work) => {
      pendingWorkRef.current = work;
    },
    invalidFields,
    hasAutosaveFailed: useStore(autosaver.hasFailed),
    isRecovered,
    discardRecoveredDraft: async () => {
      if (!(await discardIfConfirmed(t('editor.discard_recovered_message')))) return;
      autosaver.updateDraft(committedDraft);
      autosaver.cancelPendingSave();
      setIsRecovered(false);
    },
  };
}
