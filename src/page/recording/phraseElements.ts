import { HIGHLIGHT_CLASS, parsePhraseIndex, PHRASE_CLASS } from '@/page/markupNames';

import { CURSOR_CLASS, SILENT_FLAG, UNRECORDED_FLAG } from './protocol';

function getTextWithoutReadings(node: Node): string {
  if (node.nodeType === Node.TEXT_NODE) return node.textContent ?? '';
  if (node.nodeName === 'RT' || node.nodeName === 'RP') return '';
  return Array.from(node.childNodes, getTextWithoutReadings).join('');
}

/** Makes each phrase a button for screen readers, and returns the elements by phrase index. */
export function preparePhraseElements(): Map<number, Element> {
  const elementsByIndex = new Map<number, Element>();
  document.querySelectorAll(`.${PHRASE_CLASS}`).forEach((element) => {
    element.setAttribute('role', 'button');
    element.setAttribute('aria-label', getTextWithoutReadings(element));
    elementsByIndex.set(parsePhraseIndex(element.id), element);
  });
  return elementsByIndex;
}

export function addFlag(element: Element | undefined, flag: string): void {
  element?.classList.add(flag);
  element?.setAttribute('aria-describedby', flag);
}

export function removeFlags(element: Element | undefined): void {
  if (!element?.hasAttribute('aria-describedby')) return;
  element.classList.remove(UNRECORDED_FLAG, SILENT_FLAG);
  element.removeAttribute('aria-describedby');
}

export function markCurrent(element: Element | undefined, isHighlighted: boolean): void {
  element?.classList.add(isHighlighted ? HIGHLIGHT_CLASS : CURSOR_CLASS);
  element?.setAttribute('aria-current', 'true');
}

export function unmarkCurrent(element: Element | undefined): void {
  element?.classList.remove(HIGHLIGHT_CLASS, CURSOR_CLASS);
  element?.removeAttribute('aria-current');
}
