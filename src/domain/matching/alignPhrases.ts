import { groupItems } from '@/domain/groupItems';
import { getPhraseField } from '@/domain/phrases/splitPhrases';

import { alignSequences } from './alignSequences';
import type { KeyedPhrase } from './keyedPhrases';

export interface PhrasePair {
  oldPhrase: KeyedPhrase;
  newPhrase: KeyedPhrase;
}

type Paragraph = KeyedPhrase[];

function groupParagraphs(phrases: KeyedPhrase[]): Paragraph[] {
  return Array.from(groupItems(phrases, ({ phrase }) => phrase.paragraphIndex).values());
}

/** Keys are trimmed, so only their text without spaces is independent of the phrase boundaries. */
function getUnspacedKey({ matchKey }: KeyedPhrase): string {
  return matchKey.replaceAll(' ', '');
}

function getParagraphKey(paragraph: Paragraph): string {
  const field = paragraph[0] && getPhraseField(paragraph[0].phrase);
  return `${field}:${paragraph.map(getUnspacedKey).join('')}`;
}

function getPhraseKey({ phrase, matchKey }: KeyedPhrase): string {
  return `${getPhraseField(phrase)}:${matchKey}`;
}

function indexByOffset(paragraph: Paragraph): Map<number, KeyedPhrase> {
  const phrasesByOffset = new Map<number, KeyedPhrase>();
  let offset = 0;
  for (const phrase of paragraph) {
    phrasesByOffset.set(offset, phrase);
    offset += getUnspacedKey(phrase).length;
  }
  return phrasesByOffset;
}

/** Pairs the phrases of two paragraphs with equal text, whose boundaries may differ. */
function pairByOffset(oldParagraph: Paragraph, newParagraph: Paragraph): PhrasePair[] {
  const oldPhrasesByOffset = indexByOffset(oldParagraph);
  const pairs: PhrasePair[] = [];
  indexByOffset(newParagraph).forEach((newPhrase, offset) => {
    const oldPhrase = oldPhrasesByOffset.get(offset);
    if (oldPhrase?.matchKey === newPhrase.matchKey) pairs.push({ oldPhrase, newPhrase });
  });
  return pairs;
}

function pairByDiff(oldParagraphs: Paragraph[], newParagraphs: Paragraph[]): PhrasePair[] {
  if (oldParagraphs.length === 0 || newParagraphs.length === 0) return [];
  const oldPhrases = oldParagraphs.flat();
  const newPhrases = newParagraphs.flat();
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
  const oldParagraphs = groupParagraphs(oldPhrases);
  const newParagraphs = groupParagraphs(newPhrases);
  const paragraphPairs = alignSequences(
    oldParagraphs.map(getParagraphKey),
    newParagraphs.map(getParagraphKey),
  );

  const pairGroups: PhrasePair[][] = [];
  let oldStart = 0;
  let newStart = 0;
  for (const { oldIndex, newIndex } of paragraphPairs) {
    pairGroups.push(
      pairByDiff(oldParagraphs.slice(oldStart, oldIndex), newParagraphs.slice(newStart, newIndex)),
      pairByOffset(oldParagraphs[oldIndex] ?? [], newParagraphs[newIndex] ?? []),
    );
    oldStart = oldIndex + 1;
    newStart = newIndex + 1;
  }
  pairGroups.push(pairByDiff(oldParagraphs.slice(oldStart), newParagraphs.slice(newStart)));
  return pairGroups.flat();
}
