import { createUuid } from '@/domain/createUuid';
import type { FileSystem } from '@/services/FileSystem';
import { getCaptureDirectory } from '@/storage/fileLayout';
import { removeObsoletePath } from '@/storage/removeObsoletePath';

const CAPTURE_FILE_PATTERN = /^(.+)\.(?:aac|jsonl)$/;

export interface CaptureFiles {
  /** iOS chooses the ADTS container from the `.aac` extension. */
  audioPath: string;
  journalPath: string;
}

/** Returns unused paths, so that a capture never overwrites one that is not saved yet. */
export function createCaptureFiles(
  fileSystem: FileSystem,
  bookId: string,
  startDate: Date,
): CaptureFiles {
  return getCaptureFiles(fileSystem, bookId, `${startDate.getTime()}-${createUuid()}`);
}

/** Returns the captures of a book that are on disk, oldest first. Either file may be missing. */
export async function listCaptureFiles(
  fileSystem: FileSystem,
  bookId: string,
): Promise<CaptureFiles[]> {
  const directory = getCaptureDirectory(fileSystem, bookId);
  if (!(await fileSystem.hasPath(directory))) {
    return [];
  }
  const entries = await fileSystem.listDirectory(directory);
  const captureIds = entries.flatMap((entry) => CAPTURE_FILE_PATTERN.exec(entry.name)?.[1] ?? []);
  return Array.from(new Set(captureIds))
    .sort()
    .map((captureId) => getCaptureFiles(fileSystem, bookId, captureId));
}

/** The journal goes first: audio without a journal yields no clips and is removed at start-up. */
export async function removeCaptureFiles(
  fileSystem: FileSystem,
  files: CaptureFiles,
): Promise<void> {
  await removeObsoletePath(fileSystem, files.journalPath);
  await removeObsoletePath(fileSystem, files.audioPath);
}

function getCaptureFiles(fileSystem: FileSystem, bookId: string, captureId: string): CaptureFiles {
  const basePath = `${getCaptureDirectory(fileSystem, bookId)}/${captureId}`;
  return { audioPath: `${basePath}.aac`, journalPath: `${basePath}.jsonl` };
}
