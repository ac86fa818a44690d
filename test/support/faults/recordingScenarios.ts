import type { RecordingStore } from '@/state/recording/recordingStoreTypes';

import { saveBuiltBook } from '../books/builtBooks';
import { saveDraftBook } from '../books/savedBooks';
import { type AppProcess, flushPromises } from './appProcess';
import { BOOK_ID, type Scenario } from './runScenario';

const HASH = expect.any(String);
const PHRASE_DURATION_MS = 1500;

async function narratePhrase(app: AppProcess, store: RecordingStore) {
  store.getState().pressRecord();
  await flushPromises();
  app.clock.advanceTime(PHRASE_DURATION_MS);
}

/** Leaves the recorder running, with two finished phrases on disk and a third just begun. */
async function narrateTwoPhrases(app: AppProcess) {
  const store = await app.openRecording(BOOK_ID);
  await narratePhrase(app, store);
  await narratePhrase(app, store);
  store.getState().pressRecord();
  app.clock.advanceTime(250);
  await app.recorder.flushCapture();
  await flushPromises();
  return store;
}

async function stopCapture(store: RecordingStore) {
  store.getState().pressStop();
  await flushPromises();
  const { hasUnsavedCapture, notice } = store.getState();
  return !hasUnsavedCapture && notice?.kind !== 'startFailed';
}

async function retakeTitle(app: AppProcess, store: RecordingStore) {
  await narratePhrase(app, store);
  return stopCapture(store);
}

export const RECORDING_SCENARIOS: Scenario[] = [
  {
    name: 'save a capture',
    saveLibrary: ({ fileSystem }) => saveDraftBook(fileSystem, { id: BOOK_ID }),
    async prepareAction(app) {
      const store = await narrateTwoPhrases(app);
      return () => stopCapture(store);
    },
    expectedBooks: [{ clipHashes: [HASH, HASH, null] }],
  },
  {
    name: 'recover a capture at start-up',
    async saveLibrary(app) {
      await saveDraftBook(app.fileSystem, { id: BOOK_ID });
      await narrateTwoPhrases(app);
    },
    prepareAction: async (app) => app.runStartup,
    expectedBooks: [{ clipHashes: [HASH, HASH, null] }],
  },
  {
    name: 'retake and leave the screen',
    saveLibrary: ({ fileSystem }) => saveBuiltBook(fileSystem, { id: BOOK_ID }),
    async prepareAction(app) {
      const store = await app.openRecording(BOOK_ID);
      return async () => {
        const isSaved = await retakeTitle(app, store);
        await store.getState().leaveScreen();
        return isSaved;
      };
    },
    expectedBooks: [{ status: 'stale', clipHashes: [HASH, HASH, HASH], epubHash: HASH }],
  },
  {
    name: 'undo a retake',
    saveLibrary: ({ fileSystem }) => saveBuiltBook(fileSystem, { id: BOOK_ID }),
    async prepareAction(app) {
      const store = await app.openRecording(BOOK_ID);
      await retakeTitle(app, store);
      return async () => {
        store.getState().undoCapture();
        await flushPromises();
        return store.getState().notice?.kind !== 'undoFailed';
      };
    },
    expectedBooks: [{ status: 'built' }],
  },
];
