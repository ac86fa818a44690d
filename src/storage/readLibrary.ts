import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { FileSystem } from '@/services/FileSystem';
import type { KeyValueStore } from '@/services/system';

import { getFailureReason } from './BookAccessError';
import { type BookIndex, type IndexEntry, readBookIndex, writeBookIndex } from './bookIndex';
import { type LibraryEntry, summarizeBook } from './bookSummary';
import { getBooksDirectory, getFontsDirectory, getPagesDirectory } from './fileLayout';
import { removeObsoletePath } from './removeObsoletePath';
import { readRevision } from './revisionFiles';
import { scanBookDirectories } from './scanBookDirectories';

export interface LibraryListing {
  entries: LibraryEntry[];
  /** The readable books that have files in their capture directory. */
  captureBookIds: string[];
}

async function prepareDirectories(fileSystem: FileSystem): Promise<void> {
  const pagesDirectory = getPagesDirectory(fileSystem);
  await fileSystem.createDirectory(pagesDirectory);
  // The directory itself stays, because a full disk could refuse to create it again.
  for (const { name } of await fileSystem.listDirectory(pagesDirectory)) {
    await removeObsoletePath(fileSystem, `${pagesDirectory}/${name}`);
  }
  await fileSystem.createDirectory(getFontsDirectory(fileSystem));
  await fileSystem.createDirectory(getBooksDirectory(fileSystem));
}

async function readIndexEntry(fileSystem: FileSystem, bookId: string): Promise<IndexEntry> {
  const { document, revision } = await readRevision(fileSystem, bookId);
  return { revision, summary: summarizeBook(syncPhrases(document)) };
}

/**
 * Reconciles the stored index with the book directories. Only a book without a current index
 * entry is parsed; that includes an unreadable one, which an app update may have made readable.
 */
export async function readLibrary(
  fileSystem: FileSystem,
  keyValueStore: KeyValueStore,
): Promise<{ listing: LibraryListing; index: BookIndex }> {
  await prepareDirectories(fileSystem);
  const [storedIndex, scannedBooks] = await Promise.all([
    readBookIndex(keyValueStore),
    scanBookDirectories(fileSystem),
  ]);
  const index: BookIndex = new Map();
  const listing: LibraryListing = { entries: [], captureBookIds: [] };

  for (const { bookId, newestRevision, hasCapture } of scannedBooks) {
    const storedEntry = storedIndex.get(bookId);
    const isCurrent = storedEntry?.revision === newestRevision;
    try {
      const indexEntry = isCurrent ? storedEntry : await readIndexEntry(fileSystem, bookId);
      index.set(bookId, indexEntry);
      listing.entries.push({ id: bookId, isReadable: true, summary: indexEntry.summary });
      if (hasCapture) listing.captureBookIds.push(bookId);
    } catch (error) {
      listing.entries.push({ id: bookId, isReadable: false, reason: getFailureReason(error) });
    }
  }

  const hasNewEntry = [...index].some(([bookId, entry]) => entry !== storedIndex.get(bookId));
  if (hasNewEntry || index.size !== storedIndex.size) await writeBookIndex(keyValueStore, index);
  return { listing, index };
}
