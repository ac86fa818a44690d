import type { BookDocument, Clip, DetachedClip } from '@/domain/book';
import { createKeyedPhrases, type PhraseContext } from '@/domain/matching/keyedPhrases';
import { reattachClips } from '@/domain/matching/reattachClips';

/** A clip that has been cut from a capture and is not in the book yet. */
export interface ClipCandidate {
  clip: Clip;
  /** False when the clip is kept only if its phrase has none. */
  shouldReplace: boolean;
  phraseContext?: PhraseContext;
}

export function getStoredClips(document: BookDocument): Clip[] {
  return document.clips.concat(document.detachedClips.map(({ clip }) => clip));
}

/**
 * A phrase without a stored clip gets a new id when it is moved, or edited and restored. Gives the
 * candidates of such phrases to the unrecorded phrases with their text, and leaves out those that
 * an earlier recovery has stored under the new id.
 */
export function readdressCandidates(
  document: BookDocument,
  candidates: readonly ClipCandidate[],
): readonly ClipCandidate[] {
  const storedClips = getStoredClips(document);
  const storedPhraseIds = storedClips.map((clip) => clip.phraseId);
  const knownIds = new Set(storedPhraseIds.concat(document.phrases.map((phrase) => phrase.id)));
  const hasKnownId = ({ clip }: ClipCandidate): boolean => knownIds.has(clip.phraseId);
  if (candidates.every(hasKnownId)) {
    return candidates;
  }

  const storedTimes = new Set(storedClips.map((clip) => clip.recordedAt));
  const orphans = candidates.filter(
    (candidate) => !hasKnownId(candidate) && !storedTimes.has(candidate.clip.recordedAt),
  );
  const recordedIds = new Set(storedPhraseIds.concat(candidates.map(({ clip }) => clip.phraseId)));
  const phraseIdsByClip = matchUnrecordedPhrases(document, orphans, recordedIds);
  const readdressed = orphans.map(({ clip, ...candidate }) => ({
    ...candidate,
    clip: { ...clip, phraseId: phraseIdsByClip.get(clip) ?? clip.phraseId },
  }));
  return candidates.filter(hasKnownId).concat(readdressed);
}

function matchUnrecordedPhrases(
  document: BookDocument,
  candidates: readonly ClipCandidate[],
  recordedIds: ReadonlySet<string>,
): Map<Clip, string> {
  const assignments = reattachClips(
    createDetachedClips(candidates),
    createKeyedPhrases(document.phrases).filter(
      ({ phrase }) => phrase.isSpoken && !recordedIds.has(phrase.id),
    ),
  );
  return new Map(Array.from(assignments, ([{ clip }, { phrase }]) => [clip, phrase.id]));
}

export function createDetachedClips(candidates: readonly ClipCandidate[]): DetachedClip[] {
  return candidates.flatMap(({ clip, phraseContext }) =>
    phraseContext ? { ...phraseContext, clip } : [],
  );
}
