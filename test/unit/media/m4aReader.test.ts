import { encodeAscii, encodeUint16s, encodeUint32s, readUint } from '@/media/bytes';
import { encodeFullBox } from '@/media/mp4/encodeBox';

import { openAudio } from '../../support/audio/audioFiles';
import { encodePcm } from '../../support/audio/ffmpeg';
import { readPacketsWithMediabunny } from '../../support/audio/packets';
import { createTone } from '../../support/audio/pcm';
import { createVideo, replaceBoxes } from '../../support/media/videos';

const tone = createTone(440, 1000);
const m4a = encodePcm(tone, 'm4a');

function findTypeOffset(type: string) {
  return Buffer.from(m4a).indexOf(type);
}

/** ffmpeg puts an empty `free` box before `mdat`, to make room for a 64-bit header. */
function createLargeSizeM4a() {
  const bytes = m4a.slice();
  const typeOffset = findTypeOffset('mdat');
  const byteLength = readUint(m4a, typeOffset - 4, 4) + 8;
  bytes.set(encodeUint32s([1, 0, 0, byteLength]), typeOffset - 12);
  bytes.set(encodeAscii('mdat'), typeOffset - 8);
  return bytes;
}

function createLargeOffsetM4a() {
  return replaceBoxes(m4a, 'stco', ({ payload }) =>
    encodeFullBox('co64', [encodeUint32s([1, 0, readUint(payload, 8, 4)])]),
  );
}

/** Each edit is a duration in milliseconds and a media time in samples. */
function createEditedM4a(...edits: [number, number][]) {
  const entries = edits.flatMap((edit) => [...edit, 0x10000]);
  return replaceBoxes(m4a, 'elst', () =>
    encodeFullBox('elst', [encodeUint32s([edits.length, ...entries])]),
  );
}

test.each([
  ['moov last', () => m4a],
  ['moov first', () => encodePcm(tone, 'm4a', ['-movflags', 'faststart'])],
  ['a large free box', () => encodePcm(tone, 'm4a', ['-moov_size', '60000'])],
  ['a QuickTime sample entry', () => encodePcm(tone, 'm4a', ['-f', 'mov'])],
  ['a 64-bit mdat size', createLargeSizeM4a],
  ['64-bit chunk offsets', createLargeOffsetM4a],
  ['no edit list', () => encodePcm(tone, 'm4a', ['-use_editlist', '0'])],
  ['an edit that hides 2,112 priming samples', () => createEditedM4a([980, 2112])],
  ['an edit of unspecified duration', () => createEditedM4a([0, 0])],
  ['a delay before the audio', () => createEditedM4a([500, -1], [1000, 1024])],
])('finds every packet of a file with %s', async (_, createFile) => {
  const { packets } = await openAudio(createFile());

  expect(packets).toEqual(await readPacketsWithMediabunny(m4a));
});

test('finds audio packets that are interleaved with video', async () => {
  const video = createVideo();

  const { packets } = await openAudio(video);

  expect(packets).toEqual(await readPacketsWithMediabunny(video));
});

test('omits audio that the edit list trims, except two packets on each side', async () => {
  const tenPacketsMs = 232;

  const { packets } = await openAudio(createEditedM4a([tenPacketsMs, 20 * 1024]));

  expect(packets).toEqual((await readPacketsWithMediabunny(m4a)).slice(18, 32));
});

test('takes the channel count from the AudioSpecificConfig, not the sample entry', async () => {
  const bytes = m4a.slice();
  bytes.set(encodeUint16s([2]), findTypeOffset('mp4a') + 20);

  const { audioFile } = await openAudio(bytes);

  expect(audioFile.format).toEqual({ objectType: 2, sampleRate: 44100, channelCount: 1 });
});

test.each([
  ['lacks moov', () => m4a.subarray(0, findTypeOffset('moov') - 4)],
  ['ends inside mdat', () => encodePcm(tone, 'm4a', ['-movflags', 'faststart']).subarray(0, -1)],
])('reports a file that %s as malformed', async (_, createFile) => {
  await expect(openAudio(createFile())).rejects.toMatchObject({ reason: 'malformed' });
});

test.each([
  ['ALAC', ['-c:a', 'alac']],
  ['5.1 channels', ['-ac', '6']],
  ['fragments', ['-movflags', 'empty_moov']],
])('refuses a file with %s', async (_, outputArguments) => {
  await expect(openAudio(encodePcm(tone, 'm4a', outputArguments))).rejects.toMatchObject({
    reason: 'unsupported',
  });
});
