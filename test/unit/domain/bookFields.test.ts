import { getFieldError } from '@/domain/bookFields';

test.each(['', ' 　', '\u200b\n'])('requires a title instead of %j', (title) => {
  expect(getFieldError('title', title)).toBe('required');
});

test.each([
  ['kana', 'あ'],
  ['supplementary kanji', '𠮟'],
  ['kanji with a variation selector', '葛\u{e0100}'],
  ['decomposed kana', 'か\u3099'],
  ['joined emoji', '👩🏽\u200d🏫'],
  ['flags', '🇯🇵'],
])('limits a title of %s to 200 characters', (_title, character) => {
  const errors = [200, 201].map((length) => getFieldError('title', character.repeat(length)));

  expect(errors).toEqual([null, 'tooLong']);
});

test('limits the author to 100 characters', () => {
  const errors = [100, 101].map((length) => getFieldError('author', 'a'.repeat(length)));

  expect(errors).toEqual([null, 'tooLong']);
});

test.each(['author', 'heading'] as const)('accepts an empty %s', (field) => {
  expect(getFieldError(field, '')).toBeNull();
});

test('refuses a heading of two lines', () => {
  expect(getFieldError('heading', 'One\nTwo')).toBe('multiline');
});

test('requires a body instead of padding lines', () => {
  expect(getFieldError('bodyRaw', '\n　\n')).toBe('required');
});
