/** The Orientation tag in the TIFF structure that JPEG's APP1 and PNG's eXIf both contain. */
import {
  concatBytes,
  createDataView,
  encodeAscii,
  encodeUint16s,
  encodeUint32s,
  hasSignature,
} from '@/media/bytes';

export const UPRIGHT_ORIENTATION = 1;
const FIRST_QUARTER_TURN_ORIENTATION = 5;
const MAX_ORIENTATION = 8;

const ORIENTATION_TAG = 0x0112;
const SHORT_FIELD_TYPE = 3;
const TIFF_HEADER_BYTE_LENGTH = 8;
const ENTRY_BYTE_LENGTH = 12;

export function isQuarterTurn(orientation: number): boolean {
  return orientation >= FIRST_QUARTER_TURN_ORIENTATION;
}

/** Returns 1 to 8. Damaged Exif counts as upright, as it does in image decoders. */
export function parseOrientation(tiff: Uint8Array): number {
  const orientation = findOrientationValue(tiff) ?? UPRIGHT_ORIENTATION;
  const isValid = orientation >= UPRIGHT_ORIENTATION && orientation <= MAX_ORIENTATION;
  return isValid ? orientation : UPRIGHT_ORIENTATION;
}

function findOrientationValue(tiff: Uint8Array): number | undefined {
  if (tiff.length < TIFF_HEADER_BYTE_LENGTH) {
    return undefined;
  }
  const view = createDataView(tiff);
  const isLittleEndian = hasSignature(tiff, 'II');
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entriesOffset = directoryOffset + 2;
  if (entriesOffset > tiff.length) {
    return undefined;
  }
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  const end = Math.min(entriesOffset + entryCount * ENTRY_BYTE_LENGTH, tiff.length);
  for (let offset = entriesOffset; offset + ENTRY_BYTE_LENGTH <= end; offset += ENTRY_BYTE_LENGTH) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + 8, isLittleEndian);
    }
  }
  return undefined;
}

/** Returns a TIFF structure whose only entry is the orientation. */
export function encodeOrientation(orientation: number): Uint8Array {
  return concatBytes([
    encodeAscii('MM\0*'),
    encodeUint32s([TIFF_HEADER_BYTE_LENGTH]), // directory offset
    encodeUint16s([1, ORIENTATION_TAG, SHORT_FIELD_TYPE]), // entry count, then the entry
    encodeUint32s([1]), // value count
    encodeUint16s([orientation, 0]),
    encodeUint32s([0]), // no further directory
  ]);
}
