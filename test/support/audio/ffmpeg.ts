import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PCM_SAMPLE_RATE } from './pcm';

const PCM_ARGUMENTS = ['-f', 'f32le', '-ar', String(PCM_SAMPLE_RATE), '-ac', '1'];
const AAC_ARGUMENTS = ['-c:a', 'aac', '-b:a', '64k'];
const ENCODINGS = {
  adts: { fileName: 'audio.aac', codecArguments: AAC_ARGUMENTS },
  m4a: { fileName: 'audio.m4a', codecArguments: AAC_ARGUMENTS },
  wav: { fileName: 'audio.wav', codecArguments: ['-c:a', 'pcm_s16le'] },
};

/** Returns standard output. Anything on standard error is a failure, whatever the exit status. */
export function runProgram(program: string, args: readonly string[], input?: Uint8Array) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    input,
    maxBuffer: Infinity,
  });
  if (error || status !== 0 || stderr.length > 0) {
    const details = [error?.message, stderr].filter(Boolean).join('\n');
    throw new Error(`${program} ${args.join(' ')} failed with status ${status}: ${details}`);
  }
  return stdout;
}

export function runFfmpeg(args: readonly string[], input?: Uint8Array): Uint8Array {
  return new Uint8Array(runProgram('ffmpeg', ['-nostdin', '-v', 'error', ...args], input));
}

function withTemporaryPath<Result>(fileName: string, run: (path: string) => Result) {
  const directory = mkdtempSync(join(tmpdir(), 'nazori-media-'));
  try {
    return run(join(directory, fileName));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** MP4 and zip readers seek, so they need a file instead of a pipe. */
export function withTemporaryFile<Result>(bytes: Uint8Array, run: (path: string) => Result) {
  return withTemporaryPath('input', (path) => {
    writeFileSync(path, bytes);
    return run(path);
  });
}

/** Returns the file that ffmpeg writes. The extension of `fileName` selects the container. */
export function createFfmpegFile(
  fileName: string,
  args: readonly string[],
  input?: Uint8Array,
): Uint8Array {
  return withTemporaryPath(fileName, (path) => {
    runFfmpeg([...args, path], input);
    return new Uint8Array(readFileSync(path));
  });
}

export function encodePcm(
  samples: Float32Array,
  container: keyof typeof ENCODINGS,
  outputArguments: readonly string[] = [],
) {
  const { fileName, codecArguments } = ENCODINGS[container];
  return createFfmpegFile(
    fileName,
    [...PCM_ARGUMENTS, '-i', 'pipe:0', ...codecArguments, ...outputArguments],
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
  );
}

/** Throws when ffmpeg reports any decoding error. */
export function decodePcm(bytes: Uint8Array): Float32Array {
  return withTemporaryFile(
    bytes,
    (path) => new Float32Array(runFfmpeg(['-i', path, ...PCM_ARGUMENTS, 'pipe:1']).buffer),
  );
}

/** Returns ffprobe's `format` and `streams`. */
export function probeFile(bytes: Uint8Array) {
  const args = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams'];
  return withTemporaryFile(bytes, (path) =>
    JSON.parse(runProgram('ffprobe', [...args, path]).toString()),
  );
}
