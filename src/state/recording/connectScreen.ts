import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { isBusy } from '@/domain/recording/machine/recordingState';
import { createPhraseTable } from '@/domain/recording/phraseTable';
import type { Unsubscribe } from '@/services/system';
import { listCaptureFiles } from '@/storage/capture/captureFiles';

import { getSyncedDocument } from './getSyncedDocument';
import type { EffectContext } from './recordingStoreTypes';

/** Reads the book, the microphone permission and the capture directory, then follows changes. */
export function connectScreen(context: EffectContext): Unsubscribe {
  const { bookId, libraryStore, services, dispatchEvent } = context;
  const unsubscribeLibrary = libraryStore.subscribe(() => reportDocumentChange(context));
  const unsubscribeLifecycle = services.appLifecycle.addStateListener((state) => {
    dispatchEvent({ type: state === 'background' ? 'backgroundEntered' : 'foregroundEntered' });
  });

  reportDocumentChange(context);
  // A failure loses nothing: every read and write of this store splits the text in the same way.
  void libraryStore.getState().updateBook(bookId, syncPhrases);
  dispatchEvent({ type: 'foregroundEntered' });
  void findUnsavedCapture(context);

  return () => {
    unsubscribeLibrary();
    unsubscribeLifecycle();
  };
}

function reportDocumentChange(context: EffectContext): void {
  const oldDocument = context.getMachineState().phrases.document;
  const document = getSyncedDocument(context);
  if (document?.phrases !== oldDocument?.phrases || document?.clips !== oldDocument?.clips) {
    context.dispatchEvent({ type: 'documentChanged', phrases: createPhraseTable(document) });
  }
}

async function findUnsavedCapture(context: EffectContext): Promise<void> {
  const { bookId, services, getMachineState, dispatchEvent } = context;
  // A capture that a failed listing hides is still recovered at the next start-up.
  const captures = await listCaptureFiles(services.fileSystem, bookId).catch(() => []);
  if (captures.length > 0 && !isBusy(getMachineState())) {
    dispatchEvent({ type: 'unsavedCaptureFound' });
  }
}
