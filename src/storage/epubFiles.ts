import type { BuildRecord } from '@/domain/book';
import { createUuid } from '@/domain/createUuid';
import type { FileSystem } from '@/services/FileSystem';

import {
  BUILD_DIRECTORY,
  createTemporaryPath,
  getBookDirectory,
  getBookFilePath,
} from './fileLayout';
import { removeObsoletePath } from './removeObsoletePath';

/**
 * Lets `writeFile` write a temporary file, then moves it to a new `epubPath`. The previous EPUB
 * stays until the caller has saved the new path.
 */
export async function storeEpubFile<Result extends object>(
  fileSystem: FileSystem,
  bookId: string,
  writeFile: (outputPath: string) => Promise<Result>,
): Promise<Result & { epubPath: string }> {
  const temporaryPath = createTemporaryPath(getBookDirectory(fileSystem, bookId));
  const epubPath = `${BUILD_DIRECTORY}/${createUuid()}.epub`;
  try {
    const result = await writeFile(temporaryPath);
    await fileSystem.createDirectory(getBookFilePath(fileSystem, bookId, BUILD_DIRECTORY));
    await fileSystem.moveFile(temporaryPath, getBookFilePath(fileSystem, bookId, epubPath));
    return { ...result, epubPath };
  } catch (error) {
    await removeObsoletePath(fileSystem, temporaryPath);
    throw error;
  }
}

export async function hasEpubFile(
  fileSystem: FileSystem,
  bookId: string,
  build: BuildRecord,
): Promise<boolean> {
  const path = getBookFilePath(fileSystem, bookId, build.epubPath);
  return (await fileSystem.getByteLength(path).catch(() => null)) === build.byteLength;
}
