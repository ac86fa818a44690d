import { PLAYER_IDS } from '@/page/markupNames';

import { getElement } from './getElement';
import { addMediaErrorListener } from './mediaErrorListener';

function showVideoFallback(): void {
  getElement(PLAYER_IDS.videoFallback).hidden = false;
}

/** Keeps `video` and `narration` from playing together, and reports a video that cannot be shown. */
export function setUpVideo(video: HTMLVideoElement, narration: HTMLAudioElement): void {
  // An engine without the video codec still plays the audio track, and raises no error.
  function checkVideoTrack(): void {
    const hasMetadata = video.readyState >= HTMLMediaElement.HAVE_METADATA;
    if (hasMetadata && video.videoWidth === 0) showVideoFallback();
  }

  video.addEventListener('play', () => narration.pause());
  narration.addEventListener('play', () => video.pause());
  video.addEventListener('loadedmetadata', checkVideoTrack);
  checkVideoTrack();
  addMediaErrorListener(video, showVideoFallback);
}
