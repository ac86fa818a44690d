import {
  findDeletions,
  type Replacement,
  type ReplacementFinder,
} from '@/domain/text/replacements';

/** The header is removed from its own first line, so text that the author put above it is kept. */
const HEADER =
  /^(?:(?:The )?Project Gutenberg[^]{0,3000}?)?\*{3} ?START OF TH(?:E|IS) PROJECT GUTENBERG[^*]*\*{3}\s*(?:Produced by(?:.+\n)+\n*)?/gm;
/** Stops at the last sentence of the licence, so that text added after it is kept. */
const FOOTER =
  /^(?:End of (?:the |this )?Project Gutenberg|\*{3} ?END OF TH(?:E|IS) PROJECT GUTENBERG)(?:[^]*?about\s+new\s+eBooks\.|[^]*)/gim;

/** A caption can span lines and contain one level of brackets. */
const ILLUSTRATION_SOURCE = String.raw`\[Illustrations?\b(?:[^[\]]|\[[^[\]]*\])*\]`;
const ILLUSTRATION_LINE = new RegExp(String.raw`^ *${ILLUSTRATION_SOURCE} *\n`, 'gm');
const ILLUSTRATION_PARAGRAPH = new RegExp(
  String.raw`(?<=^|\n\n) *${ILLUSTRATION_SOURCE} *\n+`,
  'g',
);
const ILLUSTRATION = new RegExp(` ?${ILLUSTRATION_SOURCE}`, 'g');

/** Excludes fill-in blanks such as `c_t` and `___`. */
const ITALIC_TEXT = /(?<![\w_])_(?![\s_])(?:[^_\n]|\n(?!\n))+(?<!\s)_(?!\w)/g;

function findItalicMarkers(text: string): Replacement[] {
  return findDeletions(text, ITALIC_TEXT).flatMap(({ start, end }) => [
    { start, end: start + 1, text: '' },
    { start: end - 1, end, text: '' },
  ]);
}

/** Removes the header, licence, picture placeholders and italic markers of a Project Gutenberg text. */
export const GUTENBERG_NOTE_STEPS: ReplacementFinder[] = [
  (text) => findDeletions(text, HEADER),
  (text) => findDeletions(text, FOOTER),
  (text) => findDeletions(text, ILLUSTRATION_PARAGRAPH),
  (text) => findDeletions(text, ILLUSTRATION_LINE),
  (text) => findDeletions(text, ILLUSTRATION),
  findItalicMarkers,
];
