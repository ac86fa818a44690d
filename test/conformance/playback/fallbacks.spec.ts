import { expect, test } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';

import { ENGLISH_BOOK, VIDEO } from '../../support/epub/testBooks';
import { openTextPage } from './playerPage';

const VIDEO_MESSAGE = 'This app cannot show the video.';

test.describe('without scripts', () => {
  test.use({ javaScriptEnabled: false });

  test('the page shows a plain audio control and no buttons', async ({ page }) => {
    await openTextPage(page, ENGLISH_BOOK);

    await expect(page.locator('audio')).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
  });

  test('injected fault: buttons that start visible are found', async ({ page }) => {
    const fault = { href: HREFS.textPage, pattern: ' hidden="hidden"', replacement: '' };

    await openTextPage(page, ENGLISH_BOOK, { fault });

    await expect(page.getByRole('button')).toHaveCount(3);
  });
});

test('a message replaces the buttons when the audio cannot be played', async ({ page }) => {
  const fault = { href: HREFS.textPage, pattern: HREFS.audio, replacement: HREFS.overlay };

  await openTextPage(page, ENGLISH_BOOK, { fault });

  await expect(page.getByRole('alert')).toHaveText('This app cannot play the sound.');
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('a video whose codec the engine lacks gets a message', async ({ page }) => {
  await openTextPage(page, { ...ENGLISH_BOOK, media: [{ ...VIDEO, videoCodec: 'hvc1' }] });

  await expect(page.getByRole('paragraph').filter({ hasText: VIDEO_MESSAGE })).toBeVisible();
});

test('a playable video gets no message', async ({ page }) => {
  await openTextPage(page, { ...ENGLISH_BOOK, media: [VIDEO] });

  await expect(page.getByLabel('Video')).toHaveJSProperty('videoWidth', VIDEO.width);
  await expect(page.getByRole('paragraph').filter({ hasText: VIDEO_MESSAGE })).toHaveCount(0);
});
