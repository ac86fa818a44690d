import type { ByteRange, Clip } from '@/domain/book';
import { concatBytes, encodeUint32s, sliceBytes } from '@/media/bytes';
import { CHUNK_BYTE_LENGTH, verifyByteLength } from '@/media/fileChunks';
import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import type { FileSystem } from '@/services/FileSystem';

import { getDurationMs } from './aac';
import type { AudioFile } from './audioFile';
import { encodeM4aHeader } from './m4aWriter';
import { getPacketRuns, type PacketRange, slicePacketTable } from './packetTable';

type ClipAudio = Pick<Clip, 'format' | 'packetCount' | 'durationMs'>;

/** Consecutive packets that one read of `byteRange` covers. */
interface PacketBatch extends PacketRange {
  byteRange: ByteRange;
}

/**
 * Writes `range` of `source` as an M4A file, without re-encoding. A clip shorter than one chunk
 * takes one read and one write. After a rejection the caller removes `outputPath`.
 *
 * @param waitBetweenChunks As in readAudioFile.
 */
export async function writeClipFile(
  fileSystem: FileSystem,
  source: AudioFile,
  range: PacketRange,
  outputPath: string,
  waitBetweenChunks: () => Promise<void> = yieldToEventLoop,
): Promise<ClipAudio> {
  checkPacketRange(range, source.packetCount);
  const { format, packetSizes } = slicePacketTable(source, range);
  const payloadByteLength = packetSizes.reduce((total, size) => total + size, 0);
  const packetSizeTable = encodeUint32s(packetSizes);
  const header = encodeM4aHeader({ format, packetSizeTable, payloadByteLength });

  let batch = getFirstBatch(source, range);
  const firstPayload = await readBatchPayload(fileSystem, source, batch);
  await fileSystem.writeBytes(outputPath, concatBytes([header, firstPayload]));

  while (batch.endIndex < range.endIndex) {
    await waitBetweenChunks();
    batch = getFirstBatch(source, { startIndex: batch.endIndex, endIndex: range.endIndex });
    await fileSystem.appendBytes(outputPath, await readBatchPayload(fileSystem, source, batch));
  }
  const hasAppended = firstPayload.length < payloadByteLength;
  if (hasAppended) {
    await verifyByteLength(fileSystem, outputPath, header.length + payloadByteLength);
  }

  const packetCount = packetSizes.length;
  return { format, packetCount, durationMs: Math.round(getDurationMs(format, packetCount)) };
}

function checkPacketRange({ startIndex, endIndex }: PacketRange, packetCount: number): void {
  const isIntegral = Number.isInteger(startIndex) && Number.isInteger(endIndex);
  if (!isIntegral || startIndex < 0 || startIndex >= endIndex || endIndex > packetCount) {
    throw new RangeError(
      `startIndex ${startIndex} and endIndex ${endIndex} are not a non-empty range ` +
        `within packetCount ${packetCount}`,
    );
  }
}

/** Returns the leading packets of `range` that are stored in order within one chunk; at least one. */
function getFirstBatch(source: AudioFile, range: PacketRange): PacketBatch {
  const { startIndex } = range;
  const offset = source.packetOffsets[startIndex] ?? 0;
  let endOffset = offset + (source.packetSizes[startIndex] ?? 0);
  let endIndex = startIndex + 1;
  for (; endIndex < range.endIndex; endIndex++) {
    const packetOffset = source.packetOffsets[endIndex] ?? 0;
    const packetEnd = packetOffset + (source.packetSizes[endIndex] ?? 0);
    if (packetOffset < endOffset || packetEnd - offset > CHUNK_BYTE_LENGTH) {
      break;
    }
    endOffset = packetEnd;
  }
  return { startIndex, endIndex, byteRange: { offset, byteLength: endOffset - offset } };
}

/** Returns the packets concatenated, without the frame headers or other tracks between them. */
async function readBatchPayload(
  fileSystem: FileSystem,
  source: AudioFile,
  batch: PacketBatch,
): Promise<Uint8Array> {
  const { offset, byteLength } = batch.byteRange;
  const bytes = await fileSystem.readRange(source.path, offset, byteLength);
  const runs = getPacketRuns(slicePacketTable(source, batch));
  return concatBytes(runs.map((run) => sliceBytes(bytes, run.offset - offset, run.byteLength)));
}
