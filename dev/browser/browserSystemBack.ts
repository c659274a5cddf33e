import type { SystemBack } from '../../src/services/device/input';

export function createBrowserSystemBack(): SystemBack {
  const listeners = new Set<() => void>();

  function handleKeyDown(event: KeyboardEvent): void {
    // During IME composition, Escape cancels the conversion.
    if (event.key === 'Escape' && !event.repeat && !event.isComposing) [...listeners].at(-1)?.();
  }

  // react-native-web's TextInput stops key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
