import type { Services } from '@/services/Services';
import { createLibraryStore } from '@/state/libraryStore';
import { createRecordingStore } from '@/state/recording/createRecordingStore';
import { recoverCaptures } from '@/state/recording/recoverCaptures';

import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeKeepAwake } from '../../../dev/fakes/fakeKeepAwake';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createFakePlayer } from '../../../dev/fakes/fakePlayer';
import { createFakeRecorder } from '../../../dev/fakes/fakeRecorder';
import { createTestBuildStore } from '../books/builtBooks';
import { openDocument } from '../books/testLibrary';
import type { Disk } from './disk';

export type AppProcess = ReturnType<typeof createAppProcess>;

/** Resolves once every pending promise chain has run; in-memory operations need no timer. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The app's stores on `storage`. The recorder and the player are native, and use `disk` itself. */
export function createAppProcess(
  disk: Disk,
  { fileSystem, keyValueStore }: Pick<Services, 'fileSystem' | 'keyValueStore'> = disk,
) {
  const clock = createFakeClock();
  const createPacket = (packetIndex: number) => Buffer.from(`packet ${packetIndex}`);
  const services = {
    clock,
    fileSystem,
    appLifecycle: createFakeAppLifecycle(),
    keepAwake: createFakeKeepAwake(),
    permissions: createFakePermissions(),
    player: createFakePlayer({ fileSystem: disk.fileSystem, clock }),
    recorder: createFakeRecorder({ fileSystem: disk.fileSystem, clock, createPacket }),
  };
  const libraryStore = createLibraryStore({ fileSystem, keyValueStore, clock });

  return {
    ...services,
    libraryStore,
    library: libraryStore.getState(),
    build: createTestBuildStore(fileSystem, libraryStore).getState(),

    /** Returns false when the author is told of a failure. */
    async runStartup() {
      await libraryStore.getState().loadLibrary();
      const { failedBookCount } = await recoverCaptures({ libraryStore, services });
      const { loadStatus, entries } = libraryStore.getState();
      const isReadable = loadStatus === 'loaded' && entries.every((entry) => entry.isReadable);
      return isReadable && failedBookCount === 0;
    },

    async openRecording(bookId: string) {
      await openDocument(libraryStore, bookId);
      const recordingStore = createRecordingStore({ bookId, libraryStore, services });
      recordingStore.getState().enterScreen();
      await flushPromises();
      return recordingStore;
    },
  };
}
