import type { TextRange } from '@/domain/book';
import { clampNumber } from '@/domain/clampNumber';
import { findPartitionPoint } from '@/domain/findPartitionPoint';

/** True when `target` overlaps one of `ranges`, which are disjoint and in ascending order. */
export function hasOverlap(ranges: TextRange[], target: TextRange): boolean {
  const firstIndex = findPartitionPoint(
    ranges.length,
    (index) => (ranges[index]?.end ?? Infinity) <= target.start,
  );
  return (ranges[firstIndex]?.start ?? Infinity) < target.end;
}

/** True when `offset` is in one of `ranges` and on neither of its edges. */
export function isInsideRange(ranges: TextRange[], offset: number): boolean {
  return hasOverlap(ranges, { start: offset, end: offset });
}

/** Orders the ends of a selection, which is reversed when dragged backwards, and clamps them. */
export function clampRange({ start, end }: TextRange, textLength: number): TextRange {
  return {
    start: clampNumber(Math.min(start, end), 0, textLength),
    end: clampNumber(Math.max(start, end), 0, textLength),
  };
}
