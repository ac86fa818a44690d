import type { BookDocument, Clip } from '@/domain/book';
import { createUuid } from '@/domain/createUuid';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { findFormatMismatch } from '@/media/audio/aac';
import { readAudioFile } from '@/media/audio/audioFile';
import { writeClipFile } from '@/media/audio/writeClipFile';
import type { Services } from '@/services/Services';
import { importCapture } from '@/storage/capture/importCapture';
import { CLIPS_DIRECTORY, getBookDirectory, getClipLocalPath } from '@/storage/fileLayout';

import type { BookInput } from './bookInput';
import { runForField } from './fieldErrors';

type AudioServices = Pick<Services, 'fileSystem' | 'clock'>;

function validateItemCount(fieldName: string, items: unknown[], phraseIds: string[]): void {
  if (items.length === phraseIds.length) return;
  throw new Error(
    `${fieldName}: has ${items.length} items, expected ${phraseIds.length}, ` +
      'one for each spoken phrase including the title and any heading',
  );
}

/** Copies the packets into a new file, without the source's metadata. */
async function importClip(
  { fileSystem, clock }: AudioServices,
  bookDirectory: string,
  phraseId: string,
  sourcePath: string,
): Promise<Clip> {
  const id = createUuid();
  const localPath = getClipLocalPath(id);
  const audioFile = await readAudioFile(fileSystem, sourcePath);
  const range = { startIndex: 0, endIndex: audioFile.packetCount };
  const audio = await writeClipFile(fileSystem, audioFile, range, `${bookDirectory}/${localPath}`);
  const recordedAt = clock.getDate().toISOString();
  return { id, phraseId, localPath, ...audio, speechPresence: 'unknown', recordedAt };
}

async function importClips(
  services: AudioServices,
  bookDirectory: string,
  phraseIds: string[],
  clipPaths: string[],
): Promise<Clip[]> {
  validateItemCount('clipPaths', clipPaths, phraseIds);
  await services.fileSystem.createDirectory(`${bookDirectory}/${CLIPS_DIRECTORY}`);
  const clips: Clip[] = [];
  for (const [index, phraseId] of phraseIds.entries()) {
    await runForField(`clipPaths[${index}]`, async () => {
      const clip = await importClip(services, bookDirectory, phraseId, clipPaths[index] ?? '');
      const mismatch = findFormatMismatch(clip.format, clips[0]?.format ?? clip.format);
      if (mismatch) throw new Error(mismatch);
      clips.push(clip);
    });
  }
  return clips;
}

/** Returns one clip for each spoken phrase, from `clipPaths` or by cutting `capturePath`. */
export async function importInputAudio(
  services: AudioServices,
  document: BookDocument,
  { clipPaths, capturePath, boundaryTimesMs }: BookInput,
): Promise<Clip[]> {
  const bookDirectory = getBookDirectory(services.fileSystem, document.book.id);
  const phraseIds = getSpokenPhrases(document).map((phrase) => phrase.id);
  if (!capturePath && !boundaryTimesMs) {
    return importClips(services, bookDirectory, phraseIds, clipPaths ?? []);
  }
  if (clipPaths) throw new Error('clipPaths: not allowed with capturePath or boundaryTimesMs');
  if (!capturePath) throw new Error('capturePath: required with boundaryTimesMs');
  if (!boundaryTimesMs) throw new Error('boundaryTimesMs: required with capturePath');
  validateItemCount('boundaryTimesMs', boundaryTimesMs, phraseIds);
  return runForField('capturePath', () =>
    importCapture(services, { capturePath, bookDirectory, phraseIds, boundaryTimesMs }),
  );
}
