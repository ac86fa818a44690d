import { act, screen, waitFor } from '@testing-library/react-native';

import { saveBuiltBook } from '../../support/books/builtBooks';
import { createPictureBytes } from '../../support/books/pickedFiles';
import {
  enterText,
  findButton,
  findHeading,
  leaveEditor,
  openBodyEdit,
  pressButton,
  readStoredBook,
} from '../../support/app/editorDriver';

const FAILURE_MESSAGE = 'Not saved. Free some space.';

async function typeWhileWritesFail() {
  const app = await openBodyEdit({ bodyRaw: '晴れ。' });
  app.storage.setFaults({ shouldFailWrites: true });
  await enterText('Body', '雨。');
  return app;
}

test('saves after a pause in typing', async () => {
  const app = await openBodyEdit({ bodyRaw: '晴れ。' });

  await enterText('Body', '晴れ。雨。雪。');
  await findButton('Check phrases, 4 phrases');

  expect((await readStoredBook(app)).book.bodyRaw).toBe('晴れ。雨。雪。');
});

test('saves at once when the app goes to the background', async () => {
  const app = await openBodyEdit();
  await enterText('Body', '雨。');

  await app.setLifecycleState('background');

  expect((await readStoredBook(app)).book.bodyRaw).toBe('雨。');
});

test('saves text that the keyboard commits while the screen is being left', async () => {
  const app = await openBodyEdit();
  await enterText('Body', 'あめ');
  app.storage.holdWrites();
  await pressButton('Back');

  await enterText('Body', '雨');
  await act(async () => app.storage.releaseWrites());
  await findHeading('Library');

  expect((await readStoredBook(app)).book.bodyRaw).toBe('雨');
});

test('keeps both a picture and the text typed during its import', async () => {
  const app = await openBodyEdit();
  app.mediaPicker.queuePick(createPictureBytes());
  app.storage.holdWrites();
  await pressButton('Media');

  await enterText('Body', '雨。');
  await act(async () => app.storage.releaseWrites());
  await screen.findByText('1/5');

  expect(await leaveEditor(app)).toMatchObject({
    book: { bodyRaw: '雨。' },
    mediaItems: [{ kind: 'image' }],
  });
});

test('leaves a built book untouched when nothing is edited', async () => {
  const app = await openBodyEdit({}, saveBuiltBook);

  expect(await leaveEditor(app)).toEqual(app.document);
});

describe('when a save fails', () => {
  test('saves the text on Try again', async () => {
    const app = await typeWhileWritesFail();
    await screen.findByText(FAILURE_MESSAGE);

    app.storage.setFaults({ shouldFailWrites: false });
    await pressButton('Try again');

    await waitFor(() => expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen());
    expect((await readStoredBook(app)).book.bodyRaw).toBe('雨。');
  });

  test('keeps the text when the author stays', async () => {
    await typeWhileWritesFail();

    await pressButton('Back');
    await pressButton('Stay here');

    expect(await screen.findByLabelText('Body')).toHaveDisplayValue('雨。');
  });

  test('keeps the last saved text when the author leaves anyway', async () => {
    const app = await typeWhileWritesFail();

    await pressButton('Back');
    await pressButton('Leave without saving');
    await findHeading('Library');

    expect((await readStoredBook(app)).book.bodyRaw).toBe('晴れ。');
  });
});
