/** Locates a track's chunks from `stsc` and `stco` or `co64`: ISO/IEC 14496-12, 8.7. */
import { MediaFormatError } from '@/media/MediaFormatError';

import { type Box, findPayload, parseTableEntries, requirePayload } from './boxes';

/** Samples of one track that are stored consecutively. */
interface Chunk {
  offset: number;
  sampleCount: number;
}

/** The chunks' sample counts total `trackSampleCount`. */
export function parseChunks(boxes: readonly Box[], trackSampleCount: number): Chunk[] {
  const sampleCountByFirstChunk = parseSampleToChunk(requirePayload(boxes, 'stsc'));
  let samplesPerChunk = 0;
  let remainingCount = trackSampleCount;

  const chunks = parseChunkOffsets(boxes).map((offset, chunkIndex) => {
    samplesPerChunk = sampleCountByFirstChunk.get(chunkIndex + 1) ?? samplesPerChunk;
    const sampleCount = Math.min(samplesPerChunk, remainingCount);
    remainingCount -= sampleCount;
    return { offset, sampleCount };
  });

  if (remainingCount > 0) {
    const message = `${remainingCount} of trackSampleCount ${trackSampleCount} are in no chunk`;
    throw new MediaFormatError('malformed', message);
  }
  return chunks;
}

/** Maps the 1-based number of the first chunk of each run to the run's samples per chunk. */
function parseSampleToChunk(payload: Uint8Array): Map<number, number> {
  return new Map(
    parseTableEntries(payload, 12, (table, offset) => [
      table.getUint32(offset),
      table.getUint32(offset + 4),
    ]),
  );
}

function parseChunkOffsets(boxes: readonly Box[]): number[] {
  const largeOffsets = findPayload(boxes, 'co64');
  if (largeOffsets) {
    return parseTableEntries(
      largeOffsets,
      8,
      (table, offset) => table.getUint32(offset) * 2 ** 32 + table.getUint32(offset + 4),
    );
  }
  return parseTableEntries(requirePayload(boxes, 'stco'), 4, (table, offset) =>
    table.getUint32(offset),
  );
}
