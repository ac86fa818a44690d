import { STORY_ID } from '@/page/markupNames';

const GROUP_SIZE = 30;

/**
 * Wraps the story's blocks in groups with paint containment. Without it, Chromium visits every
 * paragraph before each repaint, and moving the highlight takes longer the longer the book is.
 */
export function groupParagraphs(): void {
  const story = document.getElementById(STORY_ID);
  const blocks = Array.from(story?.children ?? []);
  for (let start = 0; start < blocks.length; start += GROUP_SIZE) {
    const group = document.createElement('div');
    group.style.cssText = 'contain: paint; overflow-clip-margin: 1em';
    group.append(...blocks.slice(start, start + GROUP_SIZE));
    story?.append(group);
  }
}
