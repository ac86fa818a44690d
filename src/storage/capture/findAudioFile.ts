import { readAudioFile, type AudioFile } from '@/media/audio/audioFile';
import { MediaFormatError } from '@/media/MediaFormatError';
import type { FileSystem } from '@/services/FileSystem';

/**
 * Returns null when the file is missing or holds no usable audio. A failed read rejects instead,
 * because the file may be intact and must not be discarded.
 */
export async function findAudioFile(
  fileSystem: FileSystem,
  path: string,
  yieldControl?: () => Promise<void>,
): Promise<AudioFile | null> {
  if (!(await fileSystem.hasPath(path))) {
    return null;
  }
  try {
    return await readAudioFile(fileSystem, path, yieldControl);
  } catch (error) {
    if (error instanceof MediaFormatError) {
      return null;
    }
    throw error;
  }
}
