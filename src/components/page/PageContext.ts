import { createContext } from 'react';

import type { PageAxes } from './pageAxes';
import type { Palette } from '../../config/colors';
import { SPACE } from '../../config/spacing';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { Translations } from '../../i18n/resources';
import type { ReadonlyStore, Store } from '../../lib/store';
import type { PageLayout } from '../../lib/typeset/pageLayout';
import type { ProjectSnapshot } from '../../services/projects/types';
import type { Transport } from '../../services/recording/transport';
import type { Phrase } from '../../types/text';

/** At both ends of every line. */
export const PAGE_MARGIN = SPACE.md;

/** Changing state is passed as stores, so that a tap re-renders only the phrases that it affects. */
export interface Page {
  readonly layout: PageLayout;
  /** The phrases that `layout` was made from. */
  readonly phrases: readonly Phrase[];
  /** Translated once for the page and not once for each phrase. */
  readonly labels: Translations['phrase'];
  readonly axes: PageAxes;
  /** The font size in points. */
  readonly em: number;
  /** The colours that suit the paper, which may differ from the app's. */
  readonly foregroundPalette: Palette;
  readonly focusView: boolean;
  readonly showsMarkers: boolean;
  readonly isInteractive: boolean;
  readonly snapshot: ReadonlyStore<ProjectSnapshot>;
  readonly transport: Transport;
  readonly pressedPhraseIndex: Store<number | null>;
  readonly onPressPhrase: (phraseIndex: number) => void;
  readonly onOpenPhraseMenu: (phraseIndex: number) => void;
}

export const PageContext = createContext<Page | null>(null);

export function usePage(): Page {
  return useRequiredContext(PageContext, 'ReadingPage');
}
