import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import { createBookRepository } from '@/storage/bookRepository';

import { createBookActions } from './library/bookActions';
import type { LibraryState } from './library/libraryState';
import { createMediaActions } from './library/mediaActions';

export type LibraryStore = StoreApi<LibraryState>;

/** The only writer of book documents. */
export function createLibraryStore({
  fileSystem,
  keyValueStore,
  clock,
}: Pick<Services, 'fileSystem' | 'keyValueStore' | 'clock'>): LibraryStore {
  const repository = createBookRepository(fileSystem, keyValueStore);

  return createStore<LibraryState>((setState, getState) => {
    const bookActions = createBookActions(repository, clock, getState, setState);
    return {
      loadStatus: 'loading',
      entries: [],
      documents: {},
      captureBookIds: [],
      ...bookActions,
      ...createMediaActions(fileSystem, bookActions),
    };
  });
}
