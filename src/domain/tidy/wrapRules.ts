import { hasKanaOrKanji } from '@/domain/text/characters';

/** What a hard wrap looks like in one writing system. Widths are in half-width columns. */
export interface WrapRules {
  /** Text that replaces a wrap after `line`. */
  getSeparator(line: string): string;
  /** Lines broken at a smaller width are taken to be broken on purpose. */
  minWrapWidth: number;
  isOwnScript(line: string): boolean;
  /** True when an author would be unlikely to break the line here. */
  isMidSentence(line: string, nextLine: string): boolean;
  /** True when the start of `nextLine` would not have fitted on `line`. */
  isLineFull(line: string, nextLine: string, wrapWidth: number): boolean;
  isParagraphStart(line: string, nextLine: string): boolean;
  /** True when `lines`, which have no blank line between them, are laid out on purpose. */
  isVerse(lines: string[]): boolean;
}

/** Lines set in a proportional font, or wrapped by hand, vary in length by this much. */
const LATIN_MIN_FILL_RATIO = 0.85;
/** Japanese line breaking moves up to two characters to keep punctuation off the line start. */
const JAPANESE_WIDTH_TOLERANCE = 4;
const MIN_STANZA_LINE_COUNT = 3;

const WIDE_CHARACTER = /[\u2e80-\ud7ff\uf900-\uff60…―]/g;
const SPACED_KANA = /[ぁ-ヾ] [ぁ-ヾ一-鿿]/;
const CAPITALIZED_LINE = /^[\s"'“‘(_]*\p{Lu}/u;
const LIST_ITEM = /^\s*(?:[0-9０-９]+[.．)）]|[・•●○]|[*-] |[A-Z][a-z]*: )/;

export function getLineWidth(line: string): number {
  return line.trimEnd().replace(WIDE_CHARACTER, '--').length;
}

function getIndentLength(line: string): number {
  return line.length - line.trimStart().length;
}

/** A trailing space separates words in spaced-out kana. A PDF also adds U+0020 to unspaced lines. */
function getJapaneseSeparator(line: string): string {
  if (line.endsWith('\u3000')) return '\u3000';
  return line.endsWith(' ') && SPACED_KANA.test(line) ? ' ' : '';
}

export const LATIN_WRAP_RULES: WrapRules = {
  getSeparator: (line) => (/\S[-—]\s*$/.test(line) ? '' : ' '),
  minWrapWidth: 45,
  isOwnScript: (line) => !hasKanaOrKanji(line),
  isMidSentence: (line, nextLine) => /[a-z]\s*$/i.test(line) && /^\s*[a-z]/.test(nextLine),
  isLineFull: (line, nextLine, wrapWidth) => {
    const nextWord = nextLine.trim().split(' ', 1).join('');
    return getLineWidth(`${line.trimEnd()} ${nextWord}`) >= wrapWidth * LATIN_MIN_FILL_RATIO;
  },
  isParagraphStart: (line, nextLine) =>
    getIndentLength(nextLine) > getIndentLength(line) || LIST_ITEM.test(nextLine),
  isVerse: (lines) => {
    if (!lines.every((line) => CAPITALIZED_LINE.test(line))) return false;
    const isFirstLineComplete = /(?<!\b(?:Mr|Mrs|Ms|Dr))[.!?;]["'”’]?\s*$/.test(lines[0] ?? '');
    return lines.length >= MIN_STANZA_LINE_COUNT || isFirstLineComplete;
  },
};

export const JAPANESE_WRAP_RULES: WrapRules = {
  getSeparator: getJapaneseSeparator,
  minWrapWidth: 36,
  isOwnScript: hasKanaOrKanji,
  isMidSentence: (line, nextLine) => /[ぁ-ヾ一-鿿々]\s*$/.test(line) && /^[^\s「『]/.test(nextLine),
  isLineFull: (line, _nextLine, wrapWidth) =>
    Math.abs(getLineWidth(line) - wrapWidth) <= JAPANESE_WIDTH_TOLERANCE,
  isParagraphStart: (line, nextLine) =>
    /^\s/.test(nextLine) ||
    LIST_ITEM.test(nextLine) ||
    (/[。！？」』]\s*$/.test(line) && /^[「『]/.test(nextLine)),
  isVerse: (lines) => !lines.some((line) => /[。．！？]/.test(line)),
};
