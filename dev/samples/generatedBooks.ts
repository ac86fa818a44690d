import type { SampleBook } from './sampleBook';

const PHRASES_PER_LINE = 4;

const ENGLISH_ADJECTIVES = 'Sleepy Brave Tiny Hungry Clever Muddy Quiet Lucky Busy Shy'.split(' ');
const ENGLISH_ANIMALS = 'Otter Fox Owl Turtle Bear Mouse Duck Goat Crab Moth'.split(' ');
const JAPANESE_SETTINGS = 'もり うみ やま そら はる なつ あき ふゆ あさ よる'.split(' ');
const JAPANESE_TOPICS =
  'えんそく てがみ おまつり ひみつ バス うた ぼうし たまご がっこう おみせ'.split(' ');

function createCountingSentences(phraseCount: number): string[] {
  return Array.from(
    { length: phraseCount - 1 },
    (_, index) => `Sheep ${index + 1} jumps the gate.`,
  );
}

function joinIntoLines(sentences: string[], separator: string): string {
  return sentences
    .map((sentence, index) => sentence + ((index + 1) % PHRASES_PER_LINE === 0 ? '\n' : separator))
    .join('')
    .trim();
}

/** Returns an unrecorded book with `phraseCount` spoken phrases, the title included. */
export function createCountingBook(phraseCount: number): SampleBook {
  const title = `Counting Sheep (${phraseCount} phrases)`;
  const bodyRaw = joinIntoLines(createCountingSentences(phraseCount), ' ');
  return { fields: { title, bodyRaw, splitOnPeriod: true } };
}

/** Returns a counting book whose body has no line break. */
export function createSingleParagraphBook(phraseCount: number): SampleBook {
  const title = `One Paragraph (${phraseCount} phrases)`;
  const bodyRaw = createCountingSentences(phraseCount).join(' ');
  return { fields: { title, bodyRaw, splitOnPeriod: true } };
}

/** Returns a Japanese counting book in vertical writing, with three ruby spans in each phrase. */
export function createVerticalRubyBook(phraseCount: number): SampleBook {
  const title = `ひつじかぞえ（${phraseCount}フレーズ）`;
  const sentences = new Array<string>(phraseCount - 1).fill('また羊が門を飛びこえます。');
  return {
    fields: { title, bodyRaw: joinIntoLines(sentences, ''), direction: 'vertical' },
    readings: { 羊: 'ひつじ', 門: 'もん', 飛: 'と' },
  };
}

/** Returns 200 short drafts with distinct titles, alternately English and Japanese. */
export function createShortDrafts(): SampleBook[] {
  return Array.from({ length: 100 }, (_, index) => {
    const firstIndex = index % 10;
    const secondIndex = (index + Math.floor(index / 10)) % 10;
    const englishTitle = `${ENGLISH_ADJECTIVES[firstIndex]} ${ENGLISH_ANIMALS[secondIndex]}`;
    const japaneseTitle = `${JAPANESE_SETTINGS[firstIndex]}の${JAPANESE_TOPICS[secondIndex]}`;
    return [
      { fields: { title: englishTitle, author: 'Class 3B', bodyRaw: 'Here is my story.' } },
      { fields: { title: japaneseTitle, bodyRaw: 'はじまり、はじまり。' } },
    ];
  }).flat();
}
