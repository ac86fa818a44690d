import { decodePcm, encodePcm } from '../../support/audio/ffmpeg';
import {
  createSilence,
  getPcmDurationMs,
  getRmsDb,
  joinPcm,
  slicePcm,
} from '../../support/audio/pcm';
import { createSpeech } from '../../support/audio/speech';
import { openRecording } from '../../support/recording/recordingHarness';

const SENTENCES = [
  'A walk in the rain',
  'The cat sat on a box',
  'Six ducks swam past',
  'Then we all went home',
];
const PAUSE_MS = 400;
const AUDIBLE_AMPLITUDE = 0.02;
const METER_WINDOW_MS = 50;
/** Less than one packet: AAC softens the edges of a sound. */
const MAX_DURATION_ERROR_MS = 20;

function trimSilence(samples: Float32Array) {
  const isAudible = (sample: number) => sample > AUDIBLE_AMPLITUDE || sample < -AUDIBLE_AMPLITUDE;
  return samples.subarray(samples.findIndex(isAudible), samples.findLastIndex(isAudible));
}

test.each([
  ['100 ms before a sentence ends', -PAUSE_MS - 100],
  ['100 ms after the next one begins', 100],
])('keeps each spoken sentence whole when Record is pressed %s', async (_timing, offsetMs) => {
  const sentences = SENTENCES.map((text) => trimSilence(createSpeech(text)));
  const pause = createSilence(PAUSE_MS);
  const narration = joinPcm([pause, ...sentences.flatMap((sentence) => [sentence, pause])]);
  const { actions, advanceTime, clock, recorder, fileSystem, listFiles, getClipPath, stopAndSave } =
    await openRecording();
  recorder.setLevel((positionMs) =>
    Math.max(-70, getRmsDb(slicePcm(narration, positionMs - METER_WINDOW_MS, positionMs))),
  );

  let nextOnsetMs = PAUSE_MS;
  for (const sentence of sentences) {
    actions.pressRecord();
    nextOnsetMs += getPcmDurationMs(sentence) + PAUSE_MS;
    const nextPressMs = sentence === sentences.at(-1) ? nextOnsetMs : nextOnsetMs + offsetMs;
    await advanceTime(nextPressMs - clock.getMonotonicMs());
  }
  await recorder.flushCapture();
  await fileSystem.writeBytes(listFiles('capture')[0] ?? '', encodePcm(narration, 'adts'));
  await stopAndSave();

  for (const [index, sentence] of sentences.entries()) {
    const clipSpeech = trimSilence(decodePcm(await fileSystem.readBytes(getClipPath(index))));
    const errorMs = Math.abs(getPcmDurationMs(clipSpeech) - getPcmDurationMs(sentence));
    expect(errorMs).toBeLessThan(MAX_DURATION_ERROR_MS);
  }
});
