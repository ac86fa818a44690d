import { syncPhrases } from '@/domain/phrases/syncPhrases';

import {
  addReading,
  createRecordedDocument,
  getClipIndexes,
  replaceBody,
  setFields,
} from '../support/documents';

describe('after an edit', () => {
  test.each([
    ['only the changed phrase loses its clip', 'あ。い。う。', 'あ。ん。う。', [0, null, 2]],
    ['an indent keeps the clip', 'あ。い。', '　あ。い。', [0, 1]],
    ['a new line break between phrases keeps both clips', 'あ。い。', 'あ。\nい。', [0, 1]],
    [
      'a new occurrence of a phrase takes no clip',
      'ごんは、あ。',
      'ごんは、い。\nごんは、あ。',
      [null, null, 0, 1],
    ],
    [
      'a paragraph keeps its own opening when the one before is deleted',
      'ごんは、あ。\nごんは、い。',
      'ごんは、い。',
      [2, 3],
    ],
    [
      'moved paragraphs keep their clips',
      'ごんは、あ。\nごんは、い。',
      'ごんは、い。\nごんは、あ。',
      [2, 3, 0, 1],
    ],
    [
      'a refrain stays in order when its first and last lines change',
      'ら\nら\nら\nら',
      'り\nら\nら\nる',
      [null, 1, 2, null],
    ],
  ])('%s', (_title, bodyRaw, editedBody, expectedIndexes) => {
    expect(getClipIndexes(replaceBody(createRecordedDocument(bodyRaw), editedBody))).toEqual(
      expectedIndexes,
    );
  });

  test('new ruby keeps the clip', () => {
    expect(getClipIndexes(addReading(createRecordedDocument('山へ。'), '山', 'やま'))).toEqual([0]);
  });

  test('a changed title loses its clip although the body repeats the old title', () => {
    const document = createRecordedDocument('ごん', { title: 'ごん' });

    const { clips } = syncPhrases(setFields(document, { title: 'きつね' }));

    expect(clips.map((clip) => clip.id)).toEqual(['0']);
  });

  test('every clip follows its phrase when 500 paragraphs are reversed', () => {
    const lines = Array.from({ length: 500 }, (_, index) => `ごんは、${index}。`);
    const expectedIndexes = lines
      .map((_, index) => [index * 2, index * 2 + 1])
      .reverse()
      .flat();
    const document = createRecordedDocument(lines.join('\n'));

    expect(getClipIndexes(replaceBody(document, lines.reverse().join('\n')))).toEqual(
      expectedIndexes,
    );
  });
});

describe('a detached clip', () => {
  test('stays in the document', () => {
    const { detachedClips } = replaceBody(createRecordedDocument('あ。い。'), 'あ。ん。');

    expect(detachedClips).toMatchObject([{ clip: { id: '1' }, matchKey: 'い。' }]);
  });

  test('returns after the body was emptied and pasted again', () => {
    const emptied = replaceBody(createRecordedDocument('あ。あ。\nあ。あ。'), '');

    expect(getClipIndexes(replaceBody(emptied, 'あ。あ。\nあ。あ。'))).toEqual([0, 1, 2, 3]);
  });

  test('returns to the occurrence that has its neighbours', () => {
    const edited = replaceBody(
      createRecordedDocument('ごんは、あ。ごんは、い。'),
      'こんは、あ。こんは、い。',
    );

    expect(getClipIndexes(replaceBody(edited, 'こんは、あ。ごんは、い。'))).toEqual([
      null,
      1,
      2,
      3,
    ]);
  });

  test('returns although both neighbours have changed', () => {
    const edited = replaceBody(createRecordedDocument('あ。い。う。'), 'か。き。く。');

    expect(getClipIndexes(replaceBody(edited, 'か。い。く。'))).toEqual([null, 1, null]);
  });

  test('is not given to an existing unrecorded occurrence', () => {
    const recorded = createRecordedDocument('ごんは、あ。\nごんは、い。');
    const document = { ...recorded, clips: recorded.clips.filter((clip) => clip.id === '0') };

    expect(getClipIndexes(replaceBody(document, 'ごんは、い。'))).toEqual([null, null]);
  });
});
