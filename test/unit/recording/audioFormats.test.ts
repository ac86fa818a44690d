import { getBookStatus } from '@/domain/bookStatus';

import { CAPTURE_FORMAT } from '../../../dev/audio/silentAudio';
import { openRecording, retakePhrase } from '../../support/recording/recordingHarness';

/** Retakes the second phrase of a 44.1 kHz book with a recorder that writes 48 kHz. */
async function retakeInOtherFormat() {
  const captureFormat = { ...CAPTURE_FORMAT, sampleRate: 48000 };
  const harness = await openRecording({ isRecorded: true, captureFormat });
  await retakePhrase(harness, 1);
  return harness;
}

test('stores both the new clip and the clips of the old format', async () => {
  const { getDocument } = await retakeInOtherFormat();

  const sampleRates = getDocument().clips.map((clip) => clip.format.sampleRate);

  expect(sampleRates).toEqual([44100, 44100, 44100, 48000]);
});

test('shows the phrases of the old format as unrecorded', async () => {
  const { getView } = await retakeInOtherFormat();

  expect(getView()).toMatchObject({ recordedCount: 1, otherFormatCount: 3 });
});

test('counts a book of two formats as a draft', async () => {
  const { getDocument } = await retakeInOtherFormat();

  expect(getBookStatus(getDocument())).toBe('draft');
});

test('lets the author finish the book in several captures', async () => {
  const harness = await retakeInOtherFormat();

  for (const index of [0, 2, 3]) {
    await retakePhrase(harness, index);
  }

  expect(harness.getView()).toMatchObject({ recordedCount: 4, otherFormatCount: 0 });
});

test('returns to the old format on Undo', async () => {
  const { actions, advanceTime, getView } = await retakeInOtherFormat();

  actions.undoCapture();
  await advanceTime(0);

  expect(getView()).toMatchObject({ recordedCount: 4, otherFormatCount: 0 });
});
