import { HIGHLIGHT_CLASS, PHRASE_CLASS } from '@/page/markupNames';

import { CURSOR_CLASS, SILENT_FLAG, UNRECORDED_FLAG, type ClipState } from './protocol';

const FLAGS_BY_CLIP_STATE = { recorded: null, silent: SILENT_FLAG, unrecorded: UNRECORDED_FLAG };

function getTextWithoutReadings(node: Node): string {
  if (node.nodeType === Node.TEXT_NODE) return node.textContent ?? '';
  if (node.nodeName === 'RT') return '';
  return Array.from(node.childNodes, getTextWithoutReadings).join('');
}

/** Makes each spoken phrase a button for screen readers, and returns the elements in order. */
export function preparePhraseElements(): Element[] {
  const elements = Array.from(document.querySelectorAll(`.${PHRASE_CLASS}`));
  for (const element of elements) {
    element.setAttribute('role', 'button');
    element.setAttribute('aria-label', getTextWithoutReadings(element));
  }
  return elements;
}

export function setClipState(element: Element | undefined, clipState: ClipState): void {
  const flag = FLAGS_BY_CLIP_STATE[clipState];
  if (element === undefined || element.getAttribute('aria-describedby') === flag) return;
  element.classList.toggle(UNRECORDED_FLAG, flag === UNRECORDED_FLAG);
  element.classList.toggle(SILENT_FLAG, flag === SILENT_FLAG);
  if (flag === null) element.removeAttribute('aria-describedby');
  else element.setAttribute('aria-describedby', flag);
}

export function markCurrent(element: Element | undefined, isHighlighted: boolean): void {
  element?.classList.add(isHighlighted ? HIGHLIGHT_CLASS : CURSOR_CLASS);
  element?.setAttribute('aria-current', 'true');
}

export function unmarkCurrent(element: Element | undefined): void {
  element?.classList.remove(HIGHLIGHT_CLASS, CURSOR_CLASS);
  element?.removeAttribute('aria-current');
}
