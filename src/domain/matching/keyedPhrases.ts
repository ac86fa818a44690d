import type { DetachedClip, Phrase } from '@/domain/book';
import { INVISIBLE_CHARACTERS } from '@/domain/text/characters';

/** What identifies one occurrence of a phrase: its text, its neighbours' text and its offset. */
export type PhraseContext = Omit<DetachedClip, 'clip'>;

export interface KeyedPhrase extends PhraseContext {
  phrase: Phrase;
}

const IGNORED_CHARACTER = new RegExp(String.raw`[\u200c-\u200d${INVISIBLE_CHARACTERS}]`, 'g');

/** Texts that differ only in indentation, character width or invisible characters share a key. */
function getMatchKey(text: string): string {
  return text.replace(IGNORED_CHARACTER, '').normalize('NFKC').replace(/\s+/g, ' ').trim();
}

export function createKeyedPhrases(phrases: Phrase[]): KeyedPhrase[] {
  const matchKeys = phrases.map((phrase) => getMatchKey(phrase.text));
  return phrases.map((phrase, index) => ({
    phrase,
    matchKey: matchKeys[index] ?? '',
    previousMatchKey: matchKeys[index - 1] ?? '',
    nextMatchKey: matchKeys[index + 1] ?? '',
    phraseStart: phrase.start,
  }));
}
