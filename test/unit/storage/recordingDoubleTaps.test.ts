import { saveRecordedBook } from '../../support/books/savedBooks';
import { openDocument } from '../../support/books/testLibrary';
import { createAppProcess, flushPromises } from '../../support/faults/appProcess';
import { createDisk } from '../../support/faults/disk';

/** Leaves a retake of the title running, in a book of three clips. */
async function startRetake() {
  const disk = createDisk();
  const { fileSystem } = disk;
  const { clips: originalClips } = await saveRecordedBook(fileSystem, { id: 'book' });
  const app = createAppProcess(disk);
  const actions = (await app.openRecording('book')).getState();
  actions.pressRecord();
  await flushPromises();
  app.clock.advanceTime(1500);
  await app.recorder.flushCapture();
  return {
    ...actions,
    fileSystem,
    originalClips,
    readClips: async () => (await openDocument(app.libraryStore, 'book')).clips,
    countClipFiles: () => fileSystem.listFilePaths().filter((path) => path.endsWith('.m4a')).length,
  };
}

async function tapTwice(action: () => void) {
  action();
  action();
  await flushPromises();
}

test('a double tap on Stop saves one new clip', async () => {
  const { pressStop, countClipFiles } = await startRetake();

  await tapTwice(pressStop);

  expect(countClipFiles()).toBe(4);
});

test('a double tap on Retry saves one new clip', async () => {
  const { pressStop, retrySave, fileSystem, countClipFiles } = await startRetake();
  fileSystem.setCapacity(0);
  pressStop();
  await flushPromises();
  fileSystem.setCapacity(Infinity);

  await tapTwice(retrySave);

  expect(countClipFiles()).toBe(4);
});

test('a double tap on Undo leaves the original clips', async () => {
  const { pressStop, undoCapture, readClips, originalClips } = await startRetake();
  pressStop();
  await flushPromises();

  await tapTwice(undoCapture);

  expect(new Set(await readClips())).toEqual(new Set(originalClips));
});
