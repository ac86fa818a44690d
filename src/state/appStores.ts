import type { StoreApi } from 'zustand/vanilla';

import type { UndoState } from '@/domain/recording/machine/recordingState';
import type { Services } from '@/services/Services';
import { createPageFiles, type PageFiles } from '@/storage/pageFiles';

import { createBuildStore, type BuildStore } from './buildStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createModalQueueStore, type ModalQueueState } from './modalQueueStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStartupStore, type StartupState } from './startupStore';
import { createToastStore, type ToastState } from './toastStore';

/** The stores that live as long as the app. */
export interface AppStores {
  build: BuildStore;
  library: LibraryStore;
  modalQueue: StoreApi<ModalQueueState>;
  pageFiles: PageFiles;
  settings: StoreApi<SettingsState>;
  startup: StoreApi<StartupState>;
  toasts: StoreApi<ToastState>;
  /** Outlives the Recording screen, so that leaving it does not make a retake final. */
  undoStatesByBookId: Map<string, UndoState>;
}

export function createAppStores(services: Services): AppStores {
  const library = createLibraryStore(services);
  return {
    build: createBuildStore(services, library),
    library,
    modalQueue: createModalQueueStore(),
    pageFiles: createPageFiles(services.fileSystem, services.bundledFonts),
    settings: createSettingsStore(services.keyValueStore),
    startup: createStartupStore(services, library),
    toasts: createToastStore(),
    undoStatesByBookId: new Map(),
  };
}
