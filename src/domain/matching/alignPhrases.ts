import { getPhraseField } from '@/domain/phrases/splitPhrases';

import { alignParagraphs, type Passage } from './alignParagraphs';
import { alignSequences } from './alignSequences';
import { type KeyedPhrase, removeSpaces } from './keyedPhrases';

interface PhrasePair {
  oldPhrase: KeyedPhrase;
  newPhrase: KeyedPhrase;
}

function getPhraseKey({ phrase, matchKey }: KeyedPhrase): string {
  return `${getPhraseField(phrase)}:${matchKey}`;
}

function indexByOffset(phrases: KeyedPhrase[]): Map<number, KeyedPhrase> {
  const phrasesByOffset = new Map<number, KeyedPhrase>();
  let offset = 0;
  for (const phrase of phrases) {
    phrasesByOffset.set(offset, phrase);
    offset += removeSpaces(phrase.matchKey).length;
  }
  return phrasesByOffset;
}

/** Pairs the phrases of a passage whose text is unchanged, although its boundaries may differ. */
function pairByOffset({ oldPhrases, newPhrases }: Passage): PhrasePair[] {
  const oldPhrasesByOffset = indexByOffset(oldPhrases);
  const pairs: PhrasePair[] = [];
  indexByOffset(newPhrases).forEach((newPhrase, offset) => {
    const oldPhrase = oldPhrasesByOffset.get(offset);
    if (oldPhrase?.matchKey === newPhrase.matchKey) pairs.push({ oldPhrase, newPhrase });
  });
  return pairs;
}

function pairByDiff({ oldPhrases, newPhrases }: Passage): PhrasePair[] {
  const indexPairs = alignSequences(oldPhrases.map(getPhraseKey), newPhrases.map(getPhraseKey));
  return indexPairs.flatMap(({ oldIndex, newIndex }) => {
    const oldPhrase = oldPhrases[oldIndex];
    const newPhrase = newPhrases[newIndex];
    return oldPhrase && newPhrase ? { oldPhrase, newPhrase } : [];
  });
}

/**
 * Pairs each unchanged phrase with its previous version. Whole paragraphs are aligned first: a diff
 * of phrases alone cannot tell which of two paragraphs with the same opening phrase was deleted.
 */
export function alignPhrases(oldPhrases: KeyedPhrase[], newPhrases: KeyedPhrase[]): PhrasePair[] {
  const { unchangedPassages, changedPassages } = alignParagraphs({ oldPhrases, newPhrases });
  return unchangedPassages.flatMap(pairByOffset).concat(changedPassages.flatMap(pairByDiff));
}
