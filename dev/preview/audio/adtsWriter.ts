import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

import { concatBytes, sumByteLengths } from '@/media/bytes';

const BITS_PER_SECOND = 64_000;
/** Half a second of audio. */
const WRITE_BUFFER_BYTE_LENGTH = 4096;

/** The encoder puts one packet of priming samples before the input. */
export const ENCODER_DELAY_SAMPLE_COUNT = 1024;

// Chromium on Linux has no AAC encoder; one encoder for all browsers also fixes the delay.
registerAacEncoder();

interface AdtsWriter {
  /** Resolves once the encoder has accepted `samples` and all earlier samples. */
  writeSamples(samples: Float32Array): Promise<void>;
  /** Flushes the encoder and the write buffer. */
  close(): Promise<void>;
}

/** Encodes mono samples as AAC-LC, and passes whole ADTS frames to `onBytes` as its buffer fills. */
export function createAdtsWriter(
  sampleRate: number,
  onBytes: (bytes: Uint8Array) => void,
): AdtsWriter {
  const bufferedFrames: Uint8Array[] = [];
  const source = new AudioSampleSource({ codec: 'aac', bitrate: BITS_PER_SECOND });
  const output = new Output({
    format: new AdtsOutputFormat({ onFrame: bufferFrame }),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  let lastWrite = output.start();
  let sampleCount = 0;

  function flushBuffer(): void {
    onBytes(concatBytes(bufferedFrames.splice(0)));
  }

  function bufferFrame(frame: Uint8Array): void {
    bufferedFrames.push(frame.slice());
    if (sumByteLengths(bufferedFrames) >= WRITE_BUFFER_BYTE_LENGTH) flushBuffer();
  }

  return {
    writeSamples(data) {
      const timestamp = sampleCount / sampleRate;
      sampleCount += data.length;
      const sample = new AudioSample({
        data,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate,
        timestamp,
      });
      lastWrite = lastWrite.then(() => source.add(sample)).finally(() => sample.close());
      return lastWrite;
    },
    async close() {
      await lastWrite;
      await output.finalize();
      flushBuffer();
    },
  };
}
