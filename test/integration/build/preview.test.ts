import { act, fireEvent, screen } from '@testing-library/react-native';

import { findButton, findHeading, pressButton } from '../../support/app/editorDriver';
import { FOUR_PHRASE_BOOK, openRecording } from '../../support/app/recordingDriver';
import { saveBuiltBook } from '../../support/books/builtBooks';

async function openPreview() {
  const app = await openRecording(FOUR_PHRASE_BOOK, saveBuiltBook);
  await pressButton('Preview');
  await screen.findByLabelText('Book preview');
  return app;
}

/** The native stack sends `willAppear` to a screen when its transition starts. */
async function startTransitionToRecording() {
  const app = await openPreview();
  await pressButton('Back');
  fireEvent(await findButton('Edit text'), 'willAppear');
  return app;
}

test('a second tap on the Back button of Preview does not leave Recording', async () => {
  await openPreview();
  const backButton = await findButton('Back');

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('button', { name: 'Edit text' })).toBeVisible();
});

test('Back is ignored at the start of the transition to Recording', async () => {
  await startTransitionToRecording();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Edit text' })).toBeVisible();
});

test('Back returns to Library after the transition to Recording', async () => {
  const app = await startTransitionToRecording();
  await app.advanceTime(300);

  await pressButton('Back');

  expect(await findHeading('Library')).toBeVisible();
});
