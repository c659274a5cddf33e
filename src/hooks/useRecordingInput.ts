import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { ReaderView } from './useReaderView';
import { useShortcutKeys } from './useShortcutKeys';
import type { RecordingController } from './useRecordingController';

export interface RecordButtonHandlers {
  readonly onPress: (timeMs: number) => void;
  readonly onFocusChange: (isFocused: boolean) => void;
}

/** Routes the keys, the Record button and every kind of Back on the Recording screen. */
export function useRecordingInput(
  controller: RecordingController,
  reader: ReaderView,
): RecordButtonHandlers {
  const navigation = useNavigation();
  const { transport, assessment, isReading } = controller;
  const isRecordFocusedRef = useRef(false);
  const isReaderView = reader.phase !== null;

  useShortcutKeys(controller.activity === 'idle', ({ key, timeMs, hasFocusedControl }) => {
    const isIdle = transport.activity.getState() === 'idle';
    const isOtherControlFocused = hasFocusedControl && !isRecordFocusedRef.current;
    if (isReaderView) {
      // A child's switch may send either key, and the adult must be able to tab to the way out.
      if (isOtherControlFocused || key === 'digit1') return false;
      reader.pressButton(timeMs);
    } else if (key === 'digit1') {
      void controller.narration.playOnward();
    } else if (key === 'enter') {
      if (isIdle && hasFocusedControl) return false;
      transport.stopActivity(timeMs);
    } else {
      if (isIdle && isOtherControlFocused) return false;
      controller.pressRecord(timeMs);
    }
    return true;
  });

  usePreventRemove(isReaderView || isReading || assessment.results !== null, ({ data }) => {
    if (isReaderView) reader.toggleLock();
    // Back during a reading acts as Stop, so that the open phrase and any results are kept.
    else if (isReading) transport.stopActivity();
    else
      void assessment
        .releaseResults()
        .then((isReleased) => isReleased && navigation.dispatch(data.action));
  });

  return {
    onPress: isReaderView ? reader.pressButton : controller.pressRecord,
    onFocusChange: (isFocused) => {
      isRecordFocusedRef.current = isFocused;
    },
  };
}
