import type { BookLanguage, Phrase, RubySpan } from '@/domain/book';
import { getPhraseLanguage } from '@/epub/phraseLanguage';
import { getPhraseElementId, PHRASE_CLASS } from '@/page/markupNames';

import { escapeXml } from './escapeXml';
import { renderRubyText } from './rubyMarkup';

const SPACE_RUN = /[ \t]{2,}/g;
const FULL_WIDTH_SPACES = /\u3000+/g;

/** A phrase collapses white space, so its fill ends at a line's last word. Typed gaps are exempt. */
function preserveSpaceRuns(markup: string): string {
  return markup.replace(SPACE_RUN, '<span class="space-run">$&</span>');
}

/** Under `word-break: keep-all`, WebKit misses the break opportunity at a full-width space. */
function addBreakOpportunities(markup: string): string {
  return markup.replace(FULL_WIDTH_SPACES, '$&<wbr/>');
}

function wrapSpokenContent(phrase: Phrase, markup: string, bookLanguage: BookLanguage): string {
  const language = getPhraseLanguage(phrase, bookLanguage);
  const languageAttributes =
    language === bookLanguage ? '' : ` lang="${language}" xml:lang="${language}"`;
  return `<span id="${getPhraseElementId(phrase.index)}" class="${PHRASE_CLASS}"${languageAttributes}>${preserveSpaceRuns(markup)}</span>`;
}

/** Leading and trailing whitespace stays outside the span, so the highlight covers only words. */
export function renderPhrase(
  phrase: Phrase,
  fieldSpans: RubySpan[],
  bookLanguage: BookLanguage,
): string {
  const { text, start } = phrase;
  const content = text.trim();
  const indent = text.slice(0, text.length - text.trimStart().length);
  const trailingSpace = text.slice(indent.length + content.length);
  const rubyMarkup = renderRubyText(content, start + indent.length, fieldSpans);
  const contentMarkup = phrase.isSpoken
    ? wrapSpokenContent(phrase, rubyMarkup, bookLanguage)
    : rubyMarkup;
  return escapeXml(indent) + addBreakOpportunities(contentMarkup + escapeXml(trailingSpace));
}
