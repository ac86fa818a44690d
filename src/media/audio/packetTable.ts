import type { AudioFormat, ByteRange } from '@/domain/book';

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

/** Merges adjacent packets into byte ranges, so that they are copied together. */
export function getPacketRuns(table: PacketTable): ByteRange[] {
  const { packetOffsets, packetSizes } = table;
  const runs: ByteRange[] = [];
  let run: ByteRange | undefined;
  for (let index = 0; index < packetSizes.length; index++) {
    const offset = packetOffsets[index] ?? 0;
    const size = packetSizes[index] ?? 0;
    if (run && run.offset + run.byteLength === offset) {
      run.byteLength += size;
    } else {
      run = { offset, byteLength: size };
      runs.push(run);
    }
  }
  return runs;
}
