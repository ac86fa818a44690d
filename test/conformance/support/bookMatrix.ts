import {
  COVER,
  ENGLISH_BOOK,
  PICTURE,
  RUBY_BOOK,
  SPACED_KANA_BOOK,
  type TestBook,
  VERTICAL_BOOK,
  VIDEO,
} from '../../support/epub/testBooks';

const PICTURES = [
  { ...PICTURE, description: 'A kite' },
  { mediaType: 'image/png', width: 300, height: 900, lineIndex: 3 },
  { mediaType: 'image/gif', lineIndex: 100 },
] as const;

/** Each kind of text appears with and without each of heading, cover, pictures and video. */
export const BOOK_MATRIX: Record<string, TestBook> = {
  'English, text only': ENGLISH_BOOK,
  'English with heading, cover, pictures and video': {
    ...ENGLISH_BOOK,
    heading: 'A windy day',
    media: [COVER, ...PICTURES, VIDEO],
  },
  'ruby with an English heading and a cover': {
    ...RUBY_BOOK,
    heading: 'A windy day',
    media: [COVER],
  },
  'ruby with pictures and video': { ...RUBY_BOOK, media: [...PICTURES, VIDEO] },
  'spaced-out kana with heading and video': {
    ...SPACED_KANA_BOOK,
    heading: 'かぜの　ひ',
    media: [VIDEO],
  },
  'spaced-out kana with cover and pictures': { ...SPACED_KANA_BOOK, media: [COVER, ...PICTURES] },
  'vertical with heading and pictures': {
    ...VERTICAL_BOOK,
    heading: '風の日',
    media: [...PICTURES],
  },
  'vertical with cover and video': { ...VERTICAL_BOOK, media: [COVER, VIDEO] },
};
