/** Locates a track's samples from `stsz`, `stsc` and `stco` or `co64`: ISO/IEC 14496-12, 8.7. */
import type { ByteRange } from '@/domain/book';
import { createDataView, readUint, sliceBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type Box, findPayload, requirePayload } from './boxes';

/** Bounds a table that the file does not store, because all its samples have one size. */
const MAX_UNIFORM_SAMPLE_COUNT = 1_000_000;

/** Parallel arrays. Every sample is inside the file, and the sizes total at most its length. */
export interface SampleTable {
  offsets: number[];
  sizes: number[];
}

export function parseSampleTable(boxes: readonly Box[], fileByteLength: number): SampleTable {
  const sizes = parseSampleSizes(requirePayload(boxes, 'stsz'), fileByteLength);
  const sampleCountByFirstChunk = parseSampleToChunk(requirePayload(boxes, 'stsc'));
  const offsets: number[] = [];
  let samplesPerChunk = 0;
  let totalByteLength = 0;

  parseChunkOffsets(boxes).forEach((chunkOffset, chunkIndex) => {
    samplesPerChunk = sampleCountByFirstChunk.get(chunkIndex + 1) ?? samplesPerChunk;
    const endIndex = Math.min(offsets.length + samplesPerChunk, sizes.length);
    let offset = chunkOffset;
    for (let index = offsets.length; index < endIndex; index++) {
      offsets.push(offset);
      offset += sizes[index] ?? 0;
    }
    totalByteLength += offset - chunkOffset;
    if (Math.max(offset, totalByteLength) > fileByteLength) {
      throw new MediaFormatError(
        'malformed',
        `chunk ${chunkIndex} at offset ${chunkOffset} exceeds fileByteLength ${fileByteLength}`,
      );
    }
  });

  if (offsets.length < sizes.length) {
    throw new MediaFormatError(
      'malformed',
      `chunks hold ${offsets.length} samples, expected sampleCount ${sizes.length}`,
    );
  }
  return { offsets, sizes };
}

/** Merges adjacent samples into byte ranges, so that they are read or written together. */
export function getSampleRuns({ offsets, sizes }: SampleTable): ByteRange[] {
  const runs: ByteRange[] = [];
  let run: ByteRange | undefined;
  for (let index = 0; index < sizes.length; index++) {
    const offset = offsets[index] ?? 0;
    const size = sizes[index] ?? 0;
    if (run && run.offset + run.byteLength === offset) {
      run.byteLength += size;
    } else {
      run = { offset, byteLength: size };
      runs.push(run);
    }
  }
  return runs;
}

/** Splits a payload of version and flags, an entry count, and entries of one size. */
export function parseTableEntries(payload: Uint8Array, entryByteLength: number): Uint8Array[] {
  const entryCount = readUint(payload, 4, 4);
  const table = sliceBytes(payload, 8, entryCount * entryByteLength);
  return Array.from({ length: entryCount }, (_, index) =>
    sliceBytes(table, index * entryByteLength, entryByteLength),
  );
}

function parseSampleSizes(payload: Uint8Array, fileByteLength: number): number[] {
  const uniformSize = readUint(payload, 4, 4);
  const sampleCount = readUint(payload, 8, 4);
  if (uniformSize !== 0) {
    const maxCount = Math.min(Math.floor(fileByteLength / uniformSize), MAX_UNIFORM_SAMPLE_COUNT);
    if (sampleCount > maxCount) {
      throw new MediaFormatError('malformed', `sampleCount ${sampleCount} exceeds ${maxCount}`);
    }
    return new Array<number>(sampleCount).fill(uniformSize);
  }
  const table = createDataView(sliceBytes(payload, 12, sampleCount * 4));
  const sizes: number[] = [];
  for (let index = 0; index < sampleCount; index++) {
    sizes.push(table.getUint32(index * 4));
  }
  return sizes;
}

/** Maps the 1-based number of the first chunk of each run to the run's samples per chunk. */
function parseSampleToChunk(payload: Uint8Array): Map<number, number> {
  const entries = parseTableEntries(payload, 12);
  return new Map(entries.map((entry) => [readUint(entry, 0, 4), readUint(entry, 4, 4)]));
}

function parseChunkOffsets(boxes: readonly Box[]): number[] {
  const largeOffsets = findPayload(boxes, 'co64');
  const entries = largeOffsets
    ? parseTableEntries(largeOffsets, 8)
    : parseTableEntries(requirePayload(boxes, 'stco'), 4);
  return entries.map((entry) => readUint(entry, 0, entry.length));
}
