import type { BookDocument, Phrase, TextFieldName, TextRange } from '@/domain/book';
import { hasLetterOrDigit, isBlankText } from '@/domain/text/characters';

import { splitBody } from './splitBody';

export const TITLE_PARAGRAPH_INDEX = 1;
export const HEADING_PARAGRAPH_INDEX = 2;

export function isBodyPhrase(phrase: Phrase): boolean {
  return phrase.paragraphIndex > HEADING_PARAGRAPH_INDEX;
}

/** Returns the field that the range of `phrase` refers to. */
export function getPhraseField(phrase: Phrase): TextFieldName {
  if (isBodyPhrase(phrase)) return 'bodyRaw';
  return phrase.isTitle ? 'title' : 'heading';
}

/** Splits the current text into the title, the heading or blank phrase, and the body phrases. */
export function splitPhrases(document: BookDocument, idPrefix: string): Phrase[] {
  const { book } = document;
  const phrases: Phrase[] = [];

  function appendPhrase(field: TextFieldName, range: TextRange, paragraphIndex: number): void {
    const text = book[field].slice(range.start, range.end);
    phrases.push({
      id: `${idPrefix}${phrases.length}`,
      index: phrases.length,
      paragraphIndex,
      start: range.start,
      end: range.end,
      text,
      isTitle: field === 'title',
      isHeading: field === 'heading' && text !== '',
      isBlank: field === 'heading' && text === '',
      isSpoken: field === 'title' || hasLetterOrDigit(text),
    });
  }

  const headingLength = isBlankText(book.heading) ? 0 : book.heading.length;
  appendPhrase('title', { start: 0, end: book.title.length }, TITLE_PARAGRAPH_INDEX);
  appendPhrase('heading', { start: 0, end: headingLength }, HEADING_PARAGRAPH_INDEX);
  splitBody(document).forEach((ranges, lineIndex) => {
    const paragraphIndex = HEADING_PARAGRAPH_INDEX + 1 + lineIndex;
    ranges.forEach((range) => appendPhrase('bodyRaw', range, paragraphIndex));
  });
  return phrases;
}
