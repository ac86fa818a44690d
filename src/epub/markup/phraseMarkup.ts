import type { Phrase, RubySpan } from '@/domain/book';
import { getPhraseElementId, PHRASE_CLASS } from '@/page/markupNames';

import { escapeXml } from './escapeXml';
import { renderRubyText } from './rubyMarkup';

const SPACE_RUN = /[ \t]{2,}/g;

/** A phrase collapses white space, so its fill ends at a line's last word. Typed gaps are exempt. */
function preserveSpaceRuns(markup: string): string {
  return markup.replace(SPACE_RUN, '<span class="space-run">$&</span>');
}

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
      ? `<span id="${id}" class="${PHRASE_CLASS}">${preserveSpaceRuns(contentMarkup)}</span>`
      : contentMarkup) +
    escapeXml(text.slice(indentLength + content.length))
  );
}
