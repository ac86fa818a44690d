import { expect, type Locator, type Page } from '@playwright/test';

import { createAppDriver } from '../../support/browser/appDriver';
import { openApp } from '../../support/browser/previewPage';
import { test } from '../../support/browser/previewTest';
import { startNewBook, writeNewBook } from '../../support/browser/editorActions';

async function openEmptyLibrary(page: Page) {
  await openApp(page, { library: 'empty', hasSoftKeyboard: true });
  return createAppDriver(page);
}

async function getDistanceAboveKeyboard(field: Locator) {
  const keyboardBox = await field.page().locator('.keyboard-panel').boundingBox();
  const { y, height } = await field.boundingBox();
  return keyboardBox.y - (y + height);
}

test('typing continues after a space inserted from the toolbar', async ({ page }) => {
  const app = await openEmptyLibrary(page);
  const body = await writeNewBook(app);
  await body.pressSequentially('ac');
  await body.press('ArrowLeft');

  await app.pressButton('editor.toolbar.space');
  await page.keyboard.type('b');

  await expect(body).toHaveValue('a\u3000bc');
});

test('a Japanese composition continues across an autosave', async ({ page, context }) => {
  const body = await writeNewBook(await openEmptyLibrary(page));
  const session = await context.newCDPSession(page);
  await body.focus();

  await session.send('Input.imeSetComposition', {
    text: 'むら',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await page.getByLabel('Check phrases, 2 phrases').waitFor({ state: 'attached' });
  await page.keyboard.insertText('村');

  await expect(body).toHaveValue('村');
});

test('a tap on the left margin dismisses the keyboard', async ({ page }) => {
  const body = await writeNewBook(await openEmptyLibrary(page));
  await body.click();
  const { x, y, height } = await body.boundingBox();

  await page.mouse.click(x / 2, y + height / 2);

  await expect(body).not.toBeFocused();
});

test('the Title field of a new book stays above the keyboard on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  const title = await startNewBook(await openEmptyLibrary(page));

  await expect(title).toBeFocused();
  await expect.poll(() => getDistanceAboveKeyboard(title)).toBeGreaterThan(0);
});
