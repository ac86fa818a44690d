import { useCallback } from 'react';

import { getClipTimings } from '@/epub/packing/clipTimings';
import type { PageThemeName } from '@/epub/preview/pageThemes';
import { renderPreviewPage } from '@/epub/preview/previewPage';
import { readFileChunks } from '@/media/fileChunks';
import { useServices, useStores } from '@/state/AppContext';
import { getBookFileUrl } from '@/storage/bookFileUrl';
import { getBookFilePath } from '@/storage/fileLayout';
import type { PageRenderer } from '@/storage/pageFiles';

/** Renders the book's page with the narration copied out of its EPUB, rebuilt first if missing. */
export function usePreviewRenderer(bookId: string, themeName: PageThemeName): PageRenderer {
  const { fileSystem } = useServices();
  const { build, library, pageFiles } = useStores();

  return useCallback(
    async (pageDirectory) => {
      const result = await build.getState().prepareEpub(bookId);
      const document = library.getState().documents[bookId];
      if (result.outcome !== 'built' || document === undefined) {
        throw new Error(`prepareEpub for bookId ${bookId} ended with outcome ${result.outcome}`);
      }

      const epubPath = getBookFilePath(fileSystem, bookId, result.build.epubPath);
      const audioPath = `${pageDirectory}/narration.m4a`;
      await readFileChunks(fileSystem, epubPath, result.build.audioRange, (bytes) =>
        fileSystem.appendBytes(audioPath, bytes),
      );

      return renderPreviewPage(document, {
        clipTimings: getClipTimings(document),
        audioUrl: fileSystem.getFileUrl(audioPath),
        fontUrls: pageFiles.fontUrls,
        getMediaUrl: ({ localPath }) => getBookFileUrl(fileSystem, bookId, localPath),
        themeName,
      });
    },
    [bookId, build, fileSystem, library, pageFiles, themeName],
  );
}
