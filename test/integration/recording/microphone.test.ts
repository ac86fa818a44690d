import { waitFor } from '@testing-library/react-native';

import {
  expectHighlight,
  FOUR_PHRASE_BOOK,
  openRecording,
} from '../../support/app/recordingDriver';
import { saveRecordedBook } from '../../support/books/savedBooks';
import { findButton, findHeading, pressButton } from '../../support/app/editorDriver';

async function answerMicrophoneRequest(result) {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook, {
    microphoneStatus: 'requestable',
  });
  app.permissions.setRequestResult(result);
  await pressButton('Record');
  return app;
}

test('the first Record press starts recording once the microphone is granted', async () => {
  await answerMicrophoneRequest('granted');

  await expectHighlight('Weather');
});

test('a refusal shows a sheet that opens Settings', async () => {
  const app = await answerMicrophoneRequest('blocked');
  await findHeading('Turn on the microphone');

  await pressButton('Open Settings');

  expect(app.permissions.getSettingsOpenCount()).toBe(1);
});

test('a refusal disables Record and not Build', async () => {
  await answerMicrophoneRequest('blocked');

  await pressButton('Not now');

  expect(await findButton('Record')).toBeDisabled();
  expect(await findButton('Build')).toBeEnabled();
});

test('Record is enabled after a grant in Settings', async () => {
  const app = await answerMicrophoneRequest('blocked');
  await pressButton('Open Settings');

  await app.setLifecycleState('background');
  app.permissions.setStatus('granted');
  await app.setLifecycleState('foreground');

  await waitFor(async () => expect(await findButton('Record')).toBeEnabled());
});
