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
import { applyReplacements, getLengthChange, type Replacement } from '@/domain/text/replacements';

export const FULL_WIDTH_SPACE = '\u3000';

function shiftSpans(spans: RubySpan[], edit: Replacement): RubySpan[] {
  const shift = getLengthChange(edit);
  return spans
    .filter((span) => span.end <= edit.start || span.start >= edit.end)
    .map((span) =>
      span.end <= edit.start ? span : { ...span, start: span.start + shift, end: span.end + shift },
    );
}

/** Shifts the `boundaries` after `edit`, and drops those inside it. */
export function shiftBoundaries(boundaries: ManualBoundary[], edit: Replacement): ManualBoundary[] {
  const shift = getLengthChange(edit);
  return boundaries
    .filter(({ offset }) => offset <= edit.start || offset >= edit.end)
    .map(({ offset, kind }) => ({ offset: offset <= edit.start ? offset : offset + shift, kind }));
}

/** Shifts the ruby spans and manual boundaries after `edit`, and drops those that it touches. */
export function editField(
  document: BookDocument,
  field: TextFieldName,
  edit: Replacement,
): BookDocument {
  if (edit.start === edit.end && edit.text === '') return document;
  const book = { ...document.book, [field]: applyReplacements(document.book[field], [edit]) };
  const manualBoundaries =
    field === 'bodyRaw'
      ? shiftBoundaries(document.manualBoundaries, edit)
      : document.manualBoundaries;
  const spans = shiftSpans(getFieldSpans(document, field), edit);
  return replaceFieldSpans({ ...document, book, manualBoundaries }, field, spans);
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
