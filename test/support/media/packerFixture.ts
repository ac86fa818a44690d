import type { Book, BookDocument, Clip } from '@/domain/book';
import { createPacker } from '@/epub/createPacker';
import { readAudioFile } from '@/media/audio/audioFile';
import type { FileSystem } from '@/services/FileSystem';
import { getBookDirectory } from '@/storage/fileLayout';
import { importMedia } from '@/storage/mediaImport';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createNodeBundledFonts } from '../../../dev/node/nodeBundledFonts';
import { createDraftDocument } from '../books/bookDocuments';
import { writeClips } from '../books/bookFiles';
import { createMemoryFileSystem } from '../memoryFileSystem';

export const OUTPUT_PATH = '/cache/book.epub';

interface BuildOptions {
  /** Replaces fields of the document for this build. */
  changes?: Partial<BookDocument>;
  /** Replaces operations of the file system for this build. */
  operations?: Partial<FileSystem>;
  onProgress?: (fraction: number) => void;
  abortSignal?: AbortSignal;
}

/** A book in memory with a silent clip for each spoken phrase; by default there are three. */
export async function createPackerFixture(fields?: Partial<Book>) {
  const fileSystem = createMemoryFileSystem();
  const document = await writeClips(fileSystem, createDraftDocument(fields));
  const bookDirectory = getBookDirectory(fileSystem, document.book.id);
  const getPath = (item: { localPath: string }) => `${bookDirectory}/${item.localPath}`;

  function getClip(index: number): Clip {
    const clip = document.clips[index];
    if (!clip) {
      throw new RangeError(`no clip has index ${index}`);
    }
    return clip;
  }

  /** Replaces the first clips with these M4A files. */
  async function setClipFiles(m4aFiles: readonly Uint8Array[]) {
    for (const [index, m4a] of m4aFiles.entries()) {
      const clip = getClip(index);
      await fileSystem.writeBytes(getPath(clip), m4a);
      const { format, packetCount } = await readAudioFile(fileSystem, getPath(clip));
      document.clips[index] = { ...clip, format, packetCount };
    }
  }

  async function addMediaFile(bytes: Uint8Array) {
    const sourcePath = '/cache/picked';
    await fileSystem.writeBytes(sourcePath, bytes);
    const allowedKinds = ['image', 'video'] as const;
    const item = await importMedia(fileSystem, { sourcePath, bookDirectory, allowedKinds });
    document.mediaItems = [...document.mediaItems, { ...item, order: document.mediaItems.length }];
    return item;
  }

  async function buildEpub(options: BuildOptions = {}) {
    const { onProgress = () => {}, abortSignal = new AbortController().signal } = options;
    const packer = createPacker({
      fileSystem: { ...fileSystem, ...options.operations },
      bundledFonts: createNodeBundledFonts(),
      clock: createFakeClock(),
    });
    const source = { document: { ...document, ...options.changes }, bookDirectory };
    const packedEpub = await packer.buildEpub(source, OUTPUT_PATH, onProgress, abortSignal);
    return { ...packedEpub, bytes: await fileSystem.readBytes(OUTPUT_PATH) };
  }

  return { fileSystem, getPath, getClip, setClipFiles, addMediaFile, buildEpub };
}
