import { getElement } from '@/page/getElement';
import { PLAYER_IDS, PLAYING_CLASS } from '@/page/markupNames';

import type { NarrationPlayer } from './NarrationPlayer';
import type { TapAction } from './tapListener';

/** Returns the new state. */
function togglePressed(button: HTMLButtonElement): boolean {
  const isPressed = button.getAttribute('aria-pressed') !== 'true';
  button.setAttribute('aria-pressed', String(isPressed));
  return isPressed;
}

/** Replaces the plain audio control with the three buttons, and returns the action of each. */
export function setUpControls(
  audio: HTMLAudioElement,
  player: NarrationPlayer,
): Map<HTMLButtonElement, TapAction> {
  const controls = getElement(PLAYER_IDS.controls);
  const playButton = getElement<HTMLButtonElement>(PLAYER_IDS.playButton);
  const slowButton = getElement<HTMLButtonElement>(PLAYER_IDS.slowButton);
  const oneByOneButton = getElement<HTMLButtonElement>(PLAYER_IDS.oneByOneButton);

  function showAudioFallback(): void {
    player.stopPlayback();
    controls.hidden = true;
    getElement(PLAYER_IDS.audioFallback).hidden = false;
  }

  audio.controls = false;
  controls.hidden = false;
  for (const eventType of ['play', 'pause']) {
    audio.addEventListener(eventType, () => {
      playButton.classList.toggle(PLAYING_CLASS, !audio.paused);
    });
  }
  audio.addEventListener('error', showAudioFallback);
  // The error can occur before this script runs.
  if (audio.error) showAudioFallback();

  return new Map([
    [playButton, () => player.togglePlayback()],
    [slowButton, () => player.setSlow(togglePressed(slowButton))],
    [oneByOneButton, () => player.setOneByOne(togglePressed(oneByOneButton))],
  ]);
}
