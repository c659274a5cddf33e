/**
 * Maps each old index to the new index of the same item, by Heckel's diff: items that occur once
 * on both sides are anchors, and equal neighbours follow their anchor. It is linear, and unlike a
 * longest-common-subsequence diff it follows a moved block. An undefined hash matches nothing.
 */
export function diffHashes(
  oldHashes: readonly (string | undefined)[],
  newHashes: readonly string[],
): (number | undefined)[] {
  const newIndexByOld = new Array<number | undefined>(oldHashes.length).fill(undefined);
  const isNewIndexMatched = newHashes.map(() => false);

  function linkIfEqual(oldIndex: number, newIndex: number): void {
    const isFree = newIndexByOld[oldIndex] === undefined && !isNewIndexMatched[newIndex];
    if (
      isFree &&
      oldHashes[oldIndex] !== undefined &&
      oldHashes[oldIndex] === newHashes[newIndex]
    ) {
      newIndexByOld[oldIndex] = newIndex;
      isNewIndexMatched[newIndex] = true;
    }
  }

  const uniqueNewIndices = indexUniqueHashes(newHashes);
  for (const [hash, oldIndex] of indexUniqueHashes(oldHashes)) {
    const newIndex = uniqueNewIndices.get(hash);
    if (newIndex !== undefined) linkIfEqual(oldIndex, newIndex);
  }
  for (let oldIndex = 0; oldIndex < oldHashes.length; oldIndex++) {
    const neighbor = oldIndex === 0 ? -1 : newIndexByOld[oldIndex - 1];
    if (neighbor !== undefined) linkIfEqual(oldIndex, neighbor + 1);
  }
  for (let oldIndex = oldHashes.length - 1; oldIndex >= 0; oldIndex--) {
    const isLast = oldIndex === oldHashes.length - 1;
    const neighbor = isLast ? newHashes.length : newIndexByOld[oldIndex + 1];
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
