import { openRecording, type RecordingHarness } from '../../support/recording/recordingHarness';

const ORIGINAL_BODY = '𠮷田さんの家\nLine 2';
const EDITED_BODY = 'Changed\nLine 2';

/** Narrates the whole book with a failing save, then edits its first line. */
async function editUnsavedPhrase({ hasOldClips = false } = {}) {
  const harness = await openRecording();
  await harness.editBook({ bodyRaw: ORIGINAL_BODY });
  if (hasOldClips) await harness.narratePhrases(4);
  const oldClips = harness.getClips();
  await harness.tapPhraseAt(0);
  await harness.narratePhrases(3);
  harness.writeControl.failNextCall();
  await harness.stopAndSave();
  expect(harness.getView().hasUnsavedCapture).toBe(true);
  await harness.editBook({ bodyRaw: EDITED_BODY });
  return { ...harness, oldClips };
}

/** A new store has only the journal to save from. */
async function retryFromJournal({ reopenBook, advanceTime }: RecordingHarness) {
  (await reopenBook()).getState().retrySave();
  await advanceTime(0);
}

test('detaches the clip of the edited phrase', async () => {
  const harness = await editUnsavedPhrase();

  await retryFromJournal(harness);

  expect(harness.getRecordedFlags()).toEqual([true, false, true]);
  expect(harness.getDocument().detachedClips).toMatchObject([{ matchKey: '𠮷田さんの家' }]);
});

test('attaches the clip when the text is restored after Retry', async () => {
  const harness = await editUnsavedPhrase();
  await retryFromJournal(harness);

  await harness.editBook({ bodyRaw: ORIGINAL_BODY });

  expect(harness.getRecordedFlags()).toEqual([true, true, true]);
});

test('attaches the clip when the text was restored before Retry', async () => {
  const harness = await editUnsavedPhrase();
  await harness.editBook({ bodyRaw: ORIGINAL_BODY });

  await retryFromJournal(harness);

  expect(harness.getRecordedFlags()).toEqual([true, true, true]);
});

test('replaces the older detached clip of the same phrase', async () => {
  const harness = await editUnsavedPhrase({ hasOldClips: true });

  await retryFromJournal(harness);

  const { detachedClips } = harness.getDocument();
  expect(detachedClips.map(({ clip }) => harness.oldClips.includes(clip))).toEqual([false]);
});

test('changes nothing when the capture of a restored phrase is saved again', async () => {
  const harness = await editUnsavedPhrase();
  const { fileSystem, editBook, listFiles, getDocument } = harness;
  await editBook({ bodyRaw: ORIGINAL_BODY });
  const captureFiles = await Promise.all(
    listFiles('capture').map(async (path) => ({ path, bytes: await fileSystem.readBytes(path) })),
  );
  await retryFromJournal(harness);
  const expectedDocument = getDocument();
  await Promise.all(captureFiles.map(({ path, bytes }) => fileSystem.writeBytes(path, bytes)));

  await retryFromJournal(harness);

  expect(getDocument()).toEqual(expectedDocument);
});
