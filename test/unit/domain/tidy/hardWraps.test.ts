import { detectTidyIssues, tidyText } from '@/domain/tidy/tidyText';

import { addReading, createDocument, getReadings } from '../support/documents';

const ENGLISH_LINES = [
  'One cold morning the little hen put on her boots and walked down to',
  'the pond, where the ducks were waiting for her with a basket of warm',
  'bread. Nobody had seen the fox since the first day of the long rain.',
  'They ate it all.',
];
const JAPANESE_LINES = [
  '　ある朝のことです。小さなきつねが、川のそ',
  'ばで赤い実を見つけました。きつねはそれをく',
  'わえて、森へ帰りました。',
];
const STANZA_LINES = [
  'The wind came over the hill last night and rattled the farmyard gate',
  'And all of the hens in the henhouse woke and grumbled that it was late',
  'But the moon just smiled at them.',
];

function tidyLines(lines: string[]) {
  return tidyText(createDocument(lines.join('\n'))).document.book.bodyRaw.split('\n');
}

test('detects wrapped lines', () => {
  expect(detectTidyIssues(ENGLISH_LINES.join('\r\n'))).toEqual(['hardWraps']);
});

test('joins wrapped English lines with a space', () => {
  expect(tidyLines(ENGLISH_LINES)).toEqual([ENGLISH_LINES.join(' ')]);
});

test('joins a word wrapped at its hyphen without a space', () => {
  const lines = ['Every single bird in the village had come to sit under the old fir-', 'tree.'];

  expect(tidyLines([...ENGLISH_LINES, '', ...lines]).at(-1)).toBe(lines.join(''));
});

test('joins wrapped Japanese lines without a space', () => {
  expect(tidyLines(JAPANESE_LINES)).toEqual([JAPANESE_LINES.join('')]);
});

test('drops the trailing spaces that a PDF adds to Japanese lines', () => {
  expect(tidyLines(JAPANESE_LINES.map((line) => `${line} `))).toEqual([
    `${JAPANESE_LINES.join('')} `,
  ]);
});

test('keeps the half-width space between wrapped words of spaced-out kana', () => {
  const lines = [
    'ある あさ ちいさな きつねが かわの そばで ',
    'あかい みを みつけて それを くちに くわえ ',
    'もりへ かえりました。',
  ];

  expect(tidyLines(lines)).toEqual([lines.join('')]);
});

test('ends a paragraph at a short line', () => {
  expect(tidyLines([...ENGLISH_LINES, ...ENGLISH_LINES])).toHaveLength(2);
});

test.each([
  ['an indent', '　よるになりました。'],
  ['dialogue', '「おやすみ。」'],
])('starts a Japanese paragraph at %s after a full line', (_title, nextLine) => {
  const fullLine = '　お母さんは、とてもよろこんでくれました。';

  expect(tidyLines([...JAPANESE_LINES, fullLine, nextLine]).slice(1)).toEqual([fullLine, nextLine]);
});

test('keeps a stanza inside wrapped prose', () => {
  expect(tidyLines([...ENGLISH_LINES, '', ...STANZA_LINES]).slice(2)).toEqual(STANZA_LINES);
});

test('keeps ruby on its base text', () => {
  const document = addReading(createDocument(JAPANESE_LINES.join('\n')), '森', 'もり');

  expect(getReadings(tidyText(document).document)).toEqual(['森:もり']);
});

test.each([
  ['verse with long lines', STANZA_LINES],
  [
    'short lower-case verse',
    ['the rain is on the roof', 'the cat is on the mat', 'and i am in my bed'],
  ],
  [
    'one English sentence a line',
    [
      'My name is Ken and I live in a small town by the sea.',
      'Every morning I walk to school with my older sister.',
      'After school we play soccer in the park until five.',
    ],
  ],
  [
    'one Japanese sentence a line',
    [
      'きょうは、みんなで大きな公園へ行きました。',
      'おべんとうを食べてから、ボールで遊びました。',
      'とても楽しかったので、また行きたいです。',
    ],
  ],
  [
    'Japanese verse with even lines',
    [
      'はるのひのひかりのなかをこどもらがはしりゆく',
      'なつのひのうみのむこうにしろいくもわきあがる',
      'あきのひのやまのこみちにあかいみがおちている',
    ],
  ],
  [
    'a picture book broken at phrase ends',
    ['むかし　あるところに', 'おじいさんと　おばあさんが', 'すんでいました。'],
  ],
])('does not join %s', (_title, lines) => {
  expect(tidyLines(lines)).toEqual(lines);
});
