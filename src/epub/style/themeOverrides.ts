/**
 * Reader themes reset `color` and `background-color` on every element with `!important`. A
 * background image and a text fill colour, under a selector that outranks theirs, remain.
 */

/** A selector suffix that matches every element and adds the specificity of an id. */
export const ID_SPECIFICITY = ':not(#no-element)';

/** Returns the declarations for a flat fill and its text colour. */
export function renderPersistentFill(fillColor: string, textColor: string): string {
  return `background-image: linear-gradient(${fillColor}, ${fillColor}) !important;
  -webkit-text-fill-color: ${textColor};`;
}
