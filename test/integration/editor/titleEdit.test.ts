import { fireEvent, screen } from '@testing-library/react-native';

import { createPictureBytes, getVideoBytes } from '../../support/books/pickedFiles';
import {
  enterText,
  findButton,
  findHeading,
  leaveEditor,
  openTitleEdit,
  pressButton,
  readStoredBook,
  startNewBook,
} from '../../support/app/editorDriver';

const EMPTY_LIBRARY_MESSAGE = 'No books yet – tap + to start';

describe('fields', () => {
  test('keeps Next disabled for a title of spaces', async () => {
    await startNewBook();

    await enterText('Title', ' \u3000');

    expect(await findButton('Next')).toBeDisabled();
    expect(screen.getByText('Title is required')).toBeVisible();
  });

  test.each([
    ['Title', 200],
    ['Author', 100],
  ])('refuses an over-long %s without truncating it', async (label, limit) => {
    await openTitleEdit();
    const text = 'あ'.repeat(limit + 1);

    await enterText(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByText(`${label} can have up to ${limit} characters`)).toBeVisible();
    expect(await findButton('Next')).toBeDisabled();
  });

  test('puts a pasted author on one line when the field loses focus', async () => {
    await openTitleEdit();
    await enterText('Author', 'Class\n3B');

    fireEvent(screen.getByLabelText('Author'), 'blur');

    expect(screen.getByLabelText('Author')).toHaveProp('value', 'Class 3B');
  });

  test('stores every field of a new book on Back', async () => {
    const app = await startNewBook();

    await enterText('Title', 'Rain');
    await enterText('Author', 'Class 3B');
    await app.user.press(screen.getByRole('radio', { name: 'Vertical (Test)' }));
    await app.user.press(screen.getByRole('radio', { name: '日本語' }));

    expect((await leaveEditor(app)).book).toMatchObject({
      title: 'Rain',
      author: 'Class 3B',
      direction: 'vertical',
      language: 'ja',
    });
  });

  test('keeps the font of a field until its Japanese composition has ended', async () => {
    await startNewBook();

    await enterText('Title', 'あめ');
    expect(screen.getByLabelText('Title')).toHaveStyle({ fontFamily: 'Geist-Regular' });

    fireEvent(screen.getByLabelText('Title'), 'blur');
    expect(screen.getByLabelText('Title')).toHaveStyle({ fontFamily: 'BIZUDGothic-Regular' });
  });
});

describe('leaving with an invalid field', () => {
  test('removes a new book whose autosaved title was cleared again', async () => {
    const app = await startNewBook();
    await enterText('Title', 'R');
    await app.setLifecycleState('background');
    await enterText('Title', '');

    await pressButton('Back');

    expect(await screen.findByText(EMPTY_LIBRARY_MESSAGE)).toBeVisible();
  });

  test('asks before discarding a new book that has only an author', async () => {
    await startNewBook();
    await enterText('Author', 'Class 3B');

    await pressButton('Back');
    await findHeading('Title is required');
    await pressButton('Keep writing');

    expect(await screen.findByLabelText('Author')).toHaveDisplayValue('Class 3B');
  });

  test('restores the original title on Discard change, and keeps the other edits', async () => {
    const app = await openTitleEdit({ title: 'Rain' });
    await enterText('Title', 'R');
    await app.setLifecycleState('background');
    await enterText('Title', '');
    await enterText('Author', 'Class 3B');

    await pressButton('Back');
    await pressButton('Discard change');
    await findHeading('Library');

    expect((await readStoredBook(app)).book).toMatchObject({ title: 'Rain', author: 'Class 3B' });
  });

  test('never autosaves an invalid title', async () => {
    const app = await openTitleEdit({ title: 'Rain' });
    await enterText('Title', '');
    await enterText('Author', 'Class 3B');

    await app.setLifecycleState('background');

    expect((await readStoredBook(app)).book).toMatchObject({ title: 'Rain', author: 'Class 3B' });
  });
});

describe('cover', () => {
  test('asks for the title before a picture', async () => {
    await startNewBook();

    await pressButton('Add picture');

    expect(await screen.findByText('Enter the title first, then add the picture')).toBeVisible();
  });

  test('adds a cover to a book whose title was typed a moment ago', async () => {
    const app = await startNewBook();
    app.mediaPicker.queuePick(createPictureBytes());
    await enterText('Title', 'Rain');

    await pressButton('Add picture');
    await findButton('Change');

    const { book, mediaItems } = await leaveEditor(app);
    expect(mediaItems).toMatchObject([{ id: book.coverMediaId, isCover: true }]);
  });

  test('removes the cover after confirmation', async () => {
    const app = await openTitleEdit();
    app.mediaPicker.queuePick(createPictureBytes());
    await pressButton('Add picture');

    await pressButton('Remove cover picture');
    await pressButton('Remove');
    await findButton('Add picture');

    expect(await leaveEditor(app)).toMatchObject({ book: { coverMediaId: null }, mediaItems: [] });
  });

  test('refuses a video as the cover', async () => {
    const app = await openTitleEdit();
    app.mediaPicker.queuePick(getVideoBytes());

    await pressButton('Add picture');

    expect(await screen.findByText('The cover must be a picture')).toBeVisible();
  });
});
