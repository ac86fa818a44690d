import { readAudioFile } from '@/media/audio/audioFile';
import { concatBytes } from '@/media/bytes';

import { encodeAdts } from '../../../dev/audio/encodeContainers';
import { CAPTURE_FORMAT, createSilentAdts } from '../../../dev/audio/silentAudio';
import { createNumberedPackets, formatPackets, openAudio } from '../../support/audio/audioFiles';
import { encodePcm } from '../../support/audio/ffmpeg';
import { readPacketsWithMediabunny } from '../../support/audio/packets';
import { createTone } from '../../support/audio/pcm';

const HEADER_BYTE_LENGTH = 7;

const capture = encodePcm(createTone(440, 200), 'adts');
const multiChunkPackets = createNumberedPackets(4000);
const multiChunkCapture = encodeAdts(CAPTURE_FORMAT, multiChunkPackets);

test('finds the same packets as mediabunny', async () => {
  const { packets } = await openAudio(capture);

  expect(packets).toEqual(await readPacketsWithMediabunny(capture));
});

test('reads the format from the frame header', async () => {
  const stereoCapture = encodePcm(createTone(440, 100), 'adts', ['-ar', '48000', '-ac', '2']);

  const { audioFile } = await openAudio(stereoCapture);

  expect(audioFile.format).toEqual({ objectType: 2, sampleRate: 48000, channelCount: 2 });
});

test('keeps every whole frame of a capture truncated at any byte', async () => {
  const packets = await readPacketsWithMediabunny(capture);
  let offset = 0;
  const frameEnds = packets.map((packet) => (offset += HEADER_BYTE_LENGTH + packet.length));

  for (let byteLength = Math.min(...frameEnds); byteLength <= capture.length; byteLength++) {
    const { audioFile } = await openAudio(capture.subarray(0, byteLength));

    expect(audioFile.packetCount).toBe(frameEnds.filter((end) => end <= byteLength).length);
  }
});

test.each([0, 1, 7, 8, 20])('reports a capture of %i bytes as empty', async (byteLength) => {
  await expect(openAudio(capture.subarray(0, byteLength))).rejects.toMatchObject({
    reason: 'empty',
  });
});

test('ignores zeros after the last frame', async () => {
  const { audioFile } = await openAudio(concatBytes([createSilentAdts(5), new Uint8Array(2e6)]));

  expect(audioFile.packetCount).toBe(5);
});

test('stops at a frame of another format', async () => {
  const otherFrames = createSilentAdts(3, { ...CAPTURE_FORMAT, sampleRate: 48000 });

  const { audioFile } = await openAudio(concatBytes([createSilentAdts(5), otherFrames]));

  expect(audioFile.packetCount).toBe(5);
});

test('excludes the CRC of a protected frame from its packet', async () => {
  const frame = encodeAdts(CAPTURE_FORMAT, [Uint8Array.of(0xc1, 0xc2, 1, 2, 3)]);
  frame[1] = 0xf0;

  const { packets } = await openAudio(frame);

  expect(packets).toEqual([Uint8Array.of(1, 2, 3)]);
});

test('finds the frames that cross a chunk boundary', async () => {
  const { packets } = await openAudio(multiChunkCapture);

  expect(formatPackets(packets)).toEqual(formatPackets(multiChunkPackets));
});

test('lets a timer fire while a long capture is indexed', async () => {
  const { fileSystem, audioFile } = await openAudio(multiChunkCapture);
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await readAudioFile(fileSystem, audioFile.path);

  expect(onTimeout).toHaveBeenCalled();
});

test('refuses an AAC profile other than LC', async () => {
  const mainProfileCapture = createSilentAdts(5, { ...CAPTURE_FORMAT, objectType: 1 });

  await expect(openAudio(mainProfileCapture)).rejects.toMatchObject({ reason: 'unsupported' });
});

test('refuses a file that is neither ADTS nor MP4', async () => {
  const wav = encodePcm(createTone(440, 100), 'wav');

  await expect(openAudio(wav)).rejects.toMatchObject({ reason: 'unsupported' });
});
