import type { BookDocument, Clip } from '@/domain/book';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import type { ClipTiming } from '@/epub/clipTiming';
import { getDurationMs } from '@/media/audio/aac';

import { BuildError } from './BuildError';

/** Reading systems skip the highlight of a much shorter clip. */
const MIN_CLIP_DURATION_MS = 300;

export interface TimedClip extends ClipTiming {
  clip: Clip;
  /** Silent packets that follow the clip's own; included in clipEndMs. */
  paddingPacketCount: number;
}

/**
 * Returns each spoken phrase's range in the narration. Times come from cumulative packet counts, so
 * they cannot drift, and each clipEndMs equals the next clipBeginMs.
 *
 * @throws BuildError when a spoken phrase has no clip in the book's audio format.
 */
export function getClipTimings(document: BookDocument): TimedClip[] {
  const clipByPhraseId = getClipsByPhraseId(document);
  const timedClips: TimedClip[] = [];
  let packetIndex = 0;

  for (const phrase of getSpokenPhrases(document)) {
    const clip = clipByPhraseId.get(phrase.id);
    if (!clip) {
      const message = `phraseId ${phrase.id} has no clip in the book's audio format`;
      throw new BuildError({ reason: 'missingClip', phraseId: phrase.id }, message);
    }

    const { format } = clip;
    const minPacketCount = Math.ceil(MIN_CLIP_DURATION_MS / getDurationMs(format, 1));
    const paddingPacketCount = Math.max(0, minPacketCount - clip.packetCount);
    const clipBeginMs = getDurationMs(format, packetIndex);
    packetIndex += clip.packetCount + paddingPacketCount;
    const clipEndMs = getDurationMs(format, packetIndex);
    timedClips.push({
      phraseIndex: phrase.index,
      clipBeginMs,
      clipEndMs,
      clip,
      paddingPacketCount,
    });
  }
  return timedClips;
}

/** Includes the padding. */
export function countPackets(timedClips: readonly TimedClip[]): number {
  return timedClips.reduce(
    (total, { clip, paddingPacketCount }) => total + clip.packetCount + paddingPacketCount,
    0,
  );
}
