import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WebPageViewProps } from '@/services/views';
import { useServices, useStores } from '@/state/AppContext';
import type { PageFile, PageRenderer } from '@/storage/pageFiles';

import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';

export interface LocalPageProps extends Omit<WebPageViewProps, 'url' | 'onLoadError'> {
  /** A new function writes and loads a new page, so it must be memoised. */
  renderHtml: PageRenderer;
  onFailureChange?(hasFailed: boolean): void;
}

/** Writes a page to a file and shows it, with loading and error states. */
export function LocalPage({
  renderHtml,
  onFailureChange,
  ...viewProps
}: LocalPageProps): ReactElement {
  const { t } = useTranslation();
  const { WebPageView } = useServices();
  const { pageFiles } = useStores();
  const [pageFile, setPageFile] = useState<PageFile | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;
    let isObsolete = false;
    pageFiles.writePage(renderHtml).then(
      (writtenFile) => (isObsolete ? writtenFile.removePage() : setPageFile(writtenFile)),
      () => {
        if (!isObsolete) setHasFailed(true);
      },
    );
    return () => {
      isObsolete = true;
    };
  }, [hasFailed, pageFiles, renderHtml]);

  useEffect(() => () => void pageFile?.removePage(), [pageFile]);

  useEffect(() => onFailureChange?.(hasFailed), [hasFailed, onFailureChange]);

  function retryPage(): void {
    setPageFile(null);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <ErrorView
        heading={t('common.pageFailed.heading')}
        message={t('common.pageFailed.message')}
        onRetry={retryPage}
      />
    );
  }
  if (pageFile === null) return <LoadingView />;
  return <WebPageView url={pageFile.url} onLoadError={() => setHasFailed(true)} {...viewProps} />;
}
