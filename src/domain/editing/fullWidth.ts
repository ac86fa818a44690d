import type { Book, BookDocument, ManualBoundary } from '@/domain/book';
import { getBoundaryOffsets, setManualBoundaries } from '@/domain/phrases/manualBoundaries';
import { isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { TEXT_FIELD_NAMES } from '@/domain/ruby/fieldSpans';
import { createOffsetMapper, findReplacements, type Replacement } from '@/domain/text/replacements';

import { rewriteField } from './rewriteField';
import { FULL_WIDTH_SPACE } from './textChange';

/** A half-width katakana and its voicing mark count as one character. */
const HALF_WIDTH_CHARACTER = /[ｦ-ﾝ][ﾞﾟ]|[ -~｡-ﾟ¢£¥]/g;
/** Distance from a printable ASCII character to its full-width form. */
const FULL_WIDTH_OFFSET = 0xfee0;
const IRREGULAR_FORMS: Record<string, string> = {
  ' ': FULL_WIDTH_SPACE,
  '¢': '￠',
  '£': '￡',
  '¥': '￥',
};

/** Every result has the same NFKC form as `character`, so no match key changes. */
function getFullWidthForm(character: string): string {
  if (character >= '!' && character <= '~') {
    return String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET);
  }
  return IRREGULAR_FORMS[character] ?? character.normalize('NFKC');
}

function findWidthReplacements(text: string): Replacement[] {
  return findReplacements(text, HALF_WIDTH_CHARACTER, getFullWidthForm);
}

/** Adds the manual boundaries that make the body phrases start at exactly `expectedOffsets`. */
function restoreBoundaries(document: BookDocument, expectedOffsets: Set<number>): BookDocument {
  const actualOffsets = getBoundaryOffsets(document);
  const boundaries: ManualBoundary[] = [];
  for (const offset of expectedOffsets) {
    if (!actualOffsets.has(offset)) boundaries.push({ offset, kind: 'split' });
  }
  for (const offset of actualOffsets) {
    if (!expectedOffsets.has(offset)) boundaries.push({ offset, kind: 'join' });
  }
  return setManualBoundaries(document, boundaries);
}

/** Lists, once each, the characters that vertical writing displays sideways. */
export function findHalfWidthCharacters(book: Book): string[] {
  const matches = TEXT_FIELD_NAMES.flatMap(
    (field) => book[field].match(HALF_WIDTH_CHARACTER) ?? [],
  );
  return Array.from(new Set(matches)).filter((character) => character !== ' ');
}

/**
 * Converts the title, heading and body, and returns a synced document. Full-width commas and
 * periods are delimiters, so the previous boundaries are restored and every phrase keeps its clip.
 */
export function convertToFullWidth(document: BookDocument): BookDocument {
  const synced = syncPhrases(document);
  const converted = TEXT_FIELD_NAMES.reduce(
    (current, field) => rewriteField(current, field, findWidthReplacements(current.book[field])),
    synced,
  );
  const mapOffset = createOffsetMapper(findWidthReplacements(synced.book.bodyRaw));
  const offsets = synced.phrases.filter(isBodyPhrase).map((phrase) => mapOffset(phrase.start));
  return restoreBoundaries(converted, new Set(offsets));
}
