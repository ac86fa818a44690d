import { createStore, type StoreApi } from 'zustand/vanilla';

/** `notAsked` is granted by a request, `denied` refuses each request, `blocked` needs Settings. */
export type MicrophoneAccess = 'allowed' | 'notAsked' | 'denied' | 'blocked';

export interface StorageFaults {
  /** No free space is reported, and every operation that needs space fails. */
  isDiskFull: boolean;
  /** Free space is reported, but every operation that changes a file fails. */
  shouldFailWrites: boolean;
  isStorageSlow: boolean;
}

/** Conditions of the simulated device. Each lasts until it is changed. */
export interface Faults extends StorageFaults {
  isMicrophoneStartSlow: boolean;
  microphoneAccess: MicrophoneAccess;
  isPhotoAccessDenied: boolean;
  /** A running capture loses its input, and a new capture cannot start. */
  isCallActive: boolean;
  isInBackground: boolean;
  shouldFailVideoLoad: boolean;
  /** WebPageView throws while rendering, which reaches the root error boundary. */
  shouldThrowOnRender: boolean;
}

export type FaultStore = StoreApi<Faults>;

const NO_FAULTS: Faults = {
  isDiskFull: false,
  shouldFailWrites: false,
  isStorageSlow: false,
  isMicrophoneStartSlow: false,
  microphoneAccess: 'allowed',
  isPhotoAccessDenied: false,
  isCallActive: false,
  isInBackground: false,
  shouldFailVideoLoad: false,
  shouldThrowOnRender: false,
};

export function createFaultStore(): FaultStore {
  return createStore(() => NO_FAULTS);
}
