import type { Phrase, RubySpan } from '@/domain/book';
import { getPhraseElementId, PHRASE_CLASS } from '@/page/markupNames';

import { escapeXml } from './escapeXml';
import { renderRubyText } from './rubyMarkup';

/** Leading and trailing whitespace stays outside the span, so the highlight covers only words. */
export function renderPhrase(phrase: Phrase, fieldSpans: RubySpan[]): string {
  const { text, start } = phrase;
  const content = text.trim();
  const indentLength = text.length - text.trimStart().length;
  const contentMarkup = renderRubyText(content, start + indentLength, fieldSpans);
  const id = getPhraseElementId(phrase.index);
  return (
    escapeXml(text.slice(0, indentLength)) +
    (phrase.isSpoken
      ? `<span id="${id}" class="${PHRASE_CLASS}">${contentMarkup}</span>`
      : contentMarkup) +
    escapeXml(text.slice(indentLength + content.length))
  );
}
