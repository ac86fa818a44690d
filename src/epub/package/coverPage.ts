import type { BookDocument } from '@/domain/book';
import { getCoverItem } from '@/domain/mediaItems';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';
import { isBlankText } from '@/domain/text/characters';
import { getBookLabels } from '@/epub/bookLabels';
import { escapeXml } from '@/epub/markup/escapeXml';
import { getMediaLabel, renderPicture } from '@/epub/markup/mediaMarkup';
import { renderRubyText } from '@/epub/markup/rubyMarkup';

import { getMediaHref, HREFS } from './packagePaths';
import { renderXhtmlDocument } from './xmlDocuments';

function renderCoverPicture(document: BookDocument): string {
  const { book } = document;
  const picture = getCoverItem(document);
  if (!picture) return '';
  const label = getMediaLabel(picture, getBookLabels(book).coverPicture);
  return renderPicture(picture, getMediaHref(picture), label);
}

/** Every book starts with this page, because foliate-js never highlights the first spine item. */
export function renderCoverPage(document: BookDocument): string {
  const { book } = document;
  const bodyMarkup = `<section class="cover" epub:type="titlepage">
${renderCoverPicture(document)}
<div class="cover-text">
<h1>${renderRubyText(book.title, 0, getFieldSpans(document, 'title')).trim()}</h1>
<div class="cover-stroke"></div>
${isBlankText(book.author) ? '' : `<p>${escapeXml(book.author).trim()}</p>`}
</div>
</section>`;
  return renderXhtmlDocument(book, bodyMarkup, HREFS.coverStylesheet);
}
