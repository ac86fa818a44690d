import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  findCurrentPhrase,
  FOUR_PHRASE_BOOK,
  openRecording,
  recordPhrases,
  startRecording,
} from '../../support/app/recordingDriver';
import { saveBuiltBook } from '../../support/books/builtBooks';
import { saveRecordedBook } from '../../support/books/savedBooks';
import { getOverlayClips, readEpub } from '../../support/epub/readEpub';
import { enterText, findButton, findHeading, pressButton } from '../../support/app/editorDriver';

async function editBuiltBook(bodyRaw) {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveBuiltBook);
  await pressButton('Edit text');
  await enterText('Body', bodyRaw);
  await pressButton('Record');
  await findCurrentPhrase();
  return app;
}

test('Build is disabled, with the reason, until every phrase is recorded', async () => {
  await openRecording();

  expect(await findButton('Build')).toBeDisabled();
  expect(screen.getByText('4 phrases left to record')).toBeOnTheScreen();
});

test('Share is disabled until the first build', async () => {
  await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);

  expect(await findButton('Share')).toBeDisabled();
});

test('a build that failed for lack of space succeeds on retry', async () => {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);
  app.storage.setFaults({ isDiskFull: true });
  await pressButton('Build');
  await findHeading('Build failed – free space and retry');
  app.storage.setFaults({ isDiskFull: false });

  await pressButton('Try again');

  expect(await findHeading('Your book is ready')).toBeOnTheScreen();
});

test('cancelling a build leaves the book unbuilt', async () => {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);
  app.storage.holdWrites();
  await pressButton('Build');
  await screen.findByRole('progressbar', { name: 'Building your book' });

  await pressButton('Cancel');
  await act(async () => app.storage.releaseWrites());

  await waitFor(() => expect(screen.queryByText('Building your book')).toBeNull());
  expect(screen.getByText('Ready to build')).toBeOnTheScreen();
});

test('names a silent phrase before the build', async () => {
  const app = await openRecording();
  await startRecording();
  await recordPhrases(app, 3);
  app.recorder.setLevel(-70);
  await recordPhrases(app, 1);
  await screen.findByText('Ready to build');

  await pressButton('Build');

  expect(await findHeading('No voice in 1 phrase')).toBeOnTheScreen();
  expect(screen.getByText('It stops.')).toBeOnTheScreen();
});

test('Share on a stale book sends the edited text', async () => {
  const app = await editBuiltBook('It stops.');

  await pressButton('Share');

  await waitFor(() => expect(app.shareSheet.sharedFiles).toHaveLength(1));
  const clips = getOverlayClips(await readEpub(app.shareSheet.sharedFiles[0].bytes));
  expect(clips.map((clip) => clip.text)).toEqual(['Weather', 'Monday', 'It stops.']);
});

test('Share on a stale book with an unrecorded phrase says what is missing', async () => {
  const app = await editBuiltBook('It snows.\nIt stops.');

  await pressButton('Share');

  expect(await findHeading('1 phrase left to record')).toBeOnTheScreen();
  expect(app.shareSheet.sharedFiles).toEqual([]);
});

test('reports a share sheet that fails to open', async () => {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveBuiltBook);
  app.shareSheet.failNextShare();

  await pressButton('Share');

  expect(await screen.findByText(/^Sharing failed/)).toBeOnTheScreen();
});

test('the finished sheet opens Preview', async () => {
  await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);
  await pressButton('Build');
  await findHeading('Your book is ready');

  await userEvent.press(screen.getAllByRole('button', { name: 'Preview' }).at(-1));

  expect(await screen.findByLabelText('Book preview')).toBeOnTheScreen();
});
