import fc from 'fast-check';

import { concatBytes, encodeUint32s, sumByteLengths } from '@/media/bytes';
import { CHUNK_BYTE_LENGTH } from '@/media/fileChunks';
import { type ImageMediaType, removeImageMetadata } from '@/media/image/removeImageMetadata';
import { MediaFormatError } from '@/media/MediaFormatError';
import { readMp4Layout } from '@/media/mp4/fileBoxes';
import { inspectVideo } from '@/media/video/inspectVideo';
import { createMetadataPatches } from '@/media/video/metadataPatches';

import { openAudio } from '../../support/audio/audioFiles';
import { encodePcm } from '../../support/audio/ffmpeg';
import { createTone } from '../../support/audio/pcm';
import {
  createGeotaggedPortraitJpeg,
  createImage,
  createPngWithText,
} from '../../support/media/images';
import { createGeotaggedPortraitVideo } from '../../support/media/videos';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

const RUN_COUNT = 1000;
const BOUNDARY_VALUES = [0, 1, 7, 8, 0xffff, 0x7fffffff, 0xffffffff];

/** Returns files that differ from `source` by up to three splices. A long one truncates the file. */
function createMutations(source: Uint8Array) {
  const offset = fc.noBias(fc.nat(source.length - 1));
  const createSplice = (removedCount: fc.Arbitrary<number>, inserted: fc.Arbitrary<Uint8Array>) =>
    fc.record({ offset, removedCount, inserted });
  const anyByte = fc.uint8Array({ minLength: 1, maxLength: 1 });
  const boundaryField = fc.constantFrom(...BOUNDARY_VALUES.map((value) => encodeUint32s([value])));
  const splice = fc.oneof(
    { weight: 4, arbitrary: createSplice(fc.constant(1), anyByte) },
    { weight: 4, arbitrary: createSplice(fc.constant(4), boundaryField) },
    { weight: 1, arbitrary: createSplice(fc.nat(source.length), fc.uint8Array()) },
  );
  return fc
    .array(splice, { minLength: 1, maxLength: 3 })
    .map((splices) =>
      splices.reduce(
        (bytes, { offset, removedCount, inserted }) =>
          concatBytes([bytes.subarray(0, offset), inserted, bytes.subarray(offset + removedCount)]),
        source,
      ),
    );
}

function createOversizedFieldMutations(source: Uint8Array) {
  return Array.from({ length: source.length - 3 }, (_, offset) => {
    const file = source.slice();
    file.set(encodeUint32s([0x7fffffff]), offset);
    return file;
  });
}

/** Valid: no more audio than the file holds, and a clip of it that reads back unchanged. */
async function hasValidAudio(bytes: Uint8Array) {
  const { packets, cutClip } = await openAudio(bytes);
  const clip = await openAudio(await cutClip());
  return (
    sumByteLengths(packets) <= bytes.length &&
    Buffer.concat(clip.packets).equals(Buffer.concat(packets))
  );
}

/** Valid: a positive size, and patches that stay inside the file. */
async function hasValidVideo(bytes: Uint8Array) {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeBytes('/cache/video', bytes);
  const layout = await readMp4Layout(fileSystem, '/cache/video', bytes.length);
  const { width, height, durationMs } = inspectVideo(layout);
  const patches = createMetadataPatches(layout);
  return (
    width * height > 0 &&
    Number.isFinite(durationMs) &&
    patches.every((patch) => patch.offset + patch.bytes.length <= bytes.length)
  );
}

/** Valid: a positive size, and a result that is no larger than the file. */
function createImageCheck(mediaType: ImageMediaType) {
  return async (bytes: Uint8Array) => {
    const image = removeImageMetadata(bytes, mediaType);
    return image.width * image.height > 0 && image.bytes.length <= bytes.length;
  };
}

async function getOutcome(isValid: Promise<boolean>) {
  try {
    return (await isValid) ? 'valid result' : 'invalid result';
  } catch (error) {
    return error instanceof MediaFormatError ? 'typed error' : String(error);
  }
}

// Node commits memory lazily, so without this limit an allocation of 2 GB would pass unnoticed.
const NativeUint8Array = Uint8Array;
beforeAll(() => {
  globalThis.Uint8Array = new Proxy(NativeUint8Array, {
    construct(target, parameters) {
      if (typeof parameters[0] === 'number' && parameters[0] > CHUNK_BYTE_LENGTH) {
        throw new RangeError(`allocation of ${parameters[0]} bytes exceeds ${CHUNK_BYTE_LENGTH}`);
      }
      return Reflect.construct(target, parameters);
    },
  });
});
afterAll(() => {
  globalThis.Uint8Array = NativeUint8Array;
});

describe.each([
  ['ADTS', encodePcm(createTone(440, 200), 'adts', ['-b:a', '8k']), hasValidAudio],
  ['M4A', encodePcm(createTone(440, 200), 'm4a', ['-b:a', '8k']), hasValidAudio],
  ['MP4', createGeotaggedPortraitVideo('mp4', ['-t', '0.2', '-b:a', '8k']), hasValidVideo],
  ['JPEG', createGeotaggedPortraitJpeg(), createImageCheck('image/jpeg')],
  ['PNG', createPngWithText(), createImageCheck('image/png')],
  ['GIF', createImage('gif'), createImageCheck('image/gif')],
])('%s reader', (_, source, checkFile) => {
  async function collectOutcomes(files: readonly Uint8Array[]) {
    const outcomes = new Set<string>();
    for (const file of files) {
      outcomes.add(await getOutcome(checkFile(file)));
    }
    return outcomes;
  }

  test('gives a valid result or a typed error for random mutations', async () => {
    const files = fc.sample(createMutations(source), { seed: 1, numRuns: RUN_COUNT });

    expect(await collectOutcomes(files)).toEqual(new Set(['valid result', 'typed error']));
  });

  test('gives a valid result or a typed error for an oversized field at any offset', async () => {
    const files = createOversizedFieldMutations(source);

    expect(await collectOutcomes(files)).toEqual(new Set(['valid result', 'typed error']));
  });
});
