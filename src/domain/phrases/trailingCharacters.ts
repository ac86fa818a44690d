const TRAILING_CHARACTER = /[\s。、．，！？!?｡､.,;:；：‼⁇⁈⁉…‥・･ﾞﾟ\p{Pe}\p{Pf}\p{M}"'＂＇]/u;
/** Quotes whose shape does not say whether they open or close. ’ also starts words such as ’Tis. */
const AMBIGUOUS_QUOTE = /["＂'＇’]/g;

function findOpeningQuoteOffsets(lineText: string): Set<number> {
  const offsets = new Set<number>();
  let isInsideDoubleQuotes = false;
  for (const { 0: quote, index } of lineText.matchAll(AMBIGUOUS_QUOTE)) {
    const isDoubleQuote = quote === '"' || quote === '＂';
    const isAfterSpace = lineText.charAt(index - 1).trim() === '';
    const isBeforeSpace = lineText.charAt(index + 1).trim() === '';
    // Japanese has no space on either side of a quote, so only alternation can decide.
    const isOpening: boolean =
      !isBeforeSpace && (isAfterSpace || (isDoubleQuote && !isInsideDoubleQuotes));
    if (isOpening) offsets.add(index);
    if (isDoubleQuote) isInsideDoubleQuotes = isOpening;
  }
  return offsets;
}

/** Moves an offset past the punctuation, closing brackets and whitespace that cannot start a phrase. */
export type BoundaryResolver = (offset: number) => number;

export function createBoundaryResolver(lineText: string): BoundaryResolver {
  const openingQuoteOffsets = findOpeningQuoteOffsets(lineText);
  return (offset) => {
    let end = offset;
    while (TRAILING_CHARACTER.test(lineText.charAt(end)) && !openingQuoteOffsets.has(end)) end += 1;
    return end;
  };
}
