import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Book } from '@/domain/book';

import { renderApp } from './renderApp';
import { saveDraftBook } from '../books/savedBooks';
import { openDocument, startLibrary } from '../books/testLibrary';
import { createMemoryFileSystem, type MemoryFileSystem } from '../memoryFileSystem';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function toggleCheckbox(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Replaces the text of a field, and leaves the field focused. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
}

export function selectText(label: string, start: number, end = start) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

export async function addReading(reading: string) {
  await pressButton('Ruby');
  await enterText('Reading', reading);
  await pressButton('Save');
}

export async function startNewBook() {
  const app = await renderApp();
  await pressButton('New book');
  await screen.findByLabelText('Title');
  return app;
}

export async function openTitleEdit(fields: Partial<Book> = {}, saveBook = saveDraftBook) {
  const fileSystem = createMemoryFileSystem();
  const document = await saveBook(fileSystem, fields);
  const app = await renderApp({ fileSystem });
  await pressButton('Edit');
  await pressButton(new RegExp(`^${document.book.title}`));
  await screen.findByLabelText('Title');
  return { ...app, document };
}

export async function openBodyEdit(fields: Partial<Book> = {}, saveBook = saveDraftBook) {
  const app = await openTitleEdit(fields, saveBook);
  await pressButton('Next');
  await screen.findByLabelText('Body');
  return app;
}

/** Reads the only book as the next launch would. */
export async function readStoredBook({ fileSystem }: { fileSystem: MemoryFileSystem }) {
  const library = await startLibrary({ fileSystem });
  const { entries } = library.getState();
  expect(entries).toHaveLength(1);
  return openDocument(library, entries[0].id);
}

/** Goes back to Library and returns the stored book. */
export async function leaveEditor(app: { fileSystem: MemoryFileSystem }) {
  await pressButton('Back');
  await findHeading('Library');
  return readStoredBook(app);
}
