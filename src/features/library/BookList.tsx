import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { useModalSubject } from '@/components/useModalSubject';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import type { LibraryEntry } from '@/storage/bookSummary';
import { SPACING } from '@/theme/metrics';

import { BookRow } from './BookRow';
import { DeleteBookDialog } from './DeleteBookDialog';

interface BookListProps {
  entries: LibraryEntry[];
  isEditing: boolean;
  bottomInset: number;
  onOpenBook(bookId: string): void;
}

export function BookList({
  entries,
  isEditing,
  bottomInset,
  onOpenBook,
}: BookListProps): ReactElement {
  const { hasTwoPanes } = useWindowLayout();
  const deletion = useModalSubject<LibraryEntry>();
  const [revealedBookId, setRevealedBookId] = useState<string | null>(null);
  if (!isEditing && revealedBookId !== null) setRevealedBookId(null);

  function closeDeletion(): void {
    deletion.closeModal();
    setRevealedBookId(null);
  }

  return (
    <>
      {entries.length > 0 && (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          numColumns={hasTwoPanes ? 2 : 1}
          // The default would keep a book that moves to the top above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomInset + SPACING.xl }}
          renderItem={({ item: entry }) => (
            <BookRow
              entry={entry}
              isEditing={isEditing}
              isDeleteRevealed={entry.id === revealedBookId}
              onOpen={() => onOpenBook(entry.id)}
              onToggleDelete={() =>
                setRevealedBookId(entry.id === revealedBookId ? null : entry.id)
              }
              onDelete={() => deletion.openModal(entry)}
            />
          )}
        />
      )}
      {deletion.subject && (
        <DeleteBookDialog
          entry={deletion.subject}
          isVisible={deletion.isVisible}
          onClose={closeDeletion}
        />
      )}
    </>
  );
}
