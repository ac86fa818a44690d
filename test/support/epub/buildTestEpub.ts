import { basename } from 'node:path';

import type { MediaItem } from '@/domain/book';
import { createPacker } from '@/epub/createPacker';
import { getMediaHref } from '@/epub/package/packagePaths';
import type { FileSystem } from '@/services/FileSystem';
import { getBookDirectory, MEDIA_DIRECTORY } from '@/storage/fileLayout';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createNodeBundledFonts } from '../../../dev/node/nodeBundledFonts';
import { createFfmpegFile } from '../audio/ffmpeg';
import { createMemoryFileSystem } from '../memoryFileSystem';
import { type Fault, injectFault } from './injectFault';
import { createTestDocument, type TestBook } from './testBooks';
import { writeToneClips } from './toneClips';

function getEncoderArguments({ kind, videoCodec }: MediaItem) {
  if (kind === 'image') return '-frames:v 1';
  const encoder =
    videoCodec === 'hvc1' ? 'libx265 -tag:v hvc1 -x265-params log-level=none' : 'libx264';
  return `-f lavfi -i anullsrc -t 20 -pix_fmt yuv420p -preset ultrafast -c:v ${encoder}`;
}

async function writeMediaFile(fileSystem: FileSystem, bookDirectory: string, item: MediaItem) {
  const args = `-f lavfi -i testsrc=rate=1:size=${item.width}x${item.height} ${getEncoderArguments(item)}`;
  const bytes = createFfmpegFile(basename(getMediaHref(item)), args.split(' '));
  await fileSystem.createDirectory(`${bookDirectory}/${MEDIA_DIRECTORY}`);
  await fileSystem.writeBytes(`${bookDirectory}/${item.localPath}`, bytes);
  return { ...item, byteLength: bytes.length };
}

/** Builds `testBook` with the production Packer, from tone clips and test-pattern media. */
export async function buildTestEpub(testBook: TestBook, fault?: Fault): Promise<Uint8Array> {
  const fileSystem = createMemoryFileSystem();
  const draft = createTestDocument(testBook);
  const bookDirectory = getBookDirectory(fileSystem, draft.book.id);
  const clips = await writeToneClips(fileSystem, draft);
  const mediaItems = await Promise.all(
    draft.mediaItems.map((item) => writeMediaFile(fileSystem, bookDirectory, item)),
  );

  const outputPath = `${fileSystem.cacheDirectory}/book.epub`;
  const source = { document: { ...draft, clips, mediaItems }, bookDirectory };
  const services = { fileSystem, bundledFonts: createNodeBundledFonts(), clock: createFakeClock() };
  await createPacker(services).buildEpub(
    source,
    outputPath,
    () => {},
    new AbortController().signal,
  );
  const epubBytes = await fileSystem.readBytes(outputPath);
  return fault ? injectFault(epubBytes, fault) : epubBytes;
}
