import { createUuid } from '@/domain/createUuid';
import type { FileSystem } from '@/services/FileSystem';

/** Subdirectories of a book directory. Each is created by the code that first writes into it. */
export const CLIPS_DIRECTORY = 'clips';
export const MEDIA_DIRECTORY = 'media';
export const CAPTURE_DIRECTORY = 'capture';
export const BUILD_DIRECTORY = 'build';

const TEMPORARY_SUFFIX = '.tmp';

export function getBooksDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/books`;
}

export function getBookDirectory(fileSystem: FileSystem, bookId: string): string {
  return `${getBooksDirectory(fileSystem)}/${bookId}`;
}

/** Resolves a stored `localPath`. The result is valid only for the current launch. */
export function getBookFilePath(fileSystem: FileSystem, bookId: string, localPath: string): string {
  return `${getBookDirectory(fileSystem, bookId)}/${localPath}`;
}

export function getCaptureDirectory(fileSystem: FileSystem, bookId: string): string {
  return getBookFilePath(fileSystem, bookId, CAPTURE_DIRECTORY);
}

/** Holds the pages that WebPageView loads. It is emptied at start-up. */
export function getPagesDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/pages`;
}

/** Holds copies of bundled fonts, because WebPageView cannot read the app bundle. */
export function getFontsDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/fonts`;
}

export function getClipLocalPath(clipId: string): string {
  return `${CLIPS_DIRECTORY}/${clipId}.m4a`;
}

/** Returns an unused path for a file in progress. Such files are removed at start-up. */
export function createTemporaryPath(bookDirectory: string): string {
  return `${bookDirectory}/${createUuid()}${TEMPORARY_SUFFIX}`;
}

export function isTemporaryPath(path: string): boolean {
  return path.endsWith(TEMPORARY_SUFFIX);
}
