import type { AudioFormat } from '@/domain/book';
import { createPackageEntries, type PackageEntries } from '@/epub/package/packageEntries';
import { createTextArchive } from '@/epub/zip/textArchive';
import { getEntryOverheadByteLength } from '@/epub/zip/zipRecords';
import { yieldToEventLoop } from '@/media/yieldToEventLoop';
import type { BookSource } from '@/services/Packer';
import type { Services } from '@/services/Services';

import { checkCapacity } from './checkCapacity';
import { getClipTimings, type TimedClip } from './clipTimings';
import { checkMediaFile } from './mediaFiles';

export type PackerServices = Pick<Services, 'fileSystem' | 'bundledFonts' | 'clock'>;

/** Everything that is known before the first write. */
export interface BuildPlan extends Pick<PackageEntries, 'audioPath' | 'mediaEntries'> {
  textArchive: Uint8Array;
  fontEntries: { path: string; bytes: Uint8Array }[];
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
  const entries = createPackageEntries(document, timedClips, modifiedAt);
  await yieldToEventLoop();

  const plan: BuildPlan = {
    textArchive: await createTextArchive(entries.textEntries, modifiedAt),
    fontEntries: await Promise.all(
      entries.fontEntries.map(async ({ path, fileName }) => ({
        path,
        bytes: await bundledFonts.readFont(fileName),
      })),
    ),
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

function getByteLengthWithoutNarration(plan: BuildPlan): number {
  let byteLength = plan.textArchive.length + getEntryOverheadByteLength(plan.audioPath);
  for (const { path, bytes } of plan.fontEntries) {
    byteLength += getEntryOverheadByteLength(path) + bytes.length;
  }
  for (const { path, mediaItem } of plan.mediaEntries) {
    byteLength += getEntryOverheadByteLength(path) + mediaItem.byteLength;
  }
  return byteLength;
}
