import type { MediaItem, MediaKind } from '@/domain/book';
import { createUuid } from '@/domain/createUuid';
import {
  FILE_EXTENSIONS,
  identifyMediaType,
  MEDIA_SIGNATURE_BYTE_LENGTH,
} from '@/media/mediaTypes';
import type { FileSystem } from '@/services/FileSystem';

import { MEDIA_DIRECTORY } from './fileLayout';
import { convertToImportError, MediaImportError } from './mediaImportError';
import { type PreparedMedia, prepareImage, prepareVideo } from './mediaImportSource';

export const MAX_VIDEO_BYTE_LENGTH = 1_000_000_000;
/** A picture is processed in memory. An uncompressed 2,048 px PNG takes 17 MB. */
export const MAX_IMAGE_BYTE_LENGTH = 30_000_000;

export interface MediaImportRequest {
  /** A temporary file. It is moved or removed, also when the import fails. */
  sourcePath: string;
  bookDirectory: string;
  allowedKinds: readonly MediaKind[];
  /** Receives a non-decreasing fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface PreparedItem extends Pick<PreparedMedia, 'saveFile'> {
  item: MediaItem;
}

/**
 * Stores a picture or video in the book directory, without its metadata. The caller adds the
 * returned item to the book. Rejects with a MediaImportError, and then leaves no file.
 */
export async function importMedia(
  fileSystem: FileSystem,
  request: MediaImportRequest,
): Promise<MediaItem> {
  const { sourcePath, bookDirectory } = request;
  const { item, saveFile } = await prepareItem(fileSystem, request).catch((error: unknown) =>
    abortImport(fileSystem, [sourcePath], convertToImportError(error, 'unreadable')),
  );

  const targetPath = `${bookDirectory}/${item.localPath}`;
  try {
    await fileSystem.createDirectory(`${bookDirectory}/${MEDIA_DIRECTORY}`);
    await saveFile(targetPath);
    await fileSystem.removePath(sourcePath);
  } catch (error) {
    await abortImport(fileSystem, [sourcePath, targetPath], convertToImportError(error, 'storage'));
  }
  request.onProgress?.(1);
  return item;
}

async function prepareItem(
  fileSystem: FileSystem,
  { sourcePath, allowedKinds, onProgress }: MediaImportRequest,
): Promise<PreparedItem> {
  const byteLength = await fileSystem.getByteLength(sourcePath);
  if (byteLength < MEDIA_SIGNATURE_BYTE_LENGTH) {
    throw new MediaImportError('unreadable', `file of byteLength ${byteLength} is truncated`);
  }
  const firstBytes = await fileSystem.readRange(sourcePath, 0, MEDIA_SIGNATURE_BYTE_LENGTH);
  const mediaType = identifyMediaType(firstBytes);
  const kind = mediaType === 'video/mp4' ? 'video' : 'image';
  checkLimits(kind, byteLength, allowedKinds);

  const source = { fileSystem, path: sourcePath, byteLength, onProgress };
  const { properties, saveFile } =
    mediaType === 'video/mp4' ? await prepareVideo(source) : await prepareImage(source, mediaType);
  const id = createUuid();
  const localPath = `${MEDIA_DIRECTORY}/${id}.${FILE_EXTENSIONS[mediaType]}`;
  const placement = { order: 0, isCover: false, lineIndex: null, description: '' };
  return { item: { id, kind, mediaType, localPath, ...properties, ...placement }, saveFile };
}

function checkLimits(
  kind: MediaKind,
  byteLength: number,
  allowedKinds: readonly MediaKind[],
): void {
  if (!allowedKinds.includes(kind)) {
    const message = `kind ${kind} is not in allowedKinds [${allowedKinds.join(', ')}]`;
    throw new MediaImportError('kindNotAllowed', message);
  }
  const maxByteLength = kind === 'video' ? MAX_VIDEO_BYTE_LENGTH : MAX_IMAGE_BYTE_LENGTH;
  if (byteLength > maxByteLength) {
    const message = `${kind} byteLength ${byteLength} exceeds ${maxByteLength}`;
    throw new MediaImportError(`${kind}TooLarge`, message);
  }
}

/** Removes `paths` and rejects with `error`, or with a storage error when a removal fails. */
async function abortImport(
  fileSystem: FileSystem,
  paths: readonly string[],
  error: MediaImportError,
): Promise<never> {
  try {
    await Promise.all(paths.map((path) => fileSystem.removePath(path)));
  } catch (removalError) {
    throw convertToImportError(removalError, 'storage');
  }
  throw error;
}
