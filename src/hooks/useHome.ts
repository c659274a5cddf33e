import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { ignoreError } from '../lib/async';
import { searchProjects } from '../lib/project/search';
import { truncateText } from '../lib/text/truncateText';
import type { DraftSummary } from '../services/projects/draftStore';
import type { LibraryState } from '../services/projects/projectLibrary';
import type { ProjectSummary } from '../types/project';

const MIN_SEARCHABLE_COUNT = 8;

export interface Home extends LibraryState {
  readonly visibleProjects: readonly ProjectSummary[];
  /** Drafts that a crash or a killed app left uncommitted. */
  readonly drafts: readonly DraftSummary[];
  /** Null while the list is too short to need a search field. */
  readonly query: string | null;
  readonly setQuery: (query: string) => void;
  /** The project that is being copied. */
  readonly busyProjectId: string | null;
  readonly deleteProject: (projectId: string, title: string) => Promise<void>;
  readonly duplicateProject: (projectId: string) => Promise<void>;
  readonly salvageProject: (projectId: string) => Promise<void>;
  readonly moveProject: (projectId: string, targetIndex: number) => void;
}

export function useHome(): Home {
  const { t } = useTranslation();
  const { library, device } = useServices();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const openDialog = useDialog();
  const [state, setState] = useState(library.state.getState);
  const [drafts, setDrafts] = useState<readonly DraftSummary[]>([]);
  const [typedQuery, setQuery] = useState('');
  const [busyProjectId, setBusyProjectId] = useState<string | null>(null);
  const query = state.projects.length >= MIN_SEARCHABLE_COUNT ? typedQuery : null;
  const visibleProjects = useMemo(
    () => searchProjects(state.projects, query ?? ''),
    [state.projects, query],
  );

  const loadDrafts = useCallback(
    () => library.drafts.listDrafts().then(setDrafts, ignoreError),
    [library],
  );

  // Home stays mounted under Recording, where every take changes the library's state.
  useFocusEffect(
    useCallback(() => {
      const readState = (): void => setState(library.state.getState());
      readState();
      void loadDrafts();
      return library.state.subscribe(readState);
    }, [library, loadDrafts]),
  );

  async function copyProject(
    projectId: string,
    createCopy: () => Promise<string>,
  ): Promise<boolean> {
    setBusyProjectId(projectId);
    const isCopied = await runAction(createCopy);
    setBusyProjectId(null);
    return isCopied;
  }

  return {
    ...state,
    visibleProjects,
    drafts,
    query,
    setQuery,
    busyProjectId,
    deleteProject: async (projectId, title) => {
      const isConfirmed = await confirmAction({
        title: t('home.delete_title'),
        message: t('home.delete_message', { title: truncateText(title) }),
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) await runAction(() => library.deleteProject(projectId));
      await loadDrafts();
    },
    duplicateProject: async (projectId) => {
      const isCopied = await copyProject(projectId, () => library.duplicateProject(projectId));
      if (isCopied) device.accessibility.announceMessage(t('home.duplicated'));
    },
    salvageProject: async (projectId) => {
      if (
        !(await copyProject(projectId, () => library.salvageProject(projectId, t('home.untitled'))))
      )
        return;
      await openDialog({
        tone: 'success',
        title: t('home.salvaged_title'),
        message: t('home.salvaged_message'),
        confirmLabel: t('common.ok'),
      });
    },
    moveProject: (projectId, targetIndex) => {
      device.accessibility.announceMessage(t('home.moved', { position: targetIndex + 1 }));
      void runAction(() => library.moveProject(projectId, targetIndex));
    },
  };
}
