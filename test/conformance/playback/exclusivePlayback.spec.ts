import { expect, type Page, test } from '@playwright/test';

import { OVERLAY_ACTIVE_CLASS } from '@/page/markupNames';

import { VIDEO } from '../../support/epub/testBooks';
import {
  createScriptFault,
  getButton,
  getHighlight,
  getPlayingElements,
  LONG_BOOK,
  openTextPage,
  waitUntilPlaying,
} from './playerPage';

const VIDEO_BOOK = { ...LONG_BOOK, media: [VIDEO] };

function setOverlayActive(page: Page, isActive: boolean) {
  return page
    .getByText('Line 50')
    .evaluate((phrase, args) => phrase.classList.toggle(...args), [
      OVERLAY_ACTIVE_CLASS,
      isActive,
    ] as const);
}

async function startNarration(page: Page) {
  await getButton(page, 'Play').click();
  await waitUntilPlaying(page);
}

function startVideo(page: Page) {
  return page.getByLabel('Video').evaluate((video: HTMLVideoElement) => video.play());
}

test.describe('with a video', () => {
  test('starting the video pauses the narration', async ({ page }) => {
    await openTextPage(page, VIDEO_BOOK);
    await startNarration(page);

    await startVideo(page);

    expect(await getPlayingElements(page)).toEqual(['video']);
  });

  test('starting the narration pauses the video', async ({ page }) => {
    await openTextPage(page, VIDEO_BOOK);
    await startVideo(page);

    await startNarration(page);

    expect(await getPlayingElements(page)).toEqual(['audio']);
  });

  test("the reading system's playback pauses the video", async ({ page }) => {
    await openTextPage(page, VIDEO_BOOK);
    await startVideo(page);

    await setOverlayActive(page, true);

    expect(await getPlayingElements(page)).toEqual([]);
  });

  test('injected fault: a narration that ignores the video gives two streams', async ({ page }) => {
    await openTextPage(page, VIDEO_BOOK, { fault: createScriptFault('narration.pause()', '{}') });
    await startNarration(page);

    await startVideo(page);

    expect(await getPlayingElements(page)).toEqual(['audio', 'video']);
  });
});

test.describe("while the reading system's overlay is active", () => {
  test.beforeEach(async ({ page }) => {
    await openTextPage(page, LONG_BOOK);
    await startNarration(page);
    await setOverlayActive(page, true);
  });

  test('the player stops and removes its highlight', async ({ page }) => {
    expect(await getPlayingElements(page)).toEqual([]);
    await expect(getHighlight(page)).toHaveCount(0);
  });

  test('a tap on a phrase starts nothing', async ({ page }) => {
    await page.getByText('Line 90').click();

    expect(await getPlayingElements(page)).toEqual([]);
  });

  test('Play is disabled until the overlay ends', async ({ page }) => {
    await expect(getButton(page, 'Play')).toBeDisabled();

    await setOverlayActive(page, false);

    await expect(getButton(page, 'Play')).toBeEnabled();
  });
});

test('injected fault: a player that misses the overlay keeps playing', async ({ page }) => {
  await openTextPage(page, LONG_BOOK, { fault: createScriptFault(OVERLAY_ACTIVE_CLASS, 'other') });
  await startNarration(page);

  await setOverlayActive(page, true);

  expect(await getPlayingElements(page)).toEqual(['audio']);
});

test('the player stays off in Thorium', async ({ page }) => {
  await openTextPage(page, LONG_BOOK);
  await page.evaluate(() => document.documentElement.classList.add('r2-mo-stopped'));

  await page.getByText('Line 90').click();

  expect(await getPlayingElements(page)).toEqual([]);
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('the player stays off in Calibre', async ({ page }) => {
  await page.addInitScript("navigator.epubReadingSystem = { name: 'Calibre' }");
  await openTextPage(page, LONG_BOOK);

  await page.getByText('Line 90').click();

  expect(await getPlayingElements(page)).toEqual([]);
  await expect(page.getByRole('button')).toHaveCount(0);
});
