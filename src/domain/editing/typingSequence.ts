import type { BookDocument, ManualBoundary, TextFieldName, TextRange } from '@/domain/book';
import { getLengthChange } from '@/domain/text/replacements';

import { inferReplacement } from './inferReplacement';
import { editField, shiftBoundaries } from './textChange';

interface Keystroke {
  field: TextFieldName;
  /** The whole text of `field` after the keystroke. */
  text: string;
  previousSelection: TextRange;
}

/** Consecutive keystrokes that change one contiguous range of a field. */
export interface TypingSequence {
  field: TextFieldName;
  initialDocument: BookDocument;
  initialSelection: TextRange;
  /** The result of the last keystroke. */
  document: BookDocument;
  /** Offsets into the text of `document`. */
  changedRange: TextRange;
}

function createSequence(
  document: BookDocument,
  keystroke: Keystroke,
  edit: TextRange,
): TypingSequence {
  const { field, previousSelection: initialSelection } = keystroke;
  return { field, initialDocument: document, initialSelection, document, changedRange: edit };
}

function isContinuation(previous: TypingSequence, next: TypingSequence): boolean {
  return (
    previous.field === next.field &&
    previous.document.rubySpans === next.document.rubySpans &&
    previous.document.manualBoundaries === next.document.manualBoundaries &&
    previous.document.book[next.field] === next.document.book[next.field] &&
    previous.changedRange.start <= next.changedRange.end &&
    next.changedRange.start <= previous.changedRange.end
  );
}

/**
 * Boundaries follow the net change of the sequence: a single keystroke cannot tell whether text
 * typed at a boundary replaces the deleted end of one phrase or starts the next.
 */
function getBoundaries(sequence: TypingSequence, text: string): ManualBoundary[] {
  const { book, manualBoundaries } = sequence.initialDocument;
  if (sequence.field !== 'bodyRaw') return manualBoundaries;
  const netEdit = inferReplacement(book.bodyRaw, text, sequence.initialSelection);
  return shiftBoundaries(manualBoundaries, netEdit);
}

/**
 * Applies `keystroke` to `document`. The text is stored as typed, and no phrase is split again.
 * A sequence that returns to its initial text, as with the system's Undo, restores the ruby.
 */
export function continueTyping(
  previous: TypingSequence | null,
  document: BookDocument,
  keystroke: Keystroke,
): TypingSequence {
  const { field, text, previousSelection } = keystroke;
  const edit = inferReplacement(document.book[field], text, previousSelection);
  const next = createSequence(document, keystroke, edit);
  const sequence = previous && isContinuation(previous, next) ? previous : next;

  const { initialDocument, changedRange } = sequence;
  const edited = editField(document, field, edit);
  const { rubySpans } = text === initialDocument.book[field] ? initialDocument : edited;
  return {
    ...sequence,
    document: { ...edited, rubySpans, manualBoundaries: getBoundaries(sequence, text) },
    changedRange: {
      start: Math.min(changedRange.start, edit.start),
      end: Math.max(changedRange.end, edit.end) + getLengthChange(edit),
    },
  };
}
