const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

/** Scales a picture to the limit of the phone's picker, and encodes it with the same quality. */
export function encodePicture(
  picture: ImageBitmap | HTMLImageElement,
  type: 'image/jpeg' | 'image/png',
): Promise<Blob> {
  const scale = getPictureScale(picture);
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(picture, 0, 0, width, height);
  return canvas.convertToBlob({ type, quality: JPEG_QUALITY });
}

/** Returns 1 for a picture that is within the limit. */
export function getPictureScale(picture: { width: number; height: number }): number {
  return Math.min(1, MAX_EDGE_PX / Math.max(picture.width, picture.height));
}
