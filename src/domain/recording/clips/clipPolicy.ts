import type { SpeechPresence } from '@/domain/book';

import { getDurationMs, type Segment } from './segment';

const MIN_OPEN_CLIP_DURATION_MS = 300;

type ClipPolicy = 'keep' | 'keepIfUnrecorded' | 'discard';

/** For a clip that Record closed, and for an open clip of the capture's first phrase (a retake). */
const INTENDED_CLIP_POLICIES: Record<SpeechPresence, ClipPolicy> = {
  speech: 'keep',
  unknown: 'keep',
  silent: 'keepIfUnrecorded',
};

/** For an open clip of a later phrase, which the author may have reached only to close the last. */
const LATER_OPEN_CLIP_POLICIES: Record<SpeechPresence, ClipPolicy> = {
  speech: 'keep',
  unknown: 'keepIfUnrecorded',
  silent: 'discard',
};

export function getClipPolicy(
  segment: Segment,
  speechPresence: SpeechPresence,
  isFirstPhrase: boolean,
): ClipPolicy {
  switch (segment.ending) {
    case 'again':
    case 'interruption':
      return 'discard';
    case 'record':
      return INTENDED_CLIP_POLICIES[speechPresence];
    case 'stop':
      if (getDurationMs(segment) < MIN_OPEN_CLIP_DURATION_MS) {
        return 'discard';
      }
      return (isFirstPhrase ? INTENDED_CLIP_POLICIES : LATER_OPEN_CLIP_POLICIES)[speechPresence];
  }
}
