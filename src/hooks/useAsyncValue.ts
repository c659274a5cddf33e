import { useCallback, useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  /** Undefined while loading and after a failure. */
  readonly value?: Value;
  readonly error?: unknown;
  readonly reloadValue: () => void;
}

interface Outcome<Value> {
  readonly loadValue: () => Promise<Value>;
  readonly value?: Value;
  readonly error?: unknown;
}

/** Calls `loadValue`, which must be memoised, on mount and whenever it changes. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const reloadValue = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setOutcome({ loadValue, value }),
      (error: unknown) => isCurrent && setOutcome({ loadValue, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  return outcome?.loadValue === loadValue
    ? { value: outcome.value, error: outcome.error, reloadValue }
    : { reloadValue };
}
