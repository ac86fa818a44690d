import type { BookDocument } from '@/domain/book';
import { verifyByteLength } from '@/media/fileChunks';
import type { DirectoryEntry, FileSystem } from '@/services/FileSystem';

import { BookAccessError } from './BookAccessError';
import { bookDocumentSchema, FORMAT_VERSION, formatHeaderSchema } from './bookSchema';
import { createTemporaryPath, getBookDirectory, getBookFilePath } from './fileLayout';
import { removeObsoletePath } from './removeObsoletePath';

const REVISION_NAME_PATTERN = /^book\.([1-9]\d*)\.json$/;

interface LoadedRevision {
  document: BookDocument;
  revision: number;
  /** True when a higher revision exists but is damaged. */
  isFallback: boolean;
}

function getRevisionPath(fileSystem: FileSystem, bookId: string, revision: number): string {
  return getBookFilePath(fileSystem, bookId, `book.${revision}.json`);
}

/** Returns the revision numbers in a book directory's listing, highest first. */
export function getRevisions(entries: DirectoryEntry[]): number[] {
  return entries
    .flatMap((entry) => REVISION_NAME_PATTERN.exec(entry.name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

/** Returns the paths of a book's revision files, newest first. */
export async function listRevisionPaths(fileSystem: FileSystem, bookId: string): Promise<string[]> {
  const revisions = await listRevisions(fileSystem, bookId);
  return revisions.map((revision) => getRevisionPath(fileSystem, bookId, revision));
}

async function listRevisions(fileSystem: FileSystem, bookId: string): Promise<number[]> {
  return getRevisions(await fileSystem.listDirectory(getBookDirectory(fileSystem, bookId)));
}

/**
 * Returns an empty string for content that is not UTF-8, and rejects when the file cannot be read.
 * Mistaking a failed read for damage would discard a valid revision.
 */
export async function readRevisionText(fileSystem: FileSystem, path: string): Promise<string> {
  try {
    return await fileSystem.readText(path);
  } catch {
    await fileSystem.readBytes(path);
    return fileSystem.readText(path).catch(() => '');
  }
}

/** Returns undefined for damaged content. */
function parseRevision(text: string): BookDocument | undefined {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return undefined;
  }
  const header = formatHeaderSchema.safeParse(value).data;
  if (!header) return undefined;
  if (header.formatVersion !== FORMAT_VERSION) {
    const message = `formatVersion ${header.formatVersion} differs from supported ${FORMAT_VERSION}`;
    throw new BookAccessError('newerVersion', message);
  }
  return bookDocumentSchema.safeParse(value).data;
}

/** Loads the highest revision that parses. It never falls back past an unknown formatVersion. */
export async function readRevision(
  fileSystem: FileSystem,
  bookId: string,
): Promise<LoadedRevision> {
  const revisions = await listRevisions(fileSystem, bookId);
  for (const revision of revisions) {
    const path = getRevisionPath(fileSystem, bookId, revision);
    const document = parseRevision(await readRevisionText(fileSystem, path));
    if (document?.book.id === bookId) {
      return { document, revision, isFallback: revision !== revisions[0] };
    }
  }
  const message = `none of ${revisions.length} revisions of bookId ${bookId} is valid`;
  throw new BookAccessError('damaged', message);
}

/**
 * Stores `document` as the next revision and returns its number. Of the earlier revisions, only
 * `fallbackRevision` is kept, by default the newest. The move is the point of commit.
 */
export async function writeRevision(
  fileSystem: FileSystem,
  document: BookDocument,
  fallbackRevision?: number,
): Promise<number> {
  const bookId = document.book.id;
  const earlierRevisions = await listRevisions(fileSystem, bookId);
  const newestRevision = earlierRevisions[0] ?? 0;
  const temporaryPath = createTemporaryPath(getBookDirectory(fileSystem, bookId));
  try {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...document });
    const bytes = new TextEncoder().encode(text);
    await fileSystem.writeBytes(temporaryPath, bytes);
    await verifyByteLength(fileSystem, temporaryPath, bytes.length);
    await fileSystem.moveFile(
      temporaryPath,
      getRevisionPath(fileSystem, bookId, newestRevision + 1),
    );
  } catch (error) {
    await removeObsoletePath(fileSystem, temporaryPath);
    throw error;
  }
  for (const revision of earlierRevisions) {
    if (revision === (fallbackRevision ?? newestRevision)) continue;
    await removeObsoletePath(fileSystem, getRevisionPath(fileSystem, bookId, revision));
  }
  return newestRevision + 1;
}
