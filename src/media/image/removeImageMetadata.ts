import type { MediaType } from '@/domain/book';

import type { CleanImage } from './cleanImage';
import { removeGifMetadata } from './gif';
import { removeJpegMetadata } from './jpeg';
import { removePngMetadata } from './png';

export type ImageMediaType = Exclude<MediaType, 'video/mp4'>;

/** Each format keeps a fixed list of parts, so that unknown kinds of metadata are removed too. */
export function removeImageMetadata(bytes: Uint8Array, mediaType: ImageMediaType): CleanImage {
  switch (mediaType) {
    case 'image/jpeg':
      return removeJpegMetadata(bytes);
    case 'image/png':
      return removePngMetadata(bytes);
    case 'image/gif':
      return removeGifMetadata(bytes);
  }
}
