import { expect } from '@playwright/test';

import { createAppDriver } from '../../support/browser/appDriver';
import { createBook } from '../../support/browser/createBook';
import { openApp } from '../../support/browser/previewPage';
import { test } from '../../support/browser/previewTest';
import { waitForScrollEnd } from '../../support/browser/waitForScrollEnd';
import { DRAFT_TITLE, VERTICAL_TITLE } from '../../support/screenStates/sampleTitles';

/** Long enough for Stop to interrupt the playback on a slow machine. */
const CLIP_DURATION_MS = 4000;
const BOOKS = [
  { direction: 'horizontal', title: DRAFT_TITLE },
  { direction: 'vertical', title: VERTICAL_TITLE },
];

for (const { direction, title } of BOOKS) {
  test(`a ${direction} page keeps the current and the next phrase in view`, async ({ page }) => {
    const app = createAppDriver(page);
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page);
    await app.openBook(title);
    const nextPhrase = app.getCurrentPhrase().locator('xpath=following::*[@role="button"][1]');

    await app.startRecording();
    await app.recordPhrases(5);

    await expect(app.getCurrentPhrase()).toBeInViewport({ ratio: 0.99 });
    await expect(nextPhrase).toBeInViewport({ ratio: 0.99 });
  });
}

async function tapPhraseAtBottomEdge(page) {
  const app = await createBook(page, {
    title: 'Rain',
    heading: '',
    body: 'It rains.\n'.repeat(40),
  });
  const phrase = app.bookPage.getByRole('button').nth(20);
  await phrase.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const boxBeforeTap = await phrase.boundingBox();
  await phrase.click();
  await expect(phrase).toHaveAttribute('aria-current');
  return { app, boxBeforeTap };
}

test('a tapped phrase keeps its position in the viewport', async ({ page }) => {
  const { app, boxBeforeTap } = await tapPhraseAtBottomEdge(page);

  await waitForScrollEnd(page);

  expect(await app.getCurrentPhrase().boundingBox()).toEqual(boxBeforeTap);
});

test('recording from a tapped phrase brings the next one into view', async ({ page }) => {
  const { app } = await tapPhraseAtBottomEdge(page);

  await app.startRecording();

  await expect(app.bookPage.getByRole('button').nth(21)).toBeInViewport({ ratio: 0.99 });
});

test('Play reveals a tapped phrase that was scrolled out of the viewport', async ({ page }) => {
  const { app } = await tapPhraseAtBottomEdge(page);
  const phrase = app.bookPage.getByRole('button').nth(20);
  await app.startRecording();
  await page.waitForTimeout(CLIP_DURATION_MS);
  await app.pressButton('recording.transport.stop');
  await page.getByText(/left to record/).waitFor();
  await phrase.click();
  await app.pressButton('recording.transport.stop');
  await waitForScrollEnd(page);
  await app.bookPage.getByRole('button').first().scrollIntoViewIfNeeded();
  await expect(phrase).not.toBeInViewport();

  await app.pressButton('recording.transport.play');

  await expect(phrase.and(app.getCurrentPhrase())).toBeInViewport();
});
