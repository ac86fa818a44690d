import type { Book, BookDocument } from './book';
import { TITLE_PARAGRAPH_INDEX } from './phrases/splitPhrases';
import { syncPhrases } from './phrases/syncPhrases';

/** Returns a draft with default settings and no body. */
export function createBookDocument({
  id,
  title,
  createdAt,
}: Pick<Book, 'id' | 'title' | 'createdAt'>): BookDocument {
  return syncPhrases({
    book: {
      id,
      title,
      author: '',
      coverMediaId: null,
      direction: 'horizontal',
      language: 'auto',
      heading: '',
      bodyRaw: '',
      splitOnSpace: false,
      splitOnPeriod: false,
      imageLineIndex: TITLE_PARAGRAPH_INDEX,
      createdAt,
      updatedAt: createdAt,
    },
    rubySpans: [],
    manualBoundaries: [],
    mediaItems: [],
    phrases: [],
    phraseSourceHash: '',
    clips: [],
    detachedClips: [],
    build: null,
  });
}
