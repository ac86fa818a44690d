import type { CaptureListener } from '@/services/audio';

import { SAMPLE_RATE, type EncoderCommand, type EncoderMessage } from './encoderProtocol';
import EncoderWorker from './encoderWorker?worker';
import { openMicrophone, type Microphone } from './microphone';

export interface Capture {
  /** Discards all further input and reports the loss, as a phone does during a call. */
  loseInput(): void;
  /** Rejects with the first encoding or append error. */
  close(): Promise<void>;
}

function waitForMessage(encoder: Worker, expectedType: EncoderMessage['type']): Promise<void> {
  return new Promise((resolve, reject) => {
    encoder.addEventListener('message', ({ data }: MessageEvent<EncoderMessage>) => {
      if (data.type === expectedType) resolve();
    });
    encoder.addEventListener('error', ({ message }) =>
      reject(new Error(`the encoder worker failed before message ${expectedType}: ${message}`)),
    );
  });
}

/** Like a phone's recorder, a capture has no error callback. Its close() awaits `task` and throws. */
function deferRejection(task: Promise<void>): Promise<void> {
  task.catch(() => undefined);
  return task;
}

/** Connects the microphone to an encoder worker, and that to `listener` and `appendBytes`. */
export async function openCapture(
  listener: CaptureListener,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<Capture> {
  const encoder = new EncoderWorker();
  let microphone: Microphone | undefined;
  let lastAppend = Promise.resolve();
  let hasInput = true;

  encoder.onmessage = ({ data }: MessageEvent<EncoderMessage>) => {
    if (data.type === 'progress' && hasInput) listener.onProgress(data.progress);
    if (data.type === 'bytes') {
      lastAppend = deferRejection(lastAppend.then(() => appendBytes(data.bytes)));
    }
  };

  function endInput(): void {
    encoder.postMessage({ type: 'end' } satisfies EncoderCommand);
  }

  function loseInput(): void {
    if (!hasInput) return;
    hasInput = false;
    endInput();
    listener.onInputLost();
  }

  async function releaseResources(): Promise<void> {
    encoder.terminate();
    await microphone?.close();
  }

  try {
    await waitForMessage(encoder, 'ready');
    microphone = await openMicrophone(SAMPLE_RATE, loseInput);
    const { blockPort } = microphone;
    encoder.postMessage({ type: 'start', blockPort } satisfies EncoderCommand, [blockPort]);
    await waitForMessage(encoder, 'progress');
  } catch (error) {
    await releaseResources();
    throw error;
  }

  const encoderEnd = deferRejection(waitForMessage(encoder, 'ended'));
  return {
    loseInput,
    async close() {
      endInput();
      await encoderEnd.finally(releaseResources);
      await lastAppend;
    },
  };
}
