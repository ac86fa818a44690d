import { diffArrays } from 'diff';

interface IndexPair {
  oldIndex: number;
  newIndex: number;
}

/** Myers' diff takes O(length × edits) time, so bounding the edits keeps it linear. */
const MAX_EDIT_COUNT = 200;

function createDiagonal(oldStart: number, newStart: number, length: number): IndexPair[] {
  return Array.from({ length }, (_, step) => ({
    oldIndex: oldStart + step,
    newIndex: newStart + step,
  }));
}

function countMissingKeys(keys: string[], otherKeys: string[]): number {
  const otherKeySet = new Set(otherKeys);
  return keys.filter((key) => !otherKeySet.has(key)).length;
}

function alignByDiff(oldKeys: string[], newKeys: string[]): IndexPair[] {
  // diffArrays discards one-sided keys in linear time, but counts them against maxEditLength.
  const oneSidedCount = countMissingKeys(oldKeys, newKeys) + countMissingKeys(newKeys, oldKeys);
  const changes = diffArrays(oldKeys, newKeys, { maxEditLength: oneSidedCount + MAX_EDIT_COUNT });
  const diagonals: IndexPair[][] = [];
  let oldIndex = 0;
  let newIndex = 0;
  for (const change of changes ?? []) {
    const isUnchanged = !change.added && !change.removed;
    if (isUnchanged) diagonals.push(createDiagonal(oldIndex, newIndex, change.count));
    if (!change.added) oldIndex += change.count;
    if (!change.removed) newIndex += change.count;
  }
  return diagonals.flat();
}

/** Repeated keys allow several minimal diffs; the one that moves nothing is preferred. */
function alignChangedRegion(oldKeys: string[], newKeys: string[]): IndexPair[] {
  const diffPairs = alignByDiff(oldKeys, newKeys);
  if (oldKeys.length !== newKeys.length || diffPairs.length === 0) return diffPairs;
  const unmovedPairs = createDiagonal(0, 0, oldKeys.length).filter(
    ({ oldIndex, newIndex }) => oldKeys[oldIndex] === newKeys[newIndex],
  );
  return unmovedPairs.length >= diffPairs.length ? unmovedPairs : diffPairs;
}

/**
 * Returns the ascending index pairs of a common subsequence. Between the common prefix and suffix,
 * nothing is paired when the keys found on both sides need more than MAX_EDIT_COUNT edits.
 */
export function alignSequences(oldKeys: string[], newKeys: string[]): IndexPair[] {
  let start = 0;
  let oldEnd = oldKeys.length;
  let newEnd = newKeys.length;
  while (start < oldEnd && start < newEnd && oldKeys[start] === newKeys[start]) start += 1;
  while (start < oldEnd && start < newEnd && oldKeys[oldEnd - 1] === newKeys[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }

  const innerPairs = alignChangedRegion(oldKeys.slice(start, oldEnd), newKeys.slice(start, newEnd));
  return createDiagonal(0, 0, start).concat(
    innerPairs.map((pair) => ({
      oldIndex: start + pair.oldIndex,
      newIndex: start + pair.newIndex,
    })),
    createDiagonal(oldEnd, newEnd, oldKeys.length - oldEnd),
  );
}
