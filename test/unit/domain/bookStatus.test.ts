import type { BookDocument } from '@/domain/book';
import { getBookStatus, getContentHash } from '@/domain/bookStatus';
import { setCoverItem, setMediaDescription } from '@/domain/mediaItems';
import { splitPhraseAt } from '@/domain/phrases/phraseEditing';

import {
  addReading,
  createClip,
  createDocument,
  createImageFile,
  createRecordedDocument,
  getItemAt,
  replaceBody,
  setFields,
} from './support/documents';

const BODY = '山へ。川へ。';
const recorded = setCoverItem(createRecordedDocument(BODY), createImageFile('cover'));
const built: BookDocument = {
  ...recorded,
  build: {
    epubPath: 'build/book.epub',
    contentHash: getContentHash(recorded),
    byteLength: 2000,
    durationMs: 3000,
    audioRange: { offset: 1000, byteLength: 500 },
  },
};

test.each([
  ['without clips', createDocument(BODY)],
  ['with one unrecorded phrase', { ...recorded, clips: recorded.clips.slice(1) }],
  ['with a recorded title and no body', createRecordedDocument('')],
  ['with a recorded title and no spoken body phrase', createRecordedDocument('＊＊＊')],
  ['with new text that is not synced yet', setFields(recorded, { bodyRaw: `${BODY}海へ。` })],
])('a book %s is a draft', (_title, document) => {
  expect(getBookStatus(document)).toBe('draft');
});

test('a book with a clip for every spoken phrase is recorded', () => {
  expect(getBookStatus(recorded)).toBe('recorded');
});

test.each([
  ['a body edit', replaceBody(built, '海へ。川へ。')],
  ['a body edit that is not synced yet', setFields(built, { bodyRaw: '海へ。川へ。' })],
  ['a new author', setFields(built, { author: 'Author' })],
  ['a new direction', setFields(built, { direction: 'vertical' })],
  ['new ruby', addReading(built, '山', 'やま')],
  ['a manual split', splitPhraseAt(built, 1)],
  ['a new cover', setCoverItem(built, createImageFile('other'))],
  ['a picture description', setMediaDescription(built, 'cover', 'A hill')],
  [
    'a retake',
    {
      ...built,
      clips: [createClip(getItemAt(built.phrases, 0), 'retake'), ...built.clips.slice(1)],
    },
  ],
])('a built book is stale after %s', (_title, document) => {
  expect(getBookStatus(document)).toBe('stale');
});

test.each([
  ['a new updatedAt', setFields(built, { updatedAt: '2030-01-01T00:00:00.000Z' })],
  [
    'a computed crc32',
    { ...built, mediaItems: built.mediaItems.map((item) => ({ ...item, crc32: 1 })) },
  ],
  ['a change of detached clips', { ...built, detachedClips: replaceBody(built, '').detachedClips }],
  ['a change of clip order', { ...built, clips: [...built.clips].reverse() }],
  ['a change of property order', { ...built, book: Object.assign({ heading: '' }, built.book) }],
  ['a typo that was corrected', replaceBody(replaceBody(built, '山え。川へ。'), BODY)],
])('a built book is still built after %s', (_title, document) => {
  expect(getBookStatus(document)).toBe('built');
});
