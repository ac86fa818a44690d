import { getDurationMs, type Segment } from './segment';

const MAX_SHIFT_MS = 250;
const MAX_SHIFT_FRACTION = 1 / 3;

/**
 * Moves each boundary that `segment` shares with a neighbour to the quietest nearby meter sample,
 * because a narrator presses slightly early or late. The samples follow the new boundaries.
 */
export function adjustBoundaries(
  previous: Segment | undefined,
  segment: Segment,
  next: Segment | undefined,
): Segment {
  const startMs =
    previous?.endMs === segment.startMs
      ? findQuietestPositionMs(previous, segment)
      : segment.startMs;
  const endMs =
    next?.startMs === segment.endMs ? findQuietestPositionMs(segment, next) : segment.endMs;
  const samples = (previous?.samples ?? [])
    .concat(segment.samples, next?.samples ?? [])
    .filter(({ positionMs }) => positionMs > startMs && positionMs <= endMs);
  return { ...segment, startMs, endMs, samples };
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
