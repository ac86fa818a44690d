import type { Clip } from '@/domain/book';
import type { ClipState } from '@/page/recording/protocol';

export function getClipState(clip: Clip | undefined): ClipState {
  if (clip === undefined) return 'unrecorded';
  return clip.speechPresence === 'silent' ? 'silent' : 'recorded';
}
