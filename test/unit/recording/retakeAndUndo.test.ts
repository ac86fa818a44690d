import {
  openRecording,
  retakePhrase,
  ROOM_NOISE_LEVEL,
} from '../../support/recording/recordingHarness';

async function openRecordedBook() {
  const harness = await openRecording({ isRecorded: true });
  return { ...harness, oldClips: harness.getClips() };
}

describe('a retake', () => {
  test('replaces only the tapped phrase', async () => {
    const harness = await openRecordedBook();

    await retakePhrase(harness, 1);

    const replacedFlags = harness.getClips().map((clip) => !harness.oldClips.includes(clip));
    expect(replacedFlags).toEqual([false, true, false, false]);
  });

  test('keeps the old clip when the new one is silent', async () => {
    const harness = await openRecordedBook();
    harness.recorder.setLevel(ROOM_NOISE_LEVEL);

    await retakePhrase(harness, 1);

    expect(harness.getClips()).toEqual(harness.oldClips);
    expect(harness.getView().notice).toEqual({ kind: 'silentClip', phraseCount: 1 });
  });

  test('flags a silent clip of an unrecorded phrase', async () => {
    const harness = await openRecording();
    harness.recorder.setLevel(ROOM_NOISE_LEVEL);

    await retakePhrase(harness, 1);

    expect(harness.getClips()[1]?.speechPresence).toBe('silent');
  });
});

describe('Undo', () => {
  test('restores every clip that the last capture replaced', async () => {
    const { actions, narratePhrases, advanceTime, getClips, oldClips, getView } =
      await openRecordedBook();
    await narratePhrases(5);

    actions.undoCapture();
    await advanceTime(0);

    expect(getClips()).toEqual(oldClips);
    expect(getView()).toMatchObject({ isUndone: true, notice: { kind: 'undone', phraseCount: 4 } });
  });

  test('restores the new clips when pressed again', async () => {
    const harness = await openRecordedBook();
    await retakePhrase(harness, 1);
    const newClips = harness.getClips();
    harness.actions.undoCapture();
    await harness.advanceTime(0);

    harness.actions.undoCapture();
    await harness.advanceTime(0);

    expect(harness.getClips()).toEqual(newClips);
    expect(harness.getView()).toMatchObject({
      isUndone: false,
      notice: { kind: 'redone', phraseCount: 1 },
    });
  });

  test('releases the files of undone clips at the next capture', async () => {
    const harness = await openRecordedBook();
    await retakePhrase(harness, 1);
    const undonePath = harness.getClipPath(1);
    harness.actions.undoCapture();
    await harness.advanceTime(0);

    await retakePhrase(harness, 2);

    expect(harness.listFiles('clips')).not.toContain(undonePath);
  });

  test('restores a clip that was replaced by leaving the book during a capture', async () => {
    const harness = await openRecordedBook();
    await harness.narratePhrases(1);
    const store = await harness.reopenBook();

    store.getState().undoCapture();
    await harness.advanceTime(0);

    expect(store.getState().notice).toEqual({ kind: 'undone', phraseCount: 1 });
    expect(harness.getClips()).toEqual(harness.oldClips);
  });

  test('is disabled after a capture that replaced nothing', async () => {
    const { narratePhrases, getView } = await openRecording();

    await narratePhrases(5);

    expect(getView().canUndo).toBe(false);
  });

  test('stays available after a capture that saved nothing', async () => {
    const harness = await openRecordedBook();
    await retakePhrase(harness, 1);

    harness.actions.pressRecord();
    await harness.advanceTime(100);
    await harness.stopAndSave();

    expect(harness.getView().canUndo).toBe(true);
  });

  test('releases its files at the next capture', async () => {
    const harness = await openRecordedBook();
    const oldPath = harness.getClipPath(1);
    await retakePhrase(harness, 1);

    await retakePhrase(harness, 2);

    expect(harness.listFiles('clips')).not.toContain(oldPath);
  });

  test('follows a phrase that an edit moved', async () => {
    const harness = await openRecordedBook();
    await retakePhrase(harness, 1);
    await harness.editBook({ bodyRaw: 'Inserted\nLine 1\nLine 2\nLine 3' });

    harness.actions.undoCapture();
    await harness.advanceTime(0);

    expect(harness.getClips().slice(1, 3)).toEqual([undefined, harness.oldClips[1]]);
  });

  test('is disabled once an edit has changed the phrase', async () => {
    const harness = await openRecordedBook();
    await retakePhrase(harness, 1);

    await harness.editBook({ bodyRaw: 'Changed\nLine 2\nLine 3' });

    expect(harness.getView().canUndo).toBe(false);
  });

  test('keeps the new clip when the old file is missing', async () => {
    const harness = await openRecordedBook();
    const oldPath = harness.getClipPath(1);
    await retakePhrase(harness, 1);
    const newClips = harness.getClips();
    await harness.fileSystem.removePath(oldPath);

    harness.actions.undoCapture();
    await harness.advanceTime(0);

    expect(harness.getClips()).toEqual(newClips);
  });

  test('reports a failed write and stays available', async () => {
    const harness = await openRecordedBook();
    await retakePhrase(harness, 1);
    harness.writeControl.failNextCall();

    harness.actions.undoCapture();
    await harness.advanceTime(0);

    expect(harness.getView()).toMatchObject({ canUndo: true, notice: { kind: 'undoFailed' } });
  });
});
