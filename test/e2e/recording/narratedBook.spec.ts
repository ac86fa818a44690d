import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { decodePcm } from '../../support/audio/ffmpeg';
import { locateSound } from '../../support/audio/locateSound';
import { createSilence, getPcmDurationMs, joinPcm } from '../../support/audio/pcm';
import { createSpeech } from '../../support/audio/speech';
import { createBook } from '../../support/browser/createBook';
import { test } from '../../support/browser/previewTest';
import { getOverlayClips, readEpub } from '../../support/epub/readEpub';
import { runEpubCheck } from '../../support/epub/runEpubCheck';

const PHRASES = [
  'The picnic basket',
  'A hot Saturday',
  'We packed six cupcakes.',
  'Ants ate all of it.',
];
/** Each phrase is spoken in the middle of an interval of this length. */
const INTERVAL_MS = 4000;

function padToInterval(speech) {
  const pause = createSilence((INTERVAL_MS - getPcmDurationMs(speech)) / 2);
  return joinPcm([pause, speech, pause]);
}

test('a book narrated through the microphone is valid, with each phrase in its clip range', async ({
  page,
  setMicrophoneInput,
}, testInfo) => {
  const speeches = PHRASES.map((phrase) => createSpeech(phrase));
  setMicrophoneInput(joinPcm(speeches.map(padToInterval)));
  const [title, heading, ...bodyLines] = PHRASES;
  const app = await createBook(page, { title, heading, body: bodyLines.join('\n') });

  await app.startRecording();
  const startTimeMs = Date.now();
  for (let pressCount = 1; pressCount <= PHRASES.length; pressCount++) {
    await page.waitForTimeout(startTimeMs + pressCount * INTERVAL_MS - Date.now());
    await page.keyboard.press('Space');
  }
  await app.pressButton('build.build');
  await expect(app.getText('build.ready')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('build.share'),
  ]);
  const epubPath = testInfo.outputPath('shared.epub');
  await download.saveAs(epubPath);

  expect(await runEpubCheck(epubPath)).toEqual([]);
  const epub = await readEpub(await readFile(epubPath));
  const clips = getOverlayClips(epub);
  const narration = decodePcm(epub.audioBytes);
  expect(clips.map((clip) => clip.text)).toEqual(PHRASES);
  clips.forEach(({ text, clipBeginMs, clipEndMs }, index) => {
    const { correlation, startMs, endMs } = locateSound(narration, speeches[index]);
    expect(correlation, text).toBeGreaterThan(0.8);
    expect(startMs, text).toBeGreaterThanOrEqual(clipBeginMs);
    expect(endMs, text).toBeLessThanOrEqual(clipEndMs);
  });
});
