import { screen } from '@testing-library/react-native';

import {
  addReading,
  enterText,
  findButton,
  findHeading,
  leaveEditor,
  openBodyEdit,
  openTitleEdit,
  pressButton,
  selectText,
  toggleCheckbox,
} from '../../support/app/editorDriver';

const BODY = '山村の道。\n山村の川。';

async function openBodyWithRuby() {
  const app = await openBodyEdit({ bodyRaw: BODY });
  selectText('Body', 0, 2);
  await addReading('さんそん');
  await findButton('Edit ruby: 山村, さんそん');
  return app;
}

test('adds ruby to the selection alone by default', async () => {
  const app = await openBodyWithRuby();

  expect((await leaveEditor(app)).rubySpans).toMatchObject([
    { field: 'bodyRaw', start: 0, end: 2, reading: 'さんそん' },
  ]);
});

test('adds ruby to the repeats when that is ticked', async () => {
  const app = await openBodyEdit({ bodyRaw: BODY });
  selectText('Body', 0, 2);
  await pressButton('Ruby');
  await enterText('Reading', 'さんそん');

  await toggleCheckbox('Also add to 1 more 山村');
  await pressButton('Save');

  expect((await leaveEditor(app)).rubySpans).toMatchObject([{ start: 0 }, { start: 6 }]);
});

test('adds ruby to the heading', async () => {
  const app = await openBodyEdit({ heading: '朝' });
  selectText('Heading', 0, 1);

  await addReading('あさ');

  expect((await leaveEditor(app)).rubySpans).toMatchObject([{ field: 'heading', reading: 'あさ' }]);
});

test('adds ruby to the title', async () => {
  const app = await openTitleEdit({ title: '散歩' });
  selectText('Title', 0, 2);

  await addReading('さんぽ');

  expect((await leaveEditor(app)).rubySpans).toMatchObject([{ field: 'title', reading: 'さんぽ' }]);
});

test('changes a reading from its chip', async () => {
  await openBodyWithRuby();

  await pressButton(/Edit ruby: 山村/);
  await enterText('Reading', 'やまむら');
  await pressButton('Save');

  expect(await findButton('Edit ruby: 山村, やまむら')).toBeOnTheScreen();
});

test('deletes ruby from its chip', async () => {
  const app = await openBodyWithRuby();

  await pressButton(/Edit ruby: 山村/);
  await pressButton('Delete ruby');

  expect((await leaveEditor(app)).rubySpans).toEqual([]);
});

test('edits the span that holds the caret', async () => {
  await openBodyWithRuby();
  selectText('Body', 1);

  await pressButton('Ruby');

  expect(await findHeading('Edit ruby')).toBeOnTheScreen();
});

test('moves ruby with text typed before it', async () => {
  const app = await openBodyWithRuby();
  selectText('Body', 0);

  await enterText('Body', `ある${BODY}`);

  expect((await leaveEditor(app)).rubySpans).toMatchObject([{ start: 2, end: 4 }]);
});

test('restores ruby when the deletion of the whole body is undone', async () => {
  const app = await openBodyWithRuby();
  await enterText('Body', '');

  await enterText('Body', BODY);

  expect((await leaveEditor(app)).rubySpans).toMatchObject([{ start: 0, end: 2 }]);
});

test.each([
  ['Select the kanji first, then tap Ruby', 3, 3],
  ['Part of this selection already has ruby', 1, 4],
  ['Ruby cannot cross a line break', 3, 8],
])('refuses a selection with "%s"', async (message, start, end) => {
  await openBodyWithRuby();
  selectText('Body', start, end);

  await pressButton('Ruby');

  expect(await screen.findByText(message)).toBeVisible();
});

test.each([
  ['Enter the reading', ''],
  ['Use hiragana or katakana only', 'yama'],
  ['A reading can have up to 20 characters', 'あ'.repeat(21)],
])('refuses a reading with "%s"', async (message, reading) => {
  await openBodyEdit({ bodyRaw: BODY });
  selectText('Body', 0, 1);

  await addReading(reading);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
