import type { BuildFailure } from '@/epub/packing/BuildError';

import { encodeM4a } from '../../../../dev/audio/encodeContainers';
import { CAPTURE_FORMAT, createSilentM4a } from '../../../../dev/audio/silentAudio';
import { createNumberedPackets } from '../../../support/audio/audioFiles';
import { createImage } from '../../../support/media/images';
import { createPackerFixture, OUTPUT_PATH } from '../../../support/media/packerFixture';

const multiChunkClip = encodeM4a(CAPTURE_FORMAT, createNumberedPackets(5000));
const jpeg = createImage('jpg');

let fixture: Awaited<ReturnType<typeof createPackerFixture>>;

beforeEach(async () => {
  fixture = await createPackerFixture();
  await fixture.setClipFiles([multiChunkClip, createSilentM4a(2)]);
});

/** A failed build also leaves no output file. */
async function expectFailure(build: Promise<unknown>, failure: Partial<BuildFailure>) {
  await expect(build.then(() => 'built')).rejects.toMatchObject({ name: 'BuildError', failure });
  expect(await fixture.fileSystem.hasPath(OUTPUT_PATH)).toBe(false);
}

describe('clips', () => {
  test('names the phrase that has no clip', async () => {
    const build = fixture.buildEpub({ changes: { clips: [0, 2].map(fixture.getClip) } });

    await expectFailure(build, { reason: 'missingClip', phraseId: fixture.getClip(1).phraseId });
  });

  test('names the phrase whose file is missing', async () => {
    const clip = fixture.getClip(2);
    await fixture.fileSystem.removePath(fixture.getPath(clip));

    await expectFailure(fixture.buildEpub(), { reason: 'unreadableClip', phraseId: clip.phraseId });
  });

  test.each([
    ['is empty', new Uint8Array(0)],
    ['is truncated', createSilentM4a(2).subarray(0, -1)],
    ['has another packet count', createSilentM4a(3)],
    ['has another format', createSilentM4a(2, { ...CAPTURE_FORMAT, channelCount: 2 })],
  ])('names the phrase whose file %s', async (_, bytes) => {
    const clip = fixture.getClip(1);
    await fixture.fileSystem.writeBytes(fixture.getPath(clip), bytes);

    await expectFailure(fixture.buildEpub(), { reason: 'unreadableClip', phraseId: clip.phraseId });
  });

  test('names the phrase that was recorded in another format', async () => {
    const otherFormat = { ...CAPTURE_FORMAT, sampleRate: 48000 };
    await fixture.setClipFiles([createSilentM4a(20), createSilentM4a(20, otherFormat)]);

    await expect(fixture.buildEpub()).rejects.toMatchObject({
      failure: { reason: 'missingClip', phraseId: fixture.getClip(1).phraseId },
      message: expect.stringContaining("no clip in the book's audio format"),
    });
  });

  test('does not call an existing clip unreadable after a failed read', async () => {
    const readBytes = () => Promise.reject(new Error('read failed'));

    await expectFailure(fixture.buildEpub({ operations: { readBytes } }), { reason: 'storage' });
  });
});

describe('media', () => {
  test('names the item whose file is missing', async () => {
    const item = await fixture.addMediaFile(jpeg);
    await fixture.fileSystem.removePath(fixture.getPath(item));

    await expectFailure(fixture.buildEpub(), { reason: 'unreadableMedia', mediaId: item.id });
  });

  test('names the item whose file has another size', async () => {
    const item = await fixture.addMediaFile(jpeg);
    await fixture.fileSystem.appendBytes(fixture.getPath(item), Uint8Array.of(0));

    await expectFailure(fixture.buildEpub(), { reason: 'unreadableMedia', mediaId: item.id });
  });
});

describe('capacity', () => {
  /** Leaves the size of the EPUB plus `spareByteCount` free, and returns that size. */
  async function limitFreeSpace(spareByteCount: number) {
    const { fileSystem, buildEpub } = fixture;
    const { byteLength } = await buildEpub();
    fileSystem.setCapacity(fileSystem.getUsedByteCount() + spareByteCount);
    await fileSystem.removePath(OUTPUT_PATH);
    return byteLength;
  }

  test('refuses an EPUB of exactly 2 GiB before writing', async () => {
    const item = await fixture.addMediaFile(jpeg);
    const otherByteLength = (await fixture.buildEpub()).byteLength - item.byteLength;
    const mediaItems = [{ ...item, byteLength: 2 ** 31 - otherByteLength }];
    const writeBytes = jest.fn();

    const build = fixture.buildEpub({ changes: { mediaItems }, operations: { writeBytes } });

    await expectFailure(build, { reason: 'tooLarge', byteLength: 2 ** 31 });
    expect(writeBytes).not.toHaveBeenCalled();
  });

  test('refuses an EPUB that is one byte larger than the free space', async () => {
    const byteLength = await limitFreeSpace(-1);

    await expectFailure(fixture.buildEpub(), { reason: 'insufficientSpace', byteLength });
  });

  test('builds an EPUB that exactly fills the free space', async () => {
    const byteLength = await limitFreeSpace(0);

    expect((await fixture.buildEpub()).byteLength).toBe(byteLength);
  });

  test('fails when the disk fills up during the build', async () => {
    const { fileSystem } = fixture;
    const onProgress = () => fileSystem.setCapacity(fileSystem.getUsedByteCount());

    await expectFailure(fixture.buildEpub({ onProgress }), { reason: 'storage' });
  });

  test('fails when an append is lost without an error', async () => {
    const appendBytes = async () => {};

    await expectFailure(fixture.buildEpub({ operations: { appendBytes } }), { reason: 'storage' });
  });
});

describe('abort', () => {
  test('writes nothing when the signal is already aborted', async () => {
    const writeBytes = jest.fn();

    const build = fixture.buildEpub({
      abortSignal: AbortSignal.abort(),
      operations: { writeBytes },
    });

    await expectFailure(build, { reason: 'aborted' });
    expect(writeBytes).not.toHaveBeenCalled();
  });

  test('stops at the next step when aborted while writing', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const build = fixture.buildEpub({ abortSignal: controller.signal, onProgress });

    await expectFailure(build, { reason: 'aborted' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
