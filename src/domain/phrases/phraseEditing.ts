import type { BookDocument, Phrase } from '@/domain/book';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';
import { hasLetterOrDigit } from '@/domain/text/characters';
import { splitGraphemes } from '@/domain/text/graphemes';
import { isInsideRange } from '@/domain/text/ranges';

import { setManualBoundaries } from './manualBoundaries';
import { isBodyPhrase } from './splitPhrases';
import { syncPhrases } from './syncPhrases';
import { createTrailingScanner } from './trailingCharacters';

const WORD_END = /[\p{Script=Latin}0-9０-９]['’.,．，-]?$/u;
const WORD_START = /^-?[\p{Script=Latin}0-9０-９]/u;
const OPENING_END = /(?:[\p{Ps}\p{Pi}]|\s["'’])$/u;
/** Small kana, ん, and length or iteration marks belong to the sound before them. */
const DEPENDENT_START = /^[ぁぃぅぇぉゃゅょゎんァィゥェォャュョヮンー々ゝゞヽヾ〳〴〵]/;
/** Code units that the patterns above examine on each side of an offset. */
const CONTEXT_LENGTH = 2;

function isWordBoundary(text: string, offset: number): boolean {
  const before = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  const after = text.slice(offset, offset + CONTEXT_LENGTH);
  const isInsideWord = WORD_END.test(before) && WORD_START.test(after);
  return !isInsideWord && !OPENING_END.test(before) && !DEPENDENT_START.test(after);
}

/** Returns whether the character at a bodyRaw offset in the line of `phrase` is a trailing one. */
function createTrailingPredicate(
  document: BookDocument,
  phrase: Phrase,
): (offset: number) => boolean {
  const linePhrases = document.phrases.filter(
    ({ paragraphIndex }) => paragraphIndex === phrase.paragraphIndex,
  );
  const lineStart = linePhrases[0]?.start ?? 0;
  const { isTrailing } = createTrailingScanner(linePhrases.map(({ text }) => text).join(''));
  return (offset) => isTrailing(offset - lineStart);
}

/** Returns the ascending bodyRaw offsets that split `phrase` into two spoken phrases. */
export function getSplitOffsets(document: BookDocument, phrase: Phrase): number[] {
  if (!isBodyPhrase(phrase)) return [];
  const graphemes = splitGraphemes(phrase.text);
  let graphemeEnd = phrase.start;
  const graphemeEnds = graphemes.map((grapheme) => (graphemeEnd += grapheme.length));
  const rubySpans = getFieldSpans(document, 'bodyRaw');
  const isTrailing = createTrailingPredicate(syncPhrases(document), phrase);
  return graphemeEnds
    .slice(graphemes.findIndex(hasLetterOrDigit), graphemes.findLastIndex(hasLetterOrDigit))
    .filter((offset) => !isTrailing(offset) && !isInsideRange(rubySpans, offset))
    .filter((offset) => isWordBoundary(document.book.bodyRaw, offset));
}

/** Splits at `offset`, one of the values from `getSplitOffsets`, and returns a synced document. */
export function splitPhraseAt(document: BookDocument, offset: number): BookDocument {
  return setManualBoundaries(document, [{ offset, kind: 'split' }]);
}

/** True unless `phrase`, one of `document.phrases`, ends its line. */
export function canJoinWithNext(document: BookDocument, phrase: Phrase): boolean {
  return document.phrases[phrase.index + 1]?.paragraphIndex === phrase.paragraphIndex;
}

/** Joins `phrase` with the next phrase of its line, if any, and returns a synced document. */
export function joinWithNext(document: BookDocument, phrase: Phrase): BookDocument {
  const synced = syncPhrases(document);
  if (!canJoinWithNext(synced, phrase)) return synced;
  return setManualBoundaries(synced, [{ offset: phrase.end, kind: 'join' }]);
}
