import { fireEvent, screen } from '@testing-library/react-native';

import { findCurrentPhrase, startRecording } from '../../support/app/recordingDriver';
import { getVideoBytes } from '../../support/books/pickedFiles';
import { findButton, findHeading, openBodyEdit, pressButton } from '../../support/app/editorDriver';

async function openRecordingWithVideo() {
  const app = await openBodyEdit();
  await app.mediaPicker.queuePick(getVideoBytes());
  await pressButton('Media');
  await findButton('Video');
  await pressButton('Record');
  await findCurrentPhrase();
  return app;
}

test('a video that fails to load shows the reload hint', async () => {
  await openRecordingWithVideo();
  await pressButton('Play video');

  fireEvent(await screen.findByRole('figure'), 'loadError');

  expect(await findHeading('Reopen to reload')).toBeOnTheScreen();
});

test('the video does not open during a capture', async () => {
  await openRecordingWithVideo();
  await startRecording();

  await pressButton('Play video');

  expect(screen.queryByRole('figure')).toBeNull();
});

test('Space does not start a capture while the video plays', async () => {
  const app = await openRecordingWithVideo();
  await pressButton('Play video');
  await screen.findByRole('figure');

  await app.pressKey('Space');
  await app.advanceTime(1000);

  expect(app.recorder.isCapturing()).toBe(false);
});
