import type { BookDocument, TextRange } from '@/domain/book';
import { rewriteField } from '@/domain/editing/rewriteField';
import { getFieldSpans, insertSpans } from '@/domain/ruby/fieldSpans';
import { trimTarget } from '@/domain/ruby/rubyRules';
import { hasOverlap } from '@/domain/text/ranges';
import { applyReplacements, type Replacement } from '@/domain/text/replacements';

import { findCharacterReplacements } from './aozoraCharacters';
import { NOTE_SOURCE } from './aozoraNotes';

interface RubyNotation {
  base: TextRange;
  reading: string;
  /** The bracketed reading, and the base marker when there is one. */
  deletions: Replacement[];
}

const BRACKETED_READING = /《[^《》\n]+》/g;
/** 《》 are also ordinary brackets, so a text needs one reading that can be nothing else. */
const UNAMBIGUOUS_RUBY =
  /[\p{Script=Han}\p{Lu}\p{Ll}\p{N}\p{M}\p{So}］]《[ぁ-ヾ／″＼]+》|[｜|][^｜|《\n]+《[^《》\n]+》/u;
const KANJI = /\p{Script=Han}/u;
/** Without a marker, the base is the preceding run of one script. */
const SCRIPT_RUN = new RegExp(
  [
    String.raw`(?:※${NOTE_SOURCE}|[\p{Script=Han}\p{M}〆ヵヶ※])+`,
    '(?:[ぁ-ゞー]|／″?＼)+',
    '[ァ-ヺー-ヾ]+',
    String.raw`[\p{Lu}\p{Ll}\p{N}][\p{Lu}\p{Ll}\p{N}'’.-]*`,
    String.raw`[^\s\p{P}]`,
  ].join('|'),
  'gu',
);

/** `segment` is the text from the previous reading or line break up to `brackets`. */
function parseNotation(segment: string, brackets: TextRange, reading: string): RubyNotation | null {
  const segmentStart = brackets.start - segment.length;
  const deletions = [{ ...brackets, text: '' }];

  const markerIndex = Math.max(segment.lastIndexOf('｜'), segment.lastIndexOf('|'));
  if (markerIndex !== -1) {
    const start = segmentStart + markerIndex + 1;
    const marker = { start: start - 1, end: start, text: '' };
    return { base: { start, end: brackets.start }, reading, deletions: [marker, ...deletions] };
  }

  const trimmedSegment = segment.trimEnd();
  const run = trimmedSegment.match(SCRIPT_RUN)?.at(-1);
  if (!run || !trimmedSegment.endsWith(run) || KANJI.test(reading)) return null;
  const end = segmentStart + trimmedSegment.length;
  return { base: { start: end - run.length, end }, reading, deletions };
}

function findRubyNotations(text: string): RubyNotation[] {
  const notations: RubyNotation[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(BRACKETED_READING)) {
    const brackets = { start: match.index, end: match.index + match[0].length };
    const segment = text.slice(previousEnd, brackets.start).split('\n').at(-1) ?? '';
    const rawReading = match[0].slice(1, -1).trim();
    const reading = applyReplacements(rawReading, findCharacterReplacements(rawReading));
    const notation = parseNotation(segment, brackets, reading);
    if (notation) notations.push(notation);
    previousEnd = brackets.end;
  }
  return notations;
}

export function hasRubyNotation(text: string): boolean {
  return UNAMBIGUOUS_RUBY.test(text);
}

/** Turns `狐《きつね》` in the body into ruby spans. A span that the author added takes priority. */
export function convertRubyNotation(document: BookDocument): BookDocument {
  const { book } = document;
  if (!hasRubyNotation(book.bodyRaw)) return document;

  const notations = findRubyNotations(book.bodyRaw);
  const existingSpans = getFieldSpans(document, 'bodyRaw');
  const spans = notations
    .map(({ base, reading }) => ({ ...trimTarget(book, { field: 'bodyRaw', ...base }), reading }))
    .filter((span) => span.reading !== '' && !hasOverlap(existingSpans, span));
  const deletions = notations.flatMap((notation) => notation.deletions);
  return rewriteField(insertSpans(document, spans), 'bodyRaw', deletions);
}
