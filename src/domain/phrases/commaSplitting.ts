import type { BookDocument, Phrase, TextRange } from '@/domain/book';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';
import { hasLetterOrDigit } from '@/domain/text/characters';
import { isInsideRange } from '@/domain/text/ranges';

import { setManualBoundaries } from './manualBoundaries';
import { isBodyPhrase } from './splitPhrases';
import { syncPhrases } from './syncPhrases';
import { createTrailingScanner } from './trailingCharacters';

/** A phrase with more words than this is long. */
const MAX_SHORT_WORD_COUNT = 8;
/** Keeps "Yes," and the items of a list from becoming phrases of their own. */
const MIN_PART_WORD_COUNT = 3;

const CLAUSE_END = /[,;:](?=["'”’)]*\s)/g;

function countWords(text: string): number {
  return text.split(/\s+/).filter(hasLetterOrDigit).length;
}

function findClauseOffsets(phrase: Phrase, rubySpans: TextRange[]): number[] {
  if (phrase.text.search(CLAUSE_END) === -1) return [];
  let remainingWordCount = countWords(phrase.text);
  if (remainingWordCount <= MAX_SHORT_WORD_COUNT) return [];

  const { skipTrailing } = createTrailingScanner(phrase.text);
  const offsets: number[] = [];
  let clauseStart = 0;
  let partWordCount = 0;
  for (const { index } of phrase.text.matchAll(CLAUSE_END)) {
    if (index < clauseStart) continue;
    const clauseEnd = skipTrailing(index);
    const clauseWordCount = countWords(phrase.text.slice(clauseStart, clauseEnd));
    clauseStart = clauseEnd;
    partWordCount += clauseWordCount;
    remainingWordCount -= clauseWordCount;
    const hasShortPart = Math.min(partWordCount, remainingWordCount) < MIN_PART_WORD_COUNT;
    if (hasShortPart || isInsideRange(rubySpans, phrase.start + clauseEnd)) continue;
    offsets.push(phrase.start + clauseEnd);
    partWordCount = 0;
  }
  return offsets;
}

/** Returns the bodyRaw offsets after the commas, semicolons and colons of long phrases. */
export function findCommaSplitOffsets(document: BookDocument): number[] {
  const rubySpans = getFieldSpans(document, 'bodyRaw');
  const bodyPhrases = syncPhrases(document).phrases.filter(isBodyPhrase);
  return bodyPhrases.flatMap((phrase) => findClauseOffsets(phrase, rubySpans));
}

/** Splits at every offset from `findCommaSplitOffsets` and returns a synced document. */
export function splitAtCommas(document: BookDocument): BookDocument {
  const offsets = findCommaSplitOffsets(document);
  return setManualBoundaries(
    document,
    offsets.map((offset) => ({ offset, kind: 'split' })),
  );
}
