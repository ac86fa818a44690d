import type { CaptureListener } from '@/services/audio';

import { SAMPLE_RATE, type EncoderCommand, type EncoderMessage } from './encoderProtocol';
import EncoderWorker from './encoderWorker?worker';
import { openMicrophone } from './microphone';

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

/** Connects the microphone to an encoder worker, and that to `listener` and `appendBytes`. */
export async function openCapture(
  listener: CaptureListener,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<Capture> {
  const encoder = new EncoderWorker();
  const encoderEnd = waitForMessage(encoder, 'ended');
  let lastAppend = Promise.resolve();
  let hasInput = true;

  encoder.onmessage = ({ data }: MessageEvent<EncoderMessage>) => {
    if (data.type === 'progress' && hasInput) listener.onProgress(data.progress);
    if (data.type === 'bytes') {
      lastAppend = lastAppend.then(() => appendBytes(data.bytes));
      // Like a phone's recorder, it has no error callback; close() rethrows the error.
      lastAppend.catch(() => undefined);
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

  await waitForMessage(encoder, 'ready');
  const microphone = await openMicrophone(SAMPLE_RATE, loseInput).catch((error: unknown) => {
    encoder.terminate();
    throw error;
  });
  const { blockPort } = microphone;
  encoder.postMessage({ type: 'start', blockPort } satisfies EncoderCommand, [blockPort]);
  await waitForMessage(encoder, 'progress');

  return {
    loseInput,
    async close() {
      endInput();
      try {
        await encoderEnd;
      } finally {
        encoder.terminate();
        await microphone.close();
      }
      await lastAppend;
    },
  };
}
