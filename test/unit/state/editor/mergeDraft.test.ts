import type { BookDocument, MediaItem } from '@/domain/book';
import { mergeDraft } from '@/state/editor/mergeDraft';

import { createDraftDocument, setBookFields } from '../../../support/books/bookDocuments';
import { saveBuiltBook } from '../../../support/books/builtBooks';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';

function createDocumentWithItems(itemIds: string[]): BookDocument {
  const mediaItems = itemIds.map((id, order) => ({ id, order, isCover: false }) as MediaItem);
  return { ...createDraftDocument(), mediaItems };
}

test('keeps clips and a build record that are newer than the draft', async () => {
  const stored = await saveBuiltBook(createMemoryFileSystem());
  const draft = setBookFields({ author: 'Class 3B' })({ ...stored, clips: [], build: null });

  expect(mergeDraft(stored, draft)).toEqual(setBookFields({ author: 'Class 3B' })(stored));
});

test('appends an item that was imported after the draft was reordered', () => {
  const stored = createDocumentWithItems(['first', 'second', 'imported']);
  const draft = createDocumentWithItems(['second', 'first']);

  expect(mergeDraft(stored, draft).mediaItems).toMatchObject([
    { id: 'second', order: 0 },
    { id: 'first', order: 1 },
    { id: 'imported', order: 2 },
  ]);
});

test('does not restore an item that was removed from the stored book', () => {
  const stored = createDocumentWithItems(['kept']);
  const draft = createDocumentWithItems(['removed', 'kept']);

  expect(mergeDraft(stored, draft).mediaItems).toMatchObject([{ id: 'kept', order: 0 }]);
});
