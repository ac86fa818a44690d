import { splitInput } from '../../support/books/bookCommand';

const INPUT = { title: 'さんぽ', bodyRaw: '今日は晴れ。公園へ行った。' };
const SPAN = { start: 0, end: 2, reading: 'きょう' };

test('prints only the spoken body phrases, trimmed', async () => {
  const input = { ...INPUT, heading: '朝', bodyRaw: '\u3000今日は晴れ。\n＊＊＊\n公園へ行った。 ' };

  expect(await splitInput(input)).toEqual(['今日は晴れ。', '公園へ行った。']);
});

test.each([
  [{}, ['I ran. You hid.']],
  [{ splitOnPeriod: true }, ['I ran.', 'You hid.']],
  [{ splitOnSpace: true }, ['I', 'ran.', 'You', 'hid.']],
])('applies the split options %j', async (options, expectedPhrases) => {
  const input = { ...INPUT, bodyRaw: 'I ran. You hid.', ...options };

  expect(await splitInput(input)).toEqual(expectedPhrases);
});

test('normalizes the text as Paste does', async () => {
  const bodyRaw = `\ufeff${'がっこう'.normalize('NFD')}へ\u00a0いく\r\nおわり`;

  expect(await splitInput({ ...INPUT, bodyRaw })).toEqual(['がっこうへ いく', 'おわり']);
});

test.each([
  [true, '狐がいた。'],
  [false, '狐《きつね》がいた。'],
])('with shouldParseMarkup %s gives %s', async (shouldParseMarkup, expectedPhrase) => {
  const input = { ...INPUT, bodyRaw: '狐《きつね》がいた。', shouldParseMarkup };

  expect(await splitInput(input)).toEqual([expectedPhrase]);
});

test('treats a null field as absent', async () => {
  expect(await splitInput({ ...INPUT, heading: null, rubySpans: null })).toHaveLength(2);
});

test.each([
  [{ title: undefined }, /^title: .*expected string/],
  [{ title: ' ' }, /^title: .*1 to 200/],
  [{ title: 'あ'.repeat(201) }, /^title: .*1 to 200/],
  [{ author: 'あ'.repeat(101) }, /^author: .*100/],
  [{ bodyRaw: '\n\u3000\n' }, /^bodyRaw: .*not blank/],
  [{ direction: 'rtl' }, /^direction: .*vertical/],
  [{ splitOnSpace: 'false' }, /^splitOnSpace: .*expected boolean/],
  [{ splitOnSpaces: true }, /Unrecognized key: "splitOnSpaces"/],
  [{ rubySpans: [{ ...SPAN, start: -1 }] }, /^rubySpans\[0\]\.start: /],
  [{ rubySpans: [{ ...SPAN, end: 14 }] }, /^rubySpans\[0\]: .*length 13/],
  [{ rubySpans: [{ ...SPAN, reading: 'kyou' }] }, /^rubySpans\[0\]: .*not kana/],
  [{ rubySpans: [SPAN, SPAN] }, /^rubySpans\[1\]: .*overlaps/],
])('names the invalid field in case %#', async (fields, expectedMessage) => {
  await expect(splitInput({ ...INPUT, ...fields })).rejects.toThrow(expectedMessage);
});
