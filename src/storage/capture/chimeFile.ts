import { createDataView, encodeAscii } from '@/media/bytes';
import type { PlayableFile } from '@/services/audio';
import type { FileSystem } from '@/services/FileSystem';

const SAMPLE_RATE = 16_000;
const DURATION_MS = 800;
const WAV_HEADER_BYTE_LENGTH = 44;
const BYTES_PER_SAMPLE = 2;

/** G5, then C6: a rising fourth. */
const NOTES = [
  { frequencyHz: 783.99, onsetSeconds: 0 },
  { frequencyHz: 1046.5, onsetSeconds: 0.14 },
];
const ATTACK_SECONDS = 0.006;
const DECAY_PER_SECOND = 6;
const OVERTONE_GAIN = 0.2;
const NOTE_AMPLITUDE = 11_000;

let chimeBytes: Uint8Array | undefined;

/** Writes the chime to the cache. A bundled sound would resolve differently in release builds. */
export async function writeChimeFile(fileSystem: FileSystem): Promise<PlayableFile> {
  const path = `${fileSystem.cacheDirectory}/chime.wav`;
  chimeBytes ??= encodeWav(synthesizeChime());
  await fileSystem.writeBytes(path, chimeBytes);
  return { path, durationMs: DURATION_MS };
}

function synthesizeChime(): Float32Array {
  const samples = new Float32Array((SAMPLE_RATE * DURATION_MS) / 1000);
  for (const { frequencyHz, onsetSeconds } of NOTES) {
    const noteSamples = samples.subarray(Math.round(onsetSeconds * SAMPLE_RATE));
    noteSamples.forEach((sample, index) => {
      const seconds = index / SAMPLE_RATE;
      const phase = 2 * Math.PI * frequencyHz * seconds;
      const attack = Math.min(1, seconds / ATTACK_SECONDS);
      const decay = Math.exp(-DECAY_PER_SECOND * seconds) * (1 - index / noteSamples.length);
      const wave = Math.sin(phase) + OVERTONE_GAIN * decay * Math.sin(2 * phase);
      noteSamples[index] = sample + NOTE_AMPLITUDE * attack * decay * wave;
    });
  }
  return samples;
}

/** Mono 16-bit PCM. */
function encodeWav(samples: Float32Array): Uint8Array {
  const dataByteLength = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(WAV_HEADER_BYTE_LENGTH + dataByteLength);
  const view = createDataView(bytes);
  bytes.set(encodeAscii('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encodeAscii('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  bytes.set(encodeAscii('data'), 36);
  view.setUint32(40, dataByteLength, true);
  samples.forEach((sample, index) => {
    view.setInt16(WAV_HEADER_BYTE_LENGTH + index * BYTES_PER_SAMPLE, sample, true);
  });
  return bytes;
}
