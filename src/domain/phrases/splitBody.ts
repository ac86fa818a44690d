import type { BookDocument, ManualBoundary, TextRange } from '@/domain/book';
import { findPartitionPoint } from '@/domain/findPartitionPoint';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';
import { hasLetterOrDigit } from '@/domain/text/characters';
import { findNonBlankLines, type Line } from '@/domain/text/lines';
import { isInsideRange } from '@/domain/text/ranges';

import { createDelimiterScanner } from './delimiterBoundaries';
import { createTrailingScanner } from './trailingCharacters';

const OPENING_BRACKET = /[\p{Ps}\p{Pi}]/u;
const CLOSING_BRACKET = /[\p{Pe}\p{Pf}]/u;

function hasUnclosedBracket(text: string): boolean {
  return text.split(OPENING_BRACKET).length > text.split(CLOSING_BRACKET).length;
}

/**
 * Drops the line-relative `offsets` that are inside ruby or would isolate a fragment without a
 * letter or digit. Such a fragment joins the preceding phrase, unless it opens a line or a bracket.
 */
function filterValidOffsets(line: Line, offsets: number[], rubySpans: TextRange[]): number[] {
  const candidates = offsets.filter((offset) => !isInsideRange(rubySpans, line.start + offset));
  const validOffsets: number[] = [];
  let isPhraseSpoken = hasLetterOrDigit(line.text.slice(0, candidates[0]));
  candidates.forEach((offset, index) => {
    const fragment = line.text.slice(offset, candidates[index + 1]);
    const isFragmentSpoken = hasLetterOrDigit(fragment);
    if (isPhraseSpoken && (isFragmentSpoken || hasUnclosedBracket(fragment))) {
      validOffsets.push(offset);
      isPhraseSpoken = false;
    }
    isPhraseSpoken ||= isFragmentSpoken;
  });
  return isPhraseSpoken ? validOffsets : validOffsets.slice(0, -1);
}

/** Returns the `items` whose offset is in `line`. `items` are in ascending offset order. */
function selectLineItems<Item>(
  line: Line,
  items: Item[],
  getOffset: (item: Item) => number,
): Item[] {
  const countBefore = (offset: number): number =>
    findPartitionPoint(items.length, (index) => {
      const item = items[index];
      return item !== undefined && getOffset(item) < offset;
    });
  return items.slice(countBefore(line.start), countBefore(line.end));
}

/** Returns the `boundaries` in `line`, each moved past any trailing characters typed after it. */
export function resolveLineBoundaries(line: Line, boundaries: ManualBoundary[]): ManualBoundary[] {
  const lineBoundaries = selectLineItems(line, boundaries, (boundary) => boundary.offset);
  if (lineBoundaries.length === 0) return [];
  const { skipTrailing } = createTrailingScanner(line.text);
  return lineBoundaries.map(({ offset, kind }) => ({
    offset: line.start + skipTrailing(offset - line.start),
    kind,
  }));
}

function applyManualBoundaries(
  line: Line,
  offsets: number[],
  boundaries: ManualBoundary[],
): number[] {
  const adjustedOffsets = new Set(offsets);
  for (const { offset, kind } of boundaries) {
    if (kind === 'split') adjustedOffsets.add(offset - line.start);
    else adjustedOffsets.delete(offset - line.start);
  }
  return Array.from(adjustedOffsets).sort((left, right) => left - right);
}

/** Returns the phrase ranges of each non-blank line of bodyRaw. They cover the line exactly. */
export function splitBody(document: BookDocument): TextRange[][] {
  const scanDelimiters = createDelimiterScanner(document.book);
  const bodySpans = getFieldSpans(document, 'bodyRaw');

  return findNonBlankLines(document.book.bodyRaw).map((line) => {
    const rubySpans = selectLineItems(line, bodySpans, (span) => span.start);
    let offsets = filterValidOffsets(line, scanDelimiters(line.text), rubySpans);
    const boundaries = resolveLineBoundaries(line, document.manualBoundaries);
    if (boundaries.length > 0) {
      const adjustedOffsets = applyManualBoundaries(line, offsets, boundaries);
      offsets = filterValidOffsets(line, adjustedOffsets, rubySpans);
    }
    return [0].concat(offsets).map((offset, index) => ({
      start: line.start + offset,
      end: line.start + (offsets[index] ?? line.text.length),
    }));
  });
}
