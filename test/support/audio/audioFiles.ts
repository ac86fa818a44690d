import { readAudioFile } from '@/media/audio/audioFile';
import type { PacketRange } from '@/media/audio/packetTable';
import { writeClipFile } from '@/media/audio/writeClipFile';
import { createDataView } from '@/media/bytes';

import { createMemoryFileSystem } from '../memoryFileSystem';

export const CLIP_PATH = '/cache/clip.m4a';

/** Stores `bytes` under a name without an extension, and indexes them with the app's reader. */
export async function openAudio(bytes: Uint8Array) {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeBytes('/cache/audio', bytes);
  const audioFile = await readAudioFile(fileSystem, '/cache/audio');
  const packets = audioFile.packetOffsets.map((offset, index) =>
    bytes.subarray(offset).slice(0, audioFile.packetSizes[index]),
  );

  async function cutClip(range: PacketRange = { startIndex: 0, endIndex: packets.length }) {
    await writeClipFile(fileSystem, audioFile, range, CLIP_PATH);
    return fileSystem.readBytes(CLIP_PATH);
  }

  return { fileSystem, audioFile, packets, cutClip };
}

/** Returns distinct packets of about 500 bytes. They can be remuxed but not decoded. */
export function createNumberedPackets(packetCount: number, firstNumber = 0) {
  return Array.from({ length: packetCount }, (_, index) => {
    const packet = new Uint8Array(450 + (index % 101)).fill(index);
    createDataView(packet).setUint32(0, firstNumber + index);
    return packet;
  });
}

/** Jest compares strings far faster than typed arrays. */
export function formatPackets(packets: readonly Uint8Array[]) {
  return packets.map((packet) => Buffer.from(packet).toString('base64'));
}
