import { SAMPLES_PER_PACKET } from '@/media/audio/aac';
import type { CaptureListener } from '@/services/audio';

import { createAdtsWriter, ENCODER_DELAY_SAMPLE_COUNT } from './adtsWriter';
import { openMicrophone } from './microphone';

const SAMPLE_RATE = 44_100;
const MIN_LEVEL_DB = -160;
/** The encoder loads on its first input. Silence that fills its queue makes it load before speech. */
const WARM_UP_PACKET_COUNT = 4;

export interface Capture {
  /** Discards all further input and reports the loss, as a phone does during a call. */
  loseInput(): void;
  close(): Promise<void>;
}

function getAverageLevelDb(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(meanSquare));
}

/** Connects the microphone to the encoder and to `listener`. */
export async function openCapture(
  listener: CaptureListener,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<Capture> {
  const writer = createAdtsWriter(SAMPLE_RATE, appendBytes);
  for (let index = 0; index < WARM_UP_PACKET_COUNT; index++) {
    writer.writeSamples(new Float32Array(SAMPLES_PER_PACKET));
  }
  await writer.waitForEncoder();
  let fileSampleCount = ENCODER_DELAY_SAMPLE_COUNT + WARM_UP_PACKET_COUNT * SAMPLES_PER_PACKET;
  let hasInput = true;

  function loseInput(): void {
    if (!hasInput) return;
    hasInput = false;
    listener.onInputLost();
  }

  function onSamples(samples: Float32Array): void {
    if (!hasInput) return;
    writer.writeSamples(samples);
    fileSampleCount += samples.length;
    const positionMs = (fileSampleCount * 1000) / SAMPLE_RATE;
    listener.onProgress({ positionMs, levelDb: getAverageLevelDb(samples) });
  }

  const microphone = await openMicrophone(SAMPLE_RATE, { onSamples, onDisconnect: loseInput });

  return {
    loseInput,
    async close() {
      await microphone.close();
      await writer.close();
    },
  };
}
