import type { BookDocument } from '@/domain/book';
import { isBusy } from '@/domain/recording/machine/recordingState';
import { createPhraseTable } from '@/domain/recording/phraseTable';
import type { Unsubscribe } from '@/services/system';
import { listCaptureFiles } from '@/storage/capture/captureFiles';

import type { EffectContext } from './recordingStoreTypes';

/** Returns a function that dispatches `documentChanged` when phrases or clips differ from before. */
export function createDocumentSync(context: EffectContext): () => void {
  const { bookId, libraryStore, dispatchEvent } = context;
  let syncedDocument: BookDocument | undefined = libraryStore.getState().documents[bookId];

  return () => {
    const document = libraryStore.getState().documents[bookId];
    const isChanged =
      document?.phrases !== syncedDocument?.phrases || document?.clips !== syncedDocument?.clips;
    syncedDocument = document;
    if (isChanged) {
      dispatchEvent({ type: 'documentChanged', phrases: createPhraseTable(document) });
    }
  };
}

/** Catches up with the book, the microphone permission and the disk, then follows changes. */
export function connectScreen(context: EffectContext, syncDocument: () => void): Unsubscribe {
  const { libraryStore, services, dispatchEvent } = context;
  const unsubscribeLibrary = libraryStore.subscribe(syncDocument);
  const unsubscribeLifecycle = services.appLifecycle.addStateListener((state) => {
    dispatchEvent({ type: state === 'background' ? 'backgroundEntered' : 'foregroundEntered' });
  });

  syncDocument();
  dispatchEvent({ type: 'foregroundEntered' });
  void findUnsavedCapture(context);

  return () => {
    unsubscribeLibrary();
    unsubscribeLifecycle();
  };
}

async function findUnsavedCapture(context: EffectContext): Promise<void> {
  const { bookId, services, getMachineState, dispatchEvent } = context;
  // A capture that a failed listing hides is still recovered at the next start-up.
  const captures = await listCaptureFiles(services.fileSystem, bookId).catch(() => []);
  if (captures.length > 0 && !isBusy(getMachineState())) {
    dispatchEvent({ type: 'unsavedCaptureFound' });
  }
}
