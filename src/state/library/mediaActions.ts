import type { BookDocument, MediaItem } from '@/domain/book';
import type { EditResult } from '@/domain/editResult';
import {
  addMediaItem,
  type MediaRefusal,
  removeMediaItem,
  setCoverItem,
} from '@/domain/mediaItems';
import type { FileSystem } from '@/services/FileSystem';
import { getBookDirectory } from '@/storage/fileLayout';
import { importMedia as importMediaFile } from '@/storage/mediaImport';
import { MediaImportError } from '@/storage/mediaImportError';
import { removeObsoletePath } from '@/storage/removeObsoletePath';

import { createKeyedQueue } from './keyedQueue';
import type {
  BookActions,
  ImportResult,
  MediaActions,
  MediaRole,
  SaveResult,
} from './libraryState';

const KINDS_BY_ROLE: Record<MediaRole, MediaItem['kind'][]> = {
  cover: ['image'],
  body: ['image', 'video'],
};

function attachItem(
  document: BookDocument,
  item: MediaItem,
  role: MediaRole,
): EditResult<MediaRefusal> {
  if (role === 'body') return addMediaItem(document, item);
  return { isAccepted: true, document: setCoverItem(document, item) };
}

function translateImportError(error: unknown): ImportResult {
  if (error instanceof MediaImportError && error.reason !== 'storage') {
    return { outcome: 'refused', reason: error.reason };
  }
  return { outcome: 'failed', reason: 'storage' };
}

export function createMediaActions(fileSystem: FileSystem, books: BookActions): MediaActions {
  const enqueueImport = createKeyedQueue();

  /** Saves `change`, then removes the files of the media items that it dropped. */
  async function updateMedia(
    bookId: string,
    change: (document: BookDocument) => BookDocument,
  ): Promise<SaveResult> {
    let previousPaths: string[] = [];
    const result = await books.updateBook(bookId, (document) => {
      previousPaths = document.mediaItems.map((item) => item.localPath);
      return change(document);
    });
    await books.removeUnreferencedFiles(bookId, previousPaths);
    return result;
  }

  async function saveItem(bookId: string, item: MediaItem, role: MediaRole): Promise<ImportResult> {
    let result: ImportResult = { outcome: 'imported', mediaItem: item };
    const saveResult = await updateMedia(bookId, (document) => {
      const edit = attachItem(document, item, role);
      if (edit.isAccepted) return edit.document;
      result = { outcome: 'refused', reason: edit.reason };
      return document;
    });
    return saveResult.outcome === 'failed' ? saveResult : result;
  }

  const runImport: MediaActions['importMedia'] = async (bookId, pickedPath, role, onProgress) => {
    const opened = await books.readBook(bookId);
    if (opened.outcome === 'failed') {
      await removeObsoletePath(fileSystem, pickedPath);
      return opened;
    }
    const newPaths: string[] = [];
    try {
      const item = await importMediaFile(fileSystem, {
        sourcePath: pickedPath,
        bookDirectory: getBookDirectory(fileSystem, bookId),
        allowedKinds: KINDS_BY_ROLE[role],
        onProgress,
      });
      newPaths.push(item.localPath);
      return await saveItem(bookId, item, role);
    } catch (error) {
      return translateImportError(error);
    } finally {
      await books.removeUnreferencedFiles(bookId, newPaths);
    }
  };

  return {
    // Imports have their own queue: they keep their order, and do not delay an autosave.
    importMedia: (bookId, ...request) => enqueueImport(bookId, () => runImport(bookId, ...request)),
    removeMedia: (bookId, mediaId) =>
      updateMedia(bookId, (document) => removeMediaItem(document, mediaId)),
  };
}
