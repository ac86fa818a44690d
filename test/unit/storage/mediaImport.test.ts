import CRC32 from 'crc-32';

import { concatBytes, encodeAscii } from '@/media/bytes';
import { parseBoxes, requirePayload } from '@/media/mp4/boxes';
import { encodeBox } from '@/media/mp4/encodeBox';
import type { FileSystem } from '@/services/FileSystem';
import { importMedia, type MediaImportRequest } from '@/storage/mediaImport';

import { createSilentM4a } from '../../../dev/audio/silentAudio';
import { decodePcm, probeFile } from '../../support/audio/ffmpeg';
import {
  createImage,
  decodeFrames,
  hasPrivateText,
  PORTRAIT_SIZE,
  PRIVATE_TEXT,
  STORED_SIZE,
} from '../../support/media/images';
import {
  createGeotaggedPortraitVideo,
  createVideo,
  replaceBoxes,
  VIDEO_DURATION_MS,
} from '../../support/media/videos';
import { createMemoryFileSystem, type MemoryFileSystem } from '../../support/memoryFileSystem';

const SOURCE_PATH = '/cache/picked.dat';
const BOOK_DIRECTORY = '/documents/book';

const jpeg = createImage('jpg');
const video = createVideo();

let fileSystem: MemoryFileSystem;

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
});

async function importBytes(
  source: Uint8Array,
  request: Partial<MediaImportRequest> = {},
  operations: Partial<FileSystem> = {},
) {
  await fileSystem.writeBytes(SOURCE_PATH, source);
  const item = await importMedia(
    { ...fileSystem, ...operations },
    {
      sourcePath: SOURCE_PATH,
      bookDirectory: BOOK_DIRECTORY,
      allowedKinds: ['image', 'video'],
      ...request,
    },
  );
  return { item, bytes: await fileSystem.readBytes(`${BOOK_DIRECTORY}/${item.localPath}`) };
}

function getMediaDataCrc32(bytes: Uint8Array) {
  return CRC32.buf(requirePayload(parseBoxes(bytes), 'mdat'));
}

describe('pictures', () => {
  test.each([
    ['jpg', 'image/jpeg'],
    ['png', 'image/png'],
    ['gif', 'image/gif'],
  ])('identifies a %s file by its content', async (extension, mediaType) => {
    const { item } = await importBytes(createImage(extension));

    const localPath = `media/${item.id}.${extension}`;
    expect(item).toMatchObject({ kind: 'image', mediaType, localPath, ...STORED_SIZE });
  });

  test('records the length and CRC of the stored file', async () => {
    const { item, bytes } = await importBytes(jpeg);

    expect(item).toMatchObject({ byteLength: bytes.length, crc32: CRC32.buf(bytes) >>> 0 });
  });
});

describe.each([
  ['MP4', createGeotaggedPortraitVideo()],
  ['MP4 with moov first', createGeotaggedPortraitVideo('mp4', ['-movflags', 'faststart'])],
  [
    'QuickTime with metadata keys and a timecode',
    createGeotaggedPortraitVideo('mov', [
      '-movflags',
      'use_metadata_tags',
      '-timecode',
      '10:00:00:00',
    ]),
  ],
])('a geotagged %s', (_, source) => {
  test('reports its rotated size, duration and codec', async () => {
    const { item } = await importBytes(source);

    expect(item).toMatchObject({
      ...PORTRAIT_SIZE,
      durationMs: VIDEO_DURATION_MS,
      videoCodec: 'avc1',
    });
  });

  test('keeps every frame', async () => {
    const { bytes } = await importBytes(source);

    expect(decodeFrames(bytes)).toEqual(decodeFrames(source));
  });

  test('keeps its audio', async () => {
    const { bytes } = await importBytes(source);

    expect(decodePcm(bytes).join()).toBe(decodePcm(source).join());
  });

  test.each(['location', 'creation_time'])('loses its %s', async (tagName) => {
    const { bytes } = await importBytes(source);

    expect(JSON.stringify(probeFile(source))).toContain(`"${tagName}"`);
    expect(JSON.stringify(probeFile(bytes))).not.toContain(`"${tagName}"`);
  });

  test('loses its device names and the samples of its text track', async () => {
    const { bytes } = await importBytes(source);

    expect(hasPrivateText(bytes)).toBe(false);
  });
});

describe('videos', () => {
  test.each(['uuid', 'meta', 'free', 'moov'])('erases a trailing %s box', async (type) => {
    const trailingBox = encodeBox(type, [new Uint8Array(1e6), encodeAscii(PRIVATE_TEXT)]);

    const { bytes } = await importBytes(concatBytes([video, trailingBox]));

    expect(hasPrivateText(bytes)).toBe(false);
  });

  test('erases a trailer that is not a box', async () => {
    const trailer = encodeAscii(`camera trailer: ${PRIVATE_TEXT}`);

    const { bytes } = await importBytes(concatBytes([video, trailer]));

    expect(hasPrivateText(bytes)).toBe(false);
  });

  test('erases the interim moov that an iPhone leaves inside mdat', async () => {
    const interimMovie = encodeBox('hoov', [encodeAscii(PRIVATE_TEXT)]);
    const source = replaceBoxes(video, 'mdat', (box) =>
      encodeBox('mdat', [box.payload, interimMovie]),
    );

    const { bytes } = await importBytes(source);

    expect(hasPrivateText(bytes)).toBe(false);
  });

  test('keeps PCM audio of more than a million samples', async () => {
    const source = createVideo('mov', ['-af', 'aloop=30:39690', '-c:a', 'pcm_s16le']);

    const { bytes } = await importBytes(source);

    expect(getMediaDataCrc32(bytes)).toBe(getMediaDataCrc32(source));
  });

  test('reports the stored size without a rotation', async () => {
    const { item } = await importBytes(video);

    expect(item).toMatchObject({ kind: 'video', ...STORED_SIZE });
  });

  test('reports a codec other than H.264', async () => {
    const { item } = await importBytes(createVideo('mp4', ['-c:v', 'mpeg4']));

    expect(item.videoCodec).toBe('mp4v');
  });
});

describe.each([
  ['picture', jpeg],
  ['video', video],
])('importing a %s', (_, source) => {
  test('leaves only the stored file', async () => {
    const { item } = await importBytes(source);

    expect(fileSystem.listFilePaths()).toEqual([`${BOOK_DIRECTORY}/${item.localPath}`]);
  });

  test('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await importBytes(source, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('failures', () => {
  async function expectFailure(result: Promise<unknown>, reason: string) {
    await expect(result).rejects.toMatchObject({ name: 'MediaImportError', reason });
    expect(fileSystem.listFilePaths()).toEqual([]);
  }

  test.each([
    ['an empty file', 'unreadable', new Uint8Array(0)],
    ['a truncated picture', 'unreadable', jpeg.subarray(0, -100)],
    ['a truncated video', 'unreadable', video.subarray(0, -100)],
    [
      'a video with frames outside mdat',
      'unreadable',
      replaceBoxes(video, 'mdat', (box) => encodeBox('free', [box.payload])),
    ],
    [
      'a video with a placeholder audio sample size',
      'unsupported',
      createVideo('mov', ['-c:a', 'pcm_u8']),
    ],
    ['text', 'unsupported', encodeAscii('This is not a picture.')],
    ['HEIC', 'unsupported', encodeBox('ftyp', [encodeAscii('heic\0\0\0\0mif1')])],
    ['an MP4 without a video track', 'unsupported', createSilentM4a(10)],
  ])('refuses %s as %s', async (_, reason, source) => {
    await expectFailure(importBytes(source), reason);
  });

  test('refuses a video where only a picture is allowed', async () => {
    await expectFailure(importBytes(video, { allowedKinds: ['image'] }), 'kindNotAllowed');
  });

  test.each([
    ['videoTooLarge', 1_000_000_001, video],
    ['imageTooLarge', 30_000_001, jpeg],
  ])('reports %s at %i bytes', async (reason, byteLength, source) => {
    await expectFailure(importBytes(source, {}, { getByteLength: async () => byteLength }), reason);
  });

  test('removes a partly written picture when the disk is full', async () => {
    fileSystem.setCapacity(jpeg.length + 100);

    await expectFailure(importBytes(jpeg), 'storage');
  });

  test('stores no video whose metadata could not be overwritten', async () => {
    const writeRange = () => Promise.reject(new Error('write failed'));

    await expectFailure(importBytes(video, {}, { writeRange }), 'storage');
  });
});
