import { BUILD_STATES } from './buildStates';
import { LIBRARY_STATES } from './libraryStates';
import { RECORDING_STATES } from './recordingStates';

export const ALL_STATES = [...LIBRARY_STATES, ...RECORDING_STATES, ...BUILD_STATES];
