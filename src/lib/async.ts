/** How long work that the user is waiting for may run before progress and Cancel get a turn. */
export const FOREGROUND_SLICE_MS = 40;
/** How many file operations run concurrently. */
export const FILE_BATCH_SIZE = 32;

export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejected task does not block later ones. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Lets input events and rendering run between slices of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Rejection handler for best-effort work, such as cleanup that a later run repeats. */
export function ignoreError(): void {}

/** Returns a function that yields to the event loop once `sliceMs` have passed since it last did. */
export function createTimeSlicer(sliceMs: number): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < sliceMs) return;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  };
}

/**
 * Maps `batchSize` items concurrently. A failure is thrown only after its whole batch has settled,
 * so that the caller's cleanup cannot race with a write that is still running.
 */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const yieldIfDue = createTimeSlicer(FOREGROUND_SLICE_MS);
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items
      .slice(start, start + batchSize)
      .map((item, offset) => mapItem(item, start + offset));
    await Promise.allSettled(batch);
    results.push(...(await Promise.all(batch)));
    await yieldIfDue();
  }
  return results;
}
