import type { BookDocument } from '@/domain/book';
import { syncPhrases } from '@/domain/phrases/syncPhrases';

import type { RecordingStoreOptions } from './recordingStoreTypes';

/** Returns the book with the phrases of its current text, which an autosave does not store. */
export function getSyncedDocument({
  bookId,
  libraryStore,
}: RecordingStoreOptions): BookDocument | undefined {
  const document = libraryStore.getState().documents[bookId];
  return document && syncPhrases(document);
}
