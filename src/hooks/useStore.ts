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

/** Follows `store` a frame late, so that its other subscribers are painted first. */
export function useDeferredStore<State>(store: ReadonlyStore<State>): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    let frame = 0;
    function scheduleUpdate(): void {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => setState(store.getState()));
    }
    const unsubscribe = store.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, [store]);
  return state;
}
