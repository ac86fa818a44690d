import type { DetachedClip, Phrase } from '@/domain/book';
import { isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { INVISIBLE_CHARACTERS } from '@/domain/text/characters';

/** What identifies one occurrence of a phrase: its text, its neighbours' text and its offset. */
export type PhraseContext = Omit<DetachedClip, 'clip'>;

export interface KeyedPhrase extends PhraseContext {
  phrase: Phrase;
}

const IGNORED_CHARACTER = new RegExp(String.raw`[\u200c-\u200d${INVISIBLE_CHARACTERS}]`, 'g');

/** Keys are computed for this many phrases at a time, so that they never all exist at once. */
const BATCH_PHRASE_COUNT = 64;

/**
 * Texts that differ only in indentation, character width or invisible characters share a key.
 * All texts are converted as one string, because each call has a high fixed cost without a JIT.
 */
export function getMatchKeys(phrases: Phrase[]): string[] {
  if (phrases.length === 0) return [];
  return phrases
    .map((phrase) => (isBodyPhrase(phrase) ? phrase.text : phrase.text.replaceAll('\n', ' ')))
    .join('\n')
    .replace(IGNORED_CHARACTER, '')
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ | $/gm, '')
    .split('\n');
}

/** Returns a function that adds the keys to `phrases[index]`, fastest in ascending order. */
export function createKeyReader(phrases: Phrase[]): (phrase: Phrase, index: number) => KeyedPhrase {
  let startIndex = 0;
  let keys: string[] = [];
  return (phrase, index) => {
    if (index <= startIndex || index + 1 >= startIndex + keys.length) {
      startIndex = Math.max(0, index - 1);
      keys = getMatchKeys(phrases.slice(startIndex, startIndex + BATCH_PHRASE_COUNT));
    }
    const keyIndex = index - startIndex;
    return {
      phrase,
      matchKey: keys[keyIndex] ?? '',
      previousMatchKey: keys[keyIndex - 1] ?? '',
      nextMatchKey: keys[keyIndex + 1] ?? '',
      phraseStart: phrase.start,
    };
  };
}

export function createKeyedPhrases(phrases: Phrase[]): KeyedPhrase[] {
  return phrases.map(createKeyReader(phrases));
}

/** Keys are trimmed, so only their text without spaces is independent of the phrase boundaries. */
export function removeSpaces(matchKey: string): string {
  return matchKey.replace(/ /g, '');
}
