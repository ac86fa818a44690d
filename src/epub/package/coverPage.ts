import type { BookDocument } from '@/domain/book';
import { getCoverItem } from '@/domain/mediaItems';
import { getFieldSpans } from '@/domain/ruby/fieldSpans';
import { isBlankText } from '@/domain/text/characters';
import { getBookLabels } from '@/epub/bookLabels';
import { escapeXml } from '@/epub/markup/escapeXml';
import { getMediaLabel, getWidthForHeight, renderPicture } from '@/epub/markup/mediaMarkup';
import { renderRubyText } from '@/epub/markup/rubyMarkup';

import { getMediaHref, HREFS } from './packagePaths';
import { renderXhtmlDocument } from './xmlDocuments';

/** The picture shrinks as the title and author get longer, so the cover stays on one page. */
const MAX_PICTURE_HEIGHT_VH = 56;
const PICTURE_SHRINK_VH_PER_CHARACTER = 0.1;
const MIN_PICTURE_HEIGHT_VH = 14;

function renderCoverPicture(document: BookDocument): string {
  const { book } = document;
  const picture = getCoverItem(document);
  if (!picture) return '';
  const shrinkVh = (book.title.length + book.author.length) * PICTURE_SHRINK_VH_PER_CHARACTER;
  const heightVh = Math.max(MAX_PICTURE_HEIGHT_VH - shrinkVh, MIN_PICTURE_HEIGHT_VH);
  const label = getMediaLabel(picture, getBookLabels(book).coverPicture);
  return `<div class="cover-picture" style="width: ${getWidthForHeight(picture, heightVh)}">${renderPicture(picture, getMediaHref(picture), label)}</div>`;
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
