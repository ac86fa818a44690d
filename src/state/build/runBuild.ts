import type { BookDocument, BuildRecord } from '@/domain/book';
import { getContentHash } from '@/domain/bookStatus';
import {
  getUnrecordedPhrases,
  hasSpokenBody,
  isFullyRecorded,
} from '@/domain/phrases/spokenPhrases';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { Services } from '@/services/Services';
import type { LibraryStore } from '@/state/libraryStore';
import { storeEpubFile } from '@/storage/epubFiles';
import { getBookDirectory } from '@/storage/fileLayout';

import { handleBuildError } from './buildFailures';
import type { BuildResult, CancelReason } from './buildState';

export interface BuildJob extends Pick<Services, 'fileSystem' | 'packer'> {
  libraryStore: LibraryStore;
  bookId: string;
  abortController: AbortController;
  onProgress(fraction: number): void;
}

/** The state of the book that a build started from. */
interface BuildInput {
  document: BookDocument;
  contentHash: string;
}

/** Returns why the build of `input` must not be kept, or null. */
function getCancelReason(job: BuildJob, input: BuildInput): CancelReason | null {
  const document = job.libraryStore.getState().documents[job.bookId];
  if (!document) return 'deleted';
  const isEdited = document !== input.document && getContentHash(document) !== input.contentHash;
  if (isEdited) return 'edited';
  return job.abortController.signal.aborted ? 'requested' : null;
}

function applyBuild(
  document: BookDocument,
  build: BuildRecord,
  crc32ByMediaId: Record<string, number>,
): BookDocument {
  const mediaItems = document.mediaItems.map((item) => ({
    ...item,
    crc32: crc32ByMediaId[item.id] ?? item.crc32,
  }));
  return { ...document, mediaItems, detachedClips: [], build };
}

/** Saves `build`, then removes the files that it replaced, or the new EPUB when it was not saved. */
async function commitBuild(
  job: BuildJob,
  input: BuildInput,
  build: BuildRecord,
  crc32ByMediaId: Record<string, number>,
): Promise<BuildResult> {
  const { updateBook, removeUnreferencedFiles } = job.libraryStore.getState();
  let result: BuildResult = { outcome: 'built', build };
  let previousPaths: string[] = [];
  const saveResult = await updateBook(job.bookId, (document) => {
    const reason = getCancelReason(job, input);
    if (reason) {
      result = { outcome: 'cancelled', reason };
      return document;
    }
    const detachedPaths = document.detachedClips.map(({ clip }) => clip.localPath);
    previousPaths = detachedPaths.concat(document.build?.epubPath ?? []);
    return applyBuild(document, build, crc32ByMediaId);
  });
  await removeUnreferencedFiles(job.bookId, previousPaths.concat(build.epubPath));
  return saveResult.outcome === 'failed' ? saveResult : result;
}

async function packDocument(job: BuildJob, document: BookDocument): Promise<BuildResult> {
  const { fileSystem, packer, libraryStore, bookId, abortController } = job;
  const source = { document, bookDirectory: getBookDirectory(fileSystem, bookId) };
  const contentHash = getContentHash(document);
  const input = { document, contentHash };
  // An edit or a deletion can remove a file that the Packer has yet to read.
  const unsubscribe = libraryStore.subscribe(() => {
    if (getCancelReason(job, input)) abortController.abort();
  });
  try {
    const { crc32ByMediaId, ...epub } = await storeEpubFile(fileSystem, bookId, (outputPath) =>
      packer.buildEpub(source, outputPath, job.onProgress, abortController.signal),
    );
    return await commitBuild(job, input, { ...epub, contentHash }, crc32ByMediaId);
  } catch (error) {
    // This waits for a deletion in progress, and clears a directory that the build created again.
    await libraryStore.getState().removeUnreferencedFiles(bookId, []);
    const reason = getCancelReason(job, input);
    if (reason) return { outcome: 'cancelled', reason };
    return await handleBuildError(fileSystem, libraryStore, source, error);
  } finally {
    unsubscribe();
  }
}

export async function runBuild(job: BuildJob): Promise<BuildResult> {
  const synced = await job.libraryStore.getState().updateBook(job.bookId, syncPhrases);
  if (synced.outcome === 'failed') return synced;
  const { document } = synced;
  if (!isFullyRecorded(document)) {
    const unrecordedPhraseCount = getUnrecordedPhrases(document).length;
    return { outcome: 'incomplete', unrecordedPhraseCount, hasBody: hasSpokenBody(document) };
  }
  job.onProgress(0);
  return packDocument(job, document);
}
