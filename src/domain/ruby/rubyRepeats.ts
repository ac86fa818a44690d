import type { BookDocument, TextFieldName } from '@/domain/book';
import { splitGraphemes } from '@/domain/text/graphemes';
import { hasOverlap } from '@/domain/text/ranges';

import { getFieldSpans, TEXT_FIELD_NAMES } from './fieldSpans';
import { getBaseText, type RubyTarget, trimTarget } from './rubyRules';

/** Adjacent characters of one of these classes form a single word. */
const WORD_CHARACTER_CLASSES = [
  /[\p{Script=Han}\p{Nd}]/u,
  /[\p{Script=Latin}\p{Nd}]/u,
  /[\p{Script=Katakana}ー]/u,
];
/** Code units of a supplementary kanji with a variation selector. */
const NEIGHBOUR_LENGTH = 4;

function getCompoundNeighbour(edge = '', neighbour = ''): string {
  const isSameWord = WORD_CHARACTER_CLASSES.some(
    (characterClass) => characterClass.test(edge) && characterClass.test(neighbour),
  );
  return isSameWord ? neighbour : '';
}

/** Identifies the compound that `target` is part of: 村 alone and 村 in 村長 have different keys. */
function getCompoundKey(document: BookDocument, target: RubyTarget): string {
  const text = document.book[target.field];
  const base = splitGraphemes(getBaseText(document.book, target));
  const before = text.slice(Math.max(0, target.start - NEIGHBOUR_LENGTH), target.start);
  const after = text.slice(target.end, target.end + NEIGHBOUR_LENGTH);
  return [
    getCompoundNeighbour(base[0], splitGraphemes(before).at(-1)),
    getCompoundNeighbour(base.at(-1), splitGraphemes(after)[0]),
  ].join('\n');
}

function findOccurrences(text: string, field: TextFieldName, baseText: string): RubyTarget[] {
  const occurrences: RubyTarget[] = [];
  let start = text.indexOf(baseText);
  while (start !== -1) {
    const end = start + baseText.length;
    occurrences.push({ field, start, end });
    start = text.indexOf(baseText, end);
  }
  return occurrences;
}

/**
 * Returns the other occurrences of the base text that have no ruby, in all fields.
 * An occurrence in a different compound is excluded, because it is read differently there.
 */
export function findRubyRepeats(document: BookDocument, selection: RubyTarget): RubyTarget[] {
  const target = trimTarget(document.book, selection);
  const baseText = getBaseText(document.book, target);
  if (baseText === '') return [];
  const compoundKey = getCompoundKey(document, target);

  return TEXT_FIELD_NAMES.flatMap((field) => {
    const spans = getFieldSpans(document, field);
    return findOccurrences(document.book[field], field, baseText)
      .filter((occurrence) => field !== target.field || !hasOverlap([target], occurrence))
      .filter((occurrence) => !hasOverlap(spans, occurrence))
      .filter((occurrence) => getCompoundKey(document, occurrence) === compoundKey);
  });
}
