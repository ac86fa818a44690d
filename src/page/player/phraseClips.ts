import { CLIP_BOUNDARIES_ATTRIBUTE, PHRASE_CLASS } from '@/page/markupNames';

export interface PhraseClip {
  element: Element;
  beginSeconds: number;
  endSeconds: number;
}

/** Pairs the phrase spans, in document order, with the boundaries listed on `audio`. */
export function readPhraseClips(audio: HTMLAudioElement): PhraseClip[] {
  const boundaries = (audio.getAttribute(CLIP_BOUNDARIES_ATTRIBUTE) ?? '').split(' ');
  return Array.from(document.querySelectorAll(`.${PHRASE_CLASS}`), (element, index) => ({
    element,
    beginSeconds: Number(boundaries[index]),
    endSeconds: Number(boundaries[index + 1]),
  }));
}
