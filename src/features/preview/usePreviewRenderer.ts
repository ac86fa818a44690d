import { useCallback } from 'react';

import type { PageThemeName } from '@/epub/preview/pageThemes';
import { useServices, useStores } from '@/state/AppContext';
import type { PageRenderer } from '@/storage/pageFiles';
import { preparePreviewPage } from '@/storage/previewFiles';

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
      return preparePreviewPage(fileSystem, {
        document,
        build: result.build,
        pageDirectory,
        fontUrls: pageFiles.fontUrls,
        themeName,
      });
    },
    [bookId, build, fileSystem, library, pageFiles, themeName],
  );
}
