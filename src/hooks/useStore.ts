import { useEffect, useState, useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '../lib/store';

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Re-renders only when the selected value changes, so `select` must not build a new object. */
export function useStoreValue<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** The state once it has stayed the same for `delayMs`. The changes before that render nothing. */
export function useDebouncedStore<State>(store: ReadonlyStore<State>, delayMs: number): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => setState(store.getState()), delayMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, delayMs]);
  return state;
}
