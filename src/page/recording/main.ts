/** The Recording page: it draws what the screen commands, and posts taps and key presses. */
import { getElement } from '@/page/getElement';
import { PHRASE_CLASS, STORY_ID } from '@/page/markupNames';

import { createCommandRunner } from './createCommandRunner';
import { groupPhrases } from './groupPhrases';
import { preparePhraseElements } from './phraseElements';
import { COMMAND_FUNCTION_NAME, VIDEO_TILE_CLASS, type PageMessage } from './protocol';
import { replaceMissingPictures } from './replaceMissingPictures';

declare const ReactNativeWebView: { postMessage(data: string): void };

/** Keys whose default action would scroll the page, move the focus or click the video tile. */
const CODES_WITH_DEFAULT_ACTION = ['Space', 'Tab', 'Enter', 'NumpadEnter'];

const phraseElements = preparePhraseElements();

function postPageMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function handleClick({ target }: MouseEvent): void {
  if (!(target instanceof Element)) return;
  const phraseElement = target.closest(`.${PHRASE_CLASS}`);
  if (phraseElement) {
    postPageMessage({ type: 'phraseTap', index: phraseElements.indexOf(phraseElement) });
  } else if (target.closest(`.${VIDEO_TILE_CLASS}`)) {
    postPageMessage({ type: 'videoTap' });
  }
}

function handleKeyDown(event: KeyboardEvent): void {
  // Shift+Tab moves the focus out of the page, and the other modifiers belong to the system.
  if (event.shiftKey || event.ctrlKey || event.altKey || event.metaKey) return;
  if (CODES_WITH_DEFAULT_ACTION.includes(event.code)) event.preventDefault();
  postPageMessage({ type: 'key', code: event.code, isRepeat: event.repeat });
}

groupPhrases(getElement(STORY_ID));
replaceMissingPictures();
Object.assign(window, { [COMMAND_FUNCTION_NAME]: createCommandRunner(phraseElements) });
document.addEventListener('click', handleClick);
document.addEventListener('keydown', handleKeyDown);
postPageMessage({ type: 'ready' });
