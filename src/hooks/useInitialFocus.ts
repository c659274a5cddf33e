import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../context/ServicesContext';

/** Returns a ref whose view takes the focus when it mounts. */
export function useInitialFocus(isEnabled = true): RefObject<View | null> {
  const { accessibility } = useServices().device;
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!isEnabled) return;
    // The native view exists one frame after the commit.
    const frame = requestAnimationFrame(() => ref.current && accessibility.moveFocus(ref.current));
    return () => cancelAnimationFrame(frame);
  }, [accessibility, isEnabled]);
  return ref;
}
