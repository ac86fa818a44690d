import { setMediaDescription, setMediaLineIndex } from '@/domain/mediaItems';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import type { BookDocument } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';
import type { Clock } from '@/services/system';
import type { BuildStore } from '@/state/buildStore';
import type { LibraryState } from '@/state/library/libraryState';
import { importCapture } from '@/storage/capture/importCapture';
import { getBookDirectory } from '@/storage/fileLayout';

import { createSampleDocument, type SampleBook } from '../../samples/sampleBook';
import { savePickedFile } from '../system/browserMediaPicker';
import { loadSampleMedia, rasterizeSvg } from './sampleFiles';

export interface SeedContext {
  bookId: string;
  clock: Clock;
  fileSystem: FileSystem;
  library: LibraryState;
  buildStore: BuildStore;
}

function assertOutcome<Result extends { outcome: string }, Outcome extends Result['outcome']>(
  result: Result,
  expectedOutcome: Outcome,
): asserts result is Extract<Result, { outcome: Outcome }> {
  if (result.outcome !== expectedOutcome) {
    throw new Error(`expected outcome ${expectedOutcome}, got ${JSON.stringify(result)}`);
  }
}

async function updateBook(
  { library, bookId }: SeedContext,
  update: (document: BookDocument) => BookDocument,
): Promise<void> {
  assertOutcome(await library.updateBook(bookId, update), 'saved');
}

/** Returns the id of the new media item. */
async function importMedia(
  context: SeedContext,
  blob: Blob,
  role: 'cover' | 'body',
): Promise<string> {
  const pickedPath = await savePickedFile(context.fileSystem, blob);
  const result = await context.library.importMedia(context.bookId, pickedPath, role);
  assertOutcome(result, 'imported');
  return result.mediaItem.id;
}

async function addInlineMedia(
  context: SeedContext,
  blob: Blob,
  { description, lineIndex }: { description: string; lineIndex?: number },
): Promise<void> {
  const mediaId = await importMedia(context, blob, 'body');
  await updateBook(context, (document) => {
    const describedDocument = setMediaDescription(document, mediaId, description);
    return setMediaLineIndex(describedDocument, mediaId, lineIndex ?? null);
  });
}

async function addNarration(
  context: SeedContext,
  document: BookDocument,
  fileName: string,
): Promise<void> {
  const { fileSystem, bookId } = context;
  const boundaryFile = await loadSampleMedia(`${fileName}.txt`);
  const boundaryTimesMs = (await boundaryFile.text()).split('\n').map(Number);
  const phrases = getSpokenPhrases(document).slice(0, boundaryTimesMs.length);
  const capturePath = await savePickedFile(fileSystem, await loadSampleMedia(fileName));
  const clips = await importCapture(context, {
    capturePath,
    bookDirectory: getBookDirectory(fileSystem, bookId),
    phraseIds: phrases.map((phrase) => phrase.id),
    boundaryTimesMs,
  });
  await fileSystem.removePath(capturePath);
  await updateBook(context, (latestDocument) => ({ ...latestDocument, clips }));
}

function appendLine(document: BookDocument, line: string): BookDocument {
  const bodyRaw = `${document.book.bodyRaw}\n${line}`;
  return syncPhrases({ ...document, book: { ...document.book, bodyRaw } });
}

/** Creates the book through the same stores as the app's screens. */
export async function seedBook(context: SeedContext, sample: SampleBook): Promise<void> {
  const { bookId, buildStore, clock, library } = context;
  const { coverSvg, picture, video, narration, isBuilt, appendedLine } = sample;
  const document = createSampleDocument(sample, bookId, clock.getDate());

  assertOutcome(await library.createBook(document), 'saved');
  if (coverSvg) await importMedia(context, await rasterizeSvg(coverSvg), 'cover');
  if (picture) await addInlineMedia(context, await rasterizeSvg(picture.svg), picture);
  if (video) await addInlineMedia(context, await loadSampleMedia(video.fileName), video);
  if (narration) await addNarration(context, document, narration.fileName);
  if (isBuilt) assertOutcome(await buildStore.getState().buildBook(bookId), 'built');
  if (appendedLine)
    await updateBook(context, (latestDocument) => appendLine(latestDocument, appendedLine));
}
