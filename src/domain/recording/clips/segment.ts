import type { PhraseContext } from '@/domain/matching/keyedPhrases';

export interface MeterSample {
  positionMs: number;
  /** Input level in dBFS. */
  levelDb: number;
}

/** What ended a segment: a Record, Again or Stop press, or an interruption. */
export const SEGMENT_ENDINGS = ['record', 'again', 'stop', 'interruption'] as const;
export type SegmentEnding = (typeof SEGMENT_ENDINGS)[number];

/** Milliseconds from the start of the capture. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface SegmentLabel {
  phraseId: string;
  /** Identifies the phrase's text after an edit has removed `phraseId` from the book. */
  phraseContext?: PhraseContext;
  ending: SegmentEnding;
}

/** The part of a capture between two presses, during which one phrase was highlighted. */
export interface Segment extends SegmentLabel, TimeRange {
  /** ISO 8601 time of the ending. */
  recordedAt: string;
  /** In ascending position order. */
  samples: MeterSample[];
}

export function getDurationMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

/** Returns the level below which `fraction` of the samples lie, or undefined without samples. */
export function getLevelQuantile(
  samples: readonly MeterSample[],
  fraction: number,
): number | undefined {
  // A typed array sorts natively; a comparator call per pair is slow without a JIT.
  const levels = new Float64Array(samples.map((sample) => sample.levelDb)).sort();
  return levels[Math.floor((levels.length - 1) * fraction)];
}
