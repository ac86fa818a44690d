import type { Phrase } from '@/domain/book';
import { getPhraseField } from '@/domain/phrases/splitPhrases';

import { alignParagraphs, type Passage } from './alignParagraphs';
import { alignSequences } from './alignSequences';
import { getMatchKeys, removeSpaces } from './keyedPhrases';

type PairListener = (oldPhrase: Phrase, newPhrase: Phrase) => void;

function getFieldKeys(phrases: Phrase[]): string[] {
  const matchKeys = getMatchKeys(phrases);
  return phrases.map((phrase, index) => `${getPhraseField(phrase)}:${matchKeys[index] ?? ''}`);
}

function getOffsetKeys(phrases: Phrase[]): string[] {
  let endOffset = 0;
  return getMatchKeys(phrases).map((matchKey) => {
    endOffset += removeSpaces(matchKey).length;
    return `${endOffset}:${matchKey}`;
  });
}

/** Pairs the phrases of a passage whose text is unchanged, although its boundaries may differ. */
function pairByOffset({ oldPhrases, newPhrases }: Passage, onPair: PairListener): void {
  const oldPhrasesByKey = new Map<string, Phrase | undefined>();
  getOffsetKeys(oldPhrases).forEach((key, index) => oldPhrasesByKey.set(key, oldPhrases[index]));
  getOffsetKeys(newPhrases).forEach((key, index) => {
    const oldPhrase = oldPhrasesByKey.get(key);
    const newPhrase = newPhrases[index];
    if (oldPhrase && newPhrase) onPair(oldPhrase, newPhrase);
  });
}

/** Most paragraphs have identical phrases after an edit, and need no keys. */
function pairUnchanged(passage: Passage, onPair: PairListener): void {
  const { oldPhrases, newPhrases } = passage;
  const isIdentical = oldPhrases.every((phrase, index) => phrase.text === newPhrases[index]?.text);
  if (!isIdentical) return pairByOffset(passage, onPair);
  oldPhrases.forEach((oldPhrase, index) => {
    const newPhrase = newPhrases[index];
    if (newPhrase) onPair(oldPhrase, newPhrase);
  });
}

function pairByDiff({ oldPhrases, newPhrases }: Passage, onPair: PairListener): void {
  const indexPairs = alignSequences(getFieldKeys(oldPhrases), getFieldKeys(newPhrases));
  for (const { oldIndex, newIndex } of indexPairs) {
    const oldPhrase = oldPhrases[oldIndex];
    const newPhrase = newPhrases[newIndex];
    if (oldPhrase && newPhrase) onPair(oldPhrase, newPhrase);
  }
}

/**
 * Calls `onPair` with both versions of each unchanged phrase. Whole paragraphs are aligned first: a
 * diff of phrases cannot tell which of two paragraphs with the same opening phrase was deleted.
 */
export function alignPhrases(book: Passage, onPair: PairListener): void {
  alignParagraphs(book, {
    onUnchanged: (passage) => pairUnchanged(passage, onPair),
    onChanged: (passage) => pairByDiff(passage, onPair),
  });
}
