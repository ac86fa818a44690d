/** Ids and class names shared by the generated markup, its stylesheet and the page scripts. */

/** The section that holds the title, the text and the media. */
export const STORY_ID = 'story';
export const HEADING_ID = 'heading';
/** On a paragraph that follows a blank line. */
export const STANZA_START_CLASS = 'stanza-start';

/** On the span of each spoken phrase. */
export const PHRASE_CLASS = 'phrase';
/** Set on the current phrase by the page scripts. */
export const HIGHLIGHT_CLASS = 'is-current';
/** Set on the current phrase by a reading system that plays Media Overlays. */
export const OVERLAY_ACTIVE_CLASS = '-epub-media-overlay-active';
/** Set on the root element by a reading system while it plays Media Overlays. */
export const OVERLAY_PLAYBACK_CLASS = '-epub-media-overlay-playing';

/** On the figure around a picture or video. */
export const MEDIA_CLASS = 'media';
/** On the element that fills that figure. */
export const MEDIA_CONTENT_CLASS = 'media-content';

export const PLAYER_IDS = {
  root: 'player',
  audio: 'narration',
  audioFallback: 'narration-fallback',
  controls: 'player-controls',
  playButton: 'play-button',
  slowButton: 'slow-button',
  oneByOneButton: 'one-by-one-button',
  videoFallback: 'video-fallback',
} as const;
/** On the play button while it offers Pause. */
export const PLAYING_CLASS = 'is-playing';
/** On the audio element: every clipBegin, then the last clipEnd, in seconds, space-separated. */
export const CLIP_BOUNDARIES_ATTRIBUTE = 'data-clip-boundaries';

/** `phraseIndex` is Phrase.index. */
export function getPhraseElementId(phraseIndex: number): string {
  return `phrase-${phraseIndex}`;
}
