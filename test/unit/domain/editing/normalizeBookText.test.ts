import { getNormalizedRange, normalizeBookText } from '@/domain/editing/normalizeBookText';
import { splitPhraseAt } from '@/domain/phrases/phraseEditing';

import {
  addReading,
  createDocument,
  createRecordedDocument,
  getClipIndexes,
  getPhraseTexts,
  getReadings,
  selectText,
} from '../support/documents';

test.each([
  ['CRLF', 'がっこう へ。\r\nいく。'],
  ['a lone CR', 'がっこう へ。\rいく。'],
  ['a line separator', 'がっこう へ。\u2028いく。'],
  ['a BOM', '\ufeffがっこう へ。\nいく。'],
  ['decomposed kana', 'か\u3099っこう へ。\nいく。'],
  ['a no-break space', 'がっこう\u00a0へ。\nいく。'],
  ['zero-width characters', 'がっ\u200bこう へ。\n\u200b\nい\u200dく。'],
  ['control characters', 'がっ\u0000こう へ。\nいく。\u001b'],
  ['lone surrogates', '\udc00がっこう へ。\nいく。\ud83d'],
  ['padding lines', '\n　\nがっこう へ。\nいく。\n\n \n'],
])('text with %s gives the same phrases as clean text', (_title, bodyRaw) => {
  const document = normalizeBookText(createDocument(bodyRaw));

  expect(getPhraseTexts(document)).toEqual(['がっこう へ。', 'いく。']);
});

test.each([
  ['a compatibility ideograph in a name', '\ufa19田'],
  ['a variation selector', '葛\u{e0100}飾'],
  ['a joined emoji', '👩\u200d👧'],
  ['full-width letters and spaces', '　ＡＢＣ'],
])('leaves %s unchanged', (_title, bodyRaw) => {
  const document = createDocument(bodyRaw);

  expect(normalizeBookText(document)).toBe(document);
});

test('replaces the radicals and ligatures of text copied from a PDF', () => {
  expect(normalizeBookText(createDocument('\u2f2d \ufb01sh')).book.bodyRaw).toBe('山 fish');
});

test('replaces a radical that has no NFKC mapping', () => {
  expect(normalizeBookText(createDocument('校\u2ed1')).book.bodyRaw).toBe('校長');
});

test('puts the title, author and heading on one line each', () => {
  const document = createDocument('', { title: 'a\nb', author: 'c\r\nd', heading: 'e\nf' });

  expect(normalizeBookText(document).book).toMatchObject({
    title: 'a b',
    author: 'c d',
    heading: 'e f',
  });
});

test('keeps a ruby span whose base text is normalized', () => {
  const document = addReading(
    createDocument('\ufeffあ\r\n霞か\u3099関へ'),
    '霞か\u3099関',
    'かすみがせき',
  );

  expect(getReadings(normalizeBookText(document))).toEqual(['霞が関:かすみがせき']);
});

test('keeps a manual boundary', () => {
  const document = splitPhraseAt(createDocument('か\u3099けへいく'), 4);

  expect(getPhraseTexts(normalizeBookText(document))).toEqual(['がけへ', 'いく']);
});

test('keeps every clip', () => {
  const document = createRecordedDocument('\ufeffか\u3099け\u200b。\r\nA\u00a0cat');

  expect(getClipIndexes(normalizeBookText(document))).toEqual([0, 1]);
});

test('maps a selection to the normalized text', () => {
  const document = createDocument('\ufeffか\u3099\r\n山へ');

  const range = getNormalizedRange(document.book, 'bodyRaw', selectText(document, '山'));

  expect(normalizeBookText(document).book.bodyRaw.slice(range.start, range.end)).toBe('山');
});
