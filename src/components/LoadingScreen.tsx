import type { ReactElement } from 'react';

import { ScreenFrame, ScreenHeader } from './ScreenFrame';
import { ErrorState, LoadingCards } from './StateViews';
import type { AsyncValue } from '../hooks/useAsyncValue';
import { useHasElapsed } from '../hooks/useHasElapsed';

// Most loads finish sooner, and drawing placeholders would only delay them.
const LOADING_DELAY_MS = 600;

interface LoadingScreenProps {
  readonly title: string;
  /** The screen's prefix for test IDs. */
  readonly testID: string;
  readonly state: AsyncValue<unknown>;
}

/** Stands in for a screen whose data is loading or failed to load. */
export function LoadingScreen({ title, testID, state }: LoadingScreenProps): ReactElement | null {
  const isSlow = useHasElapsed(LOADING_DELAY_MS);
  if (!isSlow && !state.error) return null;
  return (
    <ScreenFrame>
      <ScreenHeader title={title} backTestID={`${testID}-back`} />
      {state.error ? (
        <ErrorState error={state.error} testID={`${testID}-error`} onRetry={state.reloadValue} />
      ) : (
        <LoadingCards />
      )}
    </ScreenFrame>
  );
}
