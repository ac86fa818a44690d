import type { Book } from '@/domain/book';
import { isBlankText } from '@/domain/text/characters';
import { getBookLabels } from '@/epub/bookLabels';

import { escapeXml } from './escapeXml';

/** Returns the escaped title without ruby. It is never empty, which would invalidate the EPUB. */
export function renderPlainTitle(book: Book): string {
  return isBlankText(book.title) ? getBookLabels(book).untitled : escapeXml(book.title).trim();
}
