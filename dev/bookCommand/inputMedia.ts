import { access, chmod, constants } from 'node:fs/promises';

import type { BookDocument, MediaItem, MediaKind } from '@/domain/book';
import {
  addMediaItem,
  MAX_MEDIA_ITEM_COUNT,
  type MediaRefusal,
  setCoverItem,
} from '@/domain/mediaItems';
import type { FileSystem } from '@/services/FileSystem';
import { createTemporaryPath, getBookDirectory } from '@/storage/fileLayout';
import { importMedia } from '@/storage/mediaImport';

import type { BookInput } from './bookInput';
import { runForField } from './fieldErrors';

const REFUSAL_MESSAGES: Record<MediaRefusal, string> = {
  limitReached: `a book holds at most ${MAX_MEDIA_ITEM_COUNT} pictures and videos`,
  secondVideo: 'a book holds at most 1 video',
};

/** The import consumes and rewrites its source, so it receives a writable copy, as from a picker. */
async function importCopy(
  fileSystem: FileSystem,
  bookDirectory: string,
  path: string,
  allowedKinds: MediaKind[],
): Promise<MediaItem> {
  // Unlike that of the copy, this error names only the user's file.
  await access(path, constants.R_OK);
  const sourcePath = createTemporaryPath(bookDirectory);
  await fileSystem.copyFile(path, sourcePath);
  await chmod(sourcePath, constants.S_IRUSR | constants.S_IWUSR);
  return importMedia(fileSystem, { sourcePath, bookDirectory, allowedKinds });
}

export async function addInputMedia(
  fileSystem: FileSystem,
  textDocument: BookDocument,
  { coverPath, mediaPaths }: BookInput,
): Promise<BookDocument> {
  const bookDirectory = getBookDirectory(fileSystem, textDocument.book.id);
  let document = textDocument;
  if (coverPath) {
    const importCover = (): Promise<MediaItem> =>
      importCopy(fileSystem, bookDirectory, coverPath, ['image']);
    document = setCoverItem(document, await runForField('coverPath', importCover));
  }
  for (const [index, path] of mediaPaths.entries()) {
    document = await runForField(`mediaPaths[${index}]`, async () => {
      const item = await importCopy(fileSystem, bookDirectory, path, ['image', 'video']);
      const edit = addMediaItem(document, item);
      if (!edit.isAccepted) throw new Error(REFUSAL_MESSAGES[edit.reason]);
      return edit.document;
    });
  }
  return document;
}
