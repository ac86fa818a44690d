import type { TextRange } from '@/domain/book';

import { isBlankText } from './characters';

export interface Line extends TextRange {
  text: string;
}

/** Character class contents: every Unicode mandatory line break. */
const LINE_BREAK_CHARACTERS = String.raw`\n\v\f\r\x85\u2028\u2029`;
const LINE_CONTENT = new RegExp(`[^${LINE_BREAK_CHARACTERS}]+`, 'g');
export const LINE_BREAK = new RegExp(String.raw`\r\n|[${LINE_BREAK_CHARACTERS}]`, 'g');

/** Returns the lines that have a visible character, without their line breaks. */
export function findNonBlankLines(text: string): Line[] {
  const lines = Array.from(text.matchAll(LINE_CONTENT), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    text: match[0],
  }));
  return lines.filter((line) => !isBlankText(line.text));
}

export function hasLineBreak(text: string): boolean {
  return text.search(LINE_BREAK) !== -1;
}

/** True when `separator`, the text between two non-blank lines, contains a blank line. */
export function hasBlankLine(separator: string): boolean {
  return (separator.match(LINE_BREAK) ?? []).length > 1;
}
