import { useMemo, useRef, useState } from 'react';
import { Animated, type LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';
import { SPACE } from '../config/spacing';
import { clamp } from '../lib/math';

export const ROW_GAP = SPACE.md;

interface RowDrag {
  readonly gesture: PanGesture;
  readonly translateY: Animated.Value;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Drags a list row. The list is reordered as the row passes each neighbour. */
export function useRowDrag(
  index: number,
  lastIndex: number,
  moveToIndex: (index: number) => void,
): RowDrag {
  const [translateY] = useState(() => new Animated.Value(0));
  const rowPitchRef = useRef(1);
  const startIndexRef = useRef(index);

  const handleStart = useStableCallback(() => {
    startIndexRef.current = index;
  });
  const handleUpdate = useStableCallback(({ translationY }: { translationY: number }) => {
    const targetIndex = clamp(
      startIndexRef.current + Math.round(translationY / rowPitchRef.current),
      0,
      lastIndex,
    );
    if (targetIndex !== index) moveToIndex(targetIndex);
    translateY.setValue(translationY - (targetIndex - startIndexRef.current) * rowPitchRef.current);
  });
  const gesture = useMemo(
    // With no minimum distance the drag starts before the list's own scrolling can.
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onStart(handleStart)
        .onUpdate(handleUpdate)
        .onFinalize(() => translateY.setValue(0)),
    [handleStart, handleUpdate, translateY],
  );

  return {
    gesture,
    translateY,
    onLayout: ({ nativeEvent }) => {
      rowPitchRef.current = nativeEvent.layout.height + ROW_GAP;
    },
  };
}
