import type { BookDocument, BookLanguage } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';

/** The properties of a book that its stylesheets depend on. */
export interface TextLayout {
  language: BookLanguage;
  isVertical: boolean;
  hasRuby: boolean;
  /** Japanese with spaces between words, as written for beginning readers. */
  isSpacedOut: boolean;
}

const SPACE_BETWEEN_JAPANESE_WORDS = /[\u3041-\u9fff][ \u3000](?=[\u3041-\u9fff])/g;
/** Spaced-out text has a space about every 6 characters, and ordinary prose almost none. */
const MAX_CHARACTERS_PER_SPACE = 16;

function isSpacedOutText(text: string): boolean {
  const spaceCount = text.match(SPACE_BETWEEN_JAPANESE_WORDS)?.length ?? 0;
  return spaceCount * MAX_CHARACTERS_PER_SPACE > text.length;
}

export function getTextLayout({ book, rubySpans }: BookDocument): TextLayout {
  return {
    language: getBookLanguage(book),
    isVertical: book.direction === 'vertical',
    hasRuby: rubySpans.length > 0,
    isSpacedOut: isSpacedOutText(book.bodyRaw),
  };
}
