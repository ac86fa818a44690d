import type { BookDocument } from '@/domain/book';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { LibraryStore } from '@/state/libraryStore';

import type { DraftChange } from './editorState';
import { hasValidTitle, mergeDraft, replaceInvalidFields } from './mergeDraft';

/** Both writes resolve to false when they fail. */
interface DraftWriter {
  /** Returns the initial document until a new book has been created. */
  getStoredDocument(): BookDocument;
  /** Leaves the stored phrases as they are, so that a half-typed phrase keeps its clip. */
  writeDraft(draft: BookDocument): Promise<boolean>;
  writeFinalDraft(draft: BookDocument): Promise<boolean>;
}

function mergeValidFields(stored: BookDocument, draft: BookDocument): BookDocument {
  return mergeDraft(stored, replaceInvalidFields(draft, stored));
}

/** Writes drafts of one book, creating it first when `initialDocument` is not in the library. */
export function createDraftWriter(
  library: LibraryStore,
  initialDocument: BookDocument,
): DraftWriter {
  const bookId = initialDocument.book.id;
  const { createBook, updateBook, deleteBook } = library.getState();
  const isStored = (): boolean => bookId in library.getState().documents;
  const isNewBook = !isStored();

  async function writeChange(change: DraftChange): Promise<boolean> {
    if (!isStored()) {
      const creation = await createBook(change(initialDocument));
      if (creation.outcome === 'failed') return false;
    }
    // createBook writes nothing when an earlier, pending call creates the book.
    return (await updateBook(bookId, change)).outcome === 'saved';
  }

  return {
    getStoredDocument: () => library.getState().documents[bookId] ?? initialDocument,

    async writeDraft(draft) {
      if (!isStored() && !hasValidTitle(draft)) return true;
      return writeChange((stored) => mergeValidFields(stored, draft));
    },

    async writeFinalDraft(draft) {
      if (isNewBook && !hasValidTitle(draft)) {
        return (await deleteBook(bookId)).outcome === 'deleted';
      }
      return writeChange((stored) => syncPhrases(mergeValidFields(stored, draft)));
    },
  };
}
