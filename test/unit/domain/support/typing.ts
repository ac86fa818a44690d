import type { BookDocument, TextFieldName, TextRange } from '@/domain/book';
import { continueTyping, type TypingSequence } from '@/domain/editing/typingSequence';

import { createCaret } from './documents';

/** Applies a single keystroke. */
export function typeText(
  document: BookDocument,
  field: TextFieldName,
  text: string,
  previousSelection: TextRange,
) {
  return continueTyping(null, document, { field, text, previousSelection }).document;
}

/** Applies consecutive keystrokes. Each of `texts` is the whole body after one of them. */
export function typeBodyTexts(document: BookDocument, texts: string[]) {
  let sequence: TypingSequence | null = null;
  let typed = document;
  for (const text of texts) {
    const keystroke = { field: 'bodyRaw' as const, text, previousSelection: createCaret(0) };
    sequence = continueTyping(sequence, typed, keystroke);
    typed = sequence.document;
  }
  return typed;
}
