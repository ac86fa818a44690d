import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import type { LibraryStore } from './libraryStore';
import { recoverCaptures } from './recording/recoverCaptures';

export interface StartupState {
  /** Books can be opened only when `ready`, so that no edit precedes capture recovery. */
  status: 'loading' | 'ready' | 'failed';
  /** Phrases cut from captures that a previous process left behind. */
  recoveredPhraseCount: number;
  /** Books whose remaining capture could not be saved. The capture stays on disk. */
  failedBookCount: number;
  runStartup(): Promise<void>;
  dismissRecoveryResult(): void;
}

const EMPTY_RECOVERY_RESULT = { recoveredPhraseCount: 0, failedBookCount: 0 };

export function createStartupStore(
  services: Services,
  libraryStore: LibraryStore,
): StoreApi<StartupState> {
  return createStore<StartupState>()((set) => ({
    status: 'loading',
    ...EMPTY_RECOVERY_RESULT,
    async runStartup(): Promise<void> {
      set({ status: 'loading' });
      await libraryStore.getState().loadLibrary();
      if (libraryStore.getState().loadStatus === 'failed') {
        set({ status: 'failed' });
        return;
      }
      set({ status: 'ready', ...(await recoverCaptures({ libraryStore, services })) });
    },
    dismissRecoveryResult: () => set(EMPTY_RECOVERY_RESULT),
  }));
}
