import type { Book, BookLanguage } from './book';
import { TEXT_FIELD_NAMES } from './ruby/fieldSpans';
import { hasKanaOrKanji } from './text/characters';

/** Resolves `auto` from the narrated text; the author's name does not count. */
export function getBookLanguage(book: Book): BookLanguage {
  if (book.language !== 'auto') return book.language;
  return TEXT_FIELD_NAMES.some((field) => hasKanaOrKanji(book[field])) ? 'ja' : 'en';
}
