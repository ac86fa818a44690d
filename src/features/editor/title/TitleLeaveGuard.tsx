import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankText } from '@/domain/text/characters';
import { useEditor } from '@/features/editor/EditorContext';
import { LeaveGuard } from '@/features/editor/LeaveGuard';
import { useFieldError } from '@/features/editor/useFieldError';

/** Asks before an invalid title or author is discarded, unless the book is new and blank. */
export function TitleLeaveGuard({ isNewBook }: { isNewBook: boolean }): ReactElement {
  const { t } = useTranslation();
  const titleError = useFieldError('title');
  const authorError = useFieldError('author');
  const isBlank = useEditor(
    ({ draft: { book } }) => isBlankText(book.title + book.author) && book.coverMediaId === null,
  );

  const error = titleError ?? authorError;
  if (error === null || (isNewBook && isBlank)) return <LeaveGuard confirmation={null} />;

  const scope = isNewBook && titleError !== null ? 'book' : 'change';
  const confirmation = {
    heading: error,
    message: t(`editor.discard.${scope}.message`),
    confirmLabel: t(`editor.discard.${scope}.confirm`),
  };
  return <LeaveGuard confirmation={confirmation} />;
}
