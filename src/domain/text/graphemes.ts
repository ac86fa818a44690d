const ZERO_WIDTH_JOINER = '\u200d';
const EXTENDING_CHARACTER = /[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}]/u;
const PICTOGRAPH = /\p{Extended_Pictographic}/u;
const FLAG = /^\p{Regional_Indicator}{2}$/u;

function isContinuation(grapheme: string, codePoint: string): boolean {
  return (
    codePoint === ZERO_WIDTH_JOINER ||
    EXTENDING_CHARACTER.test(codePoint) ||
    (grapheme.endsWith(ZERO_WIDTH_JOINER) && PICTOGRAPH.test(codePoint)) ||
    FLAG.test(grapheme + codePoint)
  );
}

/**
 * Splits `text` into user-perceived characters: combining marks, variation selectors, emoji
 * sequences and flags stay whole. Hermes has no `Intl.Segmenter`.
 */
export function splitGraphemes(text: string): string[] {
  const graphemes: string[] = [];
  let grapheme = '';
  for (const codePoint of text) {
    if (grapheme !== '' && !isContinuation(grapheme, codePoint)) {
      graphemes.push(grapheme);
      grapheme = '';
    }
    grapheme += codePoint;
  }
  if (grapheme !== '') graphemes.push(grapheme);
  return graphemes;
}

export function countGraphemes(text: string): number {
  return splitGraphemes(text).length;
}
