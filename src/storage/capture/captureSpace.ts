import type { FileSystem } from '@/services/FileSystem';

/** 64 kbit/s, plus container and file system overhead. */
const CAPTURE_BYTES_PER_MS = 10;
/** For the next book revision, and for the audio recorded between two checks. */
const RESERVED_BYTE_COUNT = 8 * 1024 * 1024;

/** Saving copies the capture into clips, so it needs as much free space as the capture takes. */
export async function hasSpaceToSave(fileSystem: FileSystem, durationMs: number): Promise<boolean> {
  // A failed query is no evidence of a full disk, and must not stop the narrator.
  const freeByteCount = await fileSystem.getFreeByteCount().catch(() => Infinity);
  return freeByteCount >= RESERVED_BYTE_COUNT + durationMs * CAPTURE_BYTES_PER_MS;
}
