import { createStore, type StoreApi } from 'zustand/vanilla';

/** iOS drops a modal that is presented before the previous one is dismissed, so modals queue. */
export interface ModalQueueState {
  /** The first entry is on screen. */
  modalIds: string[];
  enqueueModal(modalId: string): void;
  dequeueModal(modalId: string): void;
}

export function createModalQueueStore(): StoreApi<ModalQueueState> {
  return createStore<ModalQueueState>()((set, get) => ({
    modalIds: [],
    enqueueModal(modalId): void {
      if (!get().modalIds.includes(modalId)) set({ modalIds: [...get().modalIds, modalId] });
    },
    dequeueModal(modalId): void {
      set({ modalIds: get().modalIds.filter((queuedId) => queuedId !== modalId) });
    },
  }));
}
