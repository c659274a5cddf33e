import { createTimeSlicer, FOREGROUND_SLICE_MS } from '../lib/async';
import { CancellationError, throwIfCancelled } from '../lib/errors';

export interface Progress {
  /** `encoding` counts phrases; the other steps count files or bytes. */
  readonly step: 'encoding' | 'writing' | 'zipping' | 'unpacking';
  readonly completed: number;
  readonly total: number;
}

/** Handed to long work that the user watches and can cancel. */
export interface TaskControl {
  readonly signal: AbortSignal;
  readonly onProgress: (progress: Progress) => void;
}

/** Returns a function to await inside loops: it keeps the screen responsive and throws on cancel. */
export function createCheckpoint(
  signal: AbortSignal,
  sliceMs = FOREGROUND_SLICE_MS,
): () => Promise<void> {
  const yieldIfDue = createTimeSlicer(sliceMs);
  return async () => {
    await yieldIfDue();
    throwIfCancelled(signal);
  };
}

export function rejectOnCancel(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    throwIfCancelled(signal);
    signal.addEventListener('abort', () => reject(new CancellationError()));
  });
}
