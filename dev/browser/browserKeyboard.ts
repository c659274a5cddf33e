import type {
  HardwareKeyboard,
  ShortcutKey,
  ShortcutKeyEvent,
} from '../../src/services/device/input';

const SHORTCUT_KEYS: Partial<Record<string, ShortcutKey>> = {
  ' ': 'space',
  Enter: 'enter',
  '1': 'digit1',
};
const TEXT_FIELD_SELECTOR =
  'textarea, [contenteditable="true"], input:not([type="checkbox"], [type="radio"], [type="range"])';
const TOGGLE_SELECTOR = ':is([role="switch"], [role="radio"], [role="checkbox"]):not(input)';

/** Listens in the capture phase for the page's lifetime, so that a press can outlast a listener. */
export function createBrowserKeyboard(): HardwareKeyboard {
  const listeners = new Set<(event: ShortcutKeyEvent) => boolean>();
  const consumedKeys = new Set<ShortcutKey>();
  let isNavigatingByTab = false;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Tab') isNavigatingByTab = true;
    const key = SHORTCUT_KEYS[event.key];
    if (!key) return;
    if (!event.repeat) {
      const isConsumed = isPlainPress(event) && (notifyListeners(key, event) || pressToggle(key));
      if (isConsumed) consumedKeys.add(key);
      else consumedKeys.delete(key);
    }
    if (consumedKeys.has(key)) cancelEvent(event);
  }

  function handleKeyUp(event: KeyboardEvent): void {
    const key = SHORTCUT_KEYS[event.key];
    if (key && consumedKeys.delete(key)) cancelEvent(event);
  }

  function notifyListeners(key: ShortcutKey, event: KeyboardEvent): boolean {
    const focused = document.activeElement;
    const hasFocusedControl =
      isNavigatingByTab && focused instanceof HTMLElement && focused.tabIndex >= 0;
    const shortcutEvent = { key, timeMs: event.timeStamp, hasFocusedControl };
    return [...listeners].reverse().some((listener) => listener(shortcutEvent));
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  window.addEventListener('keyup', handleKeyUp, { capture: true });
  window.addEventListener('pointerdown', () => (isNavigatingByTab = false), { capture: true });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function isPlainPress(event: KeyboardEvent): boolean {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
  const isTyping = event.isComposing || document.activeElement?.matches(TEXT_FIELD_SELECTOR);
  return !hasModifier && !isTyping;
}

/** react-native-web activates only buttons with Space. Returns true if a toggle was pressed. */
function pressToggle(key: ShortcutKey): boolean {
  const focused = document.activeElement;
  const isToggle = focused instanceof HTMLElement && focused.matches(TOGGLE_SELECTOR);
  if (key !== 'space' || !isToggle) return false;
  focused.click();
  return true;
}

function cancelEvent(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}
