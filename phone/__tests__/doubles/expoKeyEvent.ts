import { useEffect } from 'react';

/** The library's hidden native view. It takes the focus when it is added, and never again. */
export const listenerView = { hasFocus: false, handleKey: (event) => {} };

export function pressKey(event: object) {
  if (listenerView.hasFocus) listenerView.handleKey(event);
}

export function useKeyEventListener(listener, { captureModifiers = false } = {}) {
  useEffect(() => {
    listenerView.handleKey = ({ key, character, ...modifiers }) =>
      listener({ key, character, eventType: 'press', ...(captureModifiers && modifiers) });
  }, [listener, captureModifiers]);

  useEffect(() => {
    listenerView.hasFocus = true;
    return () => {
      listenerView.hasFocus = false;
    };
  }, []);
}
