import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { createStore } from '../src/lib/store';
import { clock } from './clock';
import type { HardwareKeyboard, ShortcutKey, ShortcutKeyEvent } from '../src/services/device/input';

const SHORTCUTS_BY_KEY_CODE: Partial<Record<string, ShortcutKey>> = {
  Space: 'space',
  Enter: 'enter',
  Digit1: 'digit1',
};
/** For the numeric keypad, which the library has no key codes for. */
const SHORTCUTS_BY_CHARACTER: Partial<Record<string, ShortcutKey>> = {
  '\r': 'enter',
  '\n': 'enter',
  '1': 'digit1',
};

const listeners = new Set<(event: ShortcutKeyEvent) => boolean>();
/** Changes with every new subscription. Null while nothing is subscribed. */
const subscriptionIdStore = createStore<number | null>(null);
let subscriptionCount = 0;

/** Reports keys only under a root component that `withKeyEvents` has wrapped. */
export const keyboard: HardwareKeyboard = {
  subscribe(listener) {
    listeners.add(listener);
    subscriptionIdStore.setState(++subscriptionCount);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) subscriptionIdStore.setState(null);
    };
  },
};

/** expo-key-event offers only hooks, so `keyboard` needs a component beside the app. */
export function withKeyEvents(App: ComponentType): ComponentType {
  return function AppWithKeyEvents(): ReactElement {
    return (
      <>
        <App />
        <KeyEventHost />
      </>
    );
  };
}

/** The library's hidden view takes the focus only when it mounts, so each subscription remounts it. */
function KeyEventHost(): ReactElement | null {
  const subscriptionId = useSyncExternalStore(
    subscriptionIdStore.subscribe,
    subscriptionIdStore.getState,
  );
  return subscriptionId === null ? null : <KeyEventListener key={subscriptionId} />;
}

function KeyEventListener(): null {
  // `repeat` is reported only with `captureModifiers`.
  useKeyEventListener(handleKeyPress, { captureModifiers: true });
  return null;
}

function handleKeyPress(event: KeyEvent): void {
  const key = SHORTCUTS_BY_KEY_CODE[event.key] ?? SHORTCUTS_BY_CHARACTER[event.character ?? ''];
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
  if (!key || event.repeat || hasModifier) return;
  // The event has no timestamp. It arrives only while the hidden view, not a control, has the focus.
  const shortcutEvent = { key, timeMs: clock.getTimeMs(), hasFocusedControl: false };
  for (const listener of [...listeners].reverse()) {
    if (listener(shortcutEvent)) return;
  }
}
