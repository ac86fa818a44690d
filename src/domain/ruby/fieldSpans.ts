import type { BookDocument, RubySpan, TextFieldName } from '@/domain/book';

export const TEXT_FIELD_NAMES: readonly TextFieldName[] = ['title', 'heading', 'bodyRaw'];

/** Returns the ruby spans of `field` in ascending `start` order. */
export function getFieldSpans(document: BookDocument, field: TextFieldName): RubySpan[] {
  return document.rubySpans.filter((span) => span.field === field);
}
