import type { Book, BookDocument, MediaItem, RubySpan } from '@/domain/book';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { TEXT_FIELD_NAMES } from '@/domain/ruby/fieldSpans';
import { getPhraseElementId } from '@/page/markupNames';

import { createDraftDocument } from '../books/bookDocuments';

export interface TestBook extends Partial<Book> {
  /** Each occurrence of a key in the title, heading or body gets its value as ruby. */
  readings?: Record<string, string>;
  /** An item is a JPEG in the text unless its fields say otherwise. */
  media?: Partial<MediaItem>[];
}

export const PICTURE = { width: 640, height: 360 };
export const COVER = { isCover: true, width: 400, height: 600 };
export const VIDEO = { kind: 'video', mediaType: 'video/mp4', width: 320, height: 180 } as const;

export const ENGLISH_BOOK = {
  title: 'The Red Kite',
  author: 'Class 2',
  bodyRaw:
    'Pip has a kite. Up it jumps, high above the big green playground, and away.\n\n* * *\n"Come back!" The kite dips down.',
  splitOnPeriod: true,
} satisfies TestBook;

export const RUBY_BOOK = {
  title: '赤い凧',
  author: '二年一組',
  bodyRaw: '　今日は晴れ。妹と公園の広い原っぱへ走って行った私は、凧を上げた。\n\n「高いね。」',
  readings: {
    赤: 'あか',
    凧: 'たこ',
    今日: 'きょう',
    晴: 'は',
    妹: 'いもうと',
    公園: 'こうえん',
    広: 'ひろ',
    原: 'はら',
    走: 'はし',
    私: 'わたし',
    風: 'かぜ',
  },
} satisfies TestBook;

export const SPACED_KANA_BOOK = {
  title: 'あかい　たこ',
  bodyRaw: 'あかい　たこが　ぐんぐん　あがりました。\nくもまで　とどきそうです。',
  splitOnSpace: true,
} satisfies TestBook;

export const VERTICAL_BOOK = { ...RUBY_BOOK, direction: 'vertical' } satisfies TestBook;

const SPECIAL_TEXT = `a <b>"&amp;'</script> ]]> <!-- \u0000\u0008\u001b\u009f\uffff 😀 \ud83d z \udc00`;

export const SPECIAL_CHARACTER_BOOK = {
  title: SPECIAL_TEXT,
  author: SPECIAL_TEXT,
  heading: SPECIAL_TEXT,
  bodyRaw: SPECIAL_TEXT,
  readings: { z: SPECIAL_TEXT },
  media: [COVER, PICTURE, VIDEO].map((item) => ({ ...item, description: SPECIAL_TEXT })),
} satisfies TestBook;

function createRubySpans(book: Book, readings: Record<string, string>): RubySpan[] {
  const spans = TEXT_FIELD_NAMES.flatMap((field) =>
    Object.entries(readings).flatMap(([baseText, reading]) =>
      Array.from(book[field].matchAll(new RegExp(baseText, 'g')), ({ index: start }) => ({
        id: `${field}-${start}`,
        field,
        start,
        end: start + baseText.length,
        reading,
      })),
    ),
  );
  return spans.sort((left, right) => left.start - right.start);
}

function createMediaItem(fields: Partial<MediaItem>, index: number): MediaItem {
  return {
    id: `media-${index}`,
    kind: 'image',
    mediaType: 'image/jpeg',
    localPath: `media/${index}`,
    byteLength: 0,
    crc32: null,
    order: index,
    ...PICTURE,
    durationMs: null,
    videoCodec: null,
    isCover: false,
    lineIndex: null,
    description: '',
    ...fields,
  };
}

/** The document has no clips, and its media files do not exist. */
export function createTestDocument({
  readings = {},
  media = [],
  ...fields
}: TestBook): BookDocument {
  const mediaItems = media.map(createMediaItem);
  const coverMediaId = mediaItems.find((item) => item.isCover)?.id ?? null;
  const document = createDraftDocument({ ...fields, coverMediaId });
  const rubySpans = createRubySpans(document.book, readings);
  return syncPhrases({ ...document, mediaItems, rubySpans });
}

/** Returns the element id of each spoken phrase, in reading order. */
export function getExpectedPhraseIds(testBook: TestBook) {
  return getSpokenPhrases(createTestDocument(testBook)).map(({ index }) =>
    getPhraseElementId(index),
  );
}
