import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampNumber } from '@/domain/clampNumber';

export const LEVEL_HISTORY_LENGTH = 14;
/** Ten levels a second, which is as often as Android's meter changes. */
const SAMPLES_PER_LEVEL = 2;
const METER_FLOOR_DB = -45;
const METER_CEILING_DB = -5;

/** Recent input levels from 0 to 1, oldest first. A store of its own, so only the meter renders. */
export type LevelStore = StoreApi<{ levels: readonly number[] }>;

export function createLevelStore(): LevelStore {
  const levels: readonly number[] = new Array<number>(LEVEL_HISTORY_LENGTH).fill(0);
  return createStore(() => ({ levels }));
}

/** Returns a listener that appends the peak of each SAMPLES_PER_LEVEL meter samples to `store`. */
export function createLevelListener(store: LevelStore): (levelDb: number) => void {
  const pendingLevelsDb: number[] = [];
  return (levelDb) => {
    pendingLevelsDb.push(levelDb);
    if (pendingLevelsDb.length < SAMPLES_PER_LEVEL) return;
    const peakDb = Math.max(...pendingLevelsDb.splice(0));
    const level = clampNumber(
      (peakDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB),
      0,
      1,
    );
    store.setState(({ levels }) => ({ levels: [...levels.slice(1), level] }));
  };
}

export function resetLevels(store: LevelStore): void {
  store.setState(store.getInitialState());
}
