import { fireEvent, screen } from '@testing-library/react-native';

import {
  expectHighlight,
  findCurrentPhrase,
  FOUR_PHRASE_BOOK,
  getHighlightedPhrases,
  openRecording,
  pressBookRow,
  recordPhrases,
  renderWithBook,
  startRecording,
} from '../../support/app/recordingDriver';
import { renderApp } from '../../support/app/renderApp';
import { saveRecordedBook } from '../../support/books/savedBooks';
import { findButton, pressButton, readStoredBook } from '../../support/app/editorDriver';

async function recordTwoPhrases() {
  const app = await openRecording();
  await startRecording();
  await recordPhrases(app, 2);
  await pressButton('Stop');
  await screen.findByText('2 phrases left to record');
  await app.advanceTime(1000);
  return app;
}

async function openRecordingWithFailedPage() {
  const app = await renderWithBook(FOUR_PHRASE_BOOK);
  await findButton(/^Weather, /);
  app.storage.setFaults({ isDiskFull: true });
  await pressButton(/^Weather, /);
  await findButton('Try again');
  return app;
}

test('explains the one-press rule until the book has a clip', async () => {
  await openRecording();

  expect(screen.getByText(/Each press moves to the next one/)).toBeOnTheScreen();
});

test('shows no highlight until the microphone is live', async () => {
  const app = await openRecording();
  app.recorder.calls.startCapture.delayNextCall(500);

  await pressButton('Record');
  await screen.findByText('Starting the microphone…');
  expect(getHighlightedPhrases()).toEqual([]);

  await app.advanceTime(500);
  await expectHighlight('Weather');
});

test('disables Edit text and Play during a capture', async () => {
  await recordTwoPhrases();

  await startRecording();

  expect(await findButton('Edit text')).toBeDisabled();
  expect(await findButton('Play')).toBeDisabled();
});

test('disables the rows of the phrase list during a capture', async () => {
  const app = await openRecording();
  await app.resizeWindow({ width: 1180, height: 820 });

  await startRecording();

  expect(await findButton('2. Monday Not recorded')).toBeDisabled();
});

test('disables Record while the page cannot be shown', async () => {
  await openRecordingWithFailedPage();

  expect(await findButton('Record')).toBeDisabled();
});

test('enables Record once Try again has shown the page', async () => {
  const app = await openRecordingWithFailedPage();
  app.storage.setFaults({ isDiskFull: false });

  await pressButton('Try again');

  await findCurrentPhrase();
  expect(await findButton('Record')).toBeEnabled();
});

test('keeps the screen awake during a capture', async () => {
  const app = await openRecording();

  await startRecording();

  expect(app.keepAwake.isEnabled()).toBe(true);
});

test('Again drops what was said before it', async () => {
  const app = await openRecording();
  await startRecording();
  await app.advanceTime(3000);

  await pressButton('Again');
  await recordPhrases(app, 1);
  await pressButton('Stop');

  await screen.findByText('3 phrases left to record');
  expect((await readStoredBook(app)).clips[0].durationMs).toBeLessThan(1500);
});

test('Undo restores the clip that a retake replaced', async () => {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);
  await startRecording();
  await app.advanceTime(1000);
  await pressButton('Stop');
  await screen.findByRole('button', { name: 'Undo', disabled: false });

  await pressButton('Undo');

  await screen.findByText('The earlier recording of 1 phrase is back.');
  expect((await readStoredBook(app)).clips).toEqual(expect.arrayContaining(app.document.clips));
});

test('Unrecorded moves to the next phrase without a clip', async () => {
  await recordTwoPhrases();
  await pressButton('Weather');

  await pressButton('Unrecorded');

  expect(await findCurrentPhrase('It rains.')).toBeOnTheScreen();
});

test('reopening resumes at the first unrecorded phrase', async () => {
  await recordTwoPhrases();
  await pressButton('Back');

  await pressBookRow('Weather');

  expect(await findCurrentPhrase()).toHaveAccessibleName('It rains.');
});

test('returns from the editor to the same phrase', async () => {
  await openRecording();
  await pressButton('It stops.');

  await pressButton('Edit text');
  await screen.findByLabelText('Body');
  await pressButton('Back');

  expect(await findCurrentPhrase()).toHaveAccessibleName('It stops.');
});

test('Back during a capture saves the finished phrases', async () => {
  const app = await openRecording();
  await startRecording();
  await recordPhrases(app, 2);

  await pressButton('Back');

  expect(await findButton('Weather, Draft, 2 of 4 recorded')).toBeOnTheScreen();
});

test('the text size persists after a restart', async () => {
  const { fileSystem, keyValueStore, unmountApp } = await openRecording();
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 32);
  await unmountApp();

  const app = await renderApp({ fileSystem, keyValueStore });
  await pressBookRow('Weather');

  expect(app.webView.getFocusedWindow().document.body.style.fontSize).toBe('32px');
});

test('a draft without a body leads to Body Edit', async () => {
  await renderWithBook({ ...FOUR_PHRASE_BOOK, bodyRaw: '' });
  await pressButton(/^Weather/);

  await pressButton('Write the story');

  expect(await screen.findByLabelText('Body')).toBeOnTheScreen();
});
