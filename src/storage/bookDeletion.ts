import type { DirectoryEntry, FileSystem } from '@/services/FileSystem';

import { getBookDirectory } from './fileLayout';
import { listRevisionPaths } from './revisionFiles';

/** `books/<bookId>.deleted` marks a book directory whose removal has been decided. */
const TOMBSTONE_SUFFIX = '.deleted';

function getTombstonePath(fileSystem: FileSystem, bookId: string): string {
  return `${getBookDirectory(fileSystem, bookId)}${TOMBSTONE_SUFFIX}`;
}

/** Returns the ids of the books with a tombstone in the listing of the books directory. */
export function getDeletedBookIds(entries: DirectoryEntry[]): string[] {
  return entries
    .map((entry) => entry.name)
    .filter((name) => name.endsWith(TOMBSTONE_SUFFIX) && !name.startsWith('.'))
    .map((name) => name.slice(0, -TOMBSTONE_SUFFIX.length));
}

/**
 * Removing a tree is not atomic, so one move commits the deletion first. Unlike a write, a move
 * needs no free space and leaves no partial file when it fails.
 */
export async function deleteBookDirectory(fileSystem: FileSystem, bookId: string): Promise<void> {
  const bookDirectory = getBookDirectory(fileSystem, bookId);
  if (!(await fileSystem.hasPath(bookDirectory))) return;
  const [newestRevisionPath] = await listRevisionPaths(fileSystem, bookId);
  if (!newestRevisionPath) return fileSystem.removePath(bookDirectory);
  await fileSystem.moveFile(newestRevisionPath, getTombstonePath(fileSystem, bookId));
  await completeDeletion(fileSystem, bookId);
}

/** Removes what remains of a deleted book. */
export async function completeDeletion(fileSystem: FileSystem, bookId: string): Promise<void> {
  try {
    await fileSystem.removePath(getBookDirectory(fileSystem, bookId));
    await fileSystem.removePath(getTombstonePath(fileSystem, bookId));
  } catch {
    // The tombstone is still there, so the book stays deleted and the next launch tries again.
  }
}
