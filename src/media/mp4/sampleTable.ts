/** Locates a track's samples from its chunks and `stsz`: ISO/IEC 14496-12, 8.7. */
import type { ByteRange } from '@/domain/book';
import { createDataView, readUint, sliceBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type Box, requirePayload } from './boxes';
import { parseChunks } from './chunkTable';

/** Bounds a table that the file does not store, because all its samples have one size. */
const MAX_UNIFORM_SAMPLE_COUNT = 1_000_000;
/** Old QuickTime audio tracks store this, whatever the size of their samples. */
const PLACEHOLDER_SAMPLE_SIZE = 1;

/** Parallel arrays. Every sample is inside the file, and the sizes total at most its length. */
interface SampleTable {
  offsets: number[];
  sizes: number[];
}

export function parseSampleTable(boxes: readonly Box[], fileByteLength: number): SampleTable {
  const sizes = parseSampleSizes(boxes, fileByteLength);
  const offsets: number[] = [];
  let totalByteLength = 0;

  for (const chunk of parseChunks(boxes, sizes.length)) {
    const endIndex = offsets.length + chunk.sampleCount;
    let offset = chunk.offset;
    for (let index = offsets.length; index < endIndex; index++) {
      offsets.push(offset);
      offset += sizes[index] ?? 0;
    }
    totalByteLength += offset - chunk.offset;
    if (offset > fileByteLength || totalByteLength > fileByteLength) {
      const message = `chunk at offset ${chunk.offset} exceeds fileByteLength ${fileByteLength}`;
      throw new MediaFormatError('malformed', message);
    }
  }
  return { offsets, sizes };
}

/** Returns the bytes that a track occupies. Unlike a SampleTable, this also scales to PCM audio. */
export function parseTrackRanges(boxes: readonly Box[], fileByteLength: number): ByteRange[] {
  const { uniformSize, sampleCount } = parseSampleSizeHeader(boxes);
  if (uniformSize === 0) {
    return getSampleRuns(parseSampleTable(boxes, fileByteLength));
  }
  if (uniformSize === PLACEHOLDER_SAMPLE_SIZE) {
    throw new MediaFormatError('unsupported', `uniformSize ${uniformSize} is not a size in bytes`);
  }
  return parseChunks(boxes, sampleCount).map((chunk) => ({
    offset: chunk.offset,
    byteLength: chunk.sampleCount * uniformSize,
  }));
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

/** `uniformSize` is 0 when a table of sizes follows. */
function parseSampleSizeHeader(boxes: readonly Box[]): {
  uniformSize: number;
  sampleCount: number;
} {
  const payload = requirePayload(boxes, 'stsz');
  return { uniformSize: readUint(payload, 4, 4), sampleCount: readUint(payload, 8, 4) };
}

function parseSampleSizes(boxes: readonly Box[], fileByteLength: number): number[] {
  const { uniformSize, sampleCount } = parseSampleSizeHeader(boxes);
  if (uniformSize !== 0) {
    const maxCount = Math.min(Math.floor(fileByteLength / uniformSize), MAX_UNIFORM_SAMPLE_COUNT);
    if (sampleCount > maxCount) {
      throw new MediaFormatError('malformed', `sampleCount ${sampleCount} exceeds ${maxCount}`);
    }
    return new Array<number>(sampleCount).fill(uniformSize);
  }
  const table = createDataView(sliceBytes(requirePayload(boxes, 'stsz'), 12, sampleCount * 4));
  const sizes: number[] = [];
  for (let index = 0; index < sampleCount; index++) {
    sizes.push(table.getUint32(index * 4));
  }
  return sizes;
}
