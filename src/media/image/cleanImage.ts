import { concatBytes } from '@/media/bytes';
import { MediaFormatError } from '@/media/MediaFormatError';

import { isQuarterTurn, UPRIGHT_ORIENTATION } from './exif';

interface PixelSize {
  width: number;
  height: number;
}

/** A picture without metadata. The size is as displayed, after orientation is applied. */
export interface CleanImage extends PixelSize {
  bytes: Uint8Array;
}

export function createCleanImage(
  parts: readonly Uint8Array[],
  { width, height }: PixelSize,
  orientation = UPRIGHT_ORIENTATION,
): CleanImage {
  if (width === 0 || height === 0) {
    throw new MediaFormatError('malformed', `image has width ${width} and height ${height}`);
  }
  const bytes = concatBytes(parts);
  return isQuarterTurn(orientation)
    ? { bytes, width: height, height: width }
    : { bytes, width, height };
}
