import type { SegmentLabel } from '@/domain/recording/clips/segment';
import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import { createCaptureSession, type CaptureSession } from '@/storage/capture/captureSession';
import { createThrottledYield } from '@/storage/capture/createThrottledYield';
import type { Capture } from '@/storage/capture/journal';

import { createLevelListener, resetLevels } from './levelStore';
import type { EffectContext } from './recordingStoreTypes';
import { saveRemainingCaptures } from './recoverCaptures';
import { saveCapture, type SaveOptions } from './saveCapture';

/** Limits how often the screen renders while a long capture is saved. */
const PROGRESS_STEP_COUNT = 25;

interface CaptureEffects {
  startCapture(): Promise<void>;
  closeSegment(label: SegmentLabel): void;
  /** Stops the recorder and saves the clips. */
  finishCapture(): Promise<void>;
  retrySave(): Promise<void>;
}

export function createCaptureEffects(context: EffectContext): CaptureEffects {
  const { bookId, services, levelStore, dispatchEvent } = context;
  const unsavedCaptures: Capture[] = [];
  let session: CaptureSession | null = null;

  function getSession(): CaptureSession {
    if (!session) {
      throw new Error(`no capture was started for bookId ${bookId}`);
    }
    return session;
  }

  return {
    async startCapture() {
      resetLevels(levelStore);
      session = createCaptureSession(services, bookId, {
        onLevel: createLevelListener(levelStore),
        onFault: (cause) => dispatchEvent({ type: 'captureInterrupted', cause }),
      });
      const cause = await session.startCapture();
      dispatchEvent(cause ? { type: 'captureStartFailed', cause } : { type: 'captureStarted' });
    },

    closeSegment: (label) => getSession().closeSegment(label),

    async finishCapture() {
      const capture = await getSession().stopCapture();
      dispatchEvent({ type: 'captureStopped' });
      const result = await saveCapture(capture, false, createSaveOptions(context));
      if (result.outcome === 'failed') {
        unsavedCaptures.push(capture);
      }
      dispatchEvent({ type: 'saveEnded', result });
    },

    async retrySave() {
      const results = await saveRemainingCaptures(createSaveOptions(context), unsavedCaptures);
      dispatchEvent({ type: 'retryEnded', results });
    },
  };
}

function createSaveOptions(context: EffectContext): SaveOptions {
  const { bookId, libraryStore, services, getMachineState, dispatchEvent } = context;
  return {
    bookId,
    libraryStore,
    fileSystem: services.fileSystem,
    yieldControl: createThrottledYield(services.clock, () => yieldInForeground(context)),
    onProgress(exactFraction) {
      const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (fraction !== getMachineState().saveProgress) {
        dispatchEvent({ type: 'saveProgressed', fraction });
      }
    },
  };
}

/** Android pauses timers in the background, so a change of life cycle state also ends the wait. */
function yieldInForeground({ services, getMachineState }: EffectContext): Promise<void> {
  if (getMachineState().isInBackground) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const unsubscribe = services.appLifecycle.addStateListener(endWait);
    function endWait(): void {
      unsubscribe();
      resolve();
    }
    void yieldToEventLoop().then(endWait);
  });
}
