/**
 * Removes metadata from an MP4 or QuickTime file in place. Nothing moves, so sample offsets stay
 * valid, and the frames are neither read nor written.
 */
import type { ByteRange } from '@/domain/book';
import { CHUNK_BYTE_LENGTH, splitIntoChunks } from '@/media/fileChunks';
import { BOX_HEADER_BYTE_LENGTH } from '@/media/mp4/boxes';
import { encodeBoxHeader } from '@/media/mp4/encodeBox';
import { getPayloadRange, type Mp4Layout } from '@/media/mp4/fileBoxes';

import { cleanMoviePayload } from './cleanMovie';
import { findUnreferencedRanges } from './unreferencedRanges';

interface FilePatch {
  offset: number;
  bytes: Uint8Array;
}

/** Returns the writes that remove the metadata, in the order to apply them. */
export function createMetadataPatches(layout: Mp4Layout): FilePatch[] {
  // An existing `free` box is erased too: an editor may have left an earlier `moov` in it.
  const erasedBoxes = layout.fileBoxes.filter(
    (box) => box !== layout.movieBox && box.type !== 'ftyp' && box.type !== 'mdat',
  );
  return [
    ...createZeroPatches([...findUnreferencedRanges(layout), ...erasedBoxes]),
    ...erasedBoxes.map(({ offset, byteLength }) => ({
      offset,
      bytes: encodeBoxHeader('free', byteLength - BOX_HEADER_BYTE_LENGTH),
    })),
    {
      offset: getPayloadRange(layout.movieBox).offset,
      bytes: cleanMoviePayload(layout.moviePayload),
    },
  ];
}

/** The patches share one buffer, so their memory does not depend on the size of the ranges. */
function createZeroPatches(ranges: readonly ByteRange[]): FilePatch[] {
  const zeros = new Uint8Array(CHUNK_BYTE_LENGTH);
  return ranges
    .flatMap(splitIntoChunks)
    .map(({ offset, byteLength }) => ({ offset, bytes: zeros.subarray(0, byteLength) }));
}
