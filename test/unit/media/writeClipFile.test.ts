import { writeClipFile } from '@/media/audio/writeClipFile';
import { parseBoxes } from '@/media/mp4/boxes';

import { encodeAdts } from '../../../dev/audio/encodeContainers';
import { CAPTURE_FORMAT, createSilentAdts } from '../../../dev/audio/silentAudio';
import {
  CLIP_PATH,
  createNumberedPackets,
  formatPackets,
  openAudio,
} from '../../support/audio/audioFiles';
import { encodePcm, probeFile } from '../../support/audio/ffmpeg';
import { readPacketsWithMediabunny } from '../../support/audio/packets';
import { createSpeech } from '../../support/audio/speech';

const speech = createSpeech('The fox ran home.');
const multiChunkPackets = createNumberedPackets(4000);

test.each(['adts', 'm4a'] as const)('copies a packet range of an %s capture', async (container) => {
  const capture = encodePcm(speech, container);
  const { cutClip } = await openAudio(capture);

  const clip = await cutClip({ startIndex: 10, endIndex: 30 });

  const expectedPackets = (await readPacketsWithMediabunny(capture)).slice(10, 30);
  expect(await readPacketsWithMediabunny(clip)).toEqual(expectedPackets);
});

test.each([
  { sampleRate: 16000, channelCount: 1 },
  { sampleRate: 44100, channelCount: 1 },
  { sampleRate: 48000, channelCount: 2 },
  { sampleRate: 96000, channelCount: 2 },
])('writes $sampleRate Hz with $channelCount channels so that ffprobe reads it', async (format) => {
  const { cutClip } = await openAudio(createSilentAdts(20, { objectType: 2, ...format }));

  const { streams } = probeFile(await cutClip());

  expect(streams).toMatchObject([
    {
      profile: 'LC',
      sample_rate: String(format.sampleRate),
      channels: format.channelCount,
      duration_ts: 20 * 1024,
    },
  ]);
});

test('puts moov before mdat', async () => {
  const { cutClip } = await openAudio(createSilentAdts(20));

  expect(parseBoxes(await cutClip()).map((box) => box.type)).toEqual(['ftyp', 'moov', 'mdat']);
});

test('returns the format, packet count and duration of the clip', async () => {
  const { fileSystem, audioFile } = await openAudio(createSilentAdts(100));

  const audio = await writeClipFile(
    fileSystem,
    audioFile,
    { startIndex: 7, endIndex: 50 },
    CLIP_PATH,
  );

  expect(audio).toEqual({ format: CAPTURE_FORMAT, packetCount: 43, durationMs: 998 });
});

test('writes a clip that is longer than one chunk', async () => {
  const { cutClip } = await openAudio(encodeAdts(CAPTURE_FORMAT, multiChunkPackets));

  const packets = await readPacketsWithMediabunny(await cutClip());

  expect(formatPackets(packets)).toEqual(formatPackets(multiChunkPackets));
});

test('rejects when an append is lost without an error', async () => {
  const { fileSystem, audioFile } = await openAudio(encodeAdts(CAPTURE_FORMAT, multiChunkPackets));
  const lossyFileSystem = { ...fileSystem, appendBytes: async () => {} };
  const range = { startIndex: 0, endIndex: audioFile.packetCount };

  await expect(writeClipFile(lossyFileSystem, audioFile, range, CLIP_PATH)).rejects.toThrow(
    /has byteLength \d+, expected \d+/,
  );
});

test.each([
  [-1, 5],
  [5, 5],
  [0, 21],
  [0.5, 5],
])('refuses the range from %d to %d of 20 packets', async (startIndex, endIndex) => {
  const { cutClip } = await openAudio(createSilentAdts(20));

  await expect(cutClip({ startIndex, endIndex })).rejects.toThrow(RangeError);
});
