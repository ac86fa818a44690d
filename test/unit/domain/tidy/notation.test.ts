import { detectTidyIssues, tidyText } from '@/domain/tidy/tidyText';

import { addReading, createDocument, getReadings } from '../support/documents';

const RULE = '-'.repeat(55);
const LEGEND = `${RULE}\n【テキスト中に現れる記号について】\n\n《》：ルビ\n（例）森《もり》\n${RULE}\n`;
const COLOPHON = '\n底本：「童話集」\n入力：入力者\n';

function tidyBody(bodyRaw: string) {
  return tidyText(createDocument(bodyRaw)).document.book.bodyRaw;
}

describe('Aozora ruby', () => {
  test.each([
    ['covers the preceding kanji', 'ある子狐《こぎつね》が', ['子狐:こぎつね']],
    ['starts at a marker', '二｜匹《ひき》', ['匹:ひき']],
    ['covers mixed scripts after a marker', '｜赤い実《あかいみ》', ['赤い実:あかいみ']],
    ['stops at the previous reading', '或《ある》朝《あさ》', ['或:ある', '朝:あさ']],
    ['includes an iteration mark', 'あの山々《やまやま》', ['山々:やまやま']],
    ['includes a small counter kana', 'あと一ヵ月《いっかげつ》', ['一ヵ月:いっかげつ']],
    ['includes a supplementary kanji', 'を𠮟《しか》る', ['𠮟:しか']],
    ['covers a Latin word', 'これは cat《キャット》', ['cat:キャット']],
    ['reaches across a note', '森［＃「森」に傍点］《もり》', ['森:もり']],
    [
      'covers a missing character',
      '草を※［＃「てへん＋劣」、第3水準1-84-77］《むし》る',
      ['※:むし'],
    ],
    [
      'keeps a reading that could not be typed',
      '山《やま》の聖堂《サン・ピエトロ》',
      ['山:やま', '聖堂:サン・ピエトロ'],
    ],
  ])('%s', (_title, bodyRaw, expectedReadings) => {
    expect(getReadings(tidyText(createDocument(bodyRaw)).document)).toEqual(expectedReadings);
  });

  test('does not replace a reading that the author added', () => {
    const document = addReading(createDocument('山《やま》の私《わたくし》'), '私', 'わたし');

    expect(getReadings(tidyText(document).document)).toEqual(['山:やま', '私:わたし']);
  });

  test('is counted', () => {
    expect(tidyText(createDocument('山《やま》と川《かわ》')).addedRubyCount).toBe(2);
  });
});

describe('Aozora notation', () => {
  test.each([
    ['readings and markers', '二｜匹《ひき》の狐《きつね》', '二匹の狐'],
    ['notes', '［＃３字下げ］一［＃「一」は中見出し］', '一'],
    ['a note that quotes a note', 'あ［＃「※［＃「木＋解」、1-86-22］」に傍点］い', 'あい'],
    ['the line of a note', 'あ\n［＃改ページ］\nい', 'あ\nい'],
    ['the header with its legend', `森の話\n作者\n\n${LEGEND}\nむかし。`, 'むかし。'],
    [
      'the header and colophon of a file without a legend',
      `森の話\n作者\n\nむかし。${COLOPHON}`,
      'むかし。',
    ],
    [
      'the header of a file with CRLF',
      `森の話\n作者\n\n${LEGEND}むかし。`.replaceAll('\n', '\r\n'),
      'むかし。',
    ],
    [
      'only the colophon of an excerpt',
      `あさ。\nひる。\n\nよる。${COLOPHON}`,
      'あさ。\nひる。\n\nよる。',
    ],
  ])('removes %s', (_title, bodyRaw, expectedBody) => {
    expect(tidyBody(bodyRaw)).toBe(expectedBody);
  });

  test.each([
    ['a code point', '※［＃「口＋七」、U+20B9F、12-3］る', '𠮟る'],
    ['a named mark', 'えっ※［＃感嘆符疑問符、1-8-78］', 'えっ⁉'],
    ['a long repeat mark', 'とき／″＼', 'とき〴〵'],
  ])('resolves %s', (_title, bodyRaw, expectedBody) => {
    expect(tidyBody(bodyRaw)).toBe(expectedBody);
  });

  test('lists each ※ that stands for a missing character', () => {
    const document = createDocument('※草《くさ》を※［＃「てへん＋劣」、第3水準1-84-77］る');

    expect(tidyText(document).missingCharacters).toEqual([
      { offset: 3, description: '「てへん＋劣」', excerpt: '※草を※る' },
    ]);
  });
});

describe('Project Gutenberg notation', () => {
  test.each([
    ['picture placeholders', 'One.\n\n[Illustration]\n\n[Illustration]\n\nTwo.', 'One.\n\nTwo.'],
    ['a caption of two lines', 'One.\n[Illustration: A hen\nand a fox.]\nTwo.', 'One.\nTwo.'],
    ['a placeholder inside a line', 'One. [Illustration] Two.', 'One. Two.'],
    ['italic markers', 'It was _very big_!', 'It was very big!'],
    [
      'the header and the licence',
      'The Project Gutenberg eBook of Hen\n\n*** START OF THE PROJECT GUTENBERG EBOOK HEN ***\n\nOne.\n*** END OF THE PROJECT GUTENBERG EBOOK HEN ***\nLicence',
      'One.\n',
    ],
  ])('removes %s', (_title, bodyRaw, expectedBody) => {
    expect(tidyBody(bodyRaw)).toBe(expectedBody);
  });
});

test.each([
  ['a colophon without its closing credit', COLOPHON],
  [
    'a Project Gutenberg licence',
    '\n*** END OF THE PROJECT GUTENBERG EBOOK\nHear about new eBooks.',
  ],
])('keeps text that the author added after %s', (_title, footer) => {
  expect(tidyBody(`むかし。${footer}\nしつもん。`)).toMatch(/^むかし。\n+しつもん。$/);
});

describe('detection', () => {
  test.each([
    ['狐《きつね》', 'aozoraNotation'],
    ['一［＃「一」は中見出し］', 'aozoraNotation'],
    [`むかし。${COLOPHON}`, 'aozoraNotation'],
    ['[Illustration]', 'gutenbergNotation'],
  ])('reports %j as %s', (bodyRaw, expectedIssue) => {
    expect(detectTidyIssues(bodyRaw)).toEqual([expectedIssue]);
  });

  test.each([
    ['ordinary angle brackets', 'これは《ひみつ》の本《森の話》です。'],
    ['an ordinary reference mark', '※ゆっくり　よみましょう。'],
    ['a poem with short first lines', 'はる\nなつ\n\nあき\nふゆ'],
    ['fill-in blanks', 'I ___ a c_t and a d_g.'],
  ])('reports nothing for %s', (_title, bodyRaw) => {
    expect(detectTidyIssues(bodyRaw)).toEqual([]);
  });
});
