import type { AudioFormat } from '@/domain/book';
import { createPackageEntries, type PackageEntries } from '@/epub/package/packageEntries';
import { getEntryPath, HREFS } from '@/epub/package/packagePaths';
import { createTextArchive, type MemoryEntry } from '@/epub/zip/textArchive';
import { getEntryOverheadByteLength } from '@/epub/zip/zipRecords';
import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import type { BookSource } from '@/services/Packer';
import type { Services } from '@/services/Services';
import type { BundledFonts } from '@/services/system';

import { checkCapacity } from './checkCapacity';
import { getClipTimings, type TimedClip } from './clipTimings';
import { checkMediaFile } from './mediaFiles';

export type PackerServices = Pick<Services, 'fileSystem' | 'bundledFonts' | 'clock'>;

/** These grow with the book, and JSZip would checksum them without yielding. */
const LONG_DOCUMENT_PATHS = [HREFS.textPage, HREFS.overlay].map(getEntryPath);

/** Everything that is known before the first write. */
export interface BuildPlan extends Pick<PackageEntries, 'audioPath' | 'mediaEntries'> {
  textArchive: Uint8Array;
  /** The long documents and the fonts. */
  memoryEntries: MemoryEntry[];
  timedClips: TimedClip[];
  audioFormat: AudioFormat;
  durationMs: number;
}

/** Renders the package documents, and rejects a book that cannot be built or would not fit. */
export async function planBuild(
  { fileSystem, bundledFonts, clock }: PackerServices,
  { document, bookDirectory }: BookSource,
): Promise<BuildPlan> {
  const timedClips = getClipTimings(document);
  const lastClip = timedClips.at(-1);
  if (!lastClip) {
    throw new RangeError(`bookId ${document.book.id} has no spoken phrase`);
  }
  const modifiedAt = clock.getDate();
  // Rendering is the longest synchronous step of a build, so it has an event-loop turn of its own.
  await yieldToEventLoop();
  const entries = createPackageEntries(document, timedClips, modifiedAt);
  await yieldToEventLoop();

  const encoder = new TextEncoder();
  const documents = entries.textEntries.map(({ path, text }) => ({
    path,
    bytes: encoder.encode(text),
  }));
  const shortDocuments = documents.filter(({ path }) => !LONG_DOCUMENT_PATHS.includes(path));
  const longDocuments = documents.filter(({ path }) => LONG_DOCUMENT_PATHS.includes(path));
  const plan: BuildPlan = {
    textArchive: await createTextArchive(shortDocuments, modifiedAt),
    memoryEntries: [...longDocuments, ...(await readFonts(bundledFonts, entries))],
    mediaEntries: entries.mediaEntries,
    audioPath: entries.audioPath,
    timedClips,
    audioFormat: lastClip.clip.format,
    durationMs: Math.round(lastClip.clipEndMs),
  };

  const files = { fileSystem, bookDirectory };
  await checkCapacity(files, timedClips, getByteLengthWithoutNarration(plan));
  await Promise.all(plan.mediaEntries.map(({ mediaItem }) => checkMediaFile(files, mediaItem)));
  return plan;
}

function readFonts(bundledFonts: BundledFonts, entries: PackageEntries): Promise<MemoryEntry[]> {
  return Promise.all(
    entries.fontEntries.map(async ({ path, fileName }) => ({
      path,
      bytes: await bundledFonts.readFont(fileName),
    })),
  );
}

function getByteLengthWithoutNarration(plan: BuildPlan): number {
  let byteLength = plan.textArchive.length + getEntryOverheadByteLength(plan.audioPath);
  for (const { path, bytes } of plan.memoryEntries) {
    byteLength += getEntryOverheadByteLength(path) + bytes.length;
  }
  for (const { path, mediaItem } of plan.mediaEntries) {
    byteLength += getEntryOverheadByteLength(path) + mediaItem.byteLength;
  }
  return byteLength;
}
