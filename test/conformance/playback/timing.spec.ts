import { expect, type Locator, type Page, test } from '@playwright/test';

import type { TestBook } from '../../support/epub/testBooks';
import { getHighlightErrorsMs, getLineToneHz, getWindowTonesHz } from './playbackAnalysis';
import { startPlaybackRecorder } from './playbackRecorder';
import {
  createNumberedBook,
  createScriptFault,
  getButton,
  LONG_BOOK,
  openTextPage,
  waitUntilPaused,
} from './playerPage';

const MAX_HIGHLIGHT_ERROR_MS = 50;
const MEASURED_PHRASE_COUNT = 6;

const LONG_RUBY_BOOK = { ...createNumberedBook('番号'), readings: { 番号: 'ばんごう' } };
const JAPANESE_BOOKS: Record<string, TestBook> = {
  ruby: LONG_RUBY_BOOK,
  'spaced-out kana': createNumberedBook('たこの　かず'),
  vertical: { ...LONG_RUBY_BOOK, direction: 'vertical' },
};

/** The first phrase is left out, since it lights up at the tap, before the seek completes. */
async function measureMaxErrorMs(page: Page, startControl: Locator) {
  const recorder = await startPlaybackRecorder(page);
  await startControl.click();
  await recorder.waitForHighlightCount(MEASURED_PHRASE_COUNT);
  const errorsMs = getHighlightErrorsMs(await recorder.finishRecording());
  const maxErrorMs = Math.max(...errorsMs.slice(1, MEASURED_PHRASE_COUNT));
  test.info().annotations.push({ type: 'maxErrorMs', description: maxErrorMs.toFixed(0) });
  return maxErrorMs;
}

async function recordOneByOneTonesHz(page: Page, phraseText: string) {
  await getButton(page, 'One by one').click();
  const recorder = await startPlaybackRecorder(page);
  await page.getByText(phraseText).click();
  await waitUntilPaused(page);
  const { samples } = await recorder.finishRecording();
  return new Set(getWindowTonesHz(samples));
}

for (const speedName of ['normal', 'slow']) {
  test.describe(`at ${speedName} speed`, () => {
    test.beforeEach(async ({ page }) => {
      await openTextPage(page, LONG_BOOK);
      if (speedName === 'slow') await getButton(page, 'Slow').click();
    });

    test('the highlight is within 50 ms of the sound after Play', async ({ page }) => {
      const errorMs = await measureMaxErrorMs(page, getButton(page, 'Play'));

      expect(errorMs).toBeLessThanOrEqual(MAX_HIGHLIGHT_ERROR_MS);
    });

    test('the highlight is within 50 ms of the sound after a tap on phrase 90', async ({
      page,
    }) => {
      const errorMs = await measureMaxErrorMs(page, page.getByText('Line 90'));

      expect(errorMs).toBeLessThanOrEqual(MAX_HIGHLIGHT_ERROR_MS);
    });

    test('One by one plays no sound of the next phrase', async ({ page }) => {
      const tonesHz = await recordOneByOneTonesHz(page, 'Line 90');

      expect(tonesHz).toContain(getLineToneHz('Line 90'));
      expect(tonesHz).not.toContain(getLineToneHz('Line 91'));
    });
  });
}

for (const [bookName, book] of Object.entries(JAPANESE_BOOKS)) {
  test(`the highlight is within 50 ms of the sound in a ${bookName} book`, async ({ page }) => {
    await openTextPage(page, book);

    const errorMs = await measureMaxErrorMs(page, page.getByText('90'));

    expect(errorMs).toBeLessThanOrEqual(MAX_HIGHLIGHT_ERROR_MS);
  });
}

test.describe('injected fault', () => {
  test('a highlight that is 100 ms late exceeds the limit', async ({ page }) => {
    const fault = createScriptFault('followTime(this.audio.currentTime', '$&-0.1');
    await openTextPage(page, LONG_BOOK, { fault });

    const errorMs = await measureMaxErrorMs(page, getButton(page, 'Play'));

    expect(errorMs).toBeGreaterThan(MAX_HIGHLIGHT_ERROR_MS);
  });

  test('One by one that pauses 60 ms late plays the next phrase', async ({ page }) => {
    const fault = createScriptFault('-PAUSE_LEAD_SECONDS', '+0.06');
    await openTextPage(page, LONG_BOOK, { fault });

    const tonesHz = await recordOneByOneTonesHz(page, 'Line 90');

    expect(tonesHz).toContain(getLineToneHz('Line 91'));
  });
});
