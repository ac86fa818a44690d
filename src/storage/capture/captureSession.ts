import type { Segment, SegmentLabel } from '@/domain/recording/clips/segment';
import type { StartFailureCause } from '@/domain/recording/recordingNotice';
import type { CaptureProgress } from '@/services/audio';
import type { Services } from '@/services/Services';
import { getCaptureDirectory } from '@/storage/fileLayout';

import { createCaptureFiles, removeCaptureFiles } from './captureFiles';
import { hasSpaceToSave } from './captureSpace';
import { appendCompletion, appendSegment, type Capture } from './journal';
import { createSegmentTracker } from './segmentTracker';

/** A capture starts only when there is space to save this much of it. */
const MIN_CAPTURE_DURATION_MS = 60_000;
const SPACE_CHECK_INTERVAL_MS = 2000;

interface SessionListener {
  onLevel(levelDb: number): void;
  /** The capture cannot continue. The caller then stops it. */
  onFault(cause: 'inputLost' | 'storageFull'): void;
}

/** One use of the recorder, with its journal. No method rejects or waits for a timer. */
export interface CaptureSession {
  /** Resolves to null once the microphone is live. */
  startCapture(): Promise<StartFailureCause | null>;
  closeSegment(label: SegmentLabel): void;
  /** The result has every segment, including those that could not be written to the journal. */
  stopCapture(): Promise<Capture>;
}

export function createCaptureSession(
  { clock, fileSystem, recorder }: Pick<Services, 'clock' | 'fileSystem' | 'recorder'>,
  bookId: string,
  listener: SessionListener,
): CaptureSession {
  const files = createCaptureFiles(fileSystem, bookId, clock.getDate());
  const tracker = createSegmentTracker(clock);
  const segments: Segment[] = [];
  let journalWrites = Promise.resolve();
  let nextSpaceCheckMs = SPACE_CHECK_INTERVAL_MS;
  let hasFault = false;
  let isStopped = false;

  function reportFault(cause: 'inputLost' | 'storageFull'): void {
    hasFault = true;
    if (!isStopped) {
      listener.onFault(cause);
    }
  }

  function writeJournal(appendEntry: () => Promise<void>): void {
    journalWrites = journalWrites.then(appendEntry).catch(() => reportFault('storageFull'));
  }

  // The recorder reports no write error, so the capture ends while it can still be saved.
  async function checkSpace(positionMs: number): Promise<void> {
    nextSpaceCheckMs = positionMs + SPACE_CHECK_INTERVAL_MS;
    if (!(await hasSpaceToSave(fileSystem, positionMs))) {
      reportFault('storageFull');
    }
  }

  function handleProgress(progress: CaptureProgress): void {
    if (isStopped) {
      return;
    }
    tracker.addProgress(progress);
    listener.onLevel(progress.levelDb);
    if (progress.positionMs >= nextSpaceCheckMs) {
      void checkSpace(progress.positionMs);
    }
  }

  return {
    async startCapture() {
      if (!(await hasSpaceToSave(fileSystem, MIN_CAPTURE_DURATION_MS))) {
        return 'storageFull';
      }
      try {
        await fileSystem.createDirectory(getCaptureDirectory(fileSystem, bookId));
      } catch {
        return 'storageFull';
      }
      try {
        await recorder.startCapture(files.audioPath, {
          onProgress: handleProgress,
          onInputLost: () => reportFault('inputLost'),
        });
      } catch {
        await removeCaptureFiles(fileSystem, files);
        return 'recorder';
      }
      tracker.markStart();
      return null;
    },

    closeSegment(label) {
      const segment = tracker.closeSegment(label);
      segments.push(segment);
      writeJournal(() => appendSegment(fileSystem, files.journalPath, segment));
    },

    async stopCapture() {
      isStopped = true;
      await recorder.stopCapture().catch(() => reportFault('inputLost'));
      await journalWrites;
      const isComplete = !hasFault;
      if (isComplete) {
        writeJournal(() => appendCompletion(fileSystem, files.journalPath));
        await journalWrites;
      }
      return { ...files, segments, isComplete };
    },
  };
}
