import type { FlexStyle } from 'react-native';

import { useSettings } from '../context/ServicesContext';

/**
 * Record is first in the tree, and by default is laid out last, nearest the thumb. The phones' own
 * switch scanning goes by position on the screen, so a setting lays it out first instead.
 */
export function useControlsDirection(): (axis: 'row' | 'column') => FlexStyle['flexDirection'] {
  const { controlsFirst } = useSettings();
  return (axis) => (controlsFirst ? axis : `${axis}-reverse`);
}
