import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampNumber } from '@/domain/clampNumber';

export const LEVEL_HISTORY_LENGTH = 14;
/** Ten levels a second, which is as often as Android's meter changes. */
const SAMPLES_PER_LEVEL = 2;
/** At 50 ms a sample, this leaves at least 200 ms for a tap and the highlight that follows it. */
const SAMPLES_PER_DELAYED_LEVEL = 6;
const METER_FLOOR_DB = -45;
const METER_CEILING_DB = -5;

interface LevelState {
  /** Recent input levels from 0 to 1, oldest first. */
  levels: readonly number[];
  nextLevelSampleCount: number;
}

/** A store of its own, so that a new level renders only the meter. */
export type LevelStore = StoreApi<LevelState>;

export function createLevelStore(): LevelStore {
  const levels: readonly number[] = new Array<number>(LEVEL_HISTORY_LENGTH).fill(0);
  return createStore(() => ({ levels, nextLevelSampleCount: SAMPLES_PER_LEVEL }));
}

/** Returns a listener that appends the peak of each `nextLevelSampleCount` samples to `store`. */
export function createLevelListener(store: LevelStore): (levelDb: number) => void {
  const pendingLevelsDb: number[] = [];
  return (levelDb) => {
    pendingLevelsDb.push(levelDb);
    if (pendingLevelsDb.length < store.getState().nextLevelSampleCount) return;
    const peakDb = Math.max(...pendingLevelsDb.splice(0));
    const level = clampNumber(
      (peakDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB),
      0,
      1,
    );
    store.setState(({ levels }) => ({
      levels: [...levels.slice(1), level],
      nextLevelSampleCount: SAMPLES_PER_LEVEL,
    }));
  };
}

/** Called when a press begins, so that the release of a tap does not wait for the meter's render. */
export function delayNextLevel(store: LevelStore): void {
  store.setState({ nextLevelSampleCount: SAMPLES_PER_DELAYED_LEVEL });
}

export function resetLevels(store: LevelStore): void {
  store.setState(store.getInitialState());
}
