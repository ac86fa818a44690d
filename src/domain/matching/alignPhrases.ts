import type { Phrase } from '@/domain/book';
import { getPhraseField } from '@/domain/phrases/splitPhrases';

import { alignParagraphs, type Passage } from './alignParagraphs';
import { alignSequences } from './alignSequences';
import { type KeyedPhrase, removeSpaces } from './keyedPhrases';

type PairListener = (oldPhrase: Phrase, newPhrase: Phrase) => void;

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
function pairByOffset({ oldPhrases, newPhrases }: Passage, onPair: PairListener): void {
  const oldPhrasesByOffset = indexByOffset(oldPhrases);
  indexByOffset(newPhrases).forEach((newPhrase, offset) => {
    const oldPhrase = oldPhrasesByOffset.get(offset);
    if (oldPhrase?.matchKey === newPhrase.matchKey) onPair(oldPhrase.phrase, newPhrase.phrase);
  });
}

function pairByDiff({ oldPhrases, newPhrases }: Passage, onPair: PairListener): void {
  const indexPairs = alignSequences(oldPhrases.map(getPhraseKey), newPhrases.map(getPhraseKey));
  for (const { oldIndex, newIndex } of indexPairs) {
    const oldPhrase = oldPhrases[oldIndex];
    const newPhrase = newPhrases[newIndex];
    if (oldPhrase && newPhrase) onPair(oldPhrase.phrase, newPhrase.phrase);
  }
}

/**
 * Calls `onPair` with both versions of each unchanged phrase. Whole paragraphs are aligned first: a
 * diff of phrases cannot tell which of two paragraphs with the same opening phrase was deleted.
 */
export function alignPhrases(book: Passage, onPair: PairListener): void {
  alignParagraphs(book, {
    onUnchanged: (passage) => pairByOffset(passage, onPair),
    onChanged: (passage) => pairByDiff(passage, onPair),
  });
}
