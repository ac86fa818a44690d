import { screen, waitFor } from '@testing-library/react-native';

import {
  expectHighlight,
  FOUR_PHRASE_BOOK,
  getHighlightedPhrases,
  getPagePhrases,
  openRecording,
  recordPhrases,
  renderWithBook,
  startRecording,
} from '../support/app/recordingDriver';
import { renderApp } from '../support/app/renderApp';
import { saveBuiltBook } from '../support/books/builtBooks';
import { createPictureBytes, getVideoBytes } from '../support/books/pickedFiles';
import { saveRecordedBook } from '../support/books/savedBooks';
import { getOverlayClips, readEpub } from '../support/epub/readEpub';
import { runEpubCheckTs } from '../support/epub/runEpubCheckTs';
import {
  enterText,
  findButton,
  findHeading,
  openBodyEdit,
  pressButton,
  readStoredBook,
  toggleCheckbox,
} from '../support/app/editorDriver';

const FOUR_PHRASES = ['Weather', 'Monday', 'It rains.', 'It stops.'];

function getFileName(path) {
  return path.replace(/.*\//, '');
}

function getClipOfPhrase(document, phraseIndex) {
  return document.clips.find((clip) => clip.phraseId === document.phrases[phraseIndex].id);
}

test('acceptance check 1: create a book', async () => {
  await renderApp();
  await screen.findByText('No books yet – tap + to start');

  await pressButton('Add a book');
  expect(await findButton('Next')).toBeDisabled();

  await enterText('Title', 'Weather');
  expect(await findButton('Next')).toBeEnabled();
});

test('acceptance check 2: empty body', async () => {
  await openBodyEdit({ title: 'Weather', bodyRaw: '' });

  await pressButton('Back');
  expect(await findHeading('Body is required')).toBeOnTheScreen();

  await pressButton('Leave as draft');
  expect(await findButton(/^Weather, Draft/)).toBeOnTheScreen();
});

test('acceptance check 3: phrase splitting', async () => {
  const app = await openRecording({ title: 'さんぽ', bodyRaw: '今日は晴れ。公園へ行った。' });

  expect(getPagePhrases()).toEqual(['さんぽ', '今日は晴れ。', '公園へ行った。']);
  const lineAfterTitle = app.webView.getFocusedWindow().document.querySelector('h1 + *');
  expect([lineAfterTitle.className, lineAfterTitle.textContent]).toEqual(['empty-line', '']);
});

test('acceptance check 4: space splitting', async () => {
  await openRecording({
    title: 'Pets',
    bodyRaw: 'I like cats. You like dogs.',
    splitOnPeriod: true,
  });
  expect(getPagePhrases()).toEqual(['Pets', 'I like cats.', 'You like dogs.']);

  await pressButton('Edit text');
  await toggleCheckbox('Also spaces');
  await pressButton('Record');

  await findButton('cats.');
  expect(getPagePhrases()).toEqual(['Pets', 'I', 'like', 'cats.', 'You', 'like', 'dogs.']);
});

test('acceptance check 5: sequential recording', async () => {
  const app = await openRecording();

  await startRecording();
  for (const phrase of FOUR_PHRASES) {
    await expectHighlight(phrase);
    await recordPhrases(app, 1);
  }

  await screen.findByText('Ready to build');
  expect(app.player.playedPaths).toEqual([expect.stringMatching(/chime.*\.wav$/)]);
  expect((await readStoredBook(app)).clips).toHaveLength(4);
});

test('acceptance check 6: phrase playback', async () => {
  const app = await openRecording(
    { ...FOUR_PHRASE_BOOK, bodyRaw: 'Third\nFourth\nFifth' },
    saveRecordedBook,
  );
  const expectedClips = [2, 3, 4].map((index) => getClipOfPhrase(app.document, index));

  await pressButton('Third');
  await pressButton('Play');
  for (const [index, phrase] of ['Third', 'Fourth', 'Fifth'].entries()) {
    await expectHighlight(phrase);
    await app.advanceTime(Math.ceil(expectedClips[index].durationMs));
  }

  expect(app.player.playedPaths.map(getFileName)).toEqual(
    expectedClips.map((clip) => getFileName(clip.localPath)),
  );
});

test('acceptance check 7: media limit', async () => {
  const app = await openBodyEdit();
  for (const pictureNumber of [1, 2, 3, 4, 5]) {
    await app.mediaPicker.queuePick(createPictureBytes());
    await pressButton('Media');
    await findButton(`Picture ${pictureNumber}`);
  }

  await app.mediaPicker.queuePick(createPictureBytes());
  await pressButton('Media');

  expect(await screen.findByText('Up to 5 pictures and video per book')).toBeOnTheScreen();
  expect(screen.getByText('5/5')).toBeOnTheScreen();
});

test('acceptance check 8: second video', async () => {
  const app = await openBodyEdit();
  await app.mediaPicker.queuePick(getVideoBytes());
  await pressButton('Media');
  await findButton('Video');

  await app.mediaPicker.queuePick(getVideoBytes());
  await pressButton('Media');

  expect(await screen.findByText('Only one video per book')).toBeOnTheScreen();
  expect(screen.getByText('1/5')).toBeOnTheScreen();
});

test('acceptance check 9: valid EPUB output', async () => {
  const app = await openRecording(
    { title: 'さんぽ', bodyRaw: '今日は晴れ。公園へ行った。' },
    saveRecordedBook,
  );

  await pressButton('Build');
  await findHeading('Your book is ready');

  const epubPath = app.fileSystem.listFilePaths().find((path) => path.endsWith('.epub'));
  const epubBytes = await app.fileSystem.readBytes(epubPath);
  expect(await runEpubCheckTs(epubBytes)).toEqual([]);
  const overlayTexts = getOverlayClips(await readEpub(epubBytes)).map((clip) => clip.text);
  expect(overlayTexts).toEqual(['さんぽ', '今日は晴れ。', '公園へ行った。']);
});

test('acceptance check 10: stale after edit', async () => {
  const app = await openBodyEdit(FOUR_PHRASE_BOOK, saveBuiltBook);

  await enterText('Body', 'It snows.\nIt stops.');
  await pressButton('Back');

  expect(await findButton('Weather, Needs rebuild, 3 of 4 recorded')).toBeOnTheScreen();
  const editedDocument = await readStoredBook(app);
  const [titleClip, headingClip, , lastClip] = [0, 1, 2, 3].map((index) =>
    getClipOfPhrase(app.document, index),
  );
  expect([0, 1, 2, 3].map((index) => getClipOfPhrase(editedDocument, index))).toEqual([
    titleClip,
    headingClip,
    undefined,
    lastClip,
  ]);
});

test('acceptance check 11: external keyboard', async () => {
  const app = await openRecording();

  await app.pressKey('Space');
  await expectHighlight('Weather');
  expect(app.recorder.isCapturing()).toBe(true);

  await app.advanceTime(1000);
  await app.pressKey('Enter');
  await screen.findByText('3 phrases left to record');
  expect([app.recorder.isCapturing(), getHighlightedPhrases()]).toEqual([false, []]);

  await app.pressKey('Tab');
  await waitFor(() => expect(app.player.getPlayingPath()).toMatch(/\.m4a$/));
});

test('acceptance check 12: delete a book', async () => {
  const app = await renderWithBook(FOUR_PHRASE_BOOK, saveBuiltBook);

  await pressButton('Edit');
  await pressButton('Remove Weather');
  await pressButton('Delete');
  await pressButton('Delete book');

  expect(await screen.findByText('No books yet – tap + to start')).toBeOnTheScreen();
  expect(await app.fileSystem.listDirectory('/documents/books')).toEqual([]);
});
