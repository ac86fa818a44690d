import type { BookDocument } from '@/domain/book';
import { setImageLineIndex } from '@/domain/imageLine';
import {
  addMediaItem,
  getInlineMediaItems,
  getMediaRefusal,
  hasUncommonCodec,
  type MediaFile,
  moveMediaItem,
  removeMediaItem,
  setCoverItem,
  setMediaLineIndex,
} from '@/domain/mediaItems';
import { getMediaItemsByParagraph } from '@/domain/mediaPlacement';

import {
  createDocument,
  createImageFile,
  createVideoFile,
  getAcceptedDocument,
  replaceBody,
} from './support/documents';

function createMediaDocument(files: MediaFile[]) {
  return files.reduce(
    (document, file) => getAcceptedDocument(addMediaItem(document, file)),
    createDocument('One\nTwo\nThree'),
  );
}

function getOrders(document: BookDocument) {
  return getInlineMediaItems(document).map((item) => `${item.order}:${item.id}`);
}

function getIdsByParagraph(document: BookDocument) {
  const entries = Array.from(getMediaItemsByParagraph(document));
  return Object.fromEntries(entries.map(([index, items]) => [index, items.map((item) => item.id)]));
}

const document = createMediaDocument(['a', 'b', 'c'].map(createImageFile));

describe('limits', () => {
  test('refuse a sixth item', () => {
    const full = createMediaDocument([
      ...['a', 'b', 'c', 'd'].map(createImageFile),
      createVideoFile('e'),
    ]);

    expect(addMediaItem(full, createImageFile('f'))).toEqual({
      isAccepted: false,
      reason: 'limitReached',
    });
  });

  test('refuse a second video', () => {
    expect(addMediaItem(createMediaDocument([createVideoFile('a')]), createVideoFile('b'))).toEqual(
      { isAccepted: false, reason: 'secondVideo' },
    );
  });

  test('do not count the cover', () => {
    const fourItems = createMediaDocument(['a', 'b', 'c', 'd'].map(createImageFile));

    expect(getMediaRefusal(setCoverItem(fourItems, createImageFile('cover')), 'image')).toBeNull();
  });
});

describe('order', () => {
  test('has no gap after a removal', () => {
    expect(getOrders(removeMediaItem(document, 'b'))).toEqual(['0:a', '1:c']);
  });

  test('changes when an item is moved', () => {
    expect(getOrders(moveMediaItem(document, 'a', 2))).toEqual(['0:b', '1:c', '2:a']);
  });

  test('clamps a move past the start', () => {
    expect(getOrders(moveMediaItem(document, 'c', -1))).toEqual(['0:c', '1:a', '2:b']);
  });
});

describe('the cover', () => {
  const withCover = setCoverItem(createDocument(''), createImageFile('old'));

  test('replaces the previous one', () => {
    expect(setCoverItem(withCover, createImageFile('new'))).toMatchObject({
      book: { coverMediaId: 'new' },
      mediaItems: [{ id: 'new', isCover: true }],
    });
  });

  test('can be removed', () => {
    expect(removeMediaItem(withCover, 'old')).toMatchObject({
      book: { coverMediaId: null },
      mediaItems: [],
    });
  });

  test('cannot be a video', () => {
    expect(() => setCoverItem(withCover, createVideoFile('new'))).toThrow(
      'cover kind must be image',
    );
  });

  test('is not shown in the text', () => {
    expect(getIdsByParagraph(withCover)).toEqual({});
  });
});

describe('placement', () => {
  test('defaults to the line after the title', () => {
    expect(getIdsByParagraph(document)).toEqual({ 1: ['a', 'b', 'c'] });
  });

  test('prefers the line of an item to the line of the book', () => {
    expect(getIdsByParagraph(setMediaLineIndex(setImageLineIndex(document, 3), 'b', 5))).toEqual({
      3: ['a', 'c'],
      5: ['b'],
    });
  });

  test('moves to the last line of a shortened body', () => {
    expect(getIdsByParagraph(replaceBody(setImageLineIndex(document, 5), 'One'))).toEqual({
      3: ['a', 'b', 'c'],
    });
  });
});

test.each([
  ['an HEVC video', true, createVideoFile('a', 'hvc1')],
  ['an H.264 video', false, createVideoFile('a', 'avc1')],
  ['a picture', false, createImageFile('a')],
])('hasUncommonCodec for %s is %s', (_title, isUncommon, file) => {
  expect(createMediaDocument([file]).mediaItems.map(hasUncommonCodec)).toEqual([isUncommon]);
});
