import type { Book, BookDocument } from '@/domain/book';
import { hasKanaOrKanji } from '@/domain/text/characters';
import { findNonBlankLines } from '@/domain/text/lines';

import { createDelimiterScanner, type SplitOptions } from './delimiterBoundaries';
import { getClipsByPhraseId } from './spokenPhrases';
import { syncPhrases } from './syncPhrases';

/** Code units that `shouldSuggestPeriods` examines, so that it can run on every keystroke. */
const SUGGESTION_SAMPLE_LENGTH = 2000;

/** Changes the split options and returns a synced document. */
export function setSplitOptions(
  document: BookDocument,
  options: Partial<SplitOptions>,
): BookDocument {
  const synced = syncPhrases(document);
  return syncPhrases({ ...synced, book: { ...synced.book, ...options } });
}

/** Counts the clips that `options` would detach, apart from those that pending edits detach. */
export function countClipsDetachedByOptions(
  document: BookDocument,
  options: Partial<SplitOptions>,
): number {
  if (document.clips.length === 0) return 0;
  const synced = syncPhrases(document);
  const retainedClips = getClipsByPhraseId(setSplitOptions(synced, options));
  return synced.clips.filter((clip) => !retainedClips.has(clip.phraseId)).length;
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
