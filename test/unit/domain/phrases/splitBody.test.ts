import fc from 'fast-check';

import { isBodyPhrase } from '@/domain/phrases/splitPhrases';

import { bodyArbitrary, PROPERTY_OPTIONS, splitOptionsArbitrary } from '../support/arbitraries';
import { addReading, createDocument, getPhraseTexts } from '../support/documents';

describe('default delimiters', () => {
  test.each([
    ['splits after a full stop', '今日は晴れ。公園へ行った。', ['今日は晴れ。', '公園へ行った。']],
    ['does not split at a period', 'I like cats. You like dogs.', ['I like cats. You like dogs.']],
    [
      'keeps a closing bracket with the preceding phrase',
      '「おはよう。」「うん。」',
      ['「おはよう。」', '「うん。」'],
    ],
    ['splits after a closing bracket', '「あっ」とさけんだ。', ['「あっ」', 'とさけんだ。']],
    [
      'splits after full-width exclamation and question marks',
      'おはよう！なにを　する？いこう！',
      ['おはよう！', 'なにを　する？', 'いこう！'],
    ],
    ['splits after half-width punctuation', 'ﾊｲ､ｿｳﾃﾞｽ｡ﾈ', ['ﾊｲ､', 'ｿｳﾃﾞｽ｡', 'ﾈ']],
    [
      'keeps a run of punctuation together',
      '「えっ!?」ほんとう……？',
      ['「えっ!?」', 'ほんとう……？'],
    ],
    [
      'does not split inside a full-width number',
      '３．１４と１，０００です。',
      ['３．１４と１，０００です。'],
    ],
    ['does not split an approximate number', '二、三日ふった。', ['二、三日ふった。']],
    [
      'splits a sentence that ends in a digit from one that starts with a digit',
      'こたえは３。４ばんへ。',
      ['こたえは３。', '４ばんへ。'],
    ],
    ['does not split after a full-width list number', '１．たつ。', ['１．たつ。']],
    [
      'needs no clip for a line without letters',
      'はじめ。\n＊＊＊\n「……。」\nおわり。',
      ['はじめ。', 'おわり。'],
    ],
    ['needs no clip for a rule typed with long vowel marks', 'はじめ。\nーーーー', ['はじめ。']],
    ['ignores CRLF and padding lines', '\r\nいち\r\n\r\nに\r\n　\r\n\r\n', ['いち', 'に']],
    ['keeps a dash with the preceding phrase', '（そうか。――）と', ['（そうか。――）', 'と']],
    [
      'keeps symbols before a closing bracket with their phrase',
      '（やった！♪）と',
      ['（やった！♪）', 'と'],
    ],
    ['keeps a minus sign with its number', 'きおんは、-5ど', ['きおんは、', '-5ど']],
    [
      'takes the first of two ” for an opening quote',
      'いった。”はい。”と',
      ['いった。', '”はい。”', 'と'],
    ],
    ['joins an emoji to the preceding phrase', '𠮟られた。😢', ['𠮟られた。😢']],
    [
      'joins a silence that opens a quotation to that quotation',
      'いった。「……、そうか」',
      ['いった。', '「……、そうか」'],
    ],
    [
      'tells opening from closing straight quotes without spaces',
      'いった。"はい。"と。',
      ['いった。', '"はい。"', 'と。'],
    ],
  ])('%s', (_title, bodyRaw, expectedPhrases) => {
    expect(getPhraseTexts(createDocument(bodyRaw))).toEqual(expectedPhrases);
  });
});

describe('also periods', () => {
  test.each([
    ['splits after a period', 'I like cats. You like dogs.', ['I like cats.', 'You like dogs.']],
    [
      'does not split after a title',
      'Mr. Fox met Dr. Owl. They ate.',
      ['Mr. Fox met Dr. Owl.', 'They ate.'],
    ],
    ['does not take an ordinal for a title', 'He came 1st. We won.', ['He came 1st.', 'We won.']],
    ['does not split a decimal number', 'It is 3.5 km. We walk.', ['It is 3.5 km.', 'We walk.']],
    [
      'splits after a time abbreviation only before a capital',
      'I get up at 6 a.m. every day. I nap at 2 p.m. Then I play.',
      ['I get up at 6 a.m. every day.', 'I nap at 2 p.m.', 'Then I play.'],
    ],
    [
      'does not split after a list number',
      '1. Stand up.\n2. Sit down.',
      ['1. Stand up.', '2. Sit down.'],
    ],
    ['splits after a single letter', 'This is A. This is B.', ['This is A.', 'This is B.']],
    [
      'splits lower-case sentences',
      'i like cats. you like dogs.',
      ['i like cats.', 'you like dogs.'],
    ],
    [
      'does not split at an ellipsis before lower case',
      'Well... maybe. Yes!',
      ['Well... maybe.', 'Yes!'],
    ],
    ['does not split at an ellipsis directly before a letter', 'I...I see.', ['I...I see.']],
    ['does not split before a possessive', "Tom Jr.'s dog ran.", ["Tom Jr.'s dog ran."]],
    ['keeps a slash with the preceding answer', 'Yes. / No.', ['Yes. /', 'No.']],
    ['splits at an ellipsis before a capital', 'Well . . . Maybe.', ['Well . . .', 'Maybe.']],
    [
      'keeps curly quotes with their text',
      '“Stop!” said Tom. “Why?”',
      ['“Stop!”', 'said Tom.', '“Why?”'],
    ],
    ['keeps straight quotes with their text', '"Go home." "No!"', ['"Go home."', '"No!"']],
    ['keeps a leading apostrophe with its word', 'Look. ’Tis spring.', ['Look.', '’Tis spring.']],
    ['does not split at an ASCII comma', 'Yes, I do.', ['Yes, I do.']],
    [
      'does not split at an abbreviation followed by a comma',
      'Tom Jr., Ann and I ran.',
      ['Tom Jr., Ann and I ran.'],
    ],
  ])('%s', (_title, bodyRaw, expectedPhrases) => {
    expect(getPhraseTexts(createDocument(bodyRaw, { splitOnPeriod: true }))).toEqual(
      expectedPhrases,
    );
  });
});

describe('also spaces', () => {
  test('splits English into words', () => {
    const document = createDocument('I like cats. You like dogs.', {
      splitOnPeriod: true,
      splitOnSpace: true,
    });

    expect(getPhraseTexts(document)).toEqual(['I', 'like', 'cats.', 'You', 'like', 'dogs.']);
  });

  test('does not make a phrase of an indent', () => {
    const document = createDocument('　ある　ひ、　うさぎが　きました。', { splitOnSpace: true });

    expect(getPhraseTexts(document)).toEqual(['ある', 'ひ、', 'うさぎが', 'きました。']);
  });

  test.each(['1.', '(1)', '1)', '（１）', '①'])(
    'does not split after list number %s',
    (listNumber) => {
      const document = createDocument(`${listNumber} Stand up`, { splitOnSpace: true });

      expect(getPhraseTexts(document)).toEqual([`${listNumber} Stand`, 'up']);
    },
  );

  test('keeps a leading decimal point with its number', () => {
    expect(getPhraseTexts(createDocument('Add .5', { splitOnSpace: true }))).toEqual(['Add', '.5']);
  });

  test('does not split inside a ruby span', () => {
    const document = createDocument('新美　南吉の　本', { splitOnSpace: true });

    expect(getPhraseTexts(addReading(document, '新美　南吉', 'にいみなんきち'))).toEqual([
      '新美　南吉の',
      '本',
    ]);
  });
});

describe('any body', () => {
  const documentArbitrary = fc
    .tuple(bodyArbitrary, splitOptionsArbitrary)
    .map(([bodyRaw, options]) => createDocument(bodyRaw, options));

  test('phrases cover all non-blank text once', () => {
    const property = fc.property(documentArbitrary, ({ book, phrases }) => {
      const lines: string[] = [];
      for (const { paragraphIndex, start, end } of phrases.filter(isBodyPhrase)) {
        lines[paragraphIndex] = (lines[paragraphIndex] ?? '') + book.bodyRaw.slice(start, end);
      }

      expect(lines.slice(3)).toEqual(book.bodyRaw.split('\n').filter((line) => line.trim() !== ''));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('only a whole line can be without a letter or digit', () => {
    const property = fc.property(documentArbitrary, ({ book, phrases }) => {
      const texts = phrases.filter(isBodyPhrase).map((phrase) => phrase.text);
      const letterlessTexts = texts.filter((text) => !/[\p{L}\p{N}]/u.test(text));

      expect(book.bodyRaw.split('\n')).toEqual(expect.arrayContaining(letterlessTexts));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
