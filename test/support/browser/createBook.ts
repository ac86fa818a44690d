import { expect, type Page } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { openApp } from './previewPage';

/** Creates a book in an empty library, as a new user would, and opens Recording. */
export async function createBook(page: Page, { title, heading, body }) {
  const app = createAppDriver(page);
  await openApp(page, { library: 'empty' });
  await app.pressButton('library.addBook');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('textbox', { name: 'Heading' }).fill(heading);
  await page.getByRole('textbox', { name: 'Body' }).fill(body);
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect(app.getCurrentPhrase()).toBeVisible();
  return app;
}
