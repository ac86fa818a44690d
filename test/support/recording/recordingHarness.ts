import type { AudioFormat, Book } from '@/domain/book';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { UndoState } from '@/domain/recording/machine/recordingState';
import type { PermissionStatus } from '@/services/system';
import { createRecordingStore } from '@/state/recording/createRecordingStore';
import { getBookFilePath } from '@/storage/fileLayout';

import type { InputLevel } from '../../../dev/fakes/fakeRecorder';
import { setBookFields } from '../books/bookDocuments';
import { saveDraftBook, saveRecordedBook } from '../books/savedBooks';
import { openDocument, startLibrary } from '../books/testLibrary';
import { createRecordingServices } from './recordingServices';

const PHRASE_DURATION_MS = 1000;

export const ROOM_NOISE_LEVEL: InputLevel = (positionMs) => -60 + Math.sin(positionMs);

interface RecordingOptions {
  /** Spoken phrases, including the title. */
  phraseCount?: number;
  isRecorded?: boolean;
  permissionStatus?: PermissionStatus;
  captureFormat?: AudioFormat;
}

export type RecordingHarness = Awaited<ReturnType<typeof openRecording>>;

function createBodyLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`);
}

/** Saves a book and enters its recording store, over the real library store and repository. */
export async function openRecording({
  phraseCount = 4,
  isRecorded,
  ...options
}: RecordingOptions = {}) {
  const services = createRecordingServices(options);
  const { fileSystem, advanceTime } = services;
  const saveBook = isRecorded ? saveRecordedBook : saveDraftBook;
  const bodyRaw = createBodyLines(phraseCount - 1).join('\n');
  const bookId = (await saveBook(fileSystem, { bodyRaw })).book.id;
  const libraryStore = await startLibrary(services);
  const initialDocument = await openDocument(libraryStore, bookId);
  const undoStatesByBookId = new Map<string, UndoState>();
  const createStore = () =>
    createRecordingStore({ bookId, libraryStore, services, undoStatesByBookId });
  const store = createStore();
  const actions = store.getState();
  actions.enterScreen();
  await advanceTime(0);

  const getDocument = () => libraryStore.getState().documents[bookId] ?? initialDocument;
  const getPhraseId = (index: number) => getSpokenPhrases(getDocument())[index]?.id ?? '';

  /** Returns one item for each spoken phrase. */
  function getClips() {
    const clipsByPhraseId = getClipsByPhraseId(getDocument());
    return getSpokenPhrases(getDocument()).map((phrase) => clipsByPhraseId.get(phrase.id));
  }

  const getClipPath = (index: number) =>
    getBookFilePath(fileSystem, bookId, getClips()[index]?.localPath ?? 'none');

  return {
    ...services,
    bookId,
    libraryStore,
    store,
    actions,
    getView: store.getState,
    getDocument,
    getPhraseId,
    getClips,
    getClipPath,
    getRecordedFlags: () => getClips().map(Boolean),
    listFiles: (directoryName: string) =>
      fileSystem.listFilePaths(getBookFilePath(fileSystem, bookId, directoryName)),

    /** Presses Record `pressCount` times, and narrates for one second after each press. */
    async narratePhrases(pressCount: number) {
      for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
        actions.pressRecord();
        await advanceTime(PHRASE_DURATION_MS);
      }
    },
    async stopAndSave() {
      actions.pressStop();
      await advanceTime(0);
    },
    async tapPhraseAt(index: number) {
      actions.tapPhrase(getPhraseId(index));
      await advanceTime(0);
    },
    /** Leaves the screen, and returns the entered store of a new one. */
    async reopenBook() {
      await actions.leaveScreen();
      const newStore = createStore();
      newStore.getState().enterScreen();
      await advanceTime(0);
      return newStore;
    },
    editBook: (fields: Partial<Book>) =>
      libraryStore
        .getState()
        .updateBook(bookId, (document) => syncPhrases(setBookFields(fields)(document))),
  };
}

/** Taps the phrase, presses Record, narrates for one second and presses Stop. */
export async function retakePhrase(harness: RecordingHarness, index: number) {
  await harness.tapPhraseAt(index);
  await harness.narratePhrases(1);
  await harness.stopAndSave();
}
