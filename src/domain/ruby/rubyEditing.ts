import type { BookDocument, RubySpan } from '@/domain/book';
import type { EditResult } from '@/domain/editResult';

import { getFieldSpans, insertSpans } from './fieldSpans';
import { findRubyRepeats } from './rubyRepeats';
import {
  getReadingRefusal,
  getTargetRefusal,
  normalizeReading,
  type RubyRefusal,
  type RubyTarget,
  trimTarget,
} from './rubyRules';

interface RubyOptions {
  /** Also adds the reading to every target from `findRubyRepeats`. */
  shouldApplyToRepeats?: boolean;
}

function insertReadings(
  document: BookDocument,
  targets: RubyTarget[],
  reading: string,
): BookDocument {
  const spans = targets.map((target) => ({ ...target, reading }));
  return insertSpans(document, spans);
}

export function addRuby(
  document: BookDocument,
  selection: RubyTarget,
  typedReading: string,
  options: RubyOptions = {},
): EditResult<RubyRefusal> {
  const reason = getTargetRefusal(document, selection) ?? getReadingRefusal(typedReading);
  if (reason) return { isAccepted: false, reason };

  const reading = normalizeReading(typedReading);
  const repeats = options.shouldApplyToRepeats ? findRubyRepeats(document, selection) : [];
  const targets = [trimTarget(document.book, selection), ...repeats];
  return { isAccepted: true, document: insertReadings(document, targets, reading) };
}

/** Changes the reading of a span. A span that an edit has dropped is refused as `noSelection`. */
export function editRuby(
  document: BookDocument,
  spanId: string,
  typedReading: string,
  options: RubyOptions = {},
): EditResult<RubyRefusal> {
  const editedSpan = document.rubySpans.find((span) => span.id === spanId);
  if (!editedSpan) return { isAccepted: false, reason: 'noSelection' };
  const reason = getReadingRefusal(typedReading);
  if (reason) return { isAccepted: false, reason };

  const reading = normalizeReading(typedReading);
  const repeats = options.shouldApplyToRepeats ? findRubyRepeats(document, editedSpan) : [];
  const rubySpans = document.rubySpans.map((span) =>
    span === editedSpan ? { ...span, reading } : span,
  );
  return {
    isAccepted: true,
    document: insertReadings({ ...document, rubySpans }, repeats, reading),
  };
}

export function deleteRuby(document: BookDocument, spanId: string): BookDocument {
  return { ...document, rubySpans: document.rubySpans.filter((span) => span.id !== spanId) };
}

/** Returns the span whose range equals `selection`, or that has the caret between its edges. */
export function findRubySpanAt(document: BookDocument, selection: RubyTarget): RubySpan | null {
  const { field, start, end } = trimTarget(document.book, selection);
  const isSelected = (span: RubySpan): boolean =>
    start === end ? span.start < start && end < span.end : span.start === start && span.end === end;
  return getFieldSpans(document, field).find(isSelected) ?? null;
}
