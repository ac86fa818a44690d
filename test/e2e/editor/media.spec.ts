import { expect, type Locator, type Page } from '@playwright/test';

import { createPictureBytes, getVideoBytes } from '../../support/books/pickedFiles';
import { createAppDriver } from '../../support/browser/appDriver';
import { openApp } from '../../support/browser/previewPage';
import { test } from '../../support/browser/previewTest';
import { createGeotaggedPortraitJpeg, PORTRAIT_SIZE } from '../../support/media/images';
import { pickFile, writeNewBook } from '../../support/browser/editorActions';

async function openBookWithMedia(page: Page, files: Uint8Array[]) {
  await openApp(page, { library: 'empty' });
  const app = createAppDriver(page);
  await writeNewBook(app, 'It rains');
  for (const bytes of files) await pickFile(app, 'editor.toolbar.media', bytes);
  await page.getByText(`${files.length}/5`).waitFor();
  await expect(app.getButton('editor.toolbar.media')).toBeEnabled();
}

function getTile(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function dragTile(page: Page, source: Locator, target: Locator) {
  await source.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('shows a picked portrait JPEG upright', async ({ page }) => {
  await openBookWithMedia(page, [createGeotaggedPortraitJpeg()]);

  const image = getTile(page, 'Picture 1').locator('img');
  await expect(image).toHaveJSProperty('naturalHeight', PORTRAIT_SIZE.height);
});

test('dragging a thumbnail past the others moves it to the end', async ({ page }) => {
  await openBookWithMedia(page, [createPictureBytes(8), createPictureBytes(4), getVideoBytes()]);

  await dragTile(page, getTile(page, 'Picture 1'), getTile(page, 'Video'));

  await expect(getTile(page, 'Picture 3').locator('img')).toHaveJSProperty('naturalWidth', 8);
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeHidden();
});
