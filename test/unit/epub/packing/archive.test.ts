import { readFileSync } from 'node:fs';

import CRC32 from 'crc-32';

import { concatBytes } from '@/media/bytes';
import { encodeBox } from '@/media/mp4/encodeBox';

import { probeFile, runProgram, withTemporaryFile } from '../../../support/audio/ffmpeg';
import {
  createGeotaggedPortraitJpeg,
  createPngWithText,
  decodeFrames,
  hasPrivateText,
  PORTRAIT_SIZE,
  probeImageTagNames,
  STORED_SIZE,
} from '../../../support/media/images';
import { createPackerFixture } from '../../../support/media/packerFixture';
import { readStoredEntries, readStoredEntry } from '../../../support/media/readStoredEntries';
import { createGeotaggedPortraitVideo, createVideo } from '../../../support/media/videos';

const ENGLISH_FIELDS = { title: 'A Walk', bodyRaw: 'We went to the park.' };

const multiChunkVideo = concatBytes([
  createVideo(),
  encodeBox('mdat', [new Uint8Array(2e6).map((_, index) => index % 251)]),
]);

describe('a book with narration, a font, a video and a picture', () => {
  let bytes: Uint8Array;

  beforeAll(async () => {
    const { addMediaFile, buildEpub } = await createPackerFixture(ENGLISH_FIELDS);
    await addMediaFile(multiChunkVideo);
    await addMediaFile(createPngWithText());
    ({ bytes } = await buildEpub());
  });

  test('starts with the uncompressed mimetype entry', () => {
    expect(Buffer.from(bytes).toString('latin1', 30, 58)).toBe('mimetypeapplication/epub+zip');
  });

  test('passes unzip -t', () => {
    const report = withTemporaryFile(bytes, (path) => runProgram('unzip', ['-t', path]));

    expect(report.toString()).toContain('No errors detected');
  });

  test('gives a streaming reader the entries of the central directory', () => {
    const listing = withTemporaryFile(bytes, (path) => runProgram('unzip', ['-Z1', path]));

    expect([...readStoredEntries(bytes).keys()]).toEqual(listing.toString().trim().split('\n'));
  });

  test('embeds Andika unchanged', () => {
    const font = readStoredEntry(bytes, 'Andika.ttf');

    expect(font.equals(readFileSync('assets/fonts/Andika.ttf'))).toBe(true);
  });
});

test('embeds no font in a Japanese book', async () => {
  const { buildEpub } = await createPackerFixture();

  const { bytes } = await buildEpub();

  expect([...readStoredEntries(bytes).keys()].filter((path) => path.endsWith('.ttf'))).toEqual([]);
});

test('returns the CRC of a video so that it can be stored', async () => {
  const { addMediaFile, buildEpub } = await createPackerFixture();
  const video = await addMediaFile(multiChunkVideo);

  const { bytes, crc32ByMediaId } = await buildEpub();

  expect(crc32ByMediaId).toEqual({ [video.id]: CRC32.buf(readStoredEntry(bytes, '.mp4')) >>> 0 });
});

test('uses a stored CRC instead of computing it again', async () => {
  const { addMediaFile, buildEpub } = await createPackerFixture();
  const video = await addMediaFile(multiChunkVideo);

  const { crc32ByMediaId } = await buildEpub({ changes: { mediaItems: [{ ...video, crc32: 7 }] } });

  expect(crc32ByMediaId).toEqual({ [video.id]: 7 });
});

test('reports progress that rises in steps to 1', async () => {
  const { addMediaFile, buildEpub } = await createPackerFixture();
  await addMediaFile(multiChunkVideo);
  const fractions: number[] = [];

  await buildEpub({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.map((fraction) => fraction.toFixed(1))).toEqual(['0.0', '0.4', '0.8', '1.0']);
});

describe.each([
  {
    extension: '.jpg',
    source: createGeotaggedPortraitJpeg(),
    expectedSize: PORTRAIT_SIZE,
    probeTagNames: probeImageTagNames,
  },
  {
    extension: '.png',
    source: createPngWithText(),
    expectedSize: STORED_SIZE,
    probeTagNames: probeImageTagNames,
  },
  {
    extension: '.mp4',
    source: createGeotaggedPortraitVideo(),
    expectedSize: PORTRAIT_SIZE,
    probeTagNames: (bytes: Uint8Array) => Object.keys(probeFile(bytes).format.tags),
  },
])('a geotagged $extension file', ({ extension, source, expectedSize, probeTagNames }) => {
  let entry: Uint8Array;

  beforeAll(async () => {
    const { addMediaFile, buildEpub } = await createPackerFixture();
    await addMediaFile(source);
    entry = readStoredEntry((await buildEpub()).bytes, extension);
  });

  test('reaches the EPUB upright and with the same pixels', () => {
    expect(decodeFrames(entry)).toEqual({ ...decodeFrames(source), ...expectedSize });
  });

  test('reaches the EPUB without its location', () => {
    expect(probeTagNames(source).join()).toMatch(/GPSLatitude|location/i);
    expect(probeTagNames(entry).join()).not.toMatch(/GPS|location/i);
  });

  test('reaches the EPUB without its other metadata', () => {
    expect(hasPrivateText(source)).toBe(true);
    expect(hasPrivateText(entry)).toBe(false);
  });
});
