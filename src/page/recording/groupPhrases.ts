import { PHRASE_CLASS, STANZA_START_CLASS } from '@/page/markupNames';

import { INNER_GROUP_CLASS, OUTER_GROUP_CLASS } from './protocol';

const INNER_GROUP_PHRASE_COUNT = 12;
const OUTER_GROUP_PHRASE_COUNT = 200;
/** A group starts a new line, so only a paragraph far longer than a screen is divided. */
const MAX_UNDIVIDED_PHRASE_COUNT = 200;
const PARAGRAPH_GROUP_PHRASE_COUNT = 50;

function countPhrases(node: Node): number {
  if (!(node instanceof Element)) return 0;
  return node.classList.contains(PHRASE_CLASS)
    ? 1
    : node.querySelectorAll(`.${PHRASE_CLASS}`).length;
}

/** A group starts at a phrase, so spaces and pictures stay with the text before them. */
function groupChildren(parent: Element, className: string, minPhraseCount: number): void {
  let group: Element | undefined;
  let groupPhraseCount = 0;
  for (const child of Array.from(parent.childNodes)) {
    const phraseCount = countPhrases(child);
    if (group === undefined || (phraseCount > 0 && groupPhraseCount >= minPhraseCount)) {
      group = parent.insertBefore(document.createElement('div'), child);
      group.className = className;
      groupPhraseCount = 0;
    }
    group.append(child);
    groupPhraseCount += phraseCount;
  }
}

/** Does what margin collapsing does in the book, since margins do not collapse between groups. */
function removeMarginsBeforeStanzas(story: Element): void {
  story.querySelectorAll(`.${STANZA_START_CLASS}`).forEach(({ previousElementSibling }) => {
    if (previousElementSibling instanceof HTMLElement) {
      previousElementSibling.style.marginBlockEnd = '0';
    }
  });
}

/**
 * Wraps the story in nested groups with paint containment, so that moving the highlight repaints a
 * few phrases. Without them, Chromium's repaint takes longer the longer the book is.
 */
export function groupPhrases(story: Element): void {
  removeMarginsBeforeStanzas(story);
  for (const block of Array.from(story.children)) {
    if (countPhrases(block) > MAX_UNDIVIDED_PHRASE_COUNT) {
      groupChildren(block, INNER_GROUP_CLASS, PARAGRAPH_GROUP_PHRASE_COUNT);
    }
  }
  groupChildren(story, INNER_GROUP_CLASS, INNER_GROUP_PHRASE_COUNT);
  groupChildren(story, OUTER_GROUP_CLASS, OUTER_GROUP_PHRASE_COUNT);
}
