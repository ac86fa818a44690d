import type {
  BookDocument,
  ManualBoundary,
  RubySpan,
  TextFieldName,
  TextRange,
} from '@/domain/book';
import { FIELD_RULES } from '@/domain/bookFields';
import { getFieldSpans, replaceFieldSpans } from '@/domain/ruby/fieldSpans';
import { normalizeText } from '@/domain/text/normalization';
import { clampRange } from '@/domain/text/ranges';
import { applyReplacements, type Replacement } from '@/domain/text/replacements';

import { inferReplacement } from './inferReplacement';

export const FULL_WIDTH_SPACE = '\u3000';

function shiftSpans(spans: RubySpan[], edit: TextRange, shift: number): RubySpan[] {
  return spans
    .filter((span) => span.end <= edit.start || span.start >= edit.end)
    .map((span) =>
      span.end <= edit.start ? span : { ...span, start: span.start + shift, end: span.end + shift },
    );
}

function shiftBoundaries(
  boundaries: ManualBoundary[],
  edit: TextRange,
  shift: number,
): ManualBoundary[] {
  return boundaries
    .filter(({ offset }) => offset <= edit.start || offset >= edit.end)
    .map(({ offset, kind }) => ({ offset: offset <= edit.start ? offset : offset + shift, kind }));
}

/** Shifts the ruby spans and manual boundaries after `edit`, and drops those that it touches. */
function editField(document: BookDocument, field: TextFieldName, edit: Replacement): BookDocument {
  const shift = edit.text.length - (edit.end - edit.start);
  const book = { ...document.book, [field]: applyReplacements(document.book[field], [edit]) };
  const manualBoundaries =
    field === 'bodyRaw'
      ? shiftBoundaries(document.manualBoundaries, edit, shift)
      : document.manualBoundaries;
  const spans = shiftSpans(getFieldSpans(document, field), edit, shift);
  return replaceFieldSpans({ ...document, book, manualBoundaries }, field, spans);
}

/** Applies a keystroke. `nextText` is stored as typed, and the phrases are not split again. */
export function applyTextChange(
  document: BookDocument,
  field: TextFieldName,
  nextText: string,
  previousSelection: TextRange,
): BookDocument {
  const previousText = document.book[field];
  if (nextText === previousText) return document;
  return editField(document, field, inferReplacement(previousText, nextText, previousSelection));
}

/**
 * Replaces `selection` with the normalized `text`, and returns the caret after it.
 * Empty text, as from an empty clipboard, does not delete the selection.
 */
export function insertText(
  document: BookDocument,
  field: TextFieldName,
  selection: TextRange,
  text: string,
): { document: BookDocument; selection: TextRange } {
  const range = clampRange(selection, document.book[field].length);
  const normalizedText = normalizeText(text, FIELD_RULES[field]);
  if (normalizedText === '') return { document, selection: range };
  const caretOffset = range.start + normalizedText.length;
  return {
    document: editField(document, field, { ...range, text: normalizedText }),
    selection: { start: caretOffset, end: caretOffset },
  };
}
