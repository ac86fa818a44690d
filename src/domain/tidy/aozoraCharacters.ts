import { findReplacements, type Replacement } from '@/domain/text/replacements';

import { NOTE_SOURCE } from './aozoraNotes';

export const MISSING_CHARACTER_MARK = '※';

/** Notation for characters outside Shift_JIS: a described ※, or a two-character repeat mark. */
const CHARACTER_NOTATION = new RegExp(`※${NOTE_SOURCE}|／″?＼`, 'g');
const CODE_POINT = /U\+((?:[2-9F]|[1-3][0-9A-F])[0-9A-F]{3})\b/;

/** Keyed by the description in the note, or by the notation itself. */
const NAMED_CHARACTERS = new Map([
  ['／＼', '〳〵'],
  ['／″＼', '〴〵'],
  ['二の字点', '〻'],
  ['歌記号', '〽'],
  ['感嘆符二つ', '‼'],
  ['疑問符二つ', '⁇'],
  ['疑問符感嘆符', '⁈'],
  ['感嘆符疑問符', '⁉'],
  ['始め二重括弧', '｟'],
  ['終わり二重括弧', '｠'],
]);

/** Returns `「てへん＋劣」` for `※［＃「てへん＋劣」、第3水準1-84-77］`. */
export function getCharacterDescription(notation: string): string {
  return notation.replace(/^※［＃|、[^「」]*$|］$/g, '');
}

function resolveCharacter(notation: string): string {
  const hexDigits = CODE_POINT.exec(notation)?.[1];
  if (hexDigits) return String.fromCodePoint(parseInt(hexDigits, 16));
  return NAMED_CHARACTERS.get(getCharacterDescription(notation)) ?? MISSING_CHARACTER_MARK;
}

/** Replaces each character notation with its character, or with ※ when that is unknown. */
export function findCharacterReplacements(text: string): Replacement[] {
  return findReplacements(text, CHARACTER_NOTATION, resolveCharacter);
}
