import { getDurationMs, type Segment } from './segment';

const MAX_SHIFT_MS = 250;
const MAX_SHIFT_FRACTION = 1 / 3;

/**
 * Moves the boundary between each pair of adjacent segments to the quietest nearby meter sample,
 * because a narrator presses slightly early or late. The samples follow the new boundaries.
 */
export function placeBoundaries(segments: readonly Segment[]): Segment[] {
  const placedSegments = segments.map((segment) => ({ ...segment }));
  segments.forEach((segment, index) => {
    const nextSegment = segments[index + 1];
    const earlier = placedSegments[index];
    const later = placedSegments[index + 1];
    if (earlier && later && nextSegment?.startMs === segment.endMs) {
      moveBoundary(earlier, later, findQuietestPositionMs(segment, nextSegment));
    }
  });
  return placedSegments;
}

function findQuietestPositionMs(earlier: Segment, later: Segment): number {
  const pressMs = earlier.endMs;
  const shorterDurationMs = Math.min(getDurationMs(earlier), getDurationMs(later));
  const maxShiftMs = Math.min(MAX_SHIFT_MS, shorterDurationMs * MAX_SHIFT_FRACTION);
  const getShiftMs = (positionMs: number): number => Math.abs(positionMs - pressMs);

  const candidates = earlier.samples
    .concat(later.samples)
    .filter((sample) => getShiftMs(sample.positionMs) <= maxShiftMs)
    .sort(
      (first, second) =>
        first.levelDb - second.levelDb ||
        getShiftMs(first.positionMs) - getShiftMs(second.positionMs),
    );
  const quietest = candidates[0];
  const loudest = candidates.at(-1);
  return quietest && quietest.levelDb !== loudest?.levelDb ? quietest.positionMs : pressMs;
}

function moveBoundary(earlier: Segment, later: Segment, boundaryMs: number): void {
  const samples = earlier.samples.concat(later.samples);
  earlier.endMs = boundaryMs;
  earlier.samples = samples.filter((sample) => sample.positionMs <= boundaryMs);
  later.startMs = boundaryMs;
  later.samples = samples.slice(earlier.samples.length);
}
