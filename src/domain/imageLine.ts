import type { Book, BookDocument } from './book';
import { clampNumber } from './clampNumber';
import { HEADING_PARAGRAPH_INDEX, TITLE_PARAGRAPH_INDEX } from './phrases/splitPhrases';
import { isBlankText } from './text/characters';
import { getLeadingExcerpt, getTrailingExcerpt } from './text/excerpts';
import { findNonBlankLines } from './text/lines';

const MAX_IMAGE_LINE_INDEX = 100;

/** The words on each side of a picture. An excerpt is empty when that side has no text. */
export interface LineContext {
  position: 'afterTitle' | 'afterHeading' | 'afterBodyLine';
  precedingText: string;
  followingText: string;
}

/** Reads the current text and not the stored phrases, which are outdated while the author types. */
function getParagraphTexts(book: Book): string[] {
  const bodyTexts = findNonBlankLines(book.bodyRaw).map((line) => line.text);
  return [book.title, book.heading].concat(bodyTexts);
}

function getLinePosition(lineIndex: number): LineContext['position'] {
  if (lineIndex === TITLE_PARAGRAPH_INDEX) return 'afterTitle';
  return lineIndex === HEADING_PARAGRAPH_INDEX ? 'afterHeading' : 'afterBodyLine';
}

export function getMaxLineIndex(book: Book): number {
  return Math.min(getParagraphTexts(book).length, MAX_IMAGE_LINE_INDEX);
}

/** Returns the nearest valid line index. NaN, as parsed from an empty field, gives the first. */
export function clampLineIndex(book: Book, lineIndex: number): number {
  if (Number.isNaN(lineIndex)) return TITLE_PARAGRAPH_INDEX;
  return clampNumber(Math.trunc(lineIndex), TITLE_PARAGRAPH_INDEX, getMaxLineIndex(book));
}

export function setImageLineIndex(document: BookDocument, lineIndex: number): BookDocument {
  const imageLineIndex = clampLineIndex(document.book, lineIndex);
  if (imageLineIndex === document.book.imageLineIndex) return document;
  return { ...document, book: { ...document.book, imageLineIndex } };
}

export function getLineContext(book: Book, lineIndex: number): LineContext {
  const paragraphIndex = clampLineIndex(book, lineIndex);
  const texts = getParagraphTexts(book);
  const isVisible = (text: string): boolean => !isBlankText(text);
  return {
    position: getLinePosition(paragraphIndex),
    precedingText: getTrailingExcerpt(texts.slice(0, paragraphIndex).findLast(isVisible) ?? ''),
    followingText: getLeadingExcerpt(texts.slice(paragraphIndex).find(isVisible) ?? ''),
  };
}
