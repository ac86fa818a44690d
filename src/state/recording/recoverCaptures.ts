import type { CaptureResult } from '@/domain/recording/machine/events';
import { countSavedPhrases } from '@/domain/recording/machine/saveTransitions';
import type { Services } from '@/services/Services';
import type { LibraryStore } from '@/state/libraryStore';
import { listCaptureFiles } from '@/storage/capture/captureFiles';
import { createThrottledYield } from '@/storage/capture/createThrottledYield';
import { readCapture, type Capture } from '@/storage/capture/journal';

import { saveCapture, type SaveOptions } from './saveCapture';

interface RecoveryReport {
  recoveredPhraseCount: number;
  /** Books with a capture that could not be saved and is still on disk. */
  failedBookCount: number;
}

interface RecoveryOptions {
  /** Must be loaded. */
  libraryStore: LibraryStore;
  services: Pick<Services, 'clock' | 'fileSystem'>;
}

/** Saves the captures that an earlier process left behind. Call it before any capture starts. */
export async function recoverCaptures({
  libraryStore,
  services: { clock, fileSystem },
}: RecoveryOptions): Promise<RecoveryReport> {
  const report = { recoveredPhraseCount: 0, failedBookCount: 0 };
  const yieldControl = createThrottledYield(clock);
  for (const bookId of libraryStore.getState().captureBookIds) {
    const results = await saveRemainingCaptures({ bookId, libraryStore, fileSystem, yieldControl });
    report.recoveredPhraseCount += countSavedPhrases(results);
    report.failedBookCount += results.some((result) => result.outcome === 'failed') ? 1 : 0;
  }
  return report;
}

/**
 * Saves every capture of a book that is on disk, oldest first. Never rejects.
 *
 * @param knownCaptures Used in place of their journals, which a full disk may have cut short.
 */
export async function saveRemainingCaptures(
  options: SaveOptions,
  knownCaptures: readonly Capture[] = [],
): Promise<CaptureResult[]> {
  const { bookId, fileSystem } = options;
  const results: CaptureResult[] = [];
  try {
    for (const files of await listCaptureFiles(fileSystem, bookId)) {
      const knownCapture = knownCaptures.find(({ audioPath }) => audioPath === files.audioPath);
      const capture = knownCapture ?? (await readCapture(fileSystem, files));
      results.push(await saveCapture(capture, true, options));
    }
  } catch {
    results.push({ outcome: 'failed' });
  }
  return results;
}
