/** The in-book player, for reading systems that run scripts but play no Media Overlays. */
import { getElement } from '@/page/getElement';
import { PHRASE_CLASS, PLAYER_IDS } from '@/page/markupNames';

import { NarrationPlayer } from './NarrationPlayer';
import { readPhraseClips } from './phraseClips';
import { setUpControls } from './playerControls';
import { isOverlayActive, hasOverlayPlayer, observeReadingSystem } from './readingSystem';
import { addTapListener, type TapAction } from './tapListener';
import { setUpVideo } from './video';
import { setUpWakeLock } from './wakeLock';

const audio = getElement<HTMLAudioElement>(PLAYER_IDS.audio);
const video = document.querySelector('video');
const player = new NarrationPlayer(audio, readPhraseClips(audio));
const buttonActions = setUpControls(audio, player);

function findTapAction(target: Element): TapAction | undefined {
  if (hasOverlayPlayer() || isOverlayActive() || audio.error) return undefined;
  const button = target.closest('button');
  if (button) return buttonActions.get(button);

  const phrase = target.closest(`.${PHRASE_CLASS}`);
  const isSelectingText = getSelection()?.type === 'Range';
  return phrase && !isSelectingText ? () => player.togglePhrase(phrase) : undefined;
}

function yieldToReadingSystem(): void {
  const isActive = isOverlayActive();
  getElement(PLAYER_IDS.root).hidden = hasOverlayPlayer();
  for (const button of buttonActions.keys()) button.disabled = isActive;
  if (isActive || hasOverlayPlayer()) player.stopPlayback();
  if (isActive) video?.pause();
}

addTapListener(findTapAction);
observeReadingSystem(yieldToReadingSystem);
setUpWakeLock(audio);
if (video) setUpVideo(video, audio);

// A hidden page gets no animation frames, so the highlight and One by one would stop working.
document.addEventListener('visibilitychange', () => {
  if (document.hidden) audio.pause();
});
