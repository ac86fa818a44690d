import type { FileSystem } from '@/services/FileSystem';

import { completeDeletion, getDeletedBookIds } from './bookDeletion';
import {
  CAPTURE_DIRECTORY,
  getBookDirectory,
  getBooksDirectory,
  getCaptureDirectory,
  isTemporaryPath,
} from './fileLayout';
import { getRevisions } from './revisionFiles';
import { removeBookFiles } from './unreferencedFiles';

interface ScannedBook {
  bookId: string;
  /** Null when the directory has no revision or cannot be listed. */
  newestRevision: number | null;
  /** Also true when the directory cannot be listed, so that recovery is never skipped. */
  hasCapture: boolean;
}

/** Returns null for the directory of a book whose first save did not finish. */
async function scanBookDirectory(
  fileSystem: FileSystem,
  bookId: string,
): Promise<ScannedBook | null> {
  const entries = await fileSystem.listDirectory(getBookDirectory(fileSystem, bookId));
  const names = entries.map((entry) => entry.name);
  await removeBookFiles(fileSystem, bookId, names.filter(isTemporaryPath));
  if (names.every(isTemporaryPath)) return null;
  const captureEntries = names.includes(CAPTURE_DIRECTORY)
    ? await fileSystem.listDirectory(getCaptureDirectory(fileSystem, bookId))
    : [];
  const [newestRevision = null] = getRevisions(entries);
  return { bookId, newestRevision, hasCapture: captureEntries.length > 0 };
}

/**
 * Finds the books from directory listings alone, and clears what an ended process left behind:
 * temporary files and unfinished deletions. No write may be in progress.
 */
export async function scanBookDirectories(fileSystem: FileSystem): Promise<ScannedBook[]> {
  const entries = await fileSystem.listDirectory(getBooksDirectory(fileSystem));
  const deletedBookIds = getDeletedBookIds(entries);
  await Promise.all(deletedBookIds.map((bookId) => completeDeletion(fileSystem, bookId)));
  const scans = entries
    .filter((entry) => entry.isDirectory && !deletedBookIds.includes(entry.name))
    .map(({ name: bookId }) =>
      scanBookDirectory(fileSystem, bookId).catch(() => ({
        bookId,
        newestRevision: null,
        hasCapture: true,
      })),
    );
  return (await Promise.all(scans)).filter((book) => book !== null);
}
