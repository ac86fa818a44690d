import { INVISIBLE_CHARACTERS } from './characters';
import { LINE_BREAK } from './lines';
import {
  applyReplacements,
  findDeletions,
  findReplacements,
  type ReplacementFinder,
} from './replacements';

const LONE_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
const INVISIBLE_RUN = new RegExp(`[${INVISIBLE_CHARACTERS}]+`, 'g');
/** Joiners shape emoji and some scripts, but have no effect after Latin or Japanese text. */
const REDUNDANT_JOINER =
  /(?<![^\s!-\u024f\u2010-\u2027\u3000-\u9fff\uff00-\uffef])[\u200c-\u200d]+/g;
const SPECIAL_SPACE = /[\xa0\u2000-\u200a\u202f\u205f]/g;
/** NFC is limited to these, because it also replaces the compatibility ideographs used in names. */
const DECOMPOSED_CHARACTER = /[ぁ-ヾ][\u3099-\u309a]|[A-Za-z\xc0-\u024f][\u0300-\u036f]+/g;
/** Text copied from a PDF has Kangxi radicals in place of kanji, and ligatures such as U+FB01. */
const PRESENTATION_FORM = /[\u2e80-\u2fd5\ufb00-\ufb06]/g;
/** The radicals that fonts share with common kanji, but that have no NFKC mapping. */
const KANJI_BY_RADICAL: Record<string, string> = {
  '\u2ea0': '民',
  '\u2ec4': '西',
  '\u2ed1': '長',
  '\u2ed8': '青',
  '\u2edd': '食',
  '\u2ee4': '鬼',
  '\u2ee8': '麦',
  '\u2ee9': '黄',
  '\u2eeb': '斉',
  '\u2eed': '歯',
  '\u2eef': '竜',
  '\u2ef2': '亀',
};

function getOrdinaryForm(presentationForm: string): string {
  return KANJI_BY_RADICAL[presentationForm] ?? presentationForm.normalize('NFKC');
}

/** Returns the normalization steps in order; each one reads the output of the one before. */
export function getNormalizationSteps(options: { isMultiline: boolean }): ReplacementFinder[] {
  return [
    (text) => findDeletions(text, LONE_SURROGATE),
    (text) => findDeletions(text, INVISIBLE_RUN),
    (text) => findReplacements(text, LINE_BREAK, () => (options.isMultiline ? '\n' : ' ')),
    (text) => findReplacements(text, SPECIAL_SPACE, () => ' '),
    (text) => findReplacements(text, PRESENTATION_FORM, getOrdinaryForm),
    (text) => findDeletions(text, REDUNDANT_JOINER),
    (text) => findReplacements(text, DECOMPOSED_CHARACTER, (sequence) => sequence.normalize('NFC')),
  ];
}

export function normalizeText(text: string, options: { isMultiline: boolean }): string {
  return getNormalizationSteps(options).reduce(
    (currentText, findStepReplacements) =>
      applyReplacements(currentText, findStepReplacements(currentText)),
    text,
  );
}
