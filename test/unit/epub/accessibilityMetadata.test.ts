import { getMetadata, renderPackage } from '../../support/epub/renderPackage';
import {
  COVER,
  ENGLISH_BOOK,
  PICTURE,
  RUBY_BOOK,
  type TestBook,
  VIDEO,
} from '../../support/epub/testBooks';

const DESCRIBED_PICTURE = { description: 'A kite' };

function getValues(book: TestBook, property: string) {
  return getMetadata(renderPackage(book).opf, `schema:${property}`);
}

test('claims only the common features for a text-only book', () => {
  expect(getValues(ENGLISH_BOOK, 'accessibilityFeature')).toEqual([
    'synchronizedAudioText',
    'tableOfContents',
    'readingOrder',
  ]);
});

test('claims rubyAnnotations for a book with ruby', () => {
  expect(getValues(RUBY_BOOK, 'accessibilityFeature')).toContain('rubyAnnotations');
});

test('claims alternativeText when every picture is described', () => {
  expect(getValues({ media: [DESCRIBED_PICTURE] }, 'accessibilityFeature')).toContain(
    'alternativeText',
  );
});

test.each([
  ['picture', PICTURE],
  ['cover', COVER],
])('does not claim alternativeText with an undescribed %s', (_, item) => {
  expect(getValues({ media: [DESCRIBED_PICTURE, item] }, 'accessibilityFeature')).not.toContain(
    'alternativeText',
  );
});

describe.each([
  { name: 'no media', media: [], modes: ['textual'], sufficient: 'textual', hazard: 'none' },
  {
    name: 'a described picture',
    media: [DESCRIBED_PICTURE],
    modes: ['textual', 'visual'],
    sufficient: 'textual',
    hazard: 'none',
  },
  {
    name: 'an undescribed GIF',
    media: [{ mediaType: 'image/gif' as const }],
    modes: ['textual', 'visual'],
    sufficient: 'textual,visual',
    hazard: 'unknown',
  },
  {
    name: 'a video',
    media: [VIDEO],
    modes: ['textual', 'visual', 'auditory'],
    sufficient: 'textual,visual,auditory',
    hazard: 'unknown',
  },
])('with $name', ({ media, modes, sufficient, hazard }) => {
  test(`the access modes are ${modes}`, () => {
    expect(getValues({ media }, 'accessMode')).toEqual(modes);
  });

  test(`${sufficient} is sufficient`, () => {
    expect(getValues({ media }, 'accessModeSufficient')).toEqual([sufficient]);
  });

  test(`the hazard is ${hazard}`, () => {
    expect(getValues({ media }, 'accessibilityHazard')).toEqual([hazard]);
  });
});

test("writes the summary in the book's language", () => {
  expect(getValues(RUBY_BOOK, 'accessibilitySummary')).toEqual([
    expect.stringContaining('ふりがな'),
  ]);
});

test('makes no conformance claim', () => {
  expect(getMetadata(renderPackage(ENGLISH_BOOK).opf, 'dcterms:conformsTo')).toEqual([]);
});
