import type { BookDocument, Clip } from '@/domain/book';
import { createUuid } from '@/domain/createUuid';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { getDurationMs } from '@/media/audio/aac';
import type { FileSystem } from '@/services/FileSystem';
import { CLIPS_DIRECTORY, getBookFilePath, getClipLocalPath } from '@/storage/fileLayout';

import { CAPTURE_FORMAT, createSilentM4a } from '../../../dev/audio/silentAudio';

/** About one second. */
const CLIP_PACKET_COUNT = 43;

/** Writes a clip file for each spoken phrase and returns the recorded, unsaved document. */
export async function writeClips(
  fileSystem: FileSystem,
  document: BookDocument,
): Promise<BookDocument> {
  const { id: bookId, createdAt } = document.book;
  const clipBytes = createSilentM4a(CLIP_PACKET_COUNT);
  const clips = getSpokenPhrases(document).map((phrase): Clip => {
    const id = createUuid();
    return {
      id,
      phraseId: phrase.id,
      localPath: getClipLocalPath(id),
      format: CAPTURE_FORMAT,
      packetCount: CLIP_PACKET_COUNT,
      durationMs: getDurationMs(CAPTURE_FORMAT, CLIP_PACKET_COUNT),
      speechPresence: 'speech',
      recordedAt: createdAt,
    };
  });
  await fileSystem.createDirectory(getBookFilePath(fileSystem, bookId, CLIPS_DIRECTORY));
  for (const clip of clips) {
    await fileSystem.writeBytes(getBookFilePath(fileSystem, bookId, clip.localPath), clipBytes);
  }
  return { ...document, clips };
}
