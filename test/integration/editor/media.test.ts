import { act, screen } from '@testing-library/react-native';

import { createPictureBytes, getVideoBytes } from '../../support/books/pickedFiles';
import { createVideo } from '../../support/media/videos';
import {
  enterText,
  findButton,
  findHeading,
  leaveEditor,
  openBodyEdit,
  pressButton,
  toggleCheckbox,
} from '../../support/app/editorDriver';

const THREE_LINES = 'First line\nSecond line\nThird line';

async function pickMedia(app, pick) {
  app.mediaPicker.queuePick(pick);
  await pressButton('Media');
  await screen.findByRole('button', { name: 'Media', disabled: false });
}

/** Picture N is N pixels wide. */
async function openBookWithPictures(pictureCount: number) {
  const app = await openBodyEdit({ bodyRaw: THREE_LINES });
  for (let size = 1; size <= pictureCount; size++) await pickMedia(app, createPictureBytes(size));
  return app;
}

describe('importing', () => {
  test('shows progress until the picture is stored', async () => {
    const app = await openBodyEdit();
    app.mediaPicker.queuePick(createPictureBytes());
    app.storage.holdWrites();

    await pressButton('Add picture or video');
    expect(await screen.findByRole('progressbar', { name: 'Importing…' })).toBeVisible();

    await act(async () => app.storage.releaseWrites());
    expect(await findButton('Picture 1')).toBeVisible();
  });

  test('refuses a sixth item', async () => {
    const app = await openBookWithPictures(5);

    await pickMedia(app, createPictureBytes());

    expect(screen.getByText('Up to 5 pictures and video per book')).toBeVisible();
    expect(screen.getByText('5/5')).toBeVisible();
  });

  test('refuses a second video', async () => {
    const app = await openBodyEdit();
    await pickMedia(app, getVideoBytes());

    await pickMedia(app, getVideoBytes());

    expect(await screen.findByText('Only one video per book')).toBeVisible();
  });

  test('shows the duration on the video tile', async () => {
    await pickMedia(await openBodyEdit(), createVideo());

    expect(await findButton('Video')).toHaveTextContent('0:01');
  });

  test('warns about a video that is not H.264', async () => {
    await pickMedia(await openBodyEdit(), createVideo('mp4', ['-c:v', 'mpeg4']));

    expect(screen.getByText(/some reading apps cannot play it/)).toBeVisible();
  });

  test.each([
    ['That file could not be read. Choose another.', 'failed'],
    [
      'Choose a JPEG, PNG or GIF picture, or an MP4 video',
      Buffer.from('This is only a text file.'),
    ],
    ['A picture can be up to 30 MB', Buffer.concat([createPictureBytes()], 30_000_001)],
  ])('leaves the book unchanged and says "%s"', async (message, pick) => {
    const app = await openBodyEdit();

    await pickMedia(app, pick);

    expect(await screen.findByText(message)).toBeVisible();
    expect(await leaveEditor(app)).toEqual(app.document);
  });

  test('leaves the book unchanged after a cancelled pick', async () => {
    const app = await openBodyEdit();

    await pickMedia(app, 'cancelled');

    expect(await leaveEditor(app)).toEqual(app.document);
  });

  test('reports a full disk', async () => {
    const app = await openBodyEdit();
    app.storage.setFaults({ isDiskFull: true });

    await pickMedia(app, createPictureBytes());

    expect(await screen.findByText(/It could not be added/)).toBeVisible();
  });

  test('offers Settings when photo access is denied', async () => {
    const app = await openBodyEdit();
    app.mediaPicker.queuePick('permissionDenied');

    await pressButton('Media');

    await findHeading('Allow access to photos');
    expect(await findButton('Open Settings')).toBeOnTheScreen();
  });
});

describe('an item', () => {
  test('is removed with its file after confirmation', async () => {
    const app = await openBookWithPictures(2);

    await pressButton('Remove Picture 1');
    await pressButton('Remove');
    await screen.findByText('1/5');

    expect(app.fileSystem.listFilePaths().filter((path) => path.endsWith('.png'))).toHaveLength(1);
    expect((await leaveEditor(app)).mediaItems).toMatchObject([{ width: 2, order: 0 }]);
  });

  test('is reordered without dragging', async () => {
    const app = await openBookWithPictures(2);

    await pressButton('Picture 1');
    await pressButton('Move later');
    await pressButton('Done');

    expect((await leaveEditor(app)).mediaItems).toMatchObject([
      { width: 2, order: 0 },
      { width: 1, order: 1 },
    ]);
  });

  test('takes a description', async () => {
    const app = await openBookWithPictures(1);

    await pressButton('Picture 1');
    await enterText('Description', 'A red umbrella');
    await pressButton('Done');

    expect((await leaveEditor(app)).mediaItems).toMatchObject([{ description: 'A red umbrella' }]);
  });

  test('takes its own line', async () => {
    const app = await openBookWithPictures(1);

    await pressButton('Picture 1');
    await toggleCheckbox('Use a different line');
    await enterText('Line', '4');
    await pressButton('Done');

    expect(await leaveEditor(app)).toMatchObject({
      book: { imageLineIndex: 1 },
      mediaItems: [{ lineIndex: 4 }],
    });
  });
});

describe('Image line', () => {
  test('shows the words on both sides of the pictures', async () => {
    await openBodyEdit({ bodyRaw: THREE_LINES, imageLineIndex: 3 });

    await pressButton('Image line: one line down');

    expect(screen.getByText('Second line')).toBeVisible();
    expect(screen.getByText('Third line')).toBeVisible();
  });

  test.each([
    ['99', 5],
    ['0', 1],
  ])('clamps %s to %i and says so', async (typedText, expectedIndex) => {
    const app = await openBodyEdit({ bodyRaw: THREE_LINES, imageLineIndex: 3 });

    await enterText('Image line', typedText);

    expect(
      screen.getByText(`Choose a line from 1 to 5. Line ${expectedIndex} is used.`),
    ).toBeVisible();
    expect((await leaveEditor(app)).book.imageLineIndex).toBe(expectedIndex);
  });

  test('accepts full-width digits', async () => {
    const app = await openBodyEdit({ bodyRaw: THREE_LINES });

    await enterText('Image line', '４');

    expect((await leaveEditor(app)).book.imageLineIndex).toBe(4);
  });

  test('says when a shortened body no longer has the line', async () => {
    await openBodyEdit({ bodyRaw: THREE_LINES, imageLineIndex: 5 });

    await enterText('Body', 'First line');

    expect(await screen.findByText('Choose a line from 1 to 3. Line 3 is used.')).toBeVisible();
  });
});
