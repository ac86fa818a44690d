import type { BookLanguage, Phrase } from '@/domain/book';
import { hasKanaOrKanji } from '@/domain/text/characters';

const LATIN_LETTER = /[A-Za-z]/;

/** A phrase with both scripts, or with neither, has `bookLanguage`. */
export function getPhraseLanguage({ text }: Phrase, bookLanguage: BookLanguage): BookLanguage {
  const hasJapanese = hasKanaOrKanji(text);
  const hasLatin = LATIN_LETTER.test(text);
  if (hasJapanese === hasLatin) return bookLanguage;
  return hasJapanese ? 'ja' : 'en';
}
