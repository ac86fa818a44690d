import type { DetachedClip, Phrase } from '@/domain/book';
import { isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { INVISIBLE_CHARACTERS } from '@/domain/text/characters';

/** What identifies one occurrence of a phrase: its text, its neighbours' text and its offset. */
export type PhraseContext = Omit<DetachedClip, 'clip'>;

export interface KeyedPhrase extends PhraseContext {
  phrase: Phrase;
}

const IGNORED_CHARACTER = new RegExp(String.raw`[\u200c-\u200d${INVISIBLE_CHARACTERS}]`, 'g');

/**
 * Texts that differ only in indentation, character width or invisible characters share a key.
 * All texts are converted as one string, because each call has a high fixed cost without a JIT.
 */
function getMatchKeys(phrases: Phrase[]): string[] {
  return phrases
    .map((phrase) => (isBodyPhrase(phrase) ? phrase.text : phrase.text.replaceAll('\n', ' ')))
    .join('\n')
    .replace(IGNORED_CHARACTER, '')
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ | $/gm, '')
    .split('\n');
}

export function createKeyedPhrases(phrases: Phrase[]): KeyedPhrase[] {
  const matchKeys = getMatchKeys(phrases);
  return phrases.map((phrase, index) => ({
    phrase,
    matchKey: matchKeys[index] ?? '',
    previousMatchKey: matchKeys[index - 1] ?? '',
    nextMatchKey: matchKeys[index + 1] ?? '',
    phraseStart: phrase.start,
  }));
}

/** Keys are trimmed, so only their text without spaces is independent of the phrase boundaries. */
export function removeSpaces(matchKey: string): string {
  return matchKey.replace(/ /g, '');
}
