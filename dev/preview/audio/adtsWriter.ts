import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

const BITS_PER_SECOND = 64_000;

/** The encoder puts one packet of priming samples before the input. */
export const ENCODER_DELAY_SAMPLE_COUNT = 1024;

// Chromium on Linux has no AAC encoder; one encoder for all browsers also fixes the delay.
registerAacEncoder();

interface AdtsWriter {
  writeSamples(samples: Float32Array): void;
  /** Resolves once the encoder has accepted every sample written so far. */
  waitForEncoder(): Promise<void>;
  /** Flushes the encoder. Rejects with the first encoding or append error. */
  close(): Promise<void>;
}

/** Encodes mono samples as AAC-LC, and passes whole ADTS frames to `appendBytes` as it goes. */
export function createAdtsWriter(
  sampleRate: number,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): AdtsWriter {
  const pendingSamples: AudioSample[] = [];
  const pendingFrames: Uint8Array<ArrayBuffer>[] = [];
  const source = new AudioSampleSource({ codec: 'aac', bitrate: BITS_PER_SECOND });
  const output = new Output({
    format: new AdtsOutputFormat({ onFrame: (frame) => pendingFrames.push(frame.slice()) }),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  let lastTask = output.start();
  let sampleCount = 0;

  async function appendPendingFrames(): Promise<void> {
    if (pendingFrames.length === 0) return;
    await appendBytes(new Uint8Array(await new Blob(pendingFrames.splice(0)).arrayBuffer()));
  }

  /** Takes the whole backlog, so slow storage gets larger appends and not a growing queue. */
  async function encodePendingSamples(): Promise<void> {
    for (const sample of pendingSamples.splice(0)) {
      await source.add(sample);
      sample.close();
    }
    await appendPendingFrames();
  }

  return {
    writeSamples(data) {
      const timestamp = sampleCount / sampleRate;
      sampleCount += data.length;
      pendingSamples.push(
        new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate, timestamp }),
      );
      lastTask = lastTask.then(encodePendingSamples);
      // Like a phone's recorder, it has no error callback; close() rethrows the error.
      lastTask.catch(() => undefined);
    },
    waitForEncoder: () => lastTask,
    async close() {
      try {
        await lastTask;
      } finally {
        for (const sample of pendingSamples) sample.close();
        await output.finalize();
      }
      await appendPendingFrames();
    },
  };
}
