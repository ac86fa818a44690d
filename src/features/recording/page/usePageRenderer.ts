import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookDocument } from '@/domain/book';
import { useServices, useStores } from '@/state/AppContext';
import { getBookFileUrl } from '@/storage/bookFileUrl';
import type { PageRenderer } from '@/storage/pageFiles';

import { renderRecordingPage } from './renderRecordingPage';

/** The renderer changes only with the HTML, so saving clips or building does not reload the page. */
export function usePageRenderer(document: BookDocument): PageRenderer {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { fontUrls } = useStores().pageFiles;
  const html = useMemo(
    () =>
      renderRecordingPage(document, {
        t,
        fontUrls,
        getMediaUrl: ({ localPath }) => getBookFileUrl(fileSystem, document.book.id, localPath),
      }),
    [document, fileSystem, fontUrls, t],
  );
  return useCallback(() => html, [html]);
}
