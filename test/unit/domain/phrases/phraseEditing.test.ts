import fc from 'fast-check';

import type { BookDocument } from '@/domain/book';
import { insertText } from '@/domain/editing/textChange';
import { findCommaSplitOffsets, splitAtCommas } from '@/domain/phrases/commaSplitting';
import {
  canJoinWithNext,
  getSplitOffsets,
  joinWithNext,
  splitPhraseAt,
} from '@/domain/phrases/phraseEditing';

import { bodyArbitrary, PROPERTY_OPTIONS, splitOptionsArbitrary } from '../support/arbitraries';
import {
  addReading,
  createCaret,
  createDocument,
  createRecordedDocument,
  getBodyPhrases,
  getClipIndexes,
  getItemAt,
  getPhraseTexts,
} from '../support/documents';

function getFirstPhrase(document: BookDocument) {
  return getItemAt(getBodyPhrases(document), 0);
}

function joinFirstPhrase(document: BookDocument) {
  return joinWithNext(document, getFirstPhrase(document));
}

/** Lists the text before each offset at which the first phrase can be split. */
function getSplitPrefixes(document: BookDocument) {
  const offsets = getSplitOffsets(document, getFirstPhrase(document));
  return offsets.map((offset) => document.book.bodyRaw.slice(0, offset));
}

describe('split offsets', () => {
  test.each([
    ['leave a letter on each side', '「やまへ。」', ['「や', '「やま']],
    ['lie between English words', 'I don\'t say "no"', ['I ', "I don't ", "I don't say "]],
    ['keep a small kana with its syllable', 'きょう', ['きょ']],
    ['keep ん with its syllable', 'さんが', ['さん']],
    ['keep a surrogate pair whole', '𠮟る', ['𠮟']],
  ])('%s', (_title, bodyRaw, expectedPrefixes) => {
    expect(getSplitPrefixes(createDocument(bodyRaw))).toEqual(expectedPrefixes);
  });

  test('exclude the inside of a ruby span', () => {
    expect(getSplitPrefixes(addReading(createDocument('茂平の'), '茂平', 'もへい'))).toEqual([
      '茂平',
    ]);
  });

  test('are empty for the title', () => {
    const document = createDocument('やまへいく');

    expect(getSplitOffsets(document, getItemAt(document.phrases, 0))).toEqual([]);
  });

  test('each add exactly one boundary', () => {
    const property = fc.property(
      bodyArbitrary,
      splitOptionsArbitrary,
      fc.nat(),
      (bodyRaw, options, choice) => {
        const document = createDocument(bodyRaw, options);
        const phrases = getBodyPhrases(document);
        const offsets = phrases.flatMap((phrase) => getSplitOffsets(document, phrase));
        fc.pre(offsets.length > 0);
        const offset = getItemAt(offsets, choice % offsets.length);

        const starts = getBodyPhrases(splitPhraseAt(document, offset)).map(({ start }) => start);

        expect(new Set(starts)).toEqual(new Set([offset, ...phrases.map(({ start }) => start)]));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('joining', () => {
  test('merges a phrase with the next', () => {
    expect(getPhraseTexts(joinFirstPhrase(createDocument('あ、い、う。')))).toEqual([
      'あ、い、',
      'う。',
    ]);
  });

  test('merges across a fragment without letters', () => {
    expect(getPhraseTexts(joinFirstPhrase(createDocument('あ。「……。」い。')))).toEqual([
      'あ。「……。」い。',
    ]);
  });

  test('is not possible across a line break', () => {
    const document = createDocument('あ。\nい。');

    expect(canJoinWithNext(document, getFirstPhrase(document))).toBe(false);
  });

  test('undoes a split without leaving a manual boundary', () => {
    expect(
      joinFirstPhrase(splitPhraseAt(createDocument('やまへいく'), 3)).manualBoundaries,
    ).toEqual([]);
  });

  test('returns the clip that a split detached', () => {
    const document = splitPhraseAt(createRecordedDocument('やまへいく'), 3);

    expect(getClipIndexes(joinFirstPhrase(document))).toEqual([0]);
  });
});

describe('a manual boundary', () => {
  const splitDocument = splitPhraseAt(createDocument('やまへいく'), 3);

  test('moves with text inserted before it', () => {
    const { document } = insertText(splitDocument, 'bodyRaw', createCaret(0), 'あの');

    expect(getPhraseTexts(document)).toEqual(['あのやまへ', 'いく']);
  });

  test('is dropped when the text around it is replaced', () => {
    const { document } = insertText(splitDocument, 'bodyRaw', { start: 2, end: 4 }, 'につ');

    expect(getPhraseTexts(document)).toEqual(['やまにつく']);
  });

  test('still joins after a space is typed at it', () => {
    const joined = joinFirstPhrase(createDocument('あ、い。'));

    const { document } = insertText(joined, 'bodyRaw', createCaret(2), '　');

    expect(getPhraseTexts(document)).toEqual(['あ、　い。']);
  });
});

describe('splitting at commas', () => {
  test('splits a long phrase into its clauses', () => {
    const document = createDocument('"When the sun came up," he said, the little hen went out.');

    expect(getPhraseTexts(splitAtCommas(document))).toEqual([
      '"When the sun came up,"',
      'he said, the little hen went out.',
    ]);
  });

  test.each([
    ['a short phrase', 'I like cats, you like dogs.'],
    ['a one-word opening', 'Yes, the little red hen went out to the field.'],
    ['a one-word ending', 'The little red hen went out to the field, too.'],
    ['a thousands separator', 'The little hen found 1,000 seeds in the big field.'],
  ])('leaves %s whole', (_title, bodyRaw) => {
    expect(findCommaSplitOffsets(createDocument(bodyRaw))).toEqual([]);
  });
});
