export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** The value at `fraction` (0–1) of the sorted values, or 0 if there are none. */
export function getPercentile(values: readonly number[], fraction: number): number {
  if (values.length === 0) return 0;
  return new Float64Array(values).sort()[Math.round((values.length - 1) * fraction)];
}

/** Binary search: the first index in `[start, end)` at which `isPast` holds, or `end`. */
export function findFirstIndex(
  start: number,
  end: number,
  isPast: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The integers in `[start, end)`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}
