import type { ByteRange } from '@/domain/book';
import { MediaFormatError } from '@/media/MediaFormatError';
import { parseBoxes } from '@/media/mp4/boxes';
import { getPayloadRange, type Mp4Layout } from '@/media/mp4/fileBoxes';
import { parseTrackRanges } from '@/media/mp4/sampleTable';
import { parseSampleTableBoxes, parseTracks } from '@/media/mp4/tracks';

import { isAudioOrVideo } from './cleanMovie';

/**
 * Returns the bytes of `mdat` that no audio or video track refers to. They hold the samples of other
 * tracks and, in a long iPhone recording, an interim copy of `moov` with the location.
 */
export function findUnreferencedRanges(layout: Mp4Layout): ByteRange[] {
  const sampleRanges = parseTracks(parseBoxes(layout.moviePayload))
    .filter(isAudioOrVideo)
    .flatMap((track) => parseTrackRanges(parseSampleTableBoxes(track), layout.fileByteLength))
    .sort((left, right) => left.offset - right.offset);
  const payloads = layout.fileBoxes
    .filter((box) => box.type === 'mdat')
    .map(getPayloadRange)
    .map((range) => ({ range, usedRanges: selectRangesInside(range, sampleRanges) }));

  const insideCount = payloads.reduce((total, { usedRanges }) => total + usedRanges.length, 0);
  if (insideCount < sampleRanges.length) {
    const message = `only ${insideCount} of ${sampleRanges.length} sample ranges are inside mdat`;
    throw new MediaFormatError('malformed', message);
  }
  return payloads.flatMap(({ range, usedRanges }) => subtractRanges(range, usedRanges));
}

function selectRangesInside(outerRange: ByteRange, ranges: readonly ByteRange[]): ByteRange[] {
  const endOffset = outerRange.offset + outerRange.byteLength;
  return ranges.filter(
    ({ offset, byteLength }) => offset >= outerRange.offset && offset + byteLength <= endOffset,
  );
}

/** `innerRanges` are inside `outerRange` and sorted by offset. They may overlap. */
function subtractRanges(outerRange: ByteRange, innerRanges: readonly ByteRange[]): ByteRange[] {
  const sentinel = { offset: outerRange.offset + outerRange.byteLength, byteLength: 0 };
  const remainders: ByteRange[] = [];
  let offset = outerRange.offset;
  for (const range of innerRanges.concat(sentinel)) {
    if (range.offset > offset) {
      remainders.push({ offset, byteLength: range.offset - offset });
    }
    offset = Math.max(offset, range.offset + range.byteLength);
  }
  return remainders;
}
