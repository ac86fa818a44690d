import { BODY_STATES } from './bodyStates';
import { BUILD_STATES } from './buildStates';
import { LIBRARY_STATES } from './libraryStates';
import { MEDIA_STATES } from './mediaStates';
import { RECORDING_STATES } from './recordingStates';
import { TITLE_STATES } from './titleStates';

export const ALL_STATES = [
  ...LIBRARY_STATES,
  ...TITLE_STATES,
  ...BODY_STATES,
  ...MEDIA_STATES,
  ...RECORDING_STATES,
  ...BUILD_STATES,
];
