import { screen } from '@testing-library/react-native';

import {
  findButton,
  findHeading,
  leaveEditor,
  openBodyEdit,
  pressButton,
} from '../../support/app/editorDriver';

async function selectPhrase(bodyRaw: string, rowName: RegExp) {
  const app = await openBodyEdit({ bodyRaw });
  await pressButton(/Check phrases/);
  await pressButton(rowName);
  return app;
}

async function readBodyPhrases(app) {
  const { phrases } = await leaveEditor(app);
  return phrases.slice(2).map((phrase) => phrase.text.trim());
}

test('splits a phrase after the tapped word', async () => {
  const app = await selectPhrase('One two three four', /One two/);

  await app.user.press(screen.getByText('One'));
  await pressButton('Split here');
  await pressButton('Done');

  expect(await readBodyPhrases(app)).toEqual(['One', 'two three four']);
});

test('moves the split point with buttons', async () => {
  await selectPhrase('One two three four', /One two/);

  await pressButton('Move split later');
  await pressButton('Split here');

  expect(await findButton('3. four, Not recorded')).toBeOnTheScreen();
});

test('joins a phrase with the next', async () => {
  const app = await selectPhrase('雨、雪、風。', /雨/);

  await pressButton('Join with next');
  await findHeading('3 phrases');
  await pressButton('Done');

  expect(await readBodyPhrases(app)).toEqual(['雨、雪、', '風。']);
});

test('explains why the last phrase of a line cannot be joined', async () => {
  await selectPhrase('雨。\n雪。', /雨/);

  expect(await findButton('Join with next')).toBeDisabled();
  expect(screen.getByText('A line break always ends a phrase.')).toBeOnTheScreen();
});

test('explains why the title cannot be split', async () => {
  await selectPhrase('雨。', /^1\. /);

  expect(screen.getByText('The title and the heading are one phrase each.')).toBeOnTheScreen();
});

test('offers "Also periods" for an English body', async () => {
  const app = await openBodyEdit({ bodyRaw: 'I like cats. You like dogs.' });

  await pressButton('Turn on');

  expect(await readBodyPhrases(app)).toEqual(['I like cats.', 'You like dogs.']);
});

test('splits long English phrases at commas', async () => {
  const app = await openBodyEdit({ bodyRaw: 'When the rain had stopped, we all went out to play' });

  await pressButton('Split long phrases at commas');

  expect(await readBodyPhrases(app)).toEqual([
    'When the rain had stopped,',
    'we all went out to play',
  ]);
});
