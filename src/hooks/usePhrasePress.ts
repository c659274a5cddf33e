import { useMemo, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';
import { useIsCovered } from '../context/LayerContext';
import { createStore, type Store } from '../lib/store';

export interface PhraseHandlers {
  readonly onPressPhrase: (phraseIndex: number) => void;
  readonly onOpenPhraseMenu: (phraseIndex: number) => void;
}

interface PhrasePress extends PhraseHandlers {
  /** Set by the phrase under the finger. */
  readonly pressedPhraseIndex: Store<number | null>;
  /** One gesture for the whole page: a handler per phrase would slow every line that scrolls in. */
  readonly longPress: LongPressGesture;
}

export function usePhrasePress(handlers: PhraseHandlers): PhrasePress {
  const [pressedPhraseIndex] = useState(() => createStore<number | null>(null));
  const isCovered = useIsCovered();
  const onOpenPhraseMenu = useStableCallback(handlers.onOpenPhraseMenu);
  // Releasing a long press, by when its menu is open, is not also a tap.
  const onPressPhrase = useStableCallback(
    (phraseIndex: number) => !isCovered && handlers.onPressPhrase(phraseIndex),
  );

  return useMemo(() => {
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .onStart(() => {
        const phraseIndex = pressedPhraseIndex.getState();
        if (phraseIndex !== null) onOpenPhraseMenu(phraseIndex);
      });
    return { pressedPhraseIndex, longPress, onPressPhrase, onOpenPhraseMenu };
  }, [pressedPhraseIndex, onPressPhrase, onOpenPhraseMenu]);
}
