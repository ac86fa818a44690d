import type { Book } from '@/domain/book';
import { hasLetterOrDigit } from '@/domain/text/characters';

import { createTrailingScanner } from './trailingCharacters';

export type SplitOptions = Pick<Book, 'splitOnSpace' | 'splitOnPeriod'>;

/** A delimiter with its trailing characters, and a few characters from each side. */
interface DelimiterRun {
  before: string;
  text: string;
  after: string;
}

/** Code units on each side of a run; enough for the longest abbreviation and a word boundary. */
const CONTEXT_LENGTH = 6;

const DEFAULT_DELIMITERS = '。、．，！？!?」』｡､｣‼⁇⁈⁉';
const DEFAULT_DELIMITER = new RegExp(`[${DEFAULT_DELIMITERS}]`);
/** `1.`, `一、`, `(1)`, `1)` or `①`. */
const LIST_NUMBER = /^\s*(?:[(（]?[0-9０-９一二三四五六七八九十]{1,3}[.．、､)）]|[①-⑳])[.．]?\s*/;
const DIGIT = /[0-9０-９]/;
const NUMBER_SEPARATOR = /^[.．，、､]$/;
const KANJI_DIGITS = '一二三四五六七八九';
const TITLE_ABBREVIATION = /\b(?:Mr|Mrs|Ms|Dr|Prof|St|Mt)$/i;
const INLINE_ABBREVIATION = /\b(?:[a-z]\.[a-z]|etc)$/i;
/** The end of a run that is inside a word when a letter follows: `3.5`, `I...I` or `Jr.'s`. */
const UNSPACED_PERIOD = /\.['’]?$/;
const ELLIPSIS = /\. ?\./;
const CAPITALIZED_WORD = /^["'“‘([]*\p{Lu}/u;

/** True for ３．１４, and for consecutive kanji digits such as 二、三日 ("two or three days"). */
function isInsideNumber({ before, text, after }: DelimiterRun): boolean {
  if (!NUMBER_SEPARATOR.test(text)) return false;
  const previous = before.slice(-1);
  const next = after.charAt(0);
  return (DIGIT.test(previous) && DIGIT.test(next)) || KANJI_DIGITS.includes(previous + next);
}

function hasSentencePeriod({ before, text, after }: DelimiterRun): boolean {
  if (text.includes(',')) return false;
  if (UNSPACED_PERIOD.test(text) && hasLetterOrDigit(after.charAt(0))) return false;
  if (ELLIPSIS.test(text)) return CAPITALIZED_WORD.test(after);
  if (text.trim() === '.' && TITLE_ABBREVIATION.test(before)) return false;
  return !INLINE_ABBREVIATION.test(before) || CAPITALIZED_WORD.test(after);
}

function isPhraseEnd(run: DelimiterRun, options: SplitOptions): boolean {
  if (options.splitOnSpace && /\s/.test(run.text)) return true;
  if (isInsideNumber(run)) return false;
  return DEFAULT_DELIMITER.test(run.text) || hasSentencePeriod(run);
}

/** Returns a function that lists the ascending offsets in a line at which delimiters end a phrase. */
export function createDelimiterScanner(options: SplitOptions): (lineText: string) => number[] {
  const periods = options.splitOnPeriod ? '.' : '';
  const spaces = options.splitOnSpace ? '\\s' : '';
  const delimiter = new RegExp(`[${DEFAULT_DELIMITERS}${periods}${spaces}]`, 'g');

  return (lineText) => {
    const { skipTrailing } = createTrailingScanner(lineText);
    const offsets: number[] = [];
    delimiter.lastIndex = LIST_NUMBER.exec(lineText)?.[0].length ?? 0;
    for (let match = delimiter.exec(lineText); match; match = delimiter.exec(lineText)) {
      const end = skipTrailing(match.index + 1);
      const run = {
        before: lineText.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
        text: lineText.slice(match.index, end),
        after: lineText.slice(end, end + CONTEXT_LENGTH),
      };
      if (end < lineText.length && isPhraseEnd(run, options)) offsets.push(end);
      delimiter.lastIndex = end;
    }
    return offsets;
  };
}
