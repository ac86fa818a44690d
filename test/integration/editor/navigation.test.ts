import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  findButton,
  findHeading,
  leaveEditor,
  openBodyEdit,
  pressButton,
} from '../../support/app/editorDriver';

async function openBodyEditFromRecording() {
  const app = await openBodyEdit();
  await pressButton('Record');
  await pressButton('Edit text');
  await screen.findByLabelText('Body');
  return app;
}

describe('with an empty body', () => {
  test.each(['Back', 'Record'])('%s shows "Body is required"', async (buttonName) => {
    await openBodyEdit({ bodyRaw: '\n \n' });

    await pressButton(buttonName);

    expect(await findHeading('Body is required')).toBeOnTheScreen();
  });

  test('Keep writing stays in Body Edit', async () => {
    await openBodyEdit({ bodyRaw: '' });
    await pressButton('Back');

    await pressButton('Keep writing');

    expect(await screen.findByLabelText('Body')).toBeVisible();
  });

  test('Leave as draft lists the book as a draft', async () => {
    await openBodyEdit({ title: 'Rain', bodyRaw: '' });
    await pressButton('Back');

    await pressButton('Leave as draft');

    expect(await findButton(/^Rain.*Draft/)).toBeVisible();
  });
});

test('Record shows the phrases of text typed a moment ago', async () => {
  await openBodyEdit();
  await enterText('Body', '雨です。雪です。');

  await pressButton('Record');

  expect(await findButton('雪です。')).toBeOnTheScreen();
});

test('Record leaves only Library beneath Recording', async () => {
  await openBodyEditFromRecording();
  await pressButton('Record');
  await findButton('Edit text');

  await pressButton('Back');

  expect(await findHeading('Library')).toBeVisible();
});

test('Record returns to the phrase that was current before editing', async () => {
  await openBodyEdit({ bodyRaw: '雨です。雪です。' });
  await pressButton('Record');
  await pressButton('雪です。');
  await pressButton('Edit text');
  await enterText('Body', '朝です。雨です。雪です。');

  await pressButton('Record');
  await findButton('朝です。');

  expect(await screen.findByRole('button', { selected: true })).toHaveAccessibleName('雪です。');
});

test('a double tap on Back returns to Recording and no further', async () => {
  const app = await openBodyEditFromRecording();
  await enterText('Body', '雨です。');
  app.storage.holdWrites();

  await pressButton('Back');
  await pressButton('Back');
  await act(async () => app.storage.releaseWrites());

  expect(await findButton('雨です。')).toBeOnTheScreen();
});

test('a title changed from Body Edit survives later body edits', async () => {
  const app = await openBodyEdit();
  await enterText('Body', '雨です。');

  await pressButton('Title and cover');
  await enterText('Title', 'てんき');
  await pressButton('Next');
  await enterText('Heading', 'あさ');

  expect((await leaveEditor(app)).book).toMatchObject({
    title: 'てんき',
    heading: 'あさ',
    bodyRaw: '雨です。',
  });
});
