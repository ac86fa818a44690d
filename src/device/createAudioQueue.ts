import { createKeyedQueue } from '@/state/library/keyedQueue';

export type AudioQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Serializes recorder and player calls, which all reconfigure the one iOS audio session. */
export function createAudioQueue(): AudioQueue {
  const enqueueTask = createKeyedQueue();
  return (task) => enqueueTask('audioSession', task);
}
