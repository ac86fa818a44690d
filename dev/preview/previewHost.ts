import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '@/services/FileSystem';

import { createFaultStore, type FaultStore } from '../faults/faults';
import { createOperationGate, type OperationGate } from '../faults/operationGate';
import { createBrowserFileSystem } from './files/browserFileSystem';
import type { PreviewParameters } from './parameters';

/** The parameters that can change without a reload. */
export type DisplaySettings = Pick<PreviewParameters, 'fontScale' | 'insets' | 'hasSoftKeyboard'>;
export type DisplayStore = StoreApi<DisplaySettings>;

/** Effects of the app that leave no trace on the screen. */
export interface Activity {
  /** Every file whose playback started, in order. */
  playedPaths: string[];
  isPlaying: boolean;
  isCapturing: boolean;
  isKeptAwake: boolean;
}

/** The simulated device. The stand-ins read it; the shell and browser tests control it. */
export interface PreviewHost {
  faults: FaultStore;
  gate: OperationGate;
  display: DisplayStore;
  activity: Activity;
  /** The app's files, unaffected by `faults` and `gate`. */
  fileSystem: FileSystem;
  /** Identifies the current content process of WebPageView. */
  pageProcessId: StoreApi<number>;
  endPageProcess(): void;
}

declare global {
  interface Window {
    nazoriPreview: PreviewHost;
  }
}

export function createPreviewHost(parameters: PreviewParameters): PreviewHost {
  const { fontScale, insets, hasSoftKeyboard, library, heldOperation } = parameters;
  const pageProcessId = createStore(() => 0);
  const gate = createOperationGate();
  if (heldOperation) gate.holdOperation(heldOperation);

  return {
    faults: createFaultStore(),
    gate,
    display: createStore(() => ({ fontScale, insets, hasSoftKeyboard })),
    activity: { playedPaths: [], isPlaying: false, isCapturing: false, isKeptAwake: false },
    fileSystem: createBrowserFileSystem(library),
    pageProcessId,
    endPageProcess: () => pageProcessId.setState((id) => id + 1),
  };
}
