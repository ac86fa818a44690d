import fc from 'fast-check';

import { readPacketsWithMediabunny } from '../../support/audio/packets';
import { openRecording } from '../../support/recording/recordingHarness';

const PHRASE_COUNT = 50;

test('loses 0 ms at the boundaries of 50 phrases of continuous sound', async () => {
  const { actions, advanceTime, recorder, fileSystem, listFiles, getClipPath } =
    await openRecording({ phraseCount: PHRASE_COUNT });
  const durationsMs = fc.sample(fc.integer({ min: 300, max: 4000 }), {
    seed: 3,
    numRuns: PHRASE_COUNT,
  });
  recorder.setLevel((positionMs) => -20 + 10 * Math.sin(positionMs / 70));
  for (const durationMs of durationsMs) {
    actions.pressRecord();
    await advanceTime(durationMs);
  }
  await recorder.flushCapture();
  const [capturePath = ''] = listFiles('capture');
  const captureBytes = await fileSystem.readBytes(capturePath);

  actions.pressRecord();
  await advanceTime(0);

  jest.useRealTimers();
  const packetsByClip = await Promise.all(
    durationsMs.map((_, index) =>
      fileSystem.readBytes(getClipPath(index)).then(readPacketsWithMediabunny),
    ),
  );
  expect(packetsByClip.flat()).toEqual(await readPacketsWithMediabunny(captureBytes));
});
