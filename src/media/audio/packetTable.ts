import type { AudioFormat, ByteRange } from '@/domain/book';
import { getSampleRuns } from '@/media/mp4/sampleTable';

/** Where a file stores its raw AAC packets. The arrays are parallel and in decoding order. */
export interface PacketTable {
  format: AudioFormat;
  packetOffsets: number[];
  packetSizes: number[];
}

/** Packet indexes; `endIndex` is excluded. */
export interface PacketRange {
  startIndex: number;
  endIndex: number;
}

export function slicePacketTable(table: PacketTable, range: PacketRange): PacketTable {
  return {
    format: table.format,
    packetOffsets: table.packetOffsets.slice(range.startIndex, range.endIndex),
    packetSizes: table.packetSizes.slice(range.startIndex, range.endIndex),
  };
}

export function getPacketRuns(table: PacketTable): ByteRange[] {
  return getSampleRuns({ offsets: table.packetOffsets, sizes: table.packetSizes });
}
