import type { RubySpan } from '@/domain/book';
import { findPartitionPoint } from '@/domain/findPartitionPoint';

import { escapeXml } from './escapeXml';

function countLeadingSpans(spans: RubySpan[], isLeading: (span: RubySpan) => boolean): number {
  return findPartitionPoint(spans.length, (index) => {
    const span = spans[index];
    return span !== undefined && isLeading(span);
  });
}

/**
 * Escapes `text`, which starts at `textOffset` in its field, and adds the readings. `fieldSpans`
 * are all the ruby spans of that field; a span that extends beyond `text` is clamped to it.
 */
export function renderRubyText(text: string, textOffset: number, fieldSpans: RubySpan[]): string {
  const overlappingSpans = fieldSpans.slice(
    countLeadingSpans(fieldSpans, (span) => span.end <= textOffset),
    countLeadingSpans(fieldSpans, (span) => span.start < textOffset + text.length),
  );
  let markup = '';
  let renderedLength = 0;
  for (const span of overlappingSpans) {
    const start = Math.max(span.start - textOffset, 0);
    const end = span.end - textOffset;
    markup += escapeXml(text.slice(renderedLength, start));
    markup += `<ruby>${escapeXml(text.slice(start, end))}<rt>${escapeXml(span.reading)}</rt></ruby>`;
    renderedLength = end;
  }
  return markup + escapeXml(text.slice(renderedLength));
}
