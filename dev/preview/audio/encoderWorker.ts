// Meters and encodes one capture outside the app's thread, as a phone's recorder does.
import { SAMPLES_PER_PACKET } from '@/media/audio/aac';

import { createAdtsWriter, ENCODER_DELAY_SAMPLE_COUNT } from './adtsWriter';
import type { BlockMessage } from './blockProcessor';
import { SAMPLE_RATE, type EncoderCommand, type EncoderMessage } from './encoderProtocol';

const MIN_LEVEL_DB = -160;
/** The encoder loads on its first input. Silence that fills its queue makes it load before speech. */
const WARM_UP_PACKET_COUNT = 4;

const writer = createAdtsWriter(SAMPLE_RATE, (bytes) => sendMessage({ type: 'bytes', bytes }));
let fileSampleCount = ENCODER_DELAY_SAMPLE_COUNT + WARM_UP_PACKET_COUNT * SAMPLES_PER_PACKET;
let blockPort: MessagePort | undefined;

function sendMessage(message: EncoderMessage): void {
  postMessage(message);
}

function getAverageLevelDb(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(meanSquare));
}

async function loadEncoder(): Promise<void> {
  for (let index = 0; index < WARM_UP_PACKET_COUNT; index++) {
    await writer.writeSamples(new Float32Array(SAMPLES_PER_PACKET));
  }
  sendMessage({ type: 'ready' });
}

async function encodeBlock({ samples, isLast }: BlockMessage): Promise<void> {
  if (samples.length > 0) {
    fileSampleCount += samples.length;
    const positionMs = (fileSampleCount * 1000) / SAMPLE_RATE;
    sendMessage({
      type: 'progress',
      progress: { positionMs, levelDb: getAverageLevelDb(samples) },
    });
    await writer.writeSamples(samples);
  }
  if (isLast) {
    await writer.close();
    sendMessage({ type: 'ended' });
  }
}

addEventListener('message', ({ data: command }: MessageEvent<EncoderCommand>) => {
  if (command.type === 'start') {
    blockPort = command.blockPort;
    blockPort.onmessage = ({ data }: MessageEvent<BlockMessage>) =>
      encodeBlock(data).catch(reportError);
  } else {
    blockPort?.postMessage('end');
  }
});

// reportError fires the Worker's error event, which an unhandled rejection does not.
loadEncoder().catch(reportError);
