import type { ReactElement } from 'react';

import { ScreenFrame, ScreenHeader } from './ScreenFrame';
import { ErrorState, LoadingCards } from './StateViews';
import type { AsyncValue } from '../hooks/useAsyncValue';

interface LoadingScreenProps {
  readonly title: string;
  /** The screen's prefix for test IDs. */
  readonly testID: string;
  readonly state: AsyncValue<unknown>;
}

/** Stands in for a screen whose data is loading or failed to load. */
export function LoadingScreen({ title, testID, state }: LoadingScreenProps): ReactElement {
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
