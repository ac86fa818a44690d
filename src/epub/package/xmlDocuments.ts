import type { Book } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';
import { renderPlainTitle } from '@/epub/markup/bookTitle';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
export const EPUB_NAMESPACE = 'http://www.idpf.org/2007/ops';

export function renderXhtmlDocument(
  book: Book,
  bodyMarkup: string,
  stylesheetHref: string,
): string {
  const language = getBookLanguage(book);
  return `${XML_DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="${EPUB_NAMESPACE}" lang="${language}" xml:lang="${language}">
<head>
<meta charset="utf-8"/>
<title>${renderPlainTitle(book)}</title>
<link rel="stylesheet" type="text/css" href="${stylesheetHref}"/>
</head>
<body>
${bodyMarkup}
</body>
</html>
`;
}
