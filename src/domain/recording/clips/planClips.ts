import type { SpeechPresence } from '@/domain/book';

import { getClipPolicy } from './clipPolicy';
import { adjustBoundaries } from './adjustBoundaries';
import type { Segment, TimeRange } from './segment';
import { shortenSilence } from './shortenSilence';
import { detectSpeech, findMutePositionMs, getSpeechThresholdDb } from './speechDetection';

/** A range of a capture that is to become a phrase's clip. */
export interface ClipPlan
  extends TimeRange, Pick<Segment, 'phraseId' | 'phraseContext' | 'recordedAt'> {
  /** The clip is complete when the capture's audio reaches this time. At most endMs. */
  requiredEndMs: number;
  speechPresence: SpeechPresence;
  /** False when the clip is kept only if its phrase has none. */
  shouldReplace: boolean;
}

/**
 * Decides which parts of a capture become clips. `segments` are in capture order. The plans are
 * generated one at a time, so that the caller can yield to the event loop between them.
 */
export function* planClips(segments: readonly Segment[]): Generator<ClipPlan> {
  const thresholdDb = getSpeechThresholdDb(segments);
  const mutePositionMs = findMutePositionMs(segments);

  for (const [index, segment] of segments.entries()) {
    const { phraseId, phraseContext, recordedAt } = segment;
    const adjustedSegment = adjustBoundaries(segments[index - 1], segment, segments[index + 1]);
    const speechPresence =
      segment.endMs > mutePositionMs
        ? 'silent'
        : detectSpeech(adjustedSegment.samples, thresholdDb);
    const policy = getClipPolicy(segment, speechPresence, phraseId === segments[0]?.phraseId);
    if (policy === 'discard') {
      continue;
    }
    const { startMs, endMs } =
      thresholdDb !== null && speechPresence === 'speech'
        ? shortenSilence(adjustedSegment, thresholdDb)
        : adjustedSegment;
    const requiredEndMs = Math.min(endMs, segment.endMs);
    const shouldReplace = policy === 'keep';
    yield {
      phraseId,
      phraseContext,
      startMs,
      endMs,
      requiredEndMs,
      speechPresence,
      recordedAt,
      shouldReplace,
    };
  }
}
