/** Character class contents: control characters other than whitespace, and zero-width characters. */
export const INVISIBLE_CHARACTERS = String.raw`\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufff9-\ufffc\ufffe\uffff`;

const VISIBLE_CHARACTER = new RegExp(String.raw`[^\s\u200c-\u200d${INVISIBLE_CHARACTERS}]`);
// Modifier letters are excluded: a line of ー is a separator and cannot be read aloud.
const LETTER_OR_DIGIT = /[\p{Lu}\p{Ll}\p{Lt}\p{Lo}\p{N}]/u;
const KANA_OR_KANJI = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

export function hasKanaOrKanji(text: string): boolean {
  return KANA_OR_KANJI.test(text);
}
