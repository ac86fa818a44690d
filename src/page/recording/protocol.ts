/** The contract between the Recording screen and its page. An index counts spoken phrases from 0. */

export type ClipState = 'recorded' | 'silent' | 'unrecorded';

export type PageCommand =
  | { type: 'setCurrent'; index: number; isHighlighted: boolean }
  | { type: 'setClipStates'; clipStates: ClipState[] }
  /** For the phrases that the running capture has finished. `endIndex` is excluded. */
  | { type: 'markRecorded'; startIndex: number; endIndex: number }
  | { type: 'setAppearance'; textSize: number; scheme: 'light' | 'dark' }
  | { type: 'setLocked'; isLocked: boolean };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'phraseTap'; index: number }
  | { type: 'videoTap' }
  | { type: 'key'; code: string; isRepeat: boolean };

/** The global function through which the page receives a PageCommand. */
export const COMMAND_FUNCTION_NAME = 'runPageCommand';

export const INNER_GROUP_CLASS = 'inner-group';
export const OUTER_GROUP_CLASS = 'outer-group';
export const CURSOR_CLASS = 'has-cursor';
export const LOCKED_CLASS = 'is-locked';
export const VIDEO_TILE_CLASS = 'video-tile';
export const MISSING_PICTURE_CLASS = 'missing-picture';
export const MISSING_PICTURE_TEMPLATE_ID = 'missing-picture-template';

/** A flag is both a class name and the id of the hidden element that describes it. */
export const UNRECORDED_FLAG = 'is-unrecorded';
export const SILENT_FLAG = 'is-silent';
