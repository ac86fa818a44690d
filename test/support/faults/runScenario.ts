import { summarizeBook } from '@/storage/bookSummary';

import { openDocument } from '../books/testLibrary';
import { type AppProcess, createAppProcess, flushPromises } from './appProcess';
import { copyDisk, createDisk, type Disk } from './disk';
import { createFaultInjector, type Fault } from './faultInjector';
import { auditFiles, createBookSnapshot } from './librarySnapshot';

export const BOOK_ID = 'book';

export interface Scenario {
  name: string;
  /** Stores the library that every run starts from. */
  saveLibrary(app: AppProcess): Promise<unknown>;
  /** Runs without faults. The returned action resolves to false when it shows a failure. */
  prepareAction(app: AppProcess): Promise<() => Promise<boolean>>;
  /** Matches the snapshots of the books after the action. */
  expectedBooks: object[];
}

export async function createScenarioDisk(scenario: Scenario) {
  const disk = createDisk();
  const app = createAppProcess(disk);
  await scenario.saveLibrary(app);
  await app.library.loadLibrary();
  return disk;
}

/** Starts a new process on a copy of `previousDisk`, and opens every book. */
async function restartApp(previousDisk: Disk) {
  const disk = await copyDisk(previousDisk);
  const { runStartup, libraryStore } = createAppProcess(disk);
  if (!(await runStartup())) throw new Error('start-up failed without a fault');
  const { entries } = libraryStore.getState();
  const documents = await Promise.all(entries.map(({ id }) => openDocument(libraryStore, id)));
  const snapshots = documents.map((document) => createBookSnapshot(disk.fileSystem, document));
  return {
    books: await Promise.all(snapshots),
    listedSummaries: entries.map((entry) => entry.isReadable && entry.summary),
    storedSummaries: documents.map(summarizeBook),
    ...(await auditFiles(disk.fileSystem)),
  };
}

async function prepareRun(scenario: Scenario, scenarioDisk: Disk) {
  const disk = await copyDisk(scenarioDisk);
  const injector = createFaultInjector(disk);
  const runAction = await scenario.prepareAction(createAppProcess(disk, injector));
  await flushPromises();
  return { disk, injector, runAction };
}

export async function readBooksBeforeAction(scenario: Scenario, scenarioDisk: Disk) {
  const { disk } = await prepareRun(scenario, scenarioDisk);
  return (await restartApp(disk)).books;
}

/** Runs the action with `fault`, restarts the app, and returns what the author finds. */
export async function runScenario(scenario: Scenario, scenarioDisk: Disk, fault?: Fault) {
  const { disk, injector, runAction } = await prepareRun(scenario, scenarioDisk);
  const shownOutcome = await Promise.race([
    injector.armFault(fault).then(() => 'none' as const),
    runAction().then((isSuccess) => (isSuccess ? 'success' : 'failure')),
  ]);
  await flushPromises();
  return { shownOutcome, operations: injector.operations, ...(await restartApp(disk)) };
}
