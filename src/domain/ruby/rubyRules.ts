import type { Book, BookDocument, RubySpan } from '@/domain/book';
import { isBlankText } from '@/domain/text/characters';
import { countGraphemes } from '@/domain/text/graphemes';
import { hasLineBreak } from '@/domain/text/lines';
import { normalizeText } from '@/domain/text/normalization';
import { clampRange, hasOverlap } from '@/domain/text/ranges';

import { getFieldSpans } from './fieldSpans';

export const MAX_READING_LENGTH = 20;

/** The base text of a ruby span, or a selection that would become one. */
export type RubyTarget = Pick<RubySpan, 'field' | 'start' | 'end'>;

type TargetRefusal = 'noSelection' | 'lineBreak' | 'overlap';
type ReadingRefusal = 'emptyReading' | 'notKana' | 'tooLong';
export type RubyRefusal = TargetRefusal | ReadingRefusal;

const KANA_READING = /^[ぁ-ゖゝゞァ-ヺーヽヾ]+$/;

/** Trims `reading`, and converts half-width and decomposed kana to their standard forms. */
export function normalizeReading(reading: string): string {
  return normalizeText(reading, { isMultiline: false }).normalize('NFKC').trim();
}

export function getBaseText(book: Book, target: RubyTarget): string {
  return book[target.field].slice(target.start, target.end);
}

/** Removes the surrounding whitespace that a selection handle easily includes. */
export function trimTarget(book: Book, target: RubyTarget): RubyTarget {
  const { field } = target;
  const range = clampRange(target, book[field].length);
  const selectedText = getBaseText(book, { field, ...range });
  const start = range.end - selectedText.trimStart().length;
  return { field, start, end: start + selectedText.trim().length };
}

/** Returns why `selection` cannot take a new ruby span, or null when it can. */
export function getTargetRefusal(
  document: BookDocument,
  selection: RubyTarget,
): TargetRefusal | null {
  const target = trimTarget(document.book, selection);
  const baseText = getBaseText(document.book, target);
  if (isBlankText(baseText)) return 'noSelection';
  if (hasLineBreak(baseText)) return 'lineBreak';
  return hasOverlap(getFieldSpans(document, target.field), target) ? 'overlap' : null;
}

/** Returns why `reading` is invalid, or null when it is valid. */
export function getReadingRefusal(reading: string): ReadingRefusal | null {
  const normalizedReading = normalizeReading(reading);
  if (normalizedReading === '') return 'emptyReading';
  if (!KANA_READING.test(normalizedReading)) return 'notKana';
  return countGraphemes(normalizedReading) > MAX_READING_LENGTH ? 'tooLong' : null;
}
