/**
 * ADTS (ISO/IEC 14496-3, 1.A.2) puts a header before each AAC packet. Its bits:
 *
 * - fixed: syncword (12), MPEG version (1), layer (2), protectionAbsent (1), objectType - 1 (2),
 *   sampleRateIndex (4), private (1), channels (3), original and home (2);
 * - variable: copyright (2), frameByteLength (13), buffer fullness (11), extra block count (2).
 */
import type { AudioFormat } from '@/domain/book';
import { createDataView, readUint } from '@/media/bytes';
import { CHUNK_BYTE_LENGTH } from '@/media/fileChunks';
import type { FileSystem } from '@/services/FileSystem';

import { createAudioFormat } from './aac';
import type { PacketTable } from './packetTable';

export const ADTS_HEADER_BYTE_LENGTH = 7;
const CRC_BYTE_LENGTH = 2;

export function hasAdtsSignature(firstBytes: Uint8Array): boolean {
  const syncwordAndLayer = readUint(firstBytes, 0, 2) & 0xfff6;
  return syncwordAndLayer === 0xfff0;
}

/**
 * Indexes every frame before the first incomplete or invalid one, so a file that was cut at any
 * byte is readable. It does not resynchronise: a skipped frame would shift all later times.
 */
export async function readAdtsPacketTable(
  fileSystem: FileSystem,
  file: { path: string; byteLength: number; firstBytes: Uint8Array },
  waitBetweenChunks: () => Promise<void>,
): Promise<PacketTable> {
  const fixedHeader = readUint(file.firstBytes, 0, 4) >>> 4;
  const table: PacketTable = {
    format: parseFormat(fixedHeader),
    packetOffsets: [],
    packetSizes: [],
  };
  let chunkOffset = 0;
  for (;;) {
    const chunkEnd = Math.min(chunkOffset + CHUNK_BYTE_LENGTH, file.byteLength);
    const chunk = await fileSystem.readRange(file.path, chunkOffset, chunkEnd - chunkOffset);
    const indexedByteLength = indexFrames(chunk, chunkOffset, fixedHeader, table);
    if (chunkEnd === file.byteLength || indexedByteLength === 0) {
      return table;
    }
    chunkOffset += indexedByteLength;
    await waitBetweenChunks();
  }
}

function parseFormat(fixedHeader: number): AudioFormat {
  const objectType = ((fixedHeader >> 10) & 0b11) + 1;
  return createAudioFormat(objectType, (fixedHeader >> 6) & 0b1111, (fixedHeader >> 2) & 0b111);
}

/** Adds the valid frames at the start of `chunk` to `table`, and returns their total length. */
function indexFrames(
  chunk: Uint8Array,
  chunkOffset: number,
  fixedHeader: number,
  table: PacketTable,
): number {
  const hasCrc = ((fixedHeader >> 12) & 1) === 0;
  const headerByteLength = ADTS_HEADER_BYTE_LENGTH + (hasCrc ? CRC_BYTE_LENGTH : 0);
  const view = createDataView(chunk);
  let offset = 0;
  while (offset + headerByteLength <= chunk.length) {
    const variableHeader = view.getUint32(offset + 3);
    const frameByteLength = (variableHeader >>> 13) & 0x1fff;
    const isValid =
      view.getUint32(offset) >>> 4 === fixedHeader &&
      (variableHeader & 0b11) === 0 &&
      frameByteLength > headerByteLength;
    if (!isValid || offset + frameByteLength > chunk.length) {
      break;
    }
    table.packetOffsets.push(chunkOffset + offset + headerByteLength);
    table.packetSizes.push(frameByteLength - headerByteLength);
    offset += frameByteLength;
  }
  return offset;
}
