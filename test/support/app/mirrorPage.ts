import type { DOMWindow } from 'jsdom';
import type { PressableProps, Role } from 'react-native';

import { HIGHLIGHT_CLASS } from '@/page/markupNames';

const ELEMENTS_WITH_ROLE = '[role], button, img';

/** Unlike text content, it leaves out what is not displayed, such as a toggle's other label. */
function getDisplayedText(window: DOMWindow, node: Node): string {
  if (!(node instanceof window.Element)) return node.textContent ?? '';
  const { display, visibility } = window.getComputedStyle(node);
  if (display === 'none' || visibility === 'hidden') return '';
  return Array.from(node.childNodes, (child) => getDisplayedText(window, child)).join('');
}

function mirrorElement(window: DOMWindow, element: HTMLElement): PressableProps {
  const label = element.getAttribute('aria-label') ?? element.getAttribute('alt');
  const description = window.document.getElementById(
    element.getAttribute('aria-describedby') ?? '',
  );

  return {
    role: (element.getAttribute('role') ?? element.localName) as Role,
    accessibilityLabel: (label ?? getDisplayedText(window, element)).trim(),
    accessibilityHint: description?.textContent,
    accessibilityState: { selected: element.matches('[aria-current=true], [aria-pressed=true]') },
    accessibilityValue: element.classList.contains(HIGHLIGHT_CLASS) ? { text: 'highlighted' } : {},
    disabled: element.matches(':disabled, [aria-disabled=true]'),
    onPress: () => element.click(),
  };
}

/** Returns the props of one React Native element for each page element that has a role. */
export function mirrorPage(window: DOMWindow) {
  return Array.from(window.document.querySelectorAll<HTMLElement>(ELEMENTS_WITH_ROLE))
    .filter((element) => !element.closest('[hidden], [aria-hidden=true]'))
    .map((element) => mirrorElement(window, element));
}
