import { useEffect, useMemo, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';
import { useServices } from '../context/ServicesContext';

// A report this soon after a touch ended belongs to that touch.
const TOUCH_RELEASE_WINDOW_MS = 400;
// How long the gesture's report waits for React Native's, which has the exact time.
const TOUCH_EVENT_WAIT_MS = 30;
const NEVER_ACTIVATING_DURATION_MS = 3_600_000;

interface PressTimeHandlers {
  readonly gesture: LongPressGesture;
  readonly onTouchCapture: (event: GestureResponderEvent) => boolean;
  readonly onTouchEnd: () => void;
  readonly onPress: () => void;
}

/**
 * Calls `reportPress` once per press, with the time at which it began. A press can arrive as a
 * touch, which has a timestamp; only through gesture-handler, when another finger already rests on
 * the screen and React Native routes the touch there; or as the press of a switch or screen reader.
 */
export function usePressTime(
  reportPress: (timeMs: number) => void,
  disabled = false,
): PressTimeHandlers {
  const { clock } = useServices().device;
  /** Infinite while a finger is down. */
  const touchEndMsRef = useRef(-Infinity);
  const untimedPressMsRef = useRef(-Infinity);

  // A button that its own press disables may never see that touch end.
  useEffect(() => {
    touchEndMsRef.current = -Infinity;
  }, [disabled]);

  const handleUntimedPress = useStableCallback((timeMs: number) => {
    if (disabled || timeMs - touchEndMsRef.current <= TOUCH_RELEASE_WINDOW_MS) return;
    untimedPressMsRef.current = timeMs;
    reportPress(timeMs);
  });

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(NEVER_ACTIVATING_DURATION_MS)
        .onBegin(() => setTimeout(handleUntimedPress, TOUCH_EVENT_WAIT_MS, clock.getTimeMs())),
    [clock, handleUntimedPress],
  );

  return {
    gesture,
    onTouchCapture: ({ nativeEvent }) => {
      const timeMs = clock.convertTouchTime(nativeEvent.timestamp);
      const isSecondFinger = touchEndMsRef.current === Infinity && nativeEvent.touches.length > 1;
      if (!disabled && !isSecondFinger) {
        touchEndMsRef.current = Infinity;
        if (timeMs > untimedPressMsRef.current) reportPress(timeMs);
      }
      // The button still becomes the responder, and so shows that it is pressed.
      return false;
    },
    onTouchEnd: () => {
      touchEndMsRef.current = Math.min(touchEndMsRef.current, clock.getTimeMs());
    },
    onPress: () => handleUntimedPress(clock.getTimeMs()),
  };
}
