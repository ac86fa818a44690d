import { hasLetterOrDigit } from '@/domain/text/characters';
import { findNonBlankLines, type Line } from '@/domain/text/lines';
import type { Replacement } from '@/domain/text/replacements';

import { getLineWidth, JAPANESE_WRAP_RULES, LATIN_WRAP_RULES, type WrapRules } from './wrapRules';

interface LineBreak {
  line: Line;
  nextLine: Line;
}

/** In wrapped text, at least this share of the mid-sentence breaks follows a full line. */
const MIN_FULL_LINE_SHARE = 0.75;
/** In wrapped text, at least this share of the long lines is full and ends in mid-sentence. */
const MIN_MID_SENTENCE_SHARE = 0.4;
const MIN_EVIDENCE_COUNT = 2;
/** No page or mail program wraps at more columns than this. */
const MAX_WRAP_WIDTH = 130;
/** A line this much wider than the wrap width was never wrapped. */
const MAX_WIDTH_RATIO = 1.3;

/** Groups the lines that have no blank line between them. */
function findBlocks(text: string): Line[][] {
  const blocks: Line[][] = [];
  for (const line of findNonBlankLines(text)) {
    const block = blocks.at(-1);
    if (block && block.at(-1)?.end === line.start - 1) block.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

function findProseBreaks(blocks: Line[][], rules: WrapRules): LineBreak[] {
  return blocks
    .filter((block) => !rules.isVerse(block.map((line) => line.text)))
    .flatMap((block) =>
      block.flatMap((line, index) => {
        const nextLine = block[index + 1];
        const isText = hasLetterOrDigit(line.text) && rules.isOwnScript(line.text);
        return nextLine && isText ? { line, nextLine } : [];
      }),
    );
}

function getMedianWidth(breaks: LineBreak[]): number {
  const widths = breaks.map(({ line }) => getLineWidth(line.text));
  return widths.sort((left, right) => left - right)[Math.floor(widths.length / 2)] ?? 0;
}

/** Text is wrapped when its mid-sentence breaks all fall at about one width. */
function selectWraps(breaks: LineBreak[], rules: WrapRules): LineBreak[] {
  const midSentenceBreaks = breaks.filter(({ line, nextLine }) =>
    rules.isMidSentence(line.text, nextLine.text),
  );
  const wrapWidth = getMedianWidth(midSentenceBreaks);
  if (wrapWidth < rules.minWrapWidth || wrapWidth > MAX_WRAP_WIDTH) return [];

  const isOverlong = ({ line }: LineBreak): boolean =>
    getLineWidth(line.text) > wrapWidth * MAX_WIDTH_RATIO;
  const isFull = (lineBreak: LineBreak): boolean =>
    !isOverlong(lineBreak) &&
    rules.isLineFull(lineBreak.line.text, lineBreak.nextLine.text, wrapWidth);
  const fullBreaks = breaks.filter(isFull);
  const requiredEvidenceCount = Math.max(
    MIN_EVIDENCE_COUNT,
    midSentenceBreaks.length * MIN_FULL_LINE_SHARE,
    (fullBreaks.length + breaks.filter(isOverlong).length) * MIN_MID_SENTENCE_SHARE,
  );
  if (midSentenceBreaks.filter(isFull).length < requiredEvidenceCount) return [];
  return fullBreaks.filter(
    ({ line, nextLine }) => !rules.isParagraphStart(line.text, nextLine.text),
  );
}

/** Returns a replacement for each line break that only wraps a paragraph. `text` is normalized. */
export function findHardWraps(text: string): Replacement[] {
  const blocks = findBlocks(text);
  return [LATIN_WRAP_RULES, JAPANESE_WRAP_RULES]
    .flatMap((rules) =>
      selectWraps(findProseBreaks(blocks, rules), rules).map(({ line, nextLine }) => ({
        start: line.start + line.text.trimEnd().length,
        end: nextLine.end - nextLine.text.trimStart().length,
        text: rules.getSeparator(line.text),
      })),
    )
    .sort((left, right) => left.start - right.start);
}
