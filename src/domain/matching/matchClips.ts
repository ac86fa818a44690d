import type { BookDocument, Clip, DetachedClip, Phrase } from '@/domain/book';

import { alignPhrases } from './alignPhrases';
import { createKeyReader, type KeyedPhrase } from './keyedPhrases';
import { reattachClips } from './reattachClips';

/** Moves the clips of `removedPhrases` to the detached clips. Both returned arrays are new. */
function detachClips(
  document: BookDocument,
  removedPhrases: Phrase[],
): Pick<BookDocument, 'clips' | 'detachedClips'> {
  const removedIds = new Set(removedPhrases.map((phrase) => phrase.id));
  const removedClips = new Map<string, Clip>();
  const clips: Clip[] = [];
  for (const clip of document.clips) {
    if (removedIds.has(clip.phraseId)) removedClips.set(clip.phraseId, clip);
    else clips.push(clip);
  }

  const readKeys = createKeyReader(document.phrases);
  const detachedClips = [...document.detachedClips];
  for (const phrase of removedPhrases) {
    const clip = removedClips.get(phrase.id);
    if (!clip) continue;
    const { matchKey, previousMatchKey, nextMatchKey, phraseStart } = readKeys(
      phrase,
      phrase.index,
    );
    detachedClips.push({ clip, matchKey, previousMatchKey, nextMatchKey, phraseStart });
  }
  return { clips, detachedClips };
}

/** Returns those of `addedPhrases`, a subset of `phrases`, that have the text of a detached clip. */
function findReattachCandidates(
  phrases: Phrase[],
  addedPhrases: Phrase[],
  detachedClips: DetachedClip[],
): KeyedPhrase[] {
  const detachedKeys = new Set(detachedClips.map((clip) => clip.matchKey));
  const readKeys = createKeyReader(phrases);
  return addedPhrases.flatMap((phrase) => {
    const keyedPhrase = readKeys(phrase, phrase.index);
    return detachedKeys.has(keyedPhrase.matchKey) ? keyedPhrase : [];
  });
}

/**
 * Matches the clips of `document` to `newPhrases`. A phrase that is unchanged, or that
 * has the text of a detached clip, takes its previous id, so the `phraseId` of a clip never changes.
 * The ids are assigned in place, which avoids a copy of every phrase.
 */
export function matchClips(
  document: BookDocument,
  newPhrases: Phrase[],
): Pick<BookDocument, 'phrases' | 'clips' | 'detachedClips'> {
  const oldPhrases = document.phrases;
  const isOldPaired = new Array<boolean>(oldPhrases.length).fill(false);
  const isNewPaired = new Array<boolean>(newPhrases.length).fill(false);
  alignPhrases({ oldPhrases, newPhrases }, (oldPhrase, newPhrase) => {
    newPhrase.id = oldPhrase.id;
    isOldPaired[oldPhrase.index] = true;
    isNewPaired[newPhrase.index] = true;
  });

  const removedPhrases = oldPhrases.filter((phrase) => !isOldPaired[phrase.index]);
  const addedPhrases = newPhrases.filter((phrase) => phrase.isSpoken && !isNewPaired[phrase.index]);
  const { clips, detachedClips } = detachClips(document, removedPhrases);
  const candidates = findReattachCandidates(newPhrases, addedPhrases, detachedClips);
  const assignments = reattachClips(detachedClips, candidates);
  assignments.forEach(({ phrase }, { clip }) => {
    phrase.id = clip.phraseId;
    clips.push(clip);
  });

  return {
    phrases: newPhrases,
    clips,
    detachedClips: detachedClips.filter((detachedClip) => !assignments.has(detachedClip)),
  };
}
