import type { BookDocument, WritingDirection } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';
import { type FontUrls, renderStylesheet } from '@/epub/style/stylesheet';

import { renderPlainTitle } from './bookTitle';

interface AppPageOptions {
  fontUrls: FontUrls;
  /** Follows the book's stylesheet, so it overrides rules of equal specificity. */
  css: string;
  bodyMarkup: string;
  script: string;
}

/** In the EPUB, margins and line length are left to the reading system. */
const PAGE_MARGIN_RULES: Record<WritingDirection, string> = {
  horizontal: 'body { max-width: 34em; margin: 0 auto; padding: 16px 20px 48px; }',
  vertical: 'body { max-height: 34em; margin: 0; padding: 24px 20px 24px 48px; }',
};

/** Renders an HTML document with the book's stylesheet, for a WebPageView. */
export function renderAppPage(document: BookDocument, options: AppPageOptions): string {
  const { book } = document;
  return `<!DOCTYPE html>
<html lang="${getBookLanguage(book)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<title>${renderPlainTitle(book)}</title>
<style>
${renderStylesheet(document, options.fontUrls)}
html { -webkit-text-size-adjust: 100%; }
${PAGE_MARGIN_RULES[book.direction]}
${options.css}
</style>
</head>
<body>
<main>
${options.bodyMarkup}
</main>
<script>${options.script}</script>
</body>
</html>
`;
}
