import type { Clock } from '@/services/system';

export const browserClock: Clock = {
  getDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
