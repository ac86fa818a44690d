import { expect } from '@playwright/test';

import { decodePcm } from '../../support/audio/ffmpeg';
import { getRmsDb } from '../../support/audio/pcm';
import { createAppDriver } from '../../support/browser/appDriver';
import { createBook } from '../../support/browser/createBook';
import { getActivity, openApp } from '../../support/browser/previewPage';
import { test } from '../../support/browser/previewTest';
import { RECORDED_TITLE } from '../../support/screenStates/sampleTitles';

const BOOK = { title: 'Weather', heading: 'Monday', body: 'It rains.\nIt stops.' };
const YELLOW_FILL = /rgba\(255, 232, 70/;
const MIN_SPEECH_LEVEL_DB = -40;

/** Returns the stored clips of the book with `title`, in phrase order. */
function readStoredClips(page, title) {
  return page.evaluate(async (bookTitle) => {
    const { fileSystem } = window.nazoriPreview;
    const booksDirectory = `${fileSystem.documentDirectory}/books`;
    for (const { name: bookId } of await fileSystem.listDirectory(booksDirectory)) {
      const directory = `${booksDirectory}/${bookId}`;
      const revisions = (await fileSystem.listDirectory(directory)).map(({ name }) =>
        Number(/^book\.(\d+)/.exec(name)?.[1] ?? 0),
      );
      const { book, phrases, clips } = JSON.parse(
        await fileSystem.readText(`${directory}/book.${Math.max(...revisions)}.json`),
      );
      if (book.title !== bookTitle) continue;
      const paths = phrases
        .flatMap(({ id }) => clips.filter((clip) => clip.phraseId === id))
        .map((clip) => `${directory}/${clip.localPath}`);
      return Promise.all(
        paths.map(async (path) => ({ path, bytes: await fileSystem.readBytes(path) })),
      );
    }
    throw new Error(`no stored book has title ${bookTitle}`);
  }, title);
}

test('acceptance check 5: sequential recording, with real audio', async ({ page }) => {
  const app = await createBook(page, BOOK);

  await app.startRecording();
  for (const phrase of ['Weather', 'Monday', 'It rains.', 'It stops.']) {
    await expect(app.getPhrase(phrase)).toHaveCSS('background-image', YELLOW_FILL);
    await app.recordPhrases(1);
  }

  await expect(app.getText('recording.status.recorded')).toBeVisible();
  await expect
    .poll(async () => (await getActivity(page)).playedPaths)
    .toEqual([expect.stringMatching(/chime.*\.wav$/)]);
  const clips = await readStoredClips(page, BOOK.title);
  expect(clips.map(({ bytes }) => getRmsDb(decodePcm(bytes)) > MIN_SPEECH_LEVEL_DB)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('acceptance check 6: phrase playback, with real audio', async ({ page }) => {
  const app = createAppDriver(page);
  await openApp(page);
  await app.openBook(RECORDED_TITLE);
  const highlightLog = await app.bookPage.getByRole('main').evaluateHandle((main) => {
    const phrases = new Set();
    const logHighlight = () =>
      main.querySelectorAll('.is-current').forEach((phrase) => phrases.add(phrase.textContent));
    new MutationObserver(logHighlight).observe(main, { subtree: true, attributeFilter: ['class'] });
    return phrases;
  });

  await app.getPhrase('We gave it water.').click();
  await app.pressButton('recording.transport.play');
  await expect(app.getPhrase('Now it is taller than us!')).toHaveCSS(
    'background-image',
    YELLOW_FILL,
  );
  await expect(app.getText('recording.status.recorded')).toBeVisible();

  expect(await highlightLog.evaluate((phrases) => [...phrases])).toEqual([
    'We gave it water.',
    'We gave it sun.',
    'Up came two leaves.',
    'Up came a bud.',
    'Now it is taller than us!',
  ]);
  const expectedPaths = (await readStoredClips(page, RECORDED_TITLE))
    .slice(2)
    .map(({ path }) => path);
  expect([...new Set((await getActivity(page)).playedPaths)]).toEqual(expectedPaths);
});

test('acceptance check 11: external keyboard, with real audio', async ({ page }) => {
  const app = await createBook(page, BOOK);

  await page.keyboard.press('Space');
  await expect(app.getPhrase('Weather')).toHaveCSS('background-image', YELLOW_FILL);
  expect(await getActivity(page)).toMatchObject({ isCapturing: true });

  await page.waitForTimeout(1000);
  await page.keyboard.press('Enter');
  await expect.poll(() => getActivity(page)).toMatchObject({ isCapturing: false });

  await page.keyboard.press('Tab');
  await expect
    .poll(() => getActivity(page))
    .toMatchObject({ playedPaths: [expect.stringMatching(/\.m4a$/)] });
});
