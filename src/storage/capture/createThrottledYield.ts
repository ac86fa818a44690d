import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import type { Clock } from '@/services/system';

const MAX_WORK_DURATION_MS = 16;

/**
 * Returns a function to await between steps of long work. It yields only after 16 ms of work,
 * because a React Native timer takes a whole frame and a capture has hundreds of clips.
 */
export function createThrottledYield(
  clock: Clock,
  yieldControl: () => Promise<void> = yieldToEventLoop,
): () => Promise<void> {
  let workStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - workStartMs >= MAX_WORK_DURATION_MS) {
      await yieldControl();
      workStartMs = clock.getMonotonicMs();
    }
  };
}
