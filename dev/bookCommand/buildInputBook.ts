import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { hasSpokenBody } from '@/domain/phrases/spokenPhrases';
import { createPacker } from '@/epub/createPacker';
import type { FileSystem } from '@/services/FileSystem';
import type { Clock } from '@/services/system';
import { createTemporaryPath, getBookDirectory } from '@/storage/fileLayout';

import { createNodeBundledFonts } from '../node/nodeBundledFonts';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import type { BookInput } from './bookInput';
import { runForField } from './fieldErrors';
import { importInputAudio } from './inputAudio';
import { createInputDocument } from './inputDocument';
import { addInputMedia } from './inputMedia';

const CLOCK: Clock = { getDate: () => new Date(), getMonotonicMs: () => performance.now() };

/** Returns the path of the EPUB. */
async function packInputBook(fileSystem: FileSystem, input: BookInput): Promise<string> {
  const services = { fileSystem, clock: CLOCK, bundledFonts: createNodeBundledFonts() };
  const textDocument = createInputDocument(input);
  if (!hasSpokenBody(textDocument)) throw new Error('bodyRaw: has no letter or digit to narrate');
  const bookDirectory = getBookDirectory(fileSystem, textDocument.book.id);
  await fileSystem.createDirectory(bookDirectory);

  const mediaDocument = await addInputMedia(fileSystem, textDocument, input);
  const clips = await importInputAudio(services, mediaDocument, input);
  const source = { document: { ...mediaDocument, clips }, bookDirectory };
  const epubPath = createTemporaryPath(bookDirectory);
  await createPacker(services).buildEpub(source, epubPath, () => {}, new AbortController().signal);
  return epubPath;
}

/** Copies beside `outputPath` and then renames, so that `outputPath` is never a partial file. */
async function publishFile(sourcePath: string, outputPath: string): Promise<void> {
  const temporaryPath = createTemporaryPath(dirname(outputPath));
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    await copyFile(sourcePath, temporaryPath);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export async function buildInputBook(input: BookInput, outputPath: string): Promise<void> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'nazori-book-'));
  try {
    const epubPath = await packInputBook(createNodeFileSystem(temporaryDirectory), input);
    await runForField(outputPath, () => publishFile(epubPath, outputPath));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
