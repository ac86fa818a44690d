import type { CaptureListener, Recorder } from '@/services/audio';
import type { FileSystem } from '@/services/FileSystem';

import { waitForDelay } from '../../faults/waitForDelay';
import type { PreviewHost } from '../previewHost';
import { openCapture, type Capture } from './capture';

const SLOW_START_DELAY_MS = 2500;

export function createBrowserRecorder(fileSystem: FileSystem, host: PreviewHost): Recorder {
  const { activity, faults, gate } = host;
  const lockName = `recorder-${crypto.randomUUID()}`;
  let capture: Capture | null = null;

  faults.subscribe(({ isCallActive }) => {
    if (isCallActive) capture?.loseInput();
  });

  async function startCapture(path: string, listener: CaptureListener): Promise<void> {
    await gate.waitUntilReleased('startCapture');
    if (faults.getState().isMicrophoneStartSlow) await waitForDelay(SLOW_START_DELAY_MS);
    const { isCallActive, microphoneAccess } = faults.getState();
    if (capture) throw new Error(`cannot capture to path ${path} during another capture`);
    if (isCallActive) throw new Error('cannot capture while isCallActive is true');
    if (microphoneAccess !== 'allowed') throw new Error(`microphoneAccess is ${microphoneAccess}`);

    await fileSystem.writeBytes(path, new Uint8Array());
    capture = await openCapture(listener, (bytes) => fileSystem.appendBytes(path, bytes));
    activity.isCapturing = true;
  }

  async function stopCapture(): Promise<void> {
    await gate.waitUntilReleased('stopCapture');
    const stoppedCapture = capture;
    capture = null;
    activity.isCapturing = false;
    await stoppedCapture?.close();
  }

  return {
    startCapture: (path, listener) =>
      navigator.locks.request(lockName, () => startCapture(path, listener)),
    stopCapture: () => navigator.locks.request(lockName, stopCapture),
  };
}
