import type { TextFieldName } from './book';
import { isBlankText } from './text/characters';
import { countGraphemes } from './text/graphemes';
import { hasLineBreak } from './text/lines';

export const MAX_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 100;

type BookFieldName = TextFieldName | 'author';
type FieldError = 'required' | 'tooLong' | 'multiline';

interface FieldRule {
  isRequired: boolean;
  isMultiline: boolean;
  /** In graphemes, without surrounding whitespace. */
  maxLength: number | null;
}

export const FIELD_RULES: Record<BookFieldName, FieldRule> = {
  title: { isRequired: true, isMultiline: false, maxLength: MAX_TITLE_LENGTH },
  author: { isRequired: false, isMultiline: false, maxLength: MAX_AUTHOR_LENGTH },
  heading: { isRequired: false, isMultiline: false, maxLength: null },
  bodyRaw: { isRequired: true, isMultiline: true, maxLength: null },
};

/** Returns the first rule of `field` that `value` breaks, or null when it is valid. */
export function getFieldError(field: BookFieldName, value: string): FieldError | null {
  const { isRequired, isMultiline, maxLength } = FIELD_RULES[field];
  if (isRequired && isBlankText(value)) return 'required';
  if (!isMultiline && hasLineBreak(value.trim())) return 'multiline';
  if (maxLength !== null && countGraphemes(value.trim()) > maxLength) return 'tooLong';
  return null;
}
