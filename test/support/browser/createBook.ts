import { expect, type Page } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { getBody, getField, startNewBook } from './editorActions';
import { openApp } from './previewPage';

/** Creates a book in an empty library, as a new user would, and opens Recording. */
export async function createBook(page: Page, { title, heading, body }) {
  const app = createAppDriver(page);
  await openApp(page, { library: 'empty' });
  await (await startNewBook(app)).fill(title);
  await app.pressButton('editor.details.next');
  await getField(app, 'editor.field.heading').fill(heading);
  await getBody(app).fill(body);
  await app.pressButton('editor.body.record');
  await expect(app.getCurrentPhrase()).toBeVisible();
  return app;
}
