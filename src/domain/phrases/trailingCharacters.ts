/** Character class contents: punctuation that belongs to the text after it, as in `¿Qué?` or `#1`. */
const LEADING_PUNCTUATION = String.raw`\p{Ps}\p{Pi}¿¡#＃@＠*＊※§•_＿〜\-－`;
/** Treats both widths of a character alike, so conversion to full-width moves no boundary. */
const TRAILING_TOKEN = new RegExp(
  [
    // The period of ` .5` starts a number.
    String.raw`(?![${LEADING_PUNCTUATION}]|(?<=\s)[.．][0-9０-９])[\s\p{P}\p{M}ﾞﾟ─]`,
    // A dash typed with hyphens.
    '[-－]{2,3}',
    // Symbols up to a closing bracket, as in `（やった！♪）`.
    String.raw`[\p{S}\p{M}\u200d〜]{1,12}\p{Pe}`,
  ].join('|'),
  'uy',
);

/** Quotes whose shape does not say whether they open or close. ’ also starts words such as ’Tis. */
const AMBIGUOUS_QUOTE = /["＂'＇’]/g;
/** A Japanese keyboard types ” at both ends of a quotation. */
const CLOSING_QUOTE_PAIR = /”([^”]*)”/g;

function findOpeningQuoteOffsets(lineText: string): Set<number> {
  const text = lineText.includes('“') ? lineText : lineText.replace(CLOSING_QUOTE_PAIR, '"$1"');
  const offsets = new Set<number>();
  let isInsideDoubleQuotes = false;
  for (const { 0: quote, index } of text.matchAll(AMBIGUOUS_QUOTE)) {
    const isDoubleQuote = quote === '"' || quote === '＂';
    const isAfterSpace = text.charAt(index - 1).trim() === '';
    const isBeforeSpace = text.charAt(index + 1).trim() === '';
    // Japanese has no space on either side of a quote, so only alternation can decide.
    const isOpening: boolean =
      !isBeforeSpace && (isAfterSpace || (isDoubleQuote && !isInsideDoubleQuotes));
    if (isOpening) offsets.add(index);
    if (isDoubleQuote) isInsideDoubleQuotes = isOpening;
  }
  return offsets;
}

/** Finds the punctuation, closing brackets and whitespace of a line that cannot start a phrase. */
interface TrailingScanner {
  isTrailing(offset: number): boolean;
  /** Returns the first offset from `offset` on at which a phrase can start. */
  skipTrailing(offset: number): number;
}

export function createTrailingScanner(lineText: string): TrailingScanner {
  const openingQuoteOffsets = findOpeningQuoteOffsets(lineText);

  function isTrailing(offset: number): boolean {
    TRAILING_TOKEN.lastIndex = offset;
    return TRAILING_TOKEN.test(lineText) && !openingQuoteOffsets.has(offset);
  }

  function skipTrailing(offset: number): number {
    let end = offset;
    while (isTrailing(end)) end = TRAILING_TOKEN.lastIndex;
    return end;
  }

  return { isTrailing, skipTrailing };
}
