import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findButton, findHeading, pressButton } from '../../support/app/editorDriver';
import {
  FOUR_PHRASE_BOOK,
  openRecording,
  recordPhrases,
  startRecording,
} from '../../support/app/recordingDriver';
import { saveRecordedBook } from '../../support/books/savedBooks';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMessage.mockClear());

test('announces a finished build', async () => {
  await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);

  await pressButton('Build');
  await findHeading('Your book is ready');

  expect(announceMessage).toHaveBeenLastCalledWith('Your book is ready');
});

test('announces a failed build', async () => {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveRecordedBook);
  app.storage.setFaults({ isDiskFull: true });

  await pressButton('Build');
  await findButton('Try again');

  expect(announceMessage).toHaveBeenLastCalledWith('Build failed – free space and retry');
});

test('announces a silent phrase only after the microphone has stopped', async () => {
  const app = await openRecording();
  await startRecording();
  await recordPhrases(app, 1);
  app.recorder.setLevel(-70);
  await recordPhrases(app, 1);
  expect(announceMessage).not.toHaveBeenCalled();

  await pressButton('Stop');
  await screen.findByText(/^No voice was heard/);

  expect(announceMessage).toHaveBeenCalledWith(expect.stringMatching(/^No voice was heard/));
});
