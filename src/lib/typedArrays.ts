import { sumBy } from './math';

export function concatSamples(chunks: readonly Int16Array[]): Int16Array {
  return fillFromChunks(new Int16Array(sumBy(chunks, (chunk) => chunk.length)), chunks);
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  return fillFromChunks(new Uint8Array(sumBy(chunks, (chunk) => chunk.length)), chunks);
}

function fillFromChunks<Target extends Int16Array | Uint8Array>(
  target: Target,
  chunks: readonly ArrayLike<number>[],
): Target {
  let offset = 0;
  for (const chunk of chunks) {
    target.set(chunk, offset);
    offset += chunk.length;
  }
  return target;
}
