import type { Clip } from '@/domain/book';
import { findFormatMismatch } from '@/media/audio/aac';
import { parseM4aPacketTable } from '@/media/audio/m4aReader';
import { getPacketRuns } from '@/media/audio/packetTable';
import { sliceBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { type BookFiles, getFilePath } from './buildContext';
import { BuildError } from './BuildError';

export interface ClipPackets {
  packetSizes: number[];
  /** Concatenated, these are the packets in order. */
  payloadParts: Uint8Array[];
}

/** Reads a clip with one FileSystem call, and verifies it against its record. */
export function readClip(files: BookFiles, clip: Clip): Promise<ClipPackets> {
  return accessClipFile(files, clip, async (path) =>
    parseClip(await files.fileSystem.readBytes(path), clip),
  );
}

/** Runs `readPath`, and reports a missing or corrupt file as `unreadableClip`. */
export async function accessClipFile<Result>(
  files: BookFiles,
  clip: Clip,
  readPath: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = getFilePath(files, clip);
  try {
    return await readPath(path);
  } catch (error) {
    // A failed read of an existing file may be transient, and must not cost the author a recording.
    const isPermanent =
      error instanceof MediaFormatError || !(await files.fileSystem.hasPath(path));
    if (!isPermanent) {
      throw error;
    }
    throw new BuildError(
      { reason: 'unreadableClip', phraseId: clip.phraseId },
      `clip ${clip.localPath} of phraseId ${clip.phraseId} is unreadable: ${String(error)}`,
      { cause: error },
    );
  }
}

function parseClip(bytes: Uint8Array, clip: Clip): ClipPackets {
  const table = parseM4aPacketTable(bytes);
  const { packetSizes } = table;
  const formatMismatch = findFormatMismatch(table.format, clip.format);
  if (formatMismatch !== null) {
    throw new MediaFormatError('malformed', formatMismatch);
  }
  if (packetSizes.length !== clip.packetCount) {
    const message = `packetCount is ${packetSizes.length}, expected ${clip.packetCount}`;
    throw new MediaFormatError('malformed', message);
  }
  const runs = getPacketRuns(table);
  return {
    packetSizes,
    payloadParts: runs.map((run) => sliceBytes(bytes, run.offset, run.byteLength)),
  };
}
