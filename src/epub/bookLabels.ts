import type { Book, BookLanguage } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';

const ENGLISH_LABELS = {
  untitled: 'Untitled',
  contents: 'Contents',
  cover: 'Cover',
  story: 'Story',
  coverPicture: 'Cover picture',
  picture: 'Picture',
  video: 'Video',
  videoFallback: 'This app cannot show the video.',
  player: 'Read aloud',
  audioFallback: 'This app cannot play the sound.',
  play: 'Play',
  pause: 'Pause',
  slow: 'Slow',
  oneByOne: 'One by one',
  narrationSummary:
    'The text has recorded narration, and each phrase is highlighted as it is read.',
  rubySummary: 'Some words have ruby readings.',
  describedPicturesSummary: 'Every picture has a description.',
  undescribedPicturesSummary: 'At least one picture has no description.',
  videoSummary: 'The video has no caption track or transcript.',
};

export type BookLabels = typeof ENGLISH_LABELS;

// Labels that the child sees are in kana only.
const JAPANESE_LABELS: BookLabels = {
  untitled: 'だいめい なし',
  contents: 'もくじ',
  cover: 'ひょうし',
  story: 'おはなし',
  coverPicture: 'ひょうしの え',
  picture: 'さしえ',
  video: 'どうが',
  videoFallback: 'この アプリでは どうがを みられません。',
  player: 'よみあげ',
  audioFallback: 'この アプリでは おとが でません。',
  play: 'きく',
  pause: 'とめる',
  slow: 'ゆっくり',
  oneByOne: 'ひとつずつ',
  narrationSummary: '本文には録音した朗読があり、読んでいるフレーズがハイライトされます。',
  rubySummary: '一部の語にふりがながあります。',
  describedPicturesSummary: 'すべての画像に説明があります。',
  undescribedPicturesSummary: '説明のない画像があります。',
  videoSummary: '動画に字幕トラックや書き起こしはありません。',
};

const LABELS: Record<BookLanguage, BookLabels> = { en: ENGLISH_LABELS, ja: JAPANESE_LABELS };

/** Labels follow the book's language, not the device's. None contains a markup character. */
export function getBookLabels(book: Book): BookLabels {
  return LABELS[getBookLanguage(book)];
}
