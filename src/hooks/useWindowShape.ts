import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_HEIGHT, WIDE_WINDOW_WIDTH } from '../config/spacing';

/** `short` is a phone in landscape, `wide` a tablet, `narrow` a phone or a split view. */
export type WindowShape = 'narrow' | 'short' | 'wide';

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_WINDOW_HEIGHT && width > height) return 'short';
  return width >= WIDE_WINDOW_WIDTH ? 'wide' : 'narrow';
}
