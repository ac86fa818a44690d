import { createHash } from 'node:crypto';
import { dirname } from 'node:path';

import type { BookDocument } from '@/domain/book';
import { getBookStatus } from '@/domain/bookStatus';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import type { FileSystem } from '@/services/FileSystem';
import { getBookFilePath } from '@/storage/fileLayout';

import type { MemoryFileSystem } from '../memoryFileSystem';

/**
 * Describes a book by its text and the content of its files, without generated ids and times.
 * Rejects when a file is missing.
 */
export async function createBookSnapshot(fileSystem: FileSystem, document: BookDocument) {
  const { book, detachedClips, mediaItems, build } = document;
  const clipsByPhraseId = getClipsByPhraseId(document);

  async function hashFile(localPath?: string) {
    if (!localPath) return null;
    const bytes = await fileSystem.readBytes(getBookFilePath(fileSystem, book.id, localPath));
    return createHash('sha256').update(bytes).digest('hex');
  }

  function hashFiles(files: ({ localPath: string } | undefined)[]) {
    return Promise.all(files.map((file) => hashFile(file?.localPath)));
  }

  return {
    id: book.id,
    status: getBookStatus(document),
    bodyRaw: book.bodyRaw,
    clipHashes: await hashFiles(
      getSpokenPhrases(document).map(({ id }) => clipsByPhraseId.get(id)),
    ),
    detachedClipHashes: await hashFiles(detachedClips.map(({ clip }) => clip)),
    mediaHashes: await hashFiles(mediaItems),
    epubHash: await hashFile(build?.epubPath),
  };
}

/** Compares the files on disk with those that the revisions, fallbacks included, refer to. */
export async function auditFiles(fileSystem: MemoryFileSystem) {
  const paths = fileSystem.listFilePaths(fileSystem.documentDirectory);
  const revisionPaths = paths.filter((path) => /\/book\.\d+\.json$/.test(path));
  const requiredPaths = [...revisionPaths];
  const epubPaths: string[] = [];
  for (const revisionPath of revisionPaths) {
    const text = await fileSystem.readText(revisionPath);
    // The revision that a scenario emptied on purpose can remain until the next save.
    if (text === '') continue;
    const document: BookDocument = JSON.parse(text);
    const detachedClips = document.detachedClips.map(({ clip }) => clip);
    for (const { localPath } of [...document.clips, ...detachedClips, ...document.mediaItems]) {
      requiredPaths.push(`${dirname(revisionPath)}/${localPath}`);
    }
    if (document.build) epubPaths.push(`${dirname(revisionPath)}/${document.build.epubPath}`);
  }
  const referencedPaths = [...requiredPaths, ...epubPaths];
  return {
    missingPaths: requiredPaths.filter((path) => !paths.includes(path)),
    unreferencedPaths: paths.filter((path) => !referencedPaths.includes(path)),
  };
}
