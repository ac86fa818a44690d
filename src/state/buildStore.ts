import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBookStatus } from '@/domain/bookStatus';
import type { Services } from '@/services/Services';
import { hasEpubFile } from '@/storage/epubFiles';
import { getBookFilePath } from '@/storage/fileLayout';

import type { BuildResult, BuildState, ShareResult } from './build/buildState';
import { type BuildJob, runBuild } from './build/runBuild';
import type { LibraryStore } from './libraryStore';

export type BuildStore = StoreApi<BuildState>;

async function runBuildIfOutdated(job: BuildJob): Promise<BuildResult> {
  const opened = await job.libraryStore.getState().readBook(job.bookId);
  if (opened.outcome === 'failed') return opened;
  const build = getBookStatus(opened.document) === 'built' ? opened.document.build : null;
  if (build && (await hasEpubFile(job.fileSystem, job.bookId, build))) {
    return { outcome: 'built', build };
  }
  return runBuild(job);
}

export function createBuildStore(
  { fileSystem, packer, shareSheet }: Pick<Services, 'fileSystem' | 'packer' | 'shareSheet'>,
  libraryStore: LibraryStore,
): BuildStore {
  const abortControllers = new Map<string, AbortController>();
  const progressByBookId = new Map<string, number>();
  const sharingBookIds = new Set<string>();

  function publishProgress(): void {
    store.setState({ progressByBookId: Object.fromEntries(progressByBookId) });
  }

  async function runExclusively(bookId: string, runJob: typeof runBuild): Promise<BuildResult> {
    if (abortControllers.has(bookId)) return { outcome: 'busy' };
    const abortController = new AbortController();
    abortControllers.set(bookId, abortController);
    const onProgress = (fraction: number): void => {
      progressByBookId.set(bookId, fraction);
      publishProgress();
    };
    try {
      return await runJob({
        fileSystem,
        packer,
        libraryStore,
        bookId,
        abortController,
        onProgress,
      });
    } finally {
      abortControllers.delete(bookId);
      if (progressByBookId.delete(bookId)) publishProgress();
    }
  }

  async function shareCurrentEpub(bookId: string): Promise<ShareResult> {
    const prepared = await runExclusively(bookId, runBuildIfOutdated);
    if (prepared.outcome !== 'built') return prepared;
    // Reading waits for any edit that was queued in the meantime.
    const opened = await libraryStore.getState().readBook(bookId);
    if (opened.outcome === 'failed') return opened;
    if (getBookStatus(opened.document) !== 'built') {
      return { outcome: 'cancelled', reason: 'edited' };
    }
    try {
      const path = getBookFilePath(fileSystem, bookId, prepared.build.epubPath);
      await shareSheet.shareEpub(path, opened.document.book.title);
      return { outcome: 'shared' };
    } catch {
      return { outcome: 'failed', reason: 'shareSheet' };
    }
  }

  const store: BuildStore = createStore<BuildState>(() => ({
    progressByBookId: {},
    buildBook: (bookId) => runExclusively(bookId, runBuild),
    prepareEpub: (bookId) => runExclusively(bookId, runBuildIfOutdated),
    cancelBuild: (bookId) => abortControllers.get(bookId)?.abort(),

    async shareBook(bookId) {
      if (sharingBookIds.has(bookId)) return { outcome: 'busy' };
      sharingBookIds.add(bookId);
      return shareCurrentEpub(bookId).finally(() => sharingBookIds.delete(bookId));
    },
  }));
  return store;
}
