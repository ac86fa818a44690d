import type { BookDocument } from '@/domain/book';
import { getBookLabels } from '@/epub/bookLabels';
import { renderPlainTitle } from '@/epub/markup/bookTitle';
import { escapeXml } from '@/epub/markup/escapeXml';
import { HEADING_ID } from '@/page/markupNames';

import { HREFS } from './packagePaths';
import { renderXhtmlDocument } from './xmlDocuments';

/** Labels have no ruby, because Thorium merges the readings into the text. */
export function renderNavigationDocument({ book, phrases }: BookDocument): string {
  const labels = getBookLabels(book);
  const heading = phrases.find((phrase) => phrase.isHeading);
  const headingList = heading
    ? `<ol><li><a href="${HREFS.textPage}#${HEADING_ID}">${escapeXml(heading.text).trim()}</a></li></ol>`
    : '';
  const bodyMarkup = `<nav epub:type="toc" role="doc-toc" aria-labelledby="toc-title">
<h1 id="toc-title">${labels.contents}</h1>
<ol>
<li><a href="${HREFS.coverPage}">${labels.cover}</a></li>
<li><a href="${HREFS.textPage}">${renderPlainTitle(book)}</a>${headingList}</li>
</ol>
</nav>
<nav epub:type="landmarks" hidden="hidden">
<ol>
<li><a epub:type="titlepage" href="${HREFS.coverPage}">${labels.cover}</a></li>
<li><a epub:type="bodymatter" href="${HREFS.textPage}">${labels.story}</a></li>
</ol>
</nav>`;
  return renderXhtmlDocument(book, bodyMarkup, HREFS.textStylesheet);
}
