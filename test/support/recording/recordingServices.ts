import type { AudioFormat } from '@/domain/book';
import type { PermissionStatus } from '@/services/system';

import { createCallControl } from '../../../dev/fakes/callControl';
import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeKeepAwake } from '../../../dev/fakes/fakeKeepAwake';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createFakePlayer } from '../../../dev/fakes/fakePlayer';
import { createFakeRecorder } from '../../../dev/fakes/fakeRecorder';
import { createMemoryFileSystem, type MemoryFileSystem } from '../memoryFileSystem';
import { createTimedPacket } from './timedPackets';

const TIME_STEP_MS = 50;

/** Returns fakes on one manual clock. As on Android, timers do not fire in the background. */
export function createRecordingServices(options: {
  permissionStatus?: PermissionStatus;
  captureFormat?: AudioFormat;
}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const clock = createFakeClock();
  const writeControl = createCallControl(clock, 'writeBytes');
  const memoryFileSystem = createMemoryFileSystem();
  const fileSystem: MemoryFileSystem = {
    ...memoryFileSystem,
    async writeBytes(path, bytes) {
      await writeControl.applyFaults();
      await memoryFileSystem.writeBytes(path, bytes);
    },
  };
  const appLifecycle = createFakeAppLifecycle();
  let isInBackground = false;
  appLifecycle.addStateListener((state) => (isInBackground = state === 'background'));

  async function runPendingTasks() {
    await new Promise(setImmediate);
    if (!isInBackground && jest.getTimerCount() > 0) {
      jest.runOnlyPendingTimers();
      await runPendingTasks();
    }
  }

  return {
    appLifecycle,
    clock,
    fileSystem,
    writeControl,
    keepAwake: createFakeKeepAwake(),
    permissions: createFakePermissions(options.permissionStatus),
    player: createFakePlayer({ fileSystem, clock }),
    recorder: createFakeRecorder({
      fileSystem: memoryFileSystem,
      clock,
      format: options.captureFormat,
      createPacket: (_packetIndex, timeMs) => createTimedPacket(timeMs),
    }),

    /** Advances the clock, and lets all work that is due finish before and after each step. */
    async advanceTime(durationMs: number) {
      await runPendingTasks();
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
        clock.advanceTime(Math.min(TIME_STEP_MS, remainingMs));
        await runPendingTasks();
      }
    },
  };
}
