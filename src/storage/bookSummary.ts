import { z } from 'zod';

import type { BookDocument, BookStatus } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';
import { getBookStatus } from '@/domain/bookStatus';
import { getCoverItem } from '@/domain/mediaItems';
import { getSpokenPhrases, isFullyRecorded } from '@/domain/phrases/spokenPhrases';

import type { BookFailureReason } from './BookAccessError';
import { directionSchema, languageSchema, localPathSchema } from './bookSchema';

export const bookSummarySchema = z.object({
  title: z.string(),
  author: z.string(),
  /** Relative to the book directory. */
  coverPath: localPathSchema.nullable(),
  language: languageSchema,
  direction: directionSchema,
  status: z.enum(['draft', 'recorded', 'built', 'stale']),
  spokenPhraseCount: z.number(),
  recordedPhraseCount: z.number(),
  /** The total of the recorded clips. */
  durationMs: z.number(),
  /** ISO 8601. */
  updatedAt: z.string(),
});

/** What the library shows of a book without opening it. */
export type BookSummary = z.infer<typeof bookSummarySchema>;

export type LibraryEntry =
  | { id: string; isReadable: true; summary: BookSummary }
  | { id: string; isReadable: false; reason: BookFailureReason };

/** Unlike getBookStatus, this never splits the text. */
function getStoredStatus(document: BookDocument): BookStatus {
  if (document.build) return getBookStatus(document);
  return isFullyRecorded(document) ? 'recorded' : 'draft';
}

/** Uses the stored phrases, which after an autosave are still those of the earlier text. */
export function summarizeBook(document: BookDocument): BookSummary {
  const { book, clips } = document;
  return {
    title: book.title,
    author: book.author,
    coverPath: getCoverItem(document)?.localPath ?? null,
    language: getBookLanguage(book),
    direction: book.direction,
    status: getStoredStatus(document),
    spokenPhraseCount: getSpokenPhrases(document).length,
    recordedPhraseCount: clips.length,
    durationMs: clips.reduce((totalMs, clip) => totalMs + clip.durationMs, 0),
    updatedAt: book.updatedAt,
  };
}
