import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FORMAT_VERSION } from '@/storage/bookSchema';

import {
  findButton,
  findHeading,
  pressButton,
  readStoredBook,
} from '../../support/app/editorDriver';
import {
  FOUR_PHRASE_BOOK,
  getLabels,
  openRecording,
  recordPhrases,
  renderWithBook,
  startRecording,
} from '../../support/app/recordingDriver';
import { renderApp } from '../../support/app/renderApp';
import { saveDraftBook, saveRecordedBook } from '../../support/books/savedBooks';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

async function requestDeletion() {
  const app = await renderWithBook(FOUR_PHRASE_BOOK, saveRecordedBook);
  await pressButton('Edit');
  await pressButton('Remove Weather');
  await pressButton('Delete');
  return app;
}

/** Returns the files as a killed process would leave them. */
async function cloneFileSystem(source) {
  const clone = createMemoryFileSystem();
  for (const path of source.listFilePaths()) {
    await clone.createDirectory(path.replace(/\/[^/]*$/, ''));
    await clone.writeBytes(path, await source.readBytes(path));
  }
  return clone;
}

test('lists the most recently updated book first', async () => {
  const fileSystem = createMemoryFileSystem();
  await saveDraftBook(fileSystem, { title: 'April', updatedAt: '2026-04-01T00:00:00.000Z' });
  await saveDraftBook(fileSystem, { title: 'June', updatedAt: '2026-06-01T00:00:00.000Z' });
  await saveDraftBook(fileSystem, { title: 'May', updatedAt: '2026-05-01T00:00:00.000Z' });

  await renderApp({ fileSystem });

  const rowLabels = getLabels(await screen.findAllByRole('button', { name: /Draft/ }));
  expect(rowLabels.map((label) => label.split(',')[0])).toEqual(['June', 'May', 'April']);
});

test('hides the splash screen', async () => {
  const app = await renderApp();

  expect(app.splashScreen.isVisible()).toBe(false);
});

test('uses Japanese on a Japanese device', async () => {
  await renderApp({ language: 'ja-JP' });

  expect(await findHeading('本だな')).toBeOnTheScreen();
});

test('the delete confirmation names the book and its number of recordings', async () => {
  await requestDeletion();

  expect(await findHeading('Delete “Weather”?')).toBeOnTheScreen();
  expect(screen.getByText(/its 4 recordings/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the book', async () => {
  await requestDeletion();

  await pressButton('Cancel');

  expect(await findButton(/^Weather, Recorded/)).toBeOnTheScreen();
});

test('a double tap on Delete does not also confirm the deletion', async () => {
  const app = await renderWithBook(FOUR_PHRASE_BOOK);
  await pressButton('Edit');
  await pressButton('Remove Weather');

  fireEvent.press(await findButton('Delete'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete book' })));

  expect((await readStoredBook(app)).book.title).toBe('Weather');
});

test("Android's Back ends edit mode", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithBook(FOUR_PHRASE_BOOK, saveDraftBook, { platform: 'android' });
  await pressButton('Edit');
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  addBackListener.mockRestore();
});

test('reports a failed deletion', async () => {
  const app = await requestDeletion();
  app.storage.setFaults({ shouldFailWrites: true });

  await pressButton('Delete book');

  expect(await screen.findByText('The book could not be deleted. Try again.')).toBeOnTheScreen();
});

test('lists a damaged book as unreadable', async () => {
  const fileSystem = createMemoryFileSystem();
  await saveDraftBook(fileSystem);
  await fileSystem.writeText(fileSystem.listFilePaths()[0], '{');

  await renderApp({ fileSystem });

  expect(await findButton(/^Unreadable book, Its file is damaged/)).toBeOnTheScreen();
});

test('opening a book of a newer format asks for an app update', async () => {
  const fileSystem = createMemoryFileSystem();
  await saveDraftBook(fileSystem);
  const newerRevision = JSON.stringify({ formatVersion: FORMAT_VERSION + 1 });
  await fileSystem.writeText(fileSystem.listFilePaths()[0], newerRevision);
  await renderApp({ fileSystem });

  await pressButton(/^Unreadable book/);
  await findHeading('This book cannot be opened');

  expect(screen.getByText(/Update the app to open it/)).toBeVisible();
});

test('says how many phrases were recovered after the process ended during a capture', async () => {
  const app = await openRecording();
  await startRecording();
  await recordPhrases(app, 2);
  await app.advanceTime(500);
  await act(() => app.recorder.flushCapture());
  const fileSystem = await cloneFileSystem(app.fileSystem);
  await app.unmountApp();

  await renderApp({ fileSystem });

  expect(await screen.findByText(/2 phrases were recovered/)).toBeOnTheScreen();
});

test('returns to Library from the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderWithBook(FOUR_PHRASE_BOOK);
  app.webView.setRenderFailure(true);
  await pressButton(/^Weather/);

  await pressButton('Back to Library');

  expect(await findButton(/^Weather/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
