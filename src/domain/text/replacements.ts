import type { TextRange } from '@/domain/book';
import { findPartitionPoint } from '@/domain/findPartitionPoint';

/** Replaces a range with `text`. A list of replacements is disjoint and in ascending order. */
export interface Replacement extends TextRange {
  text: string;
}

export type ReplacementFinder = (text: string) => Replacement[];

/** Returns a replacement for each match of the global `pattern` that `getText` changes. */
export function findReplacements(
  text: string,
  pattern: RegExp,
  getText: (matchedText: string) => string,
): Replacement[] {
  const replacements: Replacement[] = [];
  for (const { 0: matchedText, index } of text.matchAll(pattern)) {
    const newText = getText(matchedText);
    if (newText !== matchedText) {
      replacements.push({ start: index, end: index + matchedText.length, text: newText });
    }
  }
  return replacements;
}

export function findDeletions(text: string, pattern: RegExp): Replacement[] {
  return findReplacements(text, pattern, () => '');
}

export function applyReplacements(text: string, replacements: Replacement[]): string {
  const parts: string[] = [];
  let offset = 0;
  for (const replacement of replacements) {
    parts.push(text.slice(offset, replacement.start), replacement.text);
    offset = replacement.end;
  }
  parts.push(text.slice(offset));
  return parts.join('');
}

export function getLengthChange({ start, end, text }: Replacement): number {
  return text.length - (end - start);
}

/** Maps offsets to the replaced text. An offset inside a replaced range moves to its end. */
export function createOffsetMapper(replacements: Replacement[]): (offset: number) => number {
  let totalShift = 0;
  const shifts = replacements.map((replacement) => {
    totalShift += getLengthChange(replacement);
    return { start: replacement.start, end: replacement.end, totalShift };
  });
  return (offset) => {
    const count = findPartitionPoint(
      shifts.length,
      (index) => (shifts[index]?.start ?? 0) < offset,
    );
    const shift = shifts[count - 1];
    return shift ? Math.max(offset, shift.end) + shift.totalShift : offset;
  };
}
