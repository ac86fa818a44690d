import { expect, type Locator, type Page, test } from '@playwright/test';

import {
  getButton,
  getHighlight,
  getPlayingElements,
  LONG_BOOK,
  openTextPage,
  waitUntilPaused,
  waitUntilPlaying,
} from './playerPage';

test.use({ hasTouch: true });

test.beforeEach(({ page }) =>
  openTextPage(page, { ...LONG_BOOK, bodyRaw: 'Line 3\nLine 4\nLine 5' }),
);

/** Keeps the narration on one phrase, so that a test does not race with it. */
async function freezePlayback(page: Page) {
  await page.locator('audio').evaluate((audio: HTMLAudioElement) => (audio.playbackRate = 0));
}

async function swipeFrom(page: Page, target: Locator) {
  const { x, y } = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 50, y: y + 10 }],
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x, y: y + 10 }],
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Handles touches on the document as a reading app does, and returns the types that reach it. */
function addReaderListeners(page: Page) {
  return page.evaluateHandle(() => {
    const eventTypes: string[] = [];
    document.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
    document.addEventListener('touchend', (event) => eventTypes.push(event.type));
    document.addEventListener('click', (event) => eventTypes.push(event.type));
    return eventTypes;
  });
}

/** Replaces the Screen Wake Lock API, since a headless browser has no screen. */
function recordWakeLockCalls(page: Page) {
  return page.evaluateHandle(() => {
    const calls: string[] = [];
    Object.assign(navigator.wakeLock, {
      async request() {
        calls.push('request');
        return { release: () => calls.push('release') };
      },
    });
    return calls;
  });
}

test('nothing plays when the page opens', async ({ page }) => {
  await expect(getButton(page, 'Play')).toBeVisible();

  expect(await getPlayingElements(page)).toEqual([]);
});

test('a tap plays from that phrase', async ({ page }) => {
  await freezePlayback(page);

  await page.getByText('Line 4').tap();

  await expect(getHighlight(page)).toHaveText('Line 4');
  expect(await getPlayingElements(page)).toEqual(['audio']);
});

test('a tap before the metadata has loaded still starts at that phrase', async ({ page }) => {
  await page.getByText('Line 4').evaluate((phrase: HTMLElement) => {
    document.querySelector('audio')?.load();
    phrase.click();
  });
  await waitUntilPaused(page);

  // A busy machine adds an earlier range, from 0 until the loadedmetadata event is delivered.
  const startSeconds = await page
    .locator('audio')
    .evaluate((audio: HTMLAudioElement) => audio.played.start(audio.played.length - 1));
  expect(startSeconds).toBeCloseTo(2.09, 1);
});

test('a tap on the playing phrase pauses it', async ({ page }) => {
  await freezePlayback(page);
  await page.getByText('Line 4').tap();
  await waitUntilPlaying(page);

  await page.getByText('Line 4').tap();

  expect(await getPlayingElements(page)).toEqual([]);
  await expect(getHighlight(page)).toHaveText('Line 4');
});

test('Play after Pause continues with the same phrase', async ({ page }) => {
  await freezePlayback(page);
  await page.getByText('Line 4').tap();

  await getButton(page, 'Pause').tap();
  await getButton(page, 'Play').tap();

  await waitUntilPlaying(page);
  await expect(getHighlight(page)).toHaveText('Line 4');
});

test('the highlight clears at the end of the book', async ({ page }) => {
  await page.getByText('Line 5').tap();

  await waitUntilPaused(page);

  await expect(getHighlight(page)).toHaveCount(0);
});

test('Slow plays at three quarters of the speed', async ({ page }) => {
  await getButton(page, 'Slow').tap();

  await expect(page.getByRole('button', { pressed: true })).toHaveText('Slow');
  await expect(page.locator('audio')).toHaveJSProperty('playbackRate', 0.75);
});

test('with One by one, each Play reads the next phrase and leaves it highlighted', async ({
  page,
}) => {
  await getButton(page, 'One by one').tap();

  for (const expectedText of ['Line 1', 'Line 2']) {
    await getButton(page, 'Play').tap();
    await waitUntilPaused(page);
    await expect(getHighlight(page)).toHaveText(expectedText);
  }
});

test('the screen is kept on from Play until Pause', async ({ page }) => {
  const calls = await recordWakeLockCalls(page);
  await freezePlayback(page);

  await getButton(page, 'Play').tap();
  await expect.poll(() => calls.jsonValue()).toEqual(['request']);

  await getButton(page, 'Pause').tap();
  await expect.poll(() => calls.jsonValue()).toEqual(['request', 'release']);
});

test('a swipe on a phrase goes to the reading app and starts nothing', async ({ page }) => {
  const eventTypes = await addReaderListeners(page);

  await swipeFrom(page, page.getByText('Line 4'));

  await expect.poll(() => eventTypes.jsonValue()).toEqual(['touchend']);
  expect(await getPlayingElements(page)).toEqual([]);
});

test('the reading app receives only the taps outside phrases and controls', async ({ page }) => {
  const eventTypes = await addReaderListeners(page);

  await page.getByText('Line 4').tap();
  await getButton(page, 'Slow').tap();
  await page.touchscreen.tap(300, 600);

  await expect.poll(() => eventTypes.jsonValue()).toEqual(['touchend', 'click']);
});
