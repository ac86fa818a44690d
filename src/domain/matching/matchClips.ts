import type { BookDocument, Clip, Phrase } from '@/domain/book';

import { alignPhrases } from './alignPhrases';
import { createKeyedPhrases, type KeyedPhrase } from './keyedPhrases';
import { reattachClips } from './reattachClips';

/** Moves the clips of `removedPhrases` to the detached clips. Both returned arrays are new. */
function detachClips(
  document: BookDocument,
  removedPhrases: KeyedPhrase[],
): Pick<BookDocument, 'clips' | 'detachedClips'> {
  const removedById = new Map<string, KeyedPhrase>();
  removedPhrases.forEach((removed) => removedById.set(removed.phrase.id, removed));
  const clips: Clip[] = [];
  const detachedClips = [...document.detachedClips];
  for (const clip of document.clips) {
    const removed = removedById.get(clip.phraseId);
    if (removed) {
      const { matchKey, previousMatchKey, nextMatchKey, phraseStart } = removed;
      detachedClips.push({ clip, matchKey, previousMatchKey, nextMatchKey, phraseStart });
    } else {
      clips.push(clip);
    }
  }
  return { clips, detachedClips };
}

/**
 * Matches the clips of `document` to the newly split `phrases`. A phrase that is unchanged, or that
 * has the text of a detached clip, takes its previous id, so the `phraseId` of a clip never changes.
 * The ids are assigned in place, which avoids a copy of every phrase.
 */
export function matchClips(
  document: BookDocument,
  phrases: Phrase[],
): Pick<BookDocument, 'phrases' | 'clips' | 'detachedClips'> {
  const oldPhrases = createKeyedPhrases(document.phrases);
  const newPhrases = createKeyedPhrases(phrases);

  const isOldPaired = new Array<boolean>(oldPhrases.length).fill(false);
  const isNewPaired = new Array<boolean>(newPhrases.length).fill(false);
  alignPhrases({ oldPhrases, newPhrases }, (oldPhrase, newPhrase) => {
    newPhrase.id = oldPhrase.id;
    isOldPaired[oldPhrase.index] = true;
    isNewPaired[newPhrase.index] = true;
  });

  const removedPhrases = oldPhrases.filter(({ phrase }) => !isOldPaired[phrase.index]);
  const addedPhrases = newPhrases.filter(
    ({ phrase }) => phrase.isSpoken && !isNewPaired[phrase.index],
  );
  const { clips, detachedClips } = detachClips(document, removedPhrases);
  const assignments = reattachClips(detachedClips, addedPhrases);
  assignments.forEach(({ phrase }, { clip }) => {
    phrase.id = clip.phraseId;
    clips.push(clip);
  });

  return {
    phrases,
    clips,
    detachedClips: detachedClips.filter((detachedClip) => !assignments.has(detachedClip)),
  };
}
