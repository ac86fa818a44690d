import {
  findDeletions,
  type Replacement,
  type ReplacementFinder,
} from '@/domain/text/replacements';

/** Pattern source of an editor's note, which may quote another note. */
export const NOTE_SOURCE = String.raw`［[＃※](?:[^［］\n]|［[^［］\n]*］)*］`;

/** Title, subtitle, author and translator: short unindented lines that are not sentences. */
const TITLE_LINES_SOURCE = String.raw`^\n*(?:[^\s。][^\n。]{0,80}\n){2,6}\s*\n`;
const LEGEND_SOURCE = String.raw`(?:-{20,}\n+)?(?:[【［《](?:テキスト中に現れる記号|表記)について|《》：)[^]{0,3000}?\n-{20,}\n*`;

const TITLE_LINES = new RegExp(TITLE_LINES_SOURCE, 'g');
const LEGEND = new RegExp(`^${LEGEND_SOURCE}`, 'gm');
/** Stops at the closing credit, or else at a blank line, so that text added after it is kept. */
const COLOPHON =
  /\n(?:(?:翻訳の)?底本(?:・初出)?[：:]|.{0,20}日青空文庫公開)(?:[^]{0,3000}?ボランティアの皆さんです。|.*(?:\n.+)*\n?)/g;
const NOTE_LINE = new RegExp(String.raw`^[ \u3000]*(?:${NOTE_SOURCE})+\n`, 'gm');
/** The first alternative consumes the notes that describe a ※, which are resolved later. */
const NOTE = new RegExp(`※${NOTE_SOURCE}|${NOTE_SOURCE}`, 'g');

/** Title lines have no marker of their own, so they are removed only from a recognized file. */
function findTitleLines(text: string): Replacement[] {
  const isAozoraFile = text.search(LEGEND) !== -1 || text.search(COLOPHON) !== -1;
  return isAozoraFile ? findDeletions(text, TITLE_LINES) : [];
}

/** Removes the header, the colophon and the editor's notes of an Aozora Bunko text. */
export const AOZORA_NOTE_STEPS: ReplacementFinder[] = [
  findTitleLines,
  (text) => findDeletions(text, LEGEND),
  (text) => findDeletions(text, COLOPHON),
  (text) => findDeletions(text, NOTE_LINE),
  (text) => findDeletions(text, NOTE).filter(({ start }) => text[start] !== '※'),
];
