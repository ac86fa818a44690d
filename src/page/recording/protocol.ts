/** The contract between the Recording screen and its page. An index is a `Phrase.index`. */

export type PageCommand =
  | { type: 'setCurrent'; phraseIndex: number; nextPhraseIndex: number; isHighlighted: boolean }
  | { type: 'setFlags'; unrecordedIndexes: number[]; silentIndexes: number[] }
  /** Removes the flags of the phrases that the running capture has finished. Both ends included. */
  | { type: 'markRecorded'; firstIndex: number; lastIndex: number }
  | { type: 'setAppearance'; textSize: number; isDark: boolean }
  | { type: 'setLocked'; isLocked: boolean };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'phraseTap'; phraseIndex: number }
  | { type: 'videoTap' }
  | { type: 'key'; code: string; isRepeat: boolean };

/** The global function through which the page receives a PageCommand. */
export const COMMAND_FUNCTION_NAME = 'runPageCommand';

export const CURSOR_CLASS = 'has-cursor';
export const DARK_CLASS = 'is-dark';
export const LOCKED_CLASS = 'is-locked';
export const VIDEO_TILE_CLASS = 'video-tile';
export const MISSING_PICTURE_CLASS = 'missing-picture';
export const MISSING_PICTURE_TEMPLATE_ID = 'missing-picture-template';

/** A flag is both a class name and the id of the hidden element that describes it. */
export const UNRECORDED_FLAG = 'is-unrecorded';
export const SILENT_FLAG = 'is-silent';
