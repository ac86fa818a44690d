import { openRecording } from '../../support/recording/recordingHarness';

const openRecordedBook = () => openRecording({ isRecorded: true });

async function openHalfRecordedBook() {
  const harness = await openRecording();
  await harness.narratePhrases(2);
  await harness.stopAndSave();
  return harness;
}

test('plays only the tapped phrase', async () => {
  const { tapPhraseAt, advanceTime, player, getClipPath, getView } = await openRecordedBook();

  await tapPhraseAt(1);
  await advanceTime(5000);

  expect(player.playedPaths).toEqual([getClipPath(1)]);
  expect(getView()).toMatchObject({ phase: 'idle', currentPhraseNumber: 2, isHighlighted: false });
});

test.each([
  ['while it plays', 500],
  ['after it has ended', 2000],
])('continues after the tapped phrase when Play is pressed %s', async (_timing, delayMs) => {
  const { actions, tapPhraseAt, advanceTime, player, getClipPath } = await openRecordedBook();
  await tapPhraseAt(1);
  await advanceTime(delayMs);

  actions.pressPlay();
  await advanceTime(5000);

  expect(player.playedPaths).toEqual([1, 2, 3].map(getClipPath));
});

test('highlights the phrase that is playing', async () => {
  const { actions, advanceTime, player, getClipPath, getView } = await openRecordedBook();

  actions.pressPlay();
  await advanceTime(2500);

  expect(player.getPlayingPath()).toBe(getClipPath(2));
  expect(getView()).toMatchObject({ currentPhraseNumber: 3, isHighlighted: true });
});

test('ends rapid taps with the sound and the highlight on the last tapped phrase', async () => {
  const { tapPhraseAt, advanceTime, player, getClipPath, getView } = await openRecordedBook();
  player.calls.playClip.delayNextCall(200);
  player.calls.playClip.failNextCall();

  for (const index of [3, 0, 2]) {
    await tapPhraseAt(index);
  }
  await advanceTime(500);

  expect(player.getPlayingPath()).toBe(getClipPath(2));
  expect(getView()).toMatchObject({ currentPhraseNumber: 3, isHighlighted: true, notice: null });
});

test('stops playback on Stop', async () => {
  const { actions, tapPhraseAt, advanceTime, player } = await openRecordedBook();
  await tapPhraseAt(1);

  actions.pressStop();
  await advanceTime(0);

  expect(player.getPlayingPath()).toBeNull();
});

test('stops playback in the background', async () => {
  const { appLifecycle, tapPhraseAt, advanceTime, player } = await openRecordedBook();
  await tapPhraseAt(1);

  appLifecycle.setState('background');
  await advanceTime(0);

  expect(player.getPlayingPath()).toBeNull();
});

test('starts at the title after playing to the end', async () => {
  const { actions, advanceTime, getView } = await openRecordedBook();
  actions.pressPlay();
  await advanceTime(5000);

  actions.pressPlay();

  expect(getView()).toMatchObject({ phase: 'playing', currentPhraseNumber: 1 });
});

test('starts at the first phrase of the last capture', async () => {
  const { actions, tapPhraseAt, narratePhrases, stopAndSave, getView } = await openRecordedBook();
  await tapPhraseAt(1);
  await narratePhrases(2);
  await stopAndSave();

  actions.pressPlay();

  expect(getView()).toMatchObject({ phase: 'playing', currentPhraseNumber: 2 });
});

test('stops at an unrecorded phrase and reports it', async () => {
  const { actions, advanceTime, getPhraseId, getView } = await openHalfRecordedBook();

  actions.pressPlay();
  await advanceTime(5000);

  expect(getView()).toMatchObject({
    phase: 'idle',
    currentPhraseId: getPhraseId(2),
    notice: { kind: 'reachedUnrecorded', phraseId: getPhraseId(2) },
  });
});

test('ignores taps and Play while recording', async () => {
  const { actions, narratePhrases, tapPhraseAt, player, getView } = await openRecordedBook();
  await narratePhrases(1);

  actions.pressPlay();
  await tapPhraseAt(2);

  expect(player.playedPaths).toEqual([]);
  expect(getView()).toMatchObject({ phase: 'recording', currentPhraseNumber: 1 });
});

test.each(['missing', 'corrupt'])('turns a phrase with a %s clip to unrecorded', async (fault) => {
  const { fileSystem, tapPhraseAt, getClipPath, getRecordedFlags, getPhraseId, getView } =
    await openRecordedBook();
  const path = getClipPath(1);
  await (fault === 'missing'
    ? fileSystem.removePath(path)
    : fileSystem.writeText(path, 'not audio'));

  await tapPhraseAt(1);

  expect(getRecordedFlags()).toEqual([true, false, true, true]);
  expect(getView().notice).toEqual({ kind: 'clipUnreadable', phraseId: getPhraseId(1) });
});

test('keeps a readable clip that the player rejects', async () => {
  const { player, tapPhraseAt, getView } = await openRecordedBook();
  player.calls.playClip.failNextCall();

  await tapPhraseAt(1);

  expect(getView()).toMatchObject({ recordedCount: 4, notice: { kind: 'playbackFailed' } });
});

test('opens at the first unrecorded phrase', async () => {
  const harness = await openHalfRecordedBook();

  const store = await harness.reopenBook();

  expect(store.getState().currentPhraseNumber).toBe(3);
});

test('wraps around to the next unrecorded phrase', async () => {
  const { actions, tapPhraseAt, getView } = await openHalfRecordedBook();
  await tapPhraseAt(3);

  actions.selectNextUnrecorded();

  expect(getView().currentPhraseNumber).toBe(3);
});

test('disables Unrecorded when every phrase has a clip', async () => {
  const { getView } = await openRecordedBook();

  expect(getView().canSelectUnrecorded).toBe(false);
});
