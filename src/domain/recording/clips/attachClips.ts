import type { BookDocument, Clip, DetachedClip } from '@/domain/book';

import {
  createDetachedClips,
  getStoredClips,
  readdressCandidates,
  type ClipCandidate,
} from './clipCandidates';
import { setClips, type ClipReplacement } from './clipReplacements';

export interface Attachment {
  document: BookDocument;
  savedClips: Clip[];
  replacements: ClipReplacement[];
}

/**
 * Gives each candidate to its phrase, or detaches it when an edit has removed that phrase. With
 * `isRecovery`, a clip that is at least as recent stays, so a repeated recovery changes nothing.
 */
export function attachClips(
  document: BookDocument,
  candidates: readonly ClipCandidate[],
  isRecovery: boolean,
): Attachment {
  const oldClipsByPhraseId = new Map(getStoredClips(document).map((clip) => [clip.phraseId, clip]));
  const accepted = readdressCandidates(document, candidates).filter(({ clip, shouldReplace }) => {
    const oldClip = oldClipsByPhraseId.get(clip.phraseId);
    return !oldClip || (shouldReplace && (!isRecovery || oldClip.recordedAt < clip.recordedAt));
  });
  const savedClips = accepted.map(({ clip }) => clip);
  const replacements = savedClips.flatMap((newClip) => {
    const oldClip = oldClipsByPhraseId.get(newClip.phraseId);
    return oldClip ? { oldClip, newClip } : [];
  });

  const phraseIds = new Set(document.phrases.map((phrase) => phrase.id));
  const attachedClips = savedClips.filter((clip) => phraseIds.has(clip.phraseId));
  const detachedClips = createDetachedClips(
    accepted.filter(({ clip }) => !phraseIds.has(clip.phraseId)),
  );
  return {
    document: setDetachedClips(setClips(document, attachedClips), detachedClips),
    savedClips,
    replacements,
  };
}

function setDetachedClips(document: BookDocument, detachedClips: DetachedClip[]): BookDocument {
  if (detachedClips.length === 0) {
    return document;
  }
  const phraseIds = new Set(detachedClips.map(({ clip }) => clip.phraseId));
  const otherClips = document.detachedClips.filter(({ clip }) => !phraseIds.has(clip.phraseId));
  return { ...document, detachedClips: otherClips.concat(detachedClips) };
}
