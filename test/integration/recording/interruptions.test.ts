import { act, screen, waitFor } from '@testing-library/react-native';

import { getPagesDirectory } from '@/storage/fileLayout';

import {
  expectHighlight,
  FOUR_PHRASE_BOOK,
  getUnrecordedPhrases,
  openRecording,
  recordPhrases,
  startRecording,
} from '../../support/app/recordingDriver';
import { saveRecordedBook } from '../../support/books/savedBooks';
import { pressButton } from '../../support/app/editorDriver';

async function recordUntilThirdPhrase() {
  const app = await openRecording();
  await startRecording();
  await recordPhrases(app, 2);
  await app.advanceTime(1000);
  return app;
}

test('backgrounding keeps the finished phrases and says so', async () => {
  const app = await recordUntilThirdPhrase();

  await app.setLifecycleState('background');

  expect(await screen.findByText(/left the screen\. 2 phrases were saved/)).toBeOnTheScreen();
  expect(getUnrecordedPhrases()).toEqual(['It rains.', 'It stops.']);
});

test('a call keeps the finished phrases and says so', async () => {
  const app = await recordUntilThirdPhrase();

  await act(async () => app.recorder.loseInput());

  expect(await screen.findByText(/took the microphone\. 2 phrases were saved/)).toBeOnTheScreen();
});

test('a capture that could not be saved is saved by Try again', async () => {
  const app = await recordUntilThirdPhrase();
  await act(() => app.recorder.flushCapture());
  app.storage.setFaults({ isDiskFull: true });
  await pressButton('Stop');
  await screen.findByText(/not saved yet/);
  app.storage.setFaults({ isDiskFull: false });

  await pressButton('Try again');

  expect(await screen.findByText(/phrases were saved/)).toBeOnTheScreen();
  expect(getUnrecordedPhrases()).not.toContain('Monday');
});

test('a resize to two panes does not stop the capture', async () => {
  const app = await recordUntilThirdPhrase();

  await app.resizeWindow({ width: 1180, height: 820 });
  await recordPhrases(app, 1);

  await expectHighlight('It stops.');
});

test('a restarted page shows the state of the running capture', async () => {
  const app = await recordUntilThirdPhrase();

  await act(async () => app.webView.endProcess());

  await expectHighlight('It rains.');
  expect(getUnrecordedPhrases()).toEqual(['It rains.', 'It stops.']);
});

test('a page that fails to restart stops the capture and keeps the finished phrases', async () => {
  const app = await recordUntilThirdPhrase();
  await app.fileSystem.removePath(getPagesDirectory(app.fileSystem));

  await act(async () => app.webView.endProcess());

  expect(await screen.findByText('1 phrase left to record')).toBeOnTheScreen();
});

test('a missing clip turns its phrase to unrecorded, with a message', async () => {
  const { fileSystem, document } = await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);
  await fileSystem.removePath(`/documents/books/${document.book.id}/clips`);

  await pressButton('Monday');

  expect(await screen.findByText(/Record this phrase again/)).toBeOnTheScreen();
  await waitFor(() => expect(getUnrecordedPhrases()).toEqual(['Monday']));
});
