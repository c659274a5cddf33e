import { useEffect, useMemo, useRef, useState } from 'react';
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

  // A recognised gesture cancels the touch, and may do so before it reports, so the index is kept.
  const lastPressedIndexRef = useRef<number | null>(null);
  const handleLongPress = useStableCallback(() => {
    if (lastPressedIndexRef.current !== null) onOpenPhraseMenu(lastPressedIndexRef.current);
  });
  const handleGestureEnd = useStableCallback(() => {
    lastPressedIndexRef.current = null;
  });

  useEffect(
    () =>
      pressedPhraseIndex.subscribe(() => {
        lastPressedIndexRef.current = pressedPhraseIndex.getState() ?? lastPressedIndexRef.current;
      }),
    [pressedPhraseIndex],
  );

  return useMemo(() => {
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .onStart(handleLongPress)
      .onFinalize(handleGestureEnd);
    return { pressedPhraseIndex, longPress, onPressPhrase, onOpenPhraseMenu };
  }, [pressedPhraseIndex, handleLongPress, handleGestureEnd, onPressPhrase, onOpenPhraseMenu]);
}
