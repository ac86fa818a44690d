import type { BookDocument, BuildRecord } from '@/domain/book';
import { getClipTimings } from '@/epub/packing/clipTimings';
import { type PreviewPageOptions, renderPreviewPage } from '@/epub/preview/previewPage';
import { readFileChunks } from '@/media/fileChunks';
import type { FileSystem } from '@/services/FileSystem';

import { getBookFileUrl } from './bookFileUrl';
import { getBookFilePath } from './fileLayout';

interface PreviewRequest extends Pick<PreviewPageOptions, 'fontUrls' | 'themeName'> {
  document: BookDocument;
  /** A build of the current content of `document`. */
  build: BuildRecord;
  pageDirectory: string;
}

/** Copies the narration from the EPUB to `pageDirectory`, and returns the HTML that plays it. */
export async function preparePreviewPage(
  fileSystem: FileSystem,
  { document, build, pageDirectory, fontUrls, themeName }: PreviewRequest,
): Promise<string> {
  const bookId = document.book.id;
  const clipTimings = getClipTimings(document);
  const epubPath = getBookFilePath(fileSystem, bookId, build.epubPath);
  const audioPath = `${pageDirectory}/narration.m4a`;
  await readFileChunks(fileSystem, epubPath, build.audioRange, (bytes) =>
    fileSystem.appendBytes(audioPath, bytes),
  );

  return renderPreviewPage(document, {
    clipTimings,
    audioUrl: fileSystem.getFileUrl(audioPath),
    fontUrls,
    getMediaUrl: ({ localPath }) => getBookFileUrl(fileSystem, bookId, localPath),
    themeName,
  });
}
