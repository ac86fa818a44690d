import { clampLineIndex, getLineContext } from '@/domain/imageLine';

import { createDocument } from './support/documents';

test.each([
  [0, 1],
  [NaN, 1],
  [3.7, 3],
  [4, 4],
  [5, 4],
])('clamps line %d to %d in a book with two body lines', (lineIndex, expectedIndex) => {
  expect(clampLineIndex(createDocument('One\n\nTwo\n').book, lineIndex)).toBe(expectedIndex);
});

test('allows no line after paragraph 100', () => {
  expect(clampLineIndex(createDocument('Line\n'.repeat(150)).book, 101)).toBe(100);
});

test('skips the missing heading when it shows the words after the title', () => {
  expect(getLineContext(createDocument('One').book, 1)).toEqual({
    position: 'afterTitle',
    precedingText: 'Title',
    followingText: 'One',
  });
});

test('shortens neighbouring English lines to whole words', () => {
  const { book } = createDocument('The hen went down to the pond.\nShe met a duck and a goose.');

  expect(getLineContext(book, 3)).toEqual({
    position: 'afterBodyLine',
    precedingText: '…down to the pond.',
    followingText: 'She met a duck…',
  });
});

test('shortens a neighbouring Japanese line to whole characters', () => {
  expect(getLineContext(createDocument('𠮟'.repeat(50)).book, 3).precedingText).toBe(
    `…${'𠮟'.repeat(10)}`,
  );
});
