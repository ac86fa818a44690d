import type { BookDocument, DetachedClip, Phrase } from '@/domain/book';
import { getClipsByPhraseId } from '@/domain/phrases/spokenPhrases';

import { alignPhrases } from './alignPhrases';
import { createKeyedPhrases, type KeyedPhrase } from './keyedPhrases';
import { reattachClips } from './reattachClips';

function detachClips(document: BookDocument, removedPhrases: KeyedPhrase[]): DetachedClip[] {
  const clipsByPhraseId = getClipsByPhraseId(document);
  return removedPhrases.flatMap(
    ({ phrase, matchKey, previousMatchKey, nextMatchKey, phraseStart }) => {
      const clip = clipsByPhraseId.get(phrase.id);
      return clip ? { clip, matchKey, previousMatchKey, nextMatchKey, phraseStart } : [];
    },
  );
}

/**
 * Replaces the phrases of `document` with `phrases`. A phrase that is unchanged, or that has the
 * text of a detached clip, takes its previous id, so the `phraseId` of a clip never changes.
 */
export function matchClips(
  document: BookDocument,
  phrases: Phrase[],
): Pick<BookDocument, 'phrases' | 'clips' | 'detachedClips'> {
  const oldPhrases = createKeyedPhrases(document.phrases);
  const newPhrases = createKeyedPhrases(phrases);

  const previousIds = new Array<string | null>(newPhrases.length).fill(null);
  const isRetained = new Array<boolean>(oldPhrases.length).fill(false);
  for (const { oldPhrase, newPhrase } of alignPhrases(oldPhrases, newPhrases)) {
    previousIds[newPhrase.phrase.index] = oldPhrase.phrase.id;
    isRetained[oldPhrase.phrase.index] = true;
  }

  const removedPhrases = oldPhrases.filter(({ phrase }) => !isRetained[phrase.index]);
  const addedPhrases = newPhrases.filter(
    ({ phrase }) => phrase.isSpoken && previousIds[phrase.index] === null,
  );
  const detachedClips = document.detachedClips.concat(detachClips(document, removedPhrases));
  const assignments = reattachClips(detachedClips, addedPhrases);

  const removedIds = new Set(removedPhrases.map(({ phrase }) => phrase.id));
  const clips = document.clips.filter((clip) => !removedIds.has(clip.phraseId));
  assignments.forEach(({ phrase }, { clip }) => {
    previousIds[phrase.index] = clip.phraseId;
    clips.push(clip);
  });

  return {
    phrases: phrases.map((phrase) => ({ ...phrase, id: previousIds[phrase.index] ?? phrase.id })),
    clips,
    detachedClips: detachedClips.filter((detachedClip) => !assignments.has(detachedClip)),
  };
}
