import { getAttributes, getBaseText, getTexts } from '../../support/epub/readEpub';
import { renderPackage } from '../../support/epub/renderPackage';
import {
  COVER,
  ENGLISH_BOOK,
  PICTURE,
  RUBY_BOOK,
  type TestBook,
  VIDEO,
} from '../../support/epub/testBooks';

function getBlockNames(book: TestBook) {
  const blocks = renderPackage(book).textPage.querySelectorAll('section > *');
  return Array.from(blocks, (block) => block.className || block.localName);
}

function getRubyPairs(book: TestBook) {
  const rubyElements = renderPackage(book).textPage.querySelectorAll('ruby');
  return Array.from(rubyElements, (ruby) => [getBaseText(ruby), ...getTexts(ruby, 'rt')]);
}

describe('text', () => {
  test('keeps indents and trailing spaces in the paragraph but outside the phrase', () => {
    const { textPage } = renderPackage({ bodyRaw: '　あさ。　ひる。' });

    expect(getTexts(textPage, 'section p')).toEqual(['　あさ。　ひる。']);
    expect(getTexts(textPage, 'p .phrase')).toEqual(['あさ。', 'ひる。']);
  });

  test('preserves a typed gap inside a phrase', () => {
    const { textPage } = renderPackage({ bodyRaw: 'I like (    ) a lot' });

    expect(getTexts(textPage, '.phrase .space-run')).toEqual(['    ']);
  });

  test('shows a line of symbols without making it a phrase', () => {
    const { textPage } = renderPackage({ bodyRaw: '＊＊＊\nあさ。' });

    expect(getTexts(textPage, 'section p')).toEqual(['＊＊＊', 'あさ。']);
    expect(getTexts(textPage, 'p .phrase')).toEqual(['あさ。']);
  });

  test('leaves one empty line for a missing heading', () => {
    expect(getBlockNames({ bodyRaw: 'あさ。' })).toEqual(['h1', 'empty-line', 'p']);
  });

  test('turns only an inner run of blank lines into a stanza gap', () => {
    const book = { heading: '一', bodyRaw: '\n\n\n\nあさ。\r\nひる。\n\n\nよる。\n\n' };

    expect(getBlockNames(book)).toEqual(['h1', 'h2', 'p', 'p', 'stanza-start']);
  });
});

describe('ruby', () => {
  test('puts each reading on its base text in the title, the heading and the body', () => {
    const book = {
      title: 'あの山',
      heading: '川',
      bodyRaw: '　はる。青空海。',
      readings: { 山: 'やま', 川: 'かわ', 青空: 'あおぞら', 海: 'うみ' },
    };

    expect(getRubyPairs(book)).toEqual(Object.entries(book.readings));
  });

  test('keeps a reading whose span includes the indent', () => {
    expect(getRubyPairs({ bodyRaw: '　山だ。', readings: { '　山': 'やま' } })).toEqual([
      ['山', 'やま'],
    ]);
  });
});

describe('media', () => {
  test('follows the title by default, without the cover', () => {
    expect(getBlockNames({ heading: '一', media: [COVER, PICTURE] })).toEqual([
      'h1',
      'media',
      'h2',
      'p',
    ]);
  });

  test('follows its own line when it has one', () => {
    const book = { heading: '一', bodyRaw: 'あさ。\nひる。', media: [{ lineIndex: 3 }] };

    expect(getBlockNames(book)).toEqual(['h1', 'h2', 'p', 'media', 'p']);
  });

  test('labels a picture with its description, or else neutrally', () => {
    const { textPage } = renderPackage({
      ...ENGLISH_BOOK,
      media: [{ description: 'A kite' }, PICTURE],
    });

    expect(getAttributes(textPage, 'img', 'alt')).toEqual(['A kite', 'Picture']);
  });

  test('gives a video controls, a label and fallback text, and no autoplay', () => {
    const { textPage } = renderPackage({ ...ENGLISH_BOOK, media: [VIDEO] });

    expect(getTexts(textPage, 'video[controls][aria-label="Video"]:not([autoplay])')).toEqual([
      'This app cannot show the video.',
    ]);
  });
});

describe('phrase language', () => {
  const bodyRaw = 'I like cats.\nねこが すき。\nTVを みる。\n123';

  test('marks only the English phrases of a Japanese book', () => {
    const { textPage } = renderPackage({ bodyRaw, language: 'ja' });

    expect(getAttributes(textPage, 'p .phrase', 'lang')).toEqual(['en', null, null, null]);
  });

  test('marks only the Japanese phrases of an English book', () => {
    const { textPage } = renderPackage({ bodyRaw, language: 'en' });

    expect(getAttributes(textPage, 'p .phrase', 'lang')).toEqual([null, 'ja', null, null]);
  });
});

describe('player', () => {
  test("labels the controls in the book's language", () => {
    expect(getTexts(renderPackage(RUBY_BOOK).textPage, 'button > span')).toEqual([
      'きく',
      'とめる',
      'ゆっくり',
      'ひとつずつ',
    ]);
  });

  test('has one script, which is inline', () => {
    expect(getAttributes(renderPackage(ENGLISH_BOOK).textPage, 'script', 'src')).toEqual([null]);
  });
});
