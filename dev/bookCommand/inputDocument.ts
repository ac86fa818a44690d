import type { BookDocument } from '@/domain/book';
import { getFieldError, MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@/domain/bookFields';
import { createBookDocument } from '@/domain/createBookDocument';
import { createUuid } from '@/domain/createUuid';
import { normalizeBookText } from '@/domain/editing/normalizeBookText';
import { setImageLineIndex } from '@/domain/imageLine';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { addRuby } from '@/domain/ruby/rubyEditing';
import { MAX_READING_LENGTH, type RubyRefusal } from '@/domain/ruby/rubyRules';
import { tidyText } from '@/domain/tidy/tidyText';

import type { BookInput } from './bookInput';

const FIELD_RULES = [
  ['title', `expected one line of 1 to ${MAX_TITLE_LENGTH} characters`],
  ['author', `expected one line of at most ${MAX_AUTHOR_LENGTH} characters`],
  ['heading', 'expected one line'],
  ['bodyRaw', 'expected text that is not blank'],
] as const;

const RUBY_MESSAGES: Record<RubyRefusal, string> = {
  noSelection: 'covers no text',
  lineBreak: 'contains a line break',
  overlap: 'overlaps an earlier span',
  emptyReading: 'has an empty reading',
  notKana: 'has a reading that is not kana',
  tooLong: `has a reading of more than ${MAX_READING_LENGTH} characters`,
};

function applyFields(document: BookDocument, input: BookInput): BookDocument {
  const { book } = document;
  return {
    ...document,
    book: {
      ...book,
      bodyRaw: input.bodyRaw,
      author: input.author ?? book.author,
      heading: input.heading ?? book.heading,
      direction: input.direction ?? book.direction,
      splitOnSpace: input.splitOnSpace ?? book.splitOnSpace,
      splitOnPeriod: input.splitOnPeriod ?? book.splitOnPeriod,
    },
  };
}

function applyRubySpan(
  document: BookDocument,
  { start, end, reading }: BookInput['rubySpans'][number],
  index: number,
): BookDocument {
  const subject = `rubySpans[${index}]: range ${start} to ${end}`;
  const { length } = document.book.bodyRaw;
  if (start >= end || end > length) {
    throw new Error(`${subject} is empty or outside bodyRaw of length ${length}`);
  }
  const edit = addRuby(document, { field: 'bodyRaw', start, end }, reading);
  if (!edit.isAccepted) throw new Error(`${subject} ${RUBY_MESSAGES[edit.reason]}`);
  return edit.document;
}

function validateFields({ book }: BookDocument): void {
  for (const [fieldName, rule] of FIELD_RULES) {
    if (getFieldError(fieldName, book[fieldName])) throw new Error(`${fieldName}: ${rule}`);
  }
}

/** Applies the editor's rules to the text of `input`, and splits it into phrases. */
export function createInputDocument(input: BookInput): BookDocument {
  const createdAt = new Date().toISOString();
  let document = createBookDocument({ id: createUuid(), title: input.title, createdAt });
  document = applyFields(document, input);
  // The offsets refer to the text as given, so the spans are added first and then move with it.
  document = normalizeBookText(input.rubySpans.reduce(applyRubySpan, document));
  if (input.shouldParseMarkup) document = tidyText(document).document;
  validateFields(document);
  document = setImageLineIndex(document, input.imageLineIndex ?? document.book.imageLineIndex);
  return syncPhrases(document);
}
