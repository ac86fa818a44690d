import { screen, waitFor, within } from '@testing-library/react-native';

import { findButton, pressButton } from './editorDriver';
import { saveDraftBook } from '../books/savedBooks';
import { createMemoryFileSystem } from '../memoryFileSystem';
import { renderApp } from './renderApp';

const PHRASE_DURATION_MS = 1000;

export const FOUR_PHRASE_BOOK = {
  title: 'Weather',
  heading: 'Monday',
  bodyRaw: 'It rains.\nIt stops.',
};

/** Stores one book and starts the app. */
export async function renderWithBook(fields = {}, saveBook = saveDraftBook, options = {}) {
  const fileSystem = createMemoryFileSystem();
  const document = await saveBook(fileSystem, fields);
  return { ...(await renderApp({ fileSystem, ...options })), document };
}

export function findCurrentPhrase(name?: string) {
  return screen.findByRole('button', { selected: true, name });
}

export async function pressBookRow(title: string) {
  await pressButton(new RegExp(`^${title}, `));
  await findCurrentPhrase();
}

export async function openRecording(
  fields = FOUR_PHRASE_BOOK,
  saveBook = saveDraftBook,
  options = {},
) {
  const app = await renderWithBook(fields, saveBook, options);
  await pressBookRow(app.document.book.title);
  return app;
}

export function getLabels(elements) {
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function getPagePhrases() {
  return getLabels(within(screen.getByLabelText('Book page')).getAllByRole('button'));
}

export function getUnrecordedPhrases() {
  return getLabels(screen.queryAllByHintText('Not recorded'));
}

export function getHighlightedPhrases() {
  return getLabels(screen.queryAllByRole('button', { value: { text: 'highlighted' } }));
}

export function expectHighlight(phrase: string) {
  return waitFor(() => expect(getHighlightedPhrases()).toEqual([phrase]));
}

export async function startRecording() {
  await pressButton('Record');
  await findButton('Again');
}

/** Lets the microphone run for each phrase, then presses the red button. */
export async function recordPhrases(app, phraseCount: number) {
  for (let index = 0; index < phraseCount; index++) {
    await app.advanceTime(PHRASE_DURATION_MS);
    await pressButton(/^(Next phrase|Finish)$/);
  }
}
