import { MediaFormatError } from '@/media/MediaFormatError';
import { hasMp4Signature, readMp4Layout } from '@/media/mp4/fileBoxes';
import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import type { FileSystem } from '@/services/FileSystem';

import { hasAdtsSignature, readAdtsPacketTable } from './adtsReader';
import { parseMoviePacketTable } from './m4aReader';
import type { PacketTable } from './packetTable';

/** Identifies either container. No shorter file holds a packet. */
const SIGNATURE_BYTE_LENGTH = 8;

export interface AudioFile extends PacketTable {
  path: string;
  /** At least 1. */
  packetCount: number;
}

/**
 * Indexes the packets of an ADTS or MP4 file. The platform's recorder chooses the container, so it
 * is identified from the first bytes and not from the extension.
 *
 * @param waitBetweenChunks Replace the default where timers are paused: on Android in the background.
 */
export async function readAudioFile(
  fileSystem: FileSystem,
  path: string,
  waitBetweenChunks: () => Promise<void> = yieldToEventLoop,
): Promise<AudioFile> {
  const table = await readPacketTable(fileSystem, path, waitBetweenChunks);
  const packetCount = table.packetSizes.length;
  if (packetCount === 0) {
    throw new MediaFormatError('empty', `path ${path} has no complete audio packet`);
  }
  return { ...table, path, packetCount };
}

async function readPacketTable(
  fileSystem: FileSystem,
  path: string,
  waitBetweenChunks: () => Promise<void>,
): Promise<PacketTable> {
  const byteLength = await fileSystem.getByteLength(path);
  if (byteLength < SIGNATURE_BYTE_LENGTH) {
    throw new MediaFormatError('empty', `path ${path} has byteLength ${byteLength}`);
  }
  const firstBytes = await fileSystem.readRange(path, 0, SIGNATURE_BYTE_LENGTH);
  if (hasAdtsSignature(firstBytes)) {
    return readAdtsPacketTable(fileSystem, { path, byteLength, firstBytes }, waitBetweenChunks);
  }
  if (hasMp4Signature(firstBytes)) {
    const { moviePayload } = await readMp4Layout(fileSystem, path, byteLength);
    return parseMoviePacketTable(moviePayload, byteLength);
  }
  throw new MediaFormatError('unsupported', `path ${path} is neither ADTS nor MP4`);
}
