import { openRecording, retakePhrase } from '../../support/recording/recordingHarness';

const MEBIBYTE = 1024 * 1024;

describe('an interruption keeps the finished phrases and discards the open one', () => {
  test('in the background', async () => {
    const { narratePhrases, appLifecycle, advanceTime, getRecordedFlags, getView } =
      await openRecording();
    await narratePhrases(3);

    appLifecycle.setState('background');
    await advanceTime(0);

    expect(getRecordedFlags()).toEqual([true, true, false, false]);
    expect(getView().notice).toEqual({
      kind: 'interrupted',
      cause: 'background',
      keptPhraseCount: 2,
    });
  });

  test('when the input is lost', async () => {
    const { narratePhrases, recorder, advanceTime, getRecordedFlags, getView } =
      await openRecording();
    await narratePhrases(3);

    recorder.loseInput();
    await advanceTime(0);

    expect(getRecordedFlags()).toEqual([true, true, false, false]);
    expect(getView().notice).toEqual({
      kind: 'interrupted',
      cause: 'inputLost',
      keptPhraseCount: 2,
    });
  });

  test('when the disk is almost full', async () => {
    const { narratePhrases, fileSystem, advanceTime, getRecordedFlags, getView } =
      await openRecording();
    await narratePhrases(3);

    fileSystem.setCapacity(MEBIBYTE);
    await advanceTime(2000);

    expect(getRecordedFlags()).toEqual([true, true, false, false]);
    expect(getView().notice).toEqual({
      kind: 'interrupted',
      cause: 'storageFull',
      keptPhraseCount: 2,
    });
  });
});

describe('a call that mutes the input in the middle of the second phrase', () => {
  async function narrateIntoCall({ isRecorded = false } = {}) {
    const { narratePhrases, recorder, advanceTime, getClips } = await openRecording({ isRecorded });
    const oldClips = getClips();
    await narratePhrases(2);
    recorder.setLevel(-160);
    await advanceTime(1000);
    await narratePhrases(1);
    recorder.loseInput();
    await advanceTime(0);
    return { oldClips, clips: getClips() };
  }

  test('flags that phrase', async () => {
    const { clips } = await narrateIntoCall();

    expect(clips.slice(0, 2).map((clip) => clip?.speechPresence)).toEqual(['speech', 'silent']);
  });

  test('keeps the old clip of that phrase', async () => {
    const { oldClips, clips } = await narrateIntoCall({ isRecorded: true });

    expect(clips.map((clip) => oldClips.includes(clip))).toEqual([false, true, true, true]);
  });
});

describe('with timers paused in the background', () => {
  test('finishes a slow save', async () => {
    const { narratePhrases, appLifecycle, writeControl, advanceTime, getView } =
      await openRecording();
    await narratePhrases(3);
    writeControl.delayNextCall(100);

    appLifecycle.setState('background');
    await advanceTime(100);

    expect(getView()).toMatchObject({ phase: 'idle', recordedCount: 2 });
  });

  test('finishes a save that was already waiting for a timer', async () => {
    const harness = await openRecording();
    await harness.narratePhrases(2);
    harness.writeControl.delayNextCall(100);
    await harness.stopAndSave();
    harness.clock.advanceTime(100);
    await new Promise(setImmediate);
    expect(jest.getTimerCount()).toBe(1);

    harness.appLifecycle.setState('background');
    await harness.advanceTime(0);

    expect(harness.getView()).toMatchObject({ phase: 'idle', recordedCount: 2 });
  });
});

describe('a failing recorder', () => {
  test('reports a failed start and leaves no file', async () => {
    const { narratePhrases, recorder, listFiles, getView } = await openRecording();
    recorder.calls.startCapture.failNextCall();

    await narratePhrases(1);

    expect(getView().notice).toEqual({ kind: 'startFailed', cause: 'recorder' });
    expect(listFiles('capture')).toEqual([]);
  });

  test('still saves the audio after a failed stop', async () => {
    const { narratePhrases, recorder, getView } = await openRecording();
    recorder.calls.stopCapture.failNextCall();

    await narratePhrases(5);

    expect(getView().recordedCount).toBe(4);
  });
});

describe('a full disk', () => {
  /** The disk fills up between the recorder's last write and Stop. */
  async function failSaveOfTwoPhrases() {
    const harness = await openRecording();
    await harness.narratePhrases(2);
    await harness.recorder.flushCapture();
    harness.fileSystem.setCapacity(harness.fileSystem.getUsedByteCount() + 10);
    await harness.stopAndSave();
    harness.fileSystem.setCapacity(100 * MEBIBYTE);
    return harness;
  }

  test('prevents a capture from starting', async () => {
    const { narratePhrases, fileSystem, getView } = await openRecording();
    fileSystem.setCapacity(MEBIBYTE);

    await narratePhrases(1);

    expect(getView().notice).toEqual({ kind: 'startFailed', cause: 'storageFull' });
  });

  test('reports a failed save and leaves no partial clip', async () => {
    const { getView, listFiles } = await failSaveOfTwoPhrases();

    expect(getView()).toMatchObject({ hasUnsavedCapture: true, notice: { kind: 'saveFailed' } });
    expect(listFiles('clips')).toEqual([]);
  });

  test('saves on Retry even a phrase that did not fit in the journal', async () => {
    const { actions, advanceTime, getView } = await failSaveOfTwoPhrases();

    actions.retrySave();
    await advanceTime(0);

    expect(getView()).toMatchObject({
      hasUnsavedCapture: false,
      notice: { kind: 'captureRecovered', phraseCount: 2 },
    });
  });

  test('keeps the unsaved capture through the next capture', async () => {
    const harness = await failSaveOfTwoPhrases();
    await retakePhrase(harness, 3);

    harness.actions.retrySave();
    await harness.advanceTime(0);

    expect(harness.getRecordedFlags()).toEqual([true, true, false, true]);
  });

  test('does not replace on Retry a clip recorded since', async () => {
    const harness = await failSaveOfTwoPhrases();
    await retakePhrase(harness, 1);
    const newerClip = harness.getClips()[1];

    harness.actions.retrySave();
    await harness.advanceTime(0);

    expect(harness.getClips().slice(0, 2)).toEqual([expect.anything(), newerClip]);
  });

  test('offers Retry again when the book is reopened', async () => {
    const harness = await failSaveOfTwoPhrases();

    const store = await harness.reopenBook();

    expect(store.getState().hasUnsavedCapture).toBe(true);
  });
});

describe('a capture file that is shorter than the last press', () => {
  /** Finishes four phrases of one second, with the last `lostFraction` of the file missing. */
  async function finishShortCapture(lostFraction: number, shouldStopFail: boolean) {
    const harness = await openRecording();
    const { fileSystem, recorder } = harness;
    await harness.narratePhrases(4);
    await recorder.flushCapture();
    const [audioPath = ''] = harness.listFiles('capture');
    const bytes = await fileSystem.readBytes(audioPath);
    await fileSystem.writeBytes(audioPath, bytes.slice(0, bytes.length * (1 - lostFraction)));
    if (shouldStopFail) recorder.calls.stopCapture.failNextCall();
    await harness.narratePhrases(1);
    return harness.getView();
  }

  test('is clamped after a normal stop, since Android reports a position ahead of the audio', async () => {
    const view = await finishShortCapture(0.1, false);

    expect(view.recordedCount).toBe(4);
  });

  test('returns the author to the truncated phrase after a failed stop', async () => {
    const view = await finishShortCapture(0.3, true);

    expect(view).toMatchObject({
      recordedCount: 2,
      currentPhraseNumber: 3,
      notice: { kind: 'captureUnreadable' },
    });
  });
});
