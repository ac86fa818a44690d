import type { Book, BookDocument } from '@/domain/book';
import { createBookDocument } from '@/domain/createBookDocument';
import { createUuid } from '@/domain/createUuid';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { TEXT_FIELD_NAMES } from '@/domain/ruby/fieldSpans';

/** A description of a book, from which the preview creates it as an author would. */
export interface SampleBook {
  fields: Partial<Book> & Pick<Book, 'title'>;
  /** Maps a run of kanji to the ruby that it gets wherever it occurs. */
  readings?: Record<string, string>;
  coverSvg?: string;
  picture?: { svg: string; description: string };
  video?: { fileName: string; lineIndex: number; description: string };
  /** An ADTS file in media/ with the first `phraseCount` spoken phrases, by default all of them. */
  narration?: { fileName: string; phraseCount?: number };
  isBuilt?: boolean;
  /** Appended to the body after the build, which makes the book stale. */
  appendedLine?: string;
}

const KANJI_RUN_PATTERN = /\p{Script=Han}+/gu;

export function createSampleDocument(
  sample: SampleBook,
  id: string,
  creationDate: Date,
): BookDocument {
  const { fields, readings = {} } = sample;
  const createdAt = creationDate.toISOString();
  const document = createBookDocument({ id, title: fields.title, createdAt });
  const book = { ...document.book, ...fields };
  const rubySpans = TEXT_FIELD_NAMES.flatMap((field) =>
    [...book[field].matchAll(KANJI_RUN_PATTERN)].flatMap(({ 0: kanji, index: start }) => {
      const reading = readings[kanji];
      return reading ? { id: createUuid(), field, start, end: start + kanji.length, reading } : [];
    }),
  );
  return syncPhrases({ ...document, book, rubySpans });
}

export function replaceKanjiWithReadings(sample: SampleBook, text: string): string {
  return text.replace(KANJI_RUN_PATTERN, (kanji) => sample.readings?.[kanji] ?? kanji);
}
