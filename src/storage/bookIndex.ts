import { z } from 'zod';

import type { KeyValueStore } from '@/services/system';

import { FORMAT_VERSION } from './bookSchema';
import { bookSummarySchema } from './bookSummary';

export const BOOK_INDEX_KEY = 'bookIndex';

/** An entry is current while `revision` is the highest in the book directory's listing. */
const indexEntrySchema = z.object({ revision: z.number(), summary: bookSummarySchema });

const storedIndexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entries: z.record(z.string(), indexEntrySchema),
});

export type IndexEntry = z.infer<typeof indexEntrySchema>;

/** A cache of summaries by bookId. The book files are the only source of truth. */
export type BookIndex = Map<string, IndexEntry>;

/** Returns an empty index when the stored one is missing, damaged or of another formatVersion. */
export async function readBookIndex(keyValueStore: KeyValueStore): Promise<BookIndex> {
  try {
    const text = await keyValueStore.getItem(BOOK_INDEX_KEY);
    return new Map(Object.entries(storedIndexSchema.parse(JSON.parse(text ?? '')).entries));
  } catch {
    return new Map();
  }
}

/** A failed write loses nothing: the next launch finds the stale entries and reads those books. */
export async function writeBookIndex(
  keyValueStore: KeyValueStore,
  index: BookIndex,
): Promise<void> {
  const storedIndex = { formatVersion: FORMAT_VERSION, entries: Object.fromEntries(index) };
  await keyValueStore.setItem(BOOK_INDEX_KEY, JSON.stringify(storedIndex)).catch(() => undefined);
}
