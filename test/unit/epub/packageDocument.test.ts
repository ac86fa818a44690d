import { getAttributes } from '../../support/epub/readEpub';
import { getMetadata, renderPackage } from '../../support/epub/renderPackage';
import {
  COVER,
  ENGLISH_BOOK,
  PICTURE,
  RUBY_BOOK,
  VERTICAL_BOOK,
  VIDEO,
} from '../../support/epub/testBooks';

test('puts a title page before the text, also without a cover picture', () => {
  const { opf } = renderPackage(ENGLISH_BOOK);

  expect(getAttributes(opf, 'itemref', 'idref')).toEqual(['cover-page', 'text-page']);
});

test('lists exactly the packaged files in the manifest', () => {
  const { opf, entries } = renderPackage({ ...ENGLISH_BOOK, media: [COVER, PICTURE, VIDEO] });

  const paths = [...entries.textEntries, ...entries.mediaEntries, ...entries.fontEntries].map(
    ({ path }) => path,
  );
  const manifestPaths = getAttributes(opf, 'item', 'href').map((href) => `EPUB/${href}`);
  expect([...paths, entries.audioPath].sort()).toEqual(
    [...manifestPaths, 'EPUB/package.opf', 'META-INF/container.xml'].sort(),
  );
});

test('names media entries in ASCII, whatever their local paths', () => {
  const { entries } = renderPackage({
    media: [{ localPath: 'media/写真', mediaType: 'image/png' }, VIDEO, COVER],
  });

  expect(entries.mediaEntries.map(({ path }) => path)).toEqual([
    'EPUB/media/cover-image.jpg',
    'EPUB/media/image-1.png',
    'EPUB/media/video-2.mp4',
  ]);
});

test('marks the cover picture in the manifest', () => {
  const { opf } = renderPackage({ media: [PICTURE, COVER] });

  expect(getAttributes(opf, '[properties="cover-image"]', 'href')).toEqual([
    'media/cover-image.jpg',
  ]);
});

test('links the scripted text page to its overlay', () => {
  const { opf } = renderPackage(ENGLISH_BOOK);

  expect(getAttributes(opf, '[properties~="scripted"]', 'media-overlay')).toEqual(['overlay']);
  expect(getAttributes(opf, '[id="overlay"]', 'href')).toEqual(['text.smil']);
});

test('gives the book and the overlay the duration of the narration', () => {
  const { opf } = renderPackage({ bodyRaw: '一。二。三。' });

  expect(getMetadata(opf, 'media:duration')).toEqual(['1.333s', '1.333s']);
});

test('declares the active class and the playback class', () => {
  const { opf } = renderPackage(ENGLISH_BOOK);

  expect(getMetadata(opf, 'media:active-class')).toEqual(['-epub-media-overlay-active']);
  expect(getMetadata(opf, 'media:playback-active-class')).toEqual(['-epub-media-overlay-playing']);
});

test('takes the identifier from the book id, so a rebuild keeps it', () => {
  const id = '3f0c1f0e-7a52-4c58-9d0b-6f1f6f3d2a11';

  expect(getMetadata(renderPackage({ id }).opf, 'dc:identifier')).toEqual([`urn:uuid:${id}`]);
});

test('writes the modification time without milliseconds', () => {
  const { opf } = renderPackage(ENGLISH_BOOK, new Date('2026-05-06T07:08:09.999Z'));

  expect(getMetadata(opf, 'dcterms:modified')).toEqual(['2026-05-06T07:08:09Z']);
});

test.each(['', ' \u3000', '\u0001'])('omits dc:creator for the author %j', (author) => {
  expect(getMetadata(renderPackage({ author }).opf, 'dc:creator')).toEqual([]);
});

test('replaces a title that has no legal character', () => {
  const { opf } = renderPackage({ ...ENGLISH_BOOK, title: '\u0001' });

  expect(getMetadata(opf, 'dc:title')).toEqual(['Untitled']);
});

test.each([
  ['en', ENGLISH_BOOK],
  ['ja', RUBY_BOOK],
])('declares the language %s in every document', (language, book) => {
  const { opf, nav, coverPage, textPage } = renderPackage(book);

  const pageLanguages = [nav, coverPage, textPage].map((page) => page.documentElement.lang);
  expect([...getMetadata(opf, 'dc:language'), ...pageLanguages]).toEqual(Array(4).fill(language));
});

test.each([
  ['an English book', ENGLISH_BOOK],
  ['a Japanese book with an English phrase', { bodyRaw: 'ねこが すき。I like cats.' }],
])('embeds Andika in %s', (_, book) => {
  expect(renderPackage(book).entries.fontEntries).toMatchObject([{ fileName: 'Andika.ttf' }]);
});

test('embeds no font in a book without English', () => {
  expect(renderPackage(RUBY_BOOK).entries.fontEntries).toEqual([]);
});

test('turns the pages of a vertical book from right to left', () => {
  const { opf } = renderPackage(VERTICAL_BOOK);

  expect(getAttributes(opf, 'spine', 'page-progression-direction')).toEqual(['rtl']);
});

test('sets vertical writing in its plain and prefixed forms', () => {
  const { stylesheet } = renderPackage(VERTICAL_BOOK);

  const rootRule = stylesheet.match(/^html \{[^}]*/m)?.[0];
  expect(rootRule?.match(/\S+(?=: vertical-rl)/g)).toEqual([
    '-epub-writing-mode',
    '-webkit-writing-mode',
    'writing-mode',
  ]);
});
