import { syncPhrases } from '@/domain/phrases/syncPhrases';

import { createDocument, getBodyPhrases, replaceBody, setFields } from '../support/documents';

test('orders the phrases as title, blank line and body', () => {
  expect(createDocument('今日は晴れ。公園へ行った。').phrases).toMatchObject([
    { index: 0, isTitle: true, isSpoken: true, text: 'Title' },
    { index: 1, isBlank: true, isSpoken: false, text: '' },
    { index: 2, isSpoken: true, text: '今日は晴れ。' },
    { index: 3, isSpoken: true, text: '公園へ行った。' },
  ]);
});

test('makes one phrase of a heading with punctuation', () => {
  const { phrases } = createDocument('', { heading: 'あさ、おきる。' });

  expect(phrases.slice(1)).toMatchObject([
    { isHeading: true, isSpoken: true, text: 'あさ、おきる。' },
  ]);
});

test('treats a heading of spaces as missing', () => {
  expect(createDocument('', { heading: '　 ' }).phrases[1]).toMatchObject({ isBlank: true });
});

test('numbers paragraphs without counting blank lines', () => {
  const { phrases } = createDocument('\nあ。い。\n\n\nう。\n');

  expect(phrases.map((phrase) => phrase.paragraphIndex)).toEqual([1, 2, 3, 3, 4]);
});

test('does not split again when the text is unchanged', () => {
  const document = setFields(createDocument('あ。い。'), { author: 'Author' });

  expect(syncPhrases(document)).toBe(document);
});

test('keeps the id of an unchanged phrase', () => {
  const document = createDocument('あ。い。');

  const edited = replaceBody(document, 'ん。あ。い。');

  expect(getBodyPhrases(edited)[2]?.id).toBe(getBodyPhrases(document)[1]?.id);
});

test('gives a changed phrase a new id', () => {
  const document = createDocument('あ。');

  expect(replaceBody(document, 'い。').phrases[2]?.id).not.toBe(document.phrases[2]?.id);
});

test('gives the same ids each time the same edit is synced', () => {
  const edited = setFields(createDocument('あ。'), { bodyRaw: 'あ。い。' });

  expect(syncPhrases(edited).phrases).toEqual(syncPhrases(edited).phrases);
});
