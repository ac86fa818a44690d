import type { Book, BookDocument, TextFieldName, TextRange } from '@/domain/book';
import { FIELD_RULES } from '@/domain/bookFields';
import { TEXT_FIELD_NAMES } from '@/domain/ruby/fieldSpans';
import { getNormalizationSteps, normalizeText } from '@/domain/text/normalization';

import { rewriteFieldInSteps } from './rewriteField';

/**
 * Normalizes every text field, keeping ruby spans and manual boundaries on their text.
 * Must not run while the author types: replacing the text cancels Japanese composition.
 */
export function normalizeBookText(document: BookDocument): BookDocument {
  const normalized = TEXT_FIELD_NAMES.reduce(
    (current, field) =>
      rewriteFieldInSteps(current, field, getNormalizationSteps(FIELD_RULES[field])),
    document,
  );
  const author = normalizeText(document.book.author, FIELD_RULES.author);
  if (author === document.book.author) return normalized;
  return { ...normalized, book: { ...normalized.book, author } };
}

/** Returns the range that the text in `range` has after `normalizeBookText`. */
export function getNormalizedRange(book: Book, field: TextFieldName, range: TextRange): TextRange {
  const mapOffset = (offset: number): number =>
    normalizeText(book[field].slice(0, offset), FIELD_RULES[field]).length;
  return { start: mapOffset(range.start), end: mapOffset(range.end) };
}
