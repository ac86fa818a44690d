/**
 * Binary search: returns the first index below `count` for which `isBefore` is false, or `count`.
 * `isBefore` must be true for a prefix of the indexes and false for the rest.
 */
export function findPartitionPoint(count: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
