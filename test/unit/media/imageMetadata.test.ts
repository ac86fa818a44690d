import { concatBytes, encodeAscii } from '@/media/bytes';
import { removeImageMetadata } from '@/media/image/removeImageMetadata';

import {
  addJpegExif,
  addJpegSegment,
  addPngChunk,
  createExif,
  createImage,
  decodeFrames,
  hasPrivateText,
  insertBytes,
  PORTRAIT_ORIENTATION,
  PORTRAIT_SIZE,
  PRIVATE_TEXT,
  STORED_SIZE,
} from '../../support/media/images';

const jpeg = createImage('jpg');
const png = createImage('png');
const gif = createImage('gif', ['-frames:v', '3']);
const privateBytes = encodeAscii(PRIVATE_TEXT);

describe.each([
  ['JPEG', 'image/jpeg', jpeg],
  [
    'JPEG with restart markers',
    'image/jpeg',
    createImage('jpg', ['-frames:v', '1', '-slices', '3']),
  ],
  ['PNG', 'image/png', png],
  ['palette PNG', 'image/png', createImage('png', ['-frames:v', '1', '-pix_fmt', 'pal8'])],
  ['animated PNG', 'image/png', createImage('apng', ['-frames:v', '3'])],
  ['animated GIF', 'image/gif', gif],
] as const)('%s', (_, mediaType, source) => {
  test('keeps every pixel', () => {
    const { bytes } = removeImageMetadata(source, mediaType);

    expect(decodeFrames(bytes)).toEqual(decodeFrames(source));
  });

  test('reports the size', () => {
    expect(removeImageMetadata(source, mediaType)).toMatchObject(STORED_SIZE);
  });

  test('loses the data after the end of the image', () => {
    const { bytes } = removeImageMetadata(concatBytes([source, privateBytes]), mediaType);

    expect(hasPrivateText(bytes)).toBe(false);
  });

  test('is malformed when truncated', () => {
    expect(() => removeImageMetadata(source.subarray(0, -20), mediaType)).toThrow(
      expect.objectContaining({ reason: 'malformed' }),
    );
  });
});

describe('JPEG segments', () => {
  test.each([
    ['XMP', 0xe1, 'http://ns.adobe.com/xap/1.0/\0'],
    ['an MPF index', 0xe2, 'MPF\0'],
    ['IPTC', 0xed, 'Photoshop 3.0\0'],
    ['an unknown application segment', 0xe5, ''],
    ['a comment', 0xfe, ''],
    ['a JFIF thumbnail', 0xe0, 'JFIF\0\x01\x02\0\0\x01\0\x01\x03\x01\0\0'],
    ['a JFXX thumbnail', 0xe0, 'JFXX\0\x10'],
  ])('removes %s', (_, marker, identifier) => {
    const source = addJpegSegment(jpeg, marker, encodeAscii(identifier), privateBytes);

    expect(hasPrivateText(removeImageMetadata(source, 'image/jpeg').bytes)).toBe(false);
  });

  test.each([
    ['an Exif thumbnail', addJpegExif(jpeg, concatBytes([createExif(1), jpeg]))],
    ['an MPF image after the first', concatBytes([jpeg, addJpegExif(jpeg, createExif(1))])],
  ])('removes %s', (_, source) => {
    expect(removeImageMetadata(source, 'image/jpeg')).toEqual(
      removeImageMetadata(jpeg, 'image/jpeg'),
    );
  });

  test('keeps the colour profile', () => {
    const source = addJpegSegment(jpeg, 0xe2, encodeAscii('ICC_PROFILE\0\x01\x01Display P3'));

    const { bytes } = removeImageMetadata(source, 'image/jpeg');

    expect(Buffer.from(bytes).includes('Display P3')).toBe(true);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('displays orientation %i as before', (orientation) => {
    const source = addJpegExif(jpeg, createExif(orientation));

    const { bytes, width, height } = removeImageMetadata(source, 'image/jpeg');

    expect({ ...decodeFrames(bytes), width, height }).toEqual(decodeFrames(source));
  });

  test.each(['II', 'MM'] as const)('reads the orientation in byte order %s', (byteOrder) => {
    const source = addJpegExif(jpeg, createExif(PORTRAIT_ORIENTATION, byteOrder));

    expect(removeImageMetadata(source, 'image/jpeg')).toMatchObject(PORTRAIT_SIZE);
  });

  test('treats truncated Exif as upright', () => {
    const source = addJpegExif(jpeg, createExif(PORTRAIT_ORIENTATION).subarray(0, 25));

    expect(removeImageMetadata(source, 'image/jpeg')).toMatchObject(STORED_SIZE);
  });
});

describe('PNG chunks', () => {
  test.each(['tEXt', 'zTXt', 'iTXt', 'tIME', 'eXIf', 'prVt'])('removes %s', (type) => {
    const source = addPngChunk(png, type, privateBytes);

    expect(hasPrivateText(removeImageMetadata(source, 'image/png').bytes)).toBe(false);
  });

  test('reduces eXIf to the orientation', () => {
    const source = addPngChunk(png, 'eXIf', createExif(PORTRAIT_ORIENTATION));
    const expectedExif = encodeAscii(
      'MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0',
    );

    expect(removeImageMetadata(source, 'image/png')).toEqual({
      bytes: addPngChunk(removeImageMetadata(png, 'image/png').bytes, 'eXIf', expectedExif),
      ...PORTRAIT_SIZE,
    });
  });
});

describe('GIF extensions', () => {
  test.each([
    ['a comment', '\x21\xfe'],
    ['XMP', '\x21\xff\x0bXMP DataXMP'],
  ])('removes %s and nothing else', (_, introducer) => {
    const subBlocks = Uint8Array.of(privateBytes.length, ...privateBytes, 0);
    const source = insertBytes(gif, gif.length - 1, encodeAscii(introducer), subBlocks);

    expect(removeImageMetadata(source, 'image/gif').bytes).toEqual(gif);
  });
});
