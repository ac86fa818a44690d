import { openRecording } from '../../support/recording/recordingHarness';

test('gives four clips for five presses', async () => {
  const { narratePhrases, getRecordedFlags, getView } = await openRecording();

  await narratePhrases(5);

  expect(getRecordedFlags()).toEqual([true, true, true, true]);
  expect(getView()).toMatchObject({
    phase: 'idle',
    notice: { kind: 'finished', unrecordedCount: 0 },
  });
});

test('highlights the first phrase only once the microphone is live', async () => {
  const { actions, recorder, advanceTime, getView } = await openRecording();
  recorder.calls.startCapture.delayNextCall(500);

  actions.pressRecord();
  await advanceTime(450);
  expect(getView()).toMatchObject({ phase: 'starting', isHighlighted: false });

  await advanceTime(50);
  expect(getView()).toMatchObject({ phase: 'recording', isHighlighted: true });
});

test('moves the highlight during the press itself', async () => {
  const { actions, narratePhrases, getView, getPhraseId } = await openRecording();
  await narratePhrases(1);

  actions.pressRecord();

  expect(getView()).toMatchObject({
    capturedStartIndex: 0,
    capturedEndIndex: 1,
    currentPhraseId: getPhraseId(1),
    recordedCount: 1,
  });
});

test('ignores a Record press within 250 ms of the last', async () => {
  const { actions, narratePhrases, advanceTime, getView } = await openRecording();
  await narratePhrases(1);

  actions.pressRecord();
  await advanceTime(249);
  actions.pressRecord();

  expect(getView().currentPhraseNumber).toBe(2);
});

test('ignores a second press that arrives just after a slow start', async () => {
  const { actions, recorder, advanceTime, getView } = await openRecording();
  recorder.calls.startCapture.delayNextCall(500);

  actions.pressRecord();
  await advanceTime(550);
  actions.pressRecord();

  expect(getView().currentPhraseNumber).toBe(1);
});

test('ignores a repeating Space key', async () => {
  const { actions, narratePhrases, getView } = await openRecording();
  await narratePhrases(1);

  actions.pressKey({ code: 'Space', isRepeat: true });

  expect(getView().currentPhraseNumber).toBe(1);
});

test.each(['Tab', 'Digit1'])(
  'records with Space, stops with Return and plays with %s',
  async (playCode) => {
    const { actions, advanceTime, getView } = await openRecording();
    const phases = [];

    for (const code of ['Space', 'Enter', playCode]) {
      actions.pressKey({ code, isRepeat: false });
      await advanceTime(0);
      phases.push(getView().phase);
      await advanceTime(1000);
    }

    expect(phases).toEqual(['recording', 'idle', 'playing']);
  },
);

test('plays the chime only after the recorder has stopped', async () => {
  const { narratePhrases, recorder, player, advanceTime } = await openRecording();
  recorder.calls.stopCapture.delayNextCall(1500);

  await narratePhrases(5);
  expect(player.playedPaths).toEqual([]);

  await advanceTime(500);
  expect(player.playedPaths).toEqual(['/cache/chime.wav']);
});

test('ignores a Record press within 1 s of the chime', async () => {
  const { actions, narratePhrases, advanceTime, getView } = await openRecording();
  await narratePhrases(4);
  actions.pressRecord();
  await advanceTime(999);

  actions.pressRecord();

  expect(getView().phase).toBe('idle');
});

test('restarts the open phrase on Again', async () => {
  const { actions, narratePhrases, advanceTime, stopAndSave, getClips } = await openRecording();
  await narratePhrases(1);

  actions.restartPhrase();
  await advanceTime(600);
  await stopAndSave();

  expect(getClips()[0]?.durationMs).toBeCloseTo(600, -2);
});

test('resumes at the phrase after a kept open clip', async () => {
  const { narratePhrases, stopAndSave, getView } = await openRecording();
  await narratePhrases(2);

  await stopAndSave();

  expect(getView()).toMatchObject({ currentPhraseNumber: 3, isHighlighted: false });
});

test('queues Stop while the recorder starts', async () => {
  const { actions, recorder, narratePhrases, advanceTime, getView } = await openRecording();
  recorder.calls.startCapture.delayNextCall(1500);
  await narratePhrases(1);

  actions.pressStop();
  await advanceTime(500);

  expect(recorder.isCapturing()).toBe(false);
  expect(getView()).toMatchObject({ phase: 'idle', recordedCount: 0, notice: null });
});

test('queues Play while clips are saved', async () => {
  const { actions, narratePhrases, player, advanceTime, getClipPath } = await openRecording();
  await narratePhrases(1);

  actions.pressStop();
  actions.pressPlay();
  await advanceTime(0);

  expect(player.getPlayingPath()).toBe(getClipPath(0));
});

test('cancels a queued Play on Stop', async () => {
  const { actions, narratePhrases, stopAndSave, player } = await openRecording();
  await narratePhrases(1);

  actions.pressStop();
  actions.pressPlay();
  await stopAndSave();

  expect(player.playedPaths).toEqual([]);
});

test('reports progress while clips are saved', async () => {
  const { store, narratePhrases } = await openRecording({ phraseCount: 5 });
  const fractions = new Set<number>();
  store.subscribe((view) => view.phase === 'saving' && fractions.add(view.saveProgress));

  await narratePhrases(6);

  expect([...fractions]).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
});

test('removes the capture and its journal once the book is saved', async () => {
  const { narratePhrases, stopAndSave, listFiles } = await openRecording();
  await narratePhrases(2);
  expect(listFiles('capture')).toHaveLength(2);

  await stopAndSave();

  expect(listFiles('capture')).toEqual([]);
});

test('saves the open clip when the screen is left', async () => {
  const { actions, narratePhrases, getRecordedFlags } = await openRecording();
  await narratePhrases(2);

  await actions.leaveScreen();

  expect(getRecordedFlags()).toEqual([true, true, false, false]);
});

test('ignores Record after the screen is left', async () => {
  const { actions, narratePhrases, recorder } = await openRecording();
  await actions.leaveScreen();

  await narratePhrases(1);

  expect(recorder.isCapturing()).toBe(false);
});

test('ignores Play while the screen saves before leaving', async () => {
  const { actions, narratePhrases, advanceTime, player } = await openRecording();
  await narratePhrases(2);

  void actions.leaveScreen();
  actions.pressPlay();
  await advanceTime(0);

  expect(player.playedPaths).toEqual([]);
});

test('keeps the screen awake only until the clips are saved', async () => {
  const { narratePhrases, stopAndSave, keepAwake } = await openRecording();

  await narratePhrases(1);
  expect(keepAwake.isEnabled()).toBe(true);

  await stopAndSave();
  expect(keepAwake.isEnabled()).toBe(false);
});

test('sends meter samples to the level store alone', async () => {
  const { store, narratePhrases, advanceTime } = await openRecording();
  await narratePhrases(1);
  const viewListener = jest.fn();
  const levelListener = jest.fn();
  store.subscribe(viewListener);
  store.getState().levelStore.subscribe(levelListener);

  await advanceTime(1000);

  expect(levelListener).toHaveBeenCalledTimes(10);
  expect(viewListener).not.toHaveBeenCalled();
});
