import type { Book, BookDocument } from '@/domain/book';
import { hasKanaOrKanji } from '@/domain/text/characters';
import { findNonBlankLines } from '@/domain/text/lines';

import { createDelimiterScanner, type SplitOptions } from './delimiterBoundaries';
import { getClipsByPhraseId } from './spokenPhrases';
import { syncPhrases } from './syncPhrases';

/** Code units that `shouldSuggestPeriods` examines, so that its cost is constant. */
const SUGGESTION_SAMPLE_LENGTH = 2000;

/** Changes the split options and returns a synced document. */
export function setSplitOptions(
  document: BookDocument,
  options: Partial<SplitOptions>,
): BookDocument {
  const synced = syncPhrases(document);
  return syncPhrases({ ...synced, book: { ...synced.book, ...options } });
}

/**
 * Counts the clips that `document` has and `changedDocument` lacks. Both are synced first, so clips
 * that pending text edits detach are not counted.
 */
export function countDetachedClips(document: BookDocument, changedDocument: BookDocument): number {
  const retainedClips = getClipsByPhraseId(syncPhrases(changedDocument));
  return syncPhrases(document).clips.filter((clip) => !retainedClips.has(clip.phraseId)).length;
}

/** True when turning on "also periods" would split a Latin-script line of the body. */
export function shouldSuggestPeriods(book: Book): boolean {
  if (book.splitOnPeriod) return false;
  const scanWithoutPeriods = createDelimiterScanner(book);
  const scanWithPeriods = createDelimiterScanner({ ...book, splitOnPeriod: true });
  return findNonBlankLines(book.bodyRaw.slice(0, SUGGESTION_SAMPLE_LENGTH))
    .filter(({ text }) => text.includes('.') && !hasKanaOrKanji(text))
    .some(({ text }) => scanWithPeriods(text).length > scanWithoutPeriods(text).length);
}
