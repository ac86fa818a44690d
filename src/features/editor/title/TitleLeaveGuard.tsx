import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankText } from '@/domain/text/characters';
import { useEditor } from '@/features/editor/EditorContext';
import { LeaveGuard } from '@/features/editor/LeaveGuard';
import { useFieldError } from '@/features/editor/useFieldError';

/** Asks before an invalid title or author is given up. A blank new book has nothing to lose. */
export function TitleLeaveGuard({ isNewBook }: { isNewBook: boolean }): ReactElement {
  const { t } = useTranslation();
  const titleError = useFieldError('title');
  const authorError = useFieldError('author');
  const isBlank = useEditor(
    ({ draft: { book } }) => isBlankText(book.title + book.author) && book.coverMediaId === null,
  );

  const error = titleError ?? authorError;
  if (error === null || (isNewBook && isBlank)) return <LeaveGuard question={null} />;

  const scope = isNewBook && titleError !== null ? 'book' : 'change';
  const question = {
    heading: error,
    message: t(`editor.discard.${scope}.message`),
    confirmLabel: t(`editor.discard.${scope}.confirm`),
  };
  return <LeaveGuard question={question} />;
}
