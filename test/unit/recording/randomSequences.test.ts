import fc from 'fast-check';

import { openRecording, type RecordingHarness } from '../../support/recording/recordingHarness';
import { observeRecording } from '../../support/recording/recordingObserver';
import { runStep, stepArbitrary } from '../../support/recording/sequenceSteps';

const SEQUENCE_COUNT = 1000;
const TEST_TIMEOUT_MS = 180_000;
/** Longer than all the delayed calls that can be pending at once. */
const IDLE_TIMEOUT_MS = 6000;

/** Presses Stop, then Retry for as long as a save has failed. */
async function saveEverything({ actions, advanceTime, clock, getView }: RecordingHarness) {
  const deadlineMs = clock.getMonotonicMs() + IDLE_TIMEOUT_MS;
  actions.pressStop();
  await advanceTime(0);
  while (getView().phase !== 'idle' || getView().hasUnsavedCapture) {
    expect(clock.getMonotonicMs()).toBeLessThan(deadlineMs);
    actions.retrySave();
    await advanceTime(300);
  }
}

test(
  'never plays while recording, loses a clip or gives one to the wrong phrase',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });

    await fc.assert(
      fc.asyncProperty(fc.boolean(), stepsArbitrary, async (isRecorded, steps) => {
        const harness = await openRecording({ phraseCount: 5, isRecorded });
        const observer = observeRecording(harness);

        for (const step of steps) {
          await runStep(harness, step);
          if (step.delayMs !== null) expect(await observer.getViolations()).toEqual([]);
        }
        await saveEverything(harness);

        expect(await observer.getViolations()).toEqual([]);
        expect(observer.getUnsavedPhrases()).toEqual([]);
        expect(harness.recorder.isCapturing()).toBe(false);
        expect(harness.listFiles('capture')).toEqual([]);
      }),
      { seed: 20260401, numRuns: SEQUENCE_COUNT, unbiased: true },
    );
  },
  TEST_TIMEOUT_MS,
);
