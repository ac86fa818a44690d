import type { AppDriver } from './appDriver';

export function getField({ page, t }: AppDriver, key: string) {
  return page.getByRole('textbox', { name: t(key), exact: true });
}

export function getBody(app: AppDriver) {
  return getField(app, 'editor.field.bodyRaw');
}

export async function openTitleEdit(app: AppDriver, title: string) {
  await app.pressButton('common.edit');
  await app.getBookRow(title).click();
  return getField(app, 'editor.field.title');
}

export async function openBodyEdit(app: AppDriver, title: string) {
  await openTitleEdit(app, title);
  await app.pressButton('editor.details.next');
  return getBody(app);
}

export async function startNewBook(app: AppDriver) {
  await app.pressButton('library.addBook');
  return getField(app, 'editor.field.title');
}

/** Creates a book and ends in Body Edit with the keyboard hidden. */
export async function writeNewBook(app: AppDriver, bodyText = '') {
  await (await startNewBook(app)).fill('さんぽ');
  await app.pressButton('editor.details.next');
  await getBody(app).fill(bodyText);
  await getBody(app).blur();
  return getBody(app);
}

export async function selectFirstCharacter(app: AppDriver) {
  await getBody(app).press('ControlOrMeta+A');
  await getBody(app).press('ArrowLeft');
  await getBody(app).press('Shift+ArrowRight');
}

/** The file's name and type say nothing about its format, as on a phone. */
export async function pickFile(app: AppDriver, buttonKey: string, bytes: Uint8Array) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonKey);
  const file = { name: 'picked', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  await (await chooser).setFiles(file);
}
