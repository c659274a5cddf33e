import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStableCallback } from './useStableCallback';
import { useIsCovered } from '../context/LayerContext';
import { useServices, useSettings } from '../context/ServicesContext';
import type { ShortcutKeyEvent } from '../services/device/input';

/** Listens for the shortcuts while the screen is in front. `handleKey` returns true to take a key. */
export function useShortcutKeys(
  isTransportIdle: boolean,
  handleKey: (event: ShortcutKeyEvent) => boolean,
): void {
  const { keyboard } = useServices().device;
  const { keyShortcuts } = useSettings();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const listener = useStableCallback(handleKey);
  const isEnabled = keyShortcuts && isFocused && !isCovered;
  // Subscribing again takes the keys back from a control that a phone's user has tabbed to.
  useEffect(
    () => (isEnabled ? keyboard.subscribe(listener) : undefined),
    [keyboard, listener, isEnabled, isTransportIdle],
  );
}
