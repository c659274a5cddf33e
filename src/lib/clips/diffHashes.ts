/**
 * Maps each old index to the new index of the same item, by Heckel's diff: items that occur once
 * on both sides are anchors, and equal neighbours follow their anchor. It is linear, and unlike a
 * longest-common-subsequence diff it follows a moved block. An undefined hash matches nothing.
 */
export function diffHashes(
  oldHashes: readonly (string | undefined)[],
  newHashes: readonly string[],
): Map<number, number> {
  const newIndexByOld = new Map<number, number>();
  const matchedNewIndices = new Set<number>();

  function linkIfEqual(oldIndex: number, newIndex: number): void {
    const isFree = !newIndexByOld.has(oldIndex) && !matchedNewIndices.has(newIndex);
    if (
      isFree &&
      oldHashes[oldIndex] !== undefined &&
      oldHashes[oldIndex] === newHashes[newIndex]
    ) {
      newIndexByOld.set(oldIndex, newIndex);
      matchedNewIndices.add(newIndex);
    }
  }

  const uniqueNewIndices = indexUniqueHashes(newHashes);
  for (const [hash, oldIndex] of indexUniqueHashes(oldHashes)) {
    const newIndex = uniqueNewIndices.get(hash);
    if (newIndex !== undefined) linkIfEqual(oldIndex, newIndex);
  }
  for (let oldIndex = 0; oldIndex < oldHashes.length; oldIndex++) {
    const neighbor = oldIndex === 0 ? -1 : newIndexByOld.get(oldIndex - 1);
    if (neighbor !== undefined) linkIfEqual(oldIndex, neighbor + 1);
  }
  for (let oldIndex = oldHashes.length - 1; oldIndex >= 0; oldIndex--) {
    const isLast = oldIndex === oldHashes.length - 1;
    const neighbor = isLast ? newHashes.length : newIndexByOld.get(oldIndex + 1);
    if (neighbor !== undefined) linkIfEqual(oldIndex, neighbor - 1);
  }
  return newIndexByOld;
}

function indexUniqueHashes(hashes: readonly (string | undefined)[]): Map<string, number> {
  const indices = new Map<string, number>();
  const seenHashes = new Set<string>();
  hashes.forEach((hash, index) => {
    if (hash === undefined) return;
    if (seenHashes.has(hash)) indices.delete(hash);
    else indices.set(hash, index);
    seenHashes.add(hash);
  });
  return indices;
}
