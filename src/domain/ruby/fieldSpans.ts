import type { BookDocument, RubySpan, TextFieldName } from '@/domain/book';
import { createUuid } from '@/domain/createUuid';

export const TEXT_FIELD_NAMES: readonly TextFieldName[] = ['title', 'heading', 'bodyRaw'];

/** Returns the ruby spans of `field` in ascending `start` order. */
export function getFieldSpans(document: BookDocument, field: TextFieldName): RubySpan[] {
  return document.rubySpans.filter((span) => span.field === field);
}

/** Replaces the ruby spans of `field` with `spans`, which are disjoint and ascending. */
export function replaceFieldSpans(
  document: BookDocument,
  field: TextFieldName,
  spans: RubySpan[],
): BookDocument {
  const otherSpans = document.rubySpans.filter((span) => span.field !== field);
  return { ...document, rubySpans: otherSpans.concat(spans) };
}

/** Adds `spans`, which must overlap neither each other nor an existing span. */
export function insertSpans(document: BookDocument, spans: Omit<RubySpan, 'id'>[]): BookDocument {
  if (spans.length === 0) return document;
  const rubySpans = document.rubySpans
    .concat(spans.map((span) => ({ ...span, id: createUuid() })))
    .sort((left, right) => left.start - right.start);
  return { ...document, rubySpans };
}
