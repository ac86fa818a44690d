import { getElement } from '@/page/getElement';
import { PLAYER_IDS } from '@/page/markupNames';

/** An engine without the video codec still plays the audio track, and raises no error. */
function isVideoUnplayable(video: HTMLVideoElement): boolean {
  const hasMetadata = video.readyState >= HTMLMediaElement.HAVE_METADATA;
  return Boolean(video.error) || (hasMetadata && video.videoWidth === 0);
}

/** Keeps `video` and `narration` from playing together, and reports a video that cannot be shown. */
export function setUpVideo(video: HTMLVideoElement, narration: HTMLAudioElement): void {
  function updateFallback(): void {
    getElement(PLAYER_IDS.videoFallback).hidden = !isVideoUnplayable(video);
  }

  video.addEventListener('play', () => narration.pause());
  narration.addEventListener('play', () => video.pause());
  // `resize` withdraws the message when videoWidth becomes known after the metadata.
  for (const eventType of ['loadedmetadata', 'resize', 'error']) {
    video.addEventListener(eventType, updateFallback);
  }
  updateFallback();
}
