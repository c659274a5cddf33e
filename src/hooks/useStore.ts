import { useSyncExternalStore } from 'react';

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
