import type { SampleBook } from './sampleBook';

const PHRASES_PER_LINE = 4;

const ENGLISH_ADJECTIVES = 'Sleepy Brave Tiny Hungry Clever Muddy Quiet Lucky Busy Shy'.split(' ');
const ENGLISH_ANIMALS = 'Otter Fox Owl Turtle Bear Mouse Duck Goat Crab Moth'.split(' ');
const JAPANESE_SETTINGS = 'もり うみ やま そら はる なつ あき ふゆ あさ よる'.split(' ');
const JAPANESE_TOPICS =
  'えんそく てがみ おまつり ひみつ バス うた ぼうし たまご がっこう おみせ'.split(' ');

/** Returns an unrecorded book with `phraseCount` spoken phrases, the title included. */
export function createCountingBook(phraseCount: number): SampleBook {
  const sentences = Array.from({ length: phraseCount - 1 }, (_, index) => {
    const separator = (index + 1) % PHRASES_PER_LINE === 0 ? '\n' : ' ';
    return `Sheep ${index + 1} jumps the gate.${separator}`;
  });
  const title = `Counting Sheep (${phraseCount} phrases)`;
  return { fields: { title, bodyRaw: sentences.join('').trim(), splitOnPeriod: true } };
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
