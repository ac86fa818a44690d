import type { BookDocument } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';

import { BUILD_DIRECTORY, CLIPS_DIRECTORY, getBookFilePath, MEDIA_DIRECTORY } from './fileLayout';
import { removeObsoletePath } from './removeObsoletePath';
import { listRevisionPaths, readRevisionText } from './revisionFiles';

/** Returns those of `localPaths` that `document` does not refer to. */
export function getUnreferencedPaths(document: BookDocument, localPaths: string[]): string[] {
  const detachedClips = document.detachedClips.map(({ clip }) => clip);
  const files = [document.clips, detachedClips, document.mediaItems].flat();
  const referencedPaths = new Set(files.map((file) => file.localPath));
  if (document.build) referencedPaths.add(document.build.epubPath);
  return localPaths.filter((localPath) => !referencedPaths.has(localPath));
}

/**
 * Returns the clip and media paths in every revision but the newest. The text is searched, which
 * is much faster than validating it. An EPUB is left out, because it can be built again.
 */
export async function readFallbackPaths(
  fileSystem: FileSystem,
  bookId: string,
): Promise<Set<string>> {
  const [, ...revisionPaths] = await listRevisionPaths(fileSystem, bookId);
  const texts = await Promise.all(revisionPaths.map((path) => readRevisionText(fileSystem, path)));
  const matches = texts.flatMap((text) => [...text.matchAll(/"localPath":\s*"([^"]+)"/g)]);
  return new Set(matches.flatMap((match) => match[1] ?? []));
}

export async function removeBookFiles(
  fileSystem: FileSystem,
  bookId: string,
  localPaths: string[],
): Promise<void> {
  for (const localPath of localPaths) {
    await removeObsoletePath(fileSystem, getBookFilePath(fileSystem, bookId, localPath));
  }
}

async function listLocalPaths(
  fileSystem: FileSystem,
  bookId: string,
  directoryName: string,
): Promise<string[]> {
  const directory = getBookFilePath(fileSystem, bookId, directoryName);
  if (!(await fileSystem.hasPath(directory))) return [];
  const entries = await fileSystem.listDirectory(directory);
  return entries.map((entry) => `${directoryName}/${entry.name}`);
}

/** Removes those of `localPaths` that neither `document` nor a fallback revision refers to. */
export async function removeUnneededFiles(
  fileSystem: FileSystem,
  document: BookDocument,
  localPaths: string[],
): Promise<void> {
  const unreferencedPaths = getUnreferencedPaths(document, localPaths);
  if (unreferencedPaths.length === 0) return;
  const fallbackPaths = await readFallbackPaths(fileSystem, document.book.id);
  const unneededPaths = unreferencedPaths.filter((localPath) => !fallbackPaths.has(localPath));
  await removeBookFiles(fileSystem, document.book.id, unneededPaths);
}

/**
 * Removes the files that an earlier process left behind, except its captures. Call it only before
 * this process has written to the book: later, an unreferenced file may belong to an operation in
 * progress or to Undo.
 */
export async function removeOrphanFiles(
  fileSystem: FileSystem,
  document: BookDocument,
): Promise<void> {
  const listings = await Promise.all(
    [CLIPS_DIRECTORY, MEDIA_DIRECTORY, BUILD_DIRECTORY].map((directoryName) =>
      listLocalPaths(fileSystem, document.book.id, directoryName),
    ),
  );
  await removeUnneededFiles(fileSystem, document, listings.flat());
}
