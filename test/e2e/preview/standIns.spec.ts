import { readFileSync } from 'node:fs';

import { expect, type FrameLocator, type Page } from '@playwright/test';

import { decodePcm } from '../../support/audio/ffmpeg';
import { createTone, getToneFrequencyHz, slicePcm } from '../../support/audio/pcm';
import {
  endPageProcess,
  getActivity,
  getBookPage,
  openApp,
} from '../../support/browser/previewPage';
import { test } from '../../support/browser/previewTest';
import { readEpub } from '../../support/epub/readEpub';

async function createBook(app: Page | FrameLocator, title: string) {
  await app.getByRole('button', { name: 'Add a book' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.getByRole('button', { name: 'Next' }).click();
  await app.getByRole('textbox', { name: 'Body' }).waitFor();
}

async function openWhaleStory(page: Page) {
  await openApp(page);
  await page.getByRole('button', { name: 'The Whale Who Hummed' }).click();
  await getBookPage(page).getByRole('button', { name: 'A Song at Sea' }).waitFor();
}

test.describe('shell', () => {
  // An emulated scheme would override the one that the shell gives its iframe.
  test.use({ viewport: { width: 1440, height: 900 }, colorScheme: null });
  let app: FrameLocator;

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    app = page.getByTitle('Nazori').contentFrame();
    await app.getByRole('heading', { name: 'Library' }).waitFor();
  });

  test('shows the app with the sample books on the first load', async () => {
    await expect(app.getByText('5 books · 2 built')).toBeVisible();
  });

  test('resizes the app without a reload', async ({ page }) => {
    await app.getByRole('button', { name: 'Add a book' }).click();

    await page.getByRole('combobox', { name: 'Size' }).selectOption('Tablet');

    await expect(app.locator('body')).toHaveCSS('width', '820px');
    await expect(app.getByRole('textbox', { name: 'Title' })).toBeVisible();
  });

  test('passes the dark scheme to the app', async ({ page }) => {
    await page.getByRole('radio', { name: 'Dark' }).check();

    await expect(app.getByRole('heading', { name: 'Library' })).toHaveCSS(
      'color',
      'rgb(242, 242, 242)',
    );
  });

  test('removes an added book on reset', async ({ page }) => {
    await createBook(app, 'Temporary');
    page.once('dialog', (dialog) => dialog.accept());

    await page.getByRole('button', { name: 'Reset this library' }).click();

    await expect(app.getByText('5 books · 2 built')).toBeVisible();
  });
});

test('a book persists after a reload', async ({ page }) => {
  await openApp(page, { library: 'empty' });
  await createBook(page, 'Kept');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Kept' })).toBeVisible();
});

test('a file URL serves a byte range that spans appends and an overwrite', async ({ page }) => {
  await openApp(page, { library: 'empty' });

  const bytes = await page.evaluate(async () => {
    const { fileSystem } = window.nazoriPreview;
    const path = `${fileSystem.cacheDirectory}/音 #1`;
    await fileSystem.appendBytes(path, Uint8Array.of(0, 1, 2));
    await fileSystem.appendBytes(path, Uint8Array.of(3, 4, 5));
    await fileSystem.writeRange(path, 2, Uint8Array.of(8, 9));
    const response = await fetch(fileSystem.getFileUrl(path), { headers: { Range: 'bytes=1-4' } });
    return [...new Uint8Array(await response.arrayBuffer())];
  });

  expect(bytes).toEqual([1, 8, 9, 4]);
});

test('the page posts taps again after its process ends', async ({ page }) => {
  await openWhaleStory(page);

  await endPageProcess(page);
  await getBookPage(page).getByRole('button', { name: 'A Song at Sea' }).click();

  await expect.poll(async () => (await getActivity(page)).playedPaths).toHaveLength(1);
});

test('microphone input reaches the downloaded EPUB', async ({ page, setMicrophoneInput }) => {
  setMicrophoneInput(createTone(440, 5000));
  await openWhaleStory(page);
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await page.getByRole('button', { name: 'Next phrase' }).waitFor();
  await page.waitForTimeout(2000);
  await page.getByRole('button', { name: 'Stop' }).click();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  const epub = await readEpub(readFileSync(await (await downloadPromise).path()));
  const titleSamples = slicePcm(decodePcm(epub.audioBytes), 500, 1500);
  expect(getToneFrequencyHz(titleSamples)).toBeCloseTo(440, -2);
});
