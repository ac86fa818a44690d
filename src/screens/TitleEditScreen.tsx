import { useState, type ReactElement } from 'react';

import { BookLoader } from '@/components/BookLoader';
import type { BookDocument } from '@/domain/book';
import { createBookDocument } from '@/domain/createBookDocument';
import { createUuid } from '@/domain/createUuid';
import { EditorFrame } from '@/features/editor/EditorFrame';
import { SaveFailureBanner } from '@/features/editor/SaveFailureBanner';
import { TitleBar } from '@/features/editor/title/TitleBar';
import { TitleForm } from '@/features/editor/title/TitleForm';
import { TitleLeaveGuard } from '@/features/editor/title/TitleLeaveGuard';
import type { ScreenProps } from '@/routes';
import { useServices } from '@/state/AppContext';

export function TitleEditScreen({ navigation, route }: ScreenProps<'TitleEdit'>): ReactElement {
  const { bookId } = route.params;
  const isNewBook = bookId === undefined;
  const { clock } = useServices();
  const [blankDocument] = useState(() =>
    createBookDocument({ id: createUuid(), title: '', createdAt: clock.getDate().toISOString() }),
  );

  function renderEditor(document: BookDocument): ReactElement {
    return (
      <EditorFrame initialDocument={document} initialField="title">
        <TitleBar
          onBack={navigation.goBack}
          // Returns to a Body Edit beneath this screen, or else replaces this screen with one.
          onNext={() => navigation.popTo('BodyEdit', { bookId: document.book.id })}
        />
        <SaveFailureBanner />
        <TitleForm isNewBook={isNewBook} />
        <TitleLeaveGuard isNewBook={isNewBook} />
      </EditorFrame>
    );
  }

  if (isNewBook) return renderEditor(blankDocument);
  return <BookLoader bookId={bookId}>{renderEditor}</BookLoader>;
}
