import type { MediaType } from '@/domain/book';

import { hasSignature } from './bytes';
import { PNG_SIGNATURE } from './image/png';
import { MediaFormatError } from './MediaFormatError';
import { hasMp4Signature } from './mp4/fileBoxes';

export const MEDIA_SIGNATURE_BYTE_LENGTH = 12;

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
  'video/mp4': 'mp4',
};

/** HEIF and AVIF pictures use the box structure of MP4, and differ in the major brand. */
const STILL_IMAGE_BRANDS = ['heic', 'heix', 'hevc', 'mif1', 'msf1', 'avif', 'avis'];
const MAJOR_BRAND_OFFSET = 8;

/** Identifies a file by its magic bytes, because the picker's types and extensions are unreliable. */
export function identifyMediaType(firstBytes: Uint8Array): MediaType {
  if (hasSignature(firstBytes, '\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (hasSignature(firstBytes, PNG_SIGNATURE)) {
    return 'image/png';
  }
  if (hasSignature(firstBytes, 'GIF87a') || hasSignature(firstBytes, 'GIF89a')) {
    return 'image/gif';
  }
  const isStillImage = STILL_IMAGE_BRANDS.some((brand) =>
    hasSignature(firstBytes, brand, MAJOR_BRAND_OFFSET),
  );
  if (hasMp4Signature(firstBytes) && !isStillImage) {
    return 'video/mp4';
  }
  throw new MediaFormatError('unsupported', 'file is not JPEG, PNG, GIF, MP4 or QuickTime');
}
