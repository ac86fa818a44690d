import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/system';

/** In points. */
export const MIN_TEXT_SIZE = 12;
export const MAX_TEXT_SIZE = 40;
const DEFAULT_TEXT_SIZE = 20;

const TEXT_SIZE_KEY = 'settings.recordTextSize';

const storedTextSizeSchema = z.coerce
  .number()
  .min(MIN_TEXT_SIZE)
  .max(MAX_TEXT_SIZE)
  .catch(DEFAULT_TEXT_SIZE);

export interface SettingsState {
  recordTextSize: number;
  loadSettings(): Promise<void>;
  /** Applies the size at once. Rejects when it cannot be stored. */
  setRecordTextSize(recordTextSize: number): Promise<void>;
}

export function createSettingsStore(keyValueStore: KeyValueStore): StoreApi<SettingsState> {
  return createStore<SettingsState>()((set) => ({
    recordTextSize: DEFAULT_TEXT_SIZE,
    async loadSettings(): Promise<void> {
      const storedValue = await keyValueStore.getItem(TEXT_SIZE_KEY);
      set({ recordTextSize: storedTextSizeSchema.parse(storedValue) });
    },
    setRecordTextSize(recordTextSize): Promise<void> {
      set({ recordTextSize });
      return keyValueStore.setItem(TEXT_SIZE_KEY, String(recordTextSize));
    },
  }));
}
