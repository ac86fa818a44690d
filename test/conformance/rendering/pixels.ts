import type { PNG } from 'pngjs';

const BYTES_PER_PIXEL = 4;

/** Returns the largest channel difference between the two images at a pixel, from 0 to 255. */
export function getPixelDistance(left: PNG, right: PNG, pixelIndex: number) {
  let distance = 0;
  for (let channel = 0; channel < 3; channel++) {
    const offset = pixelIndex * BYTES_PER_PIXEL + channel;
    distance = Math.max(
      distance,
      Math.abs(left.data.readUInt8(offset) - right.data.readUInt8(offset)),
    );
  }
  return distance;
}

export function findDifferingPixels(left: PNG, right: PNG, minDistance: number) {
  const pixelIndexes: number[] = [];
  for (let index = 0; index < left.width * left.height; index++) {
    if (getPixelDistance(left, right, index) >= minDistance) pixelIndexes.push(index);
  }
  return pixelIndexes;
}

/** WCAG 2 relative luminance. */
function getLuminance(image: PNG, pixelIndex: number) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = image.data.readUInt8(pixelIndex * BYTES_PER_PIXEL + channel) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** WCAG 2 contrast ratio between the two images at a pixel. */
export function getContrastRatio(left: PNG, right: PNG, pixelIndex: number) {
  const luminances = [left, right].map((image) => getLuminance(image, pixelIndex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
