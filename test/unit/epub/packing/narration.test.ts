import { encodeM4a } from '../../../../dev/audio/encodeContainers';
import { CAPTURE_FORMAT, createSilentM4a } from '../../../../dev/audio/silentAudio';
import { createNumberedPackets, formatPackets, openAudio } from '../../../support/audio/audioFiles';
import { decodePcm, encodePcm } from '../../../support/audio/ffmpeg';
import { readPacketsWithMediabunny } from '../../../support/audio/packets';
import {
  createSilence,
  createTone,
  findOnsetTimesMs,
  getPcmDurationMs,
  getRmsDb,
  joinPcm,
} from '../../../support/audio/pcm';
import { createSpeech } from '../../../support/audio/speech';
import { createPackerFixture } from '../../../support/media/packerFixture';
import { readStoredEntry } from '../../../support/media/readStoredEntries';

function readClipTimesMs(epub: Uint8Array, attributeName: 'clipBegin' | 'clipEnd') {
  const smil = readStoredEntry(epub, '.smil').toString();
  const matches = smil.matchAll(new RegExp(`${attributeName}="([\\d.]+)s"`, 'g'));
  return Array.from(matches, ([, seconds]) => Math.round(Number(seconds) * 1000));
}

async function buildFromClips(m4aFiles: readonly Uint8Array[]) {
  const fixture = await createPackerFixture({ bodyRaw: 'あ。\n'.repeat(m4aFiles.length - 1) });
  await fixture.setClipFiles(m4aFiles);
  const epub = await fixture.buildEpub();
  return { ...epub, narration: readStoredEntry(epub.bytes, '.m4a') };
}

test('decodes bit-identically to the capture that its clips were cut from', async () => {
  const capture = encodePcm(createSpeech('One day, a small fox went to the river.'), 'adts');
  const { cutClip, packets } = await openAudio(capture);

  const { narration } = await buildFromClips([
    await cutClip({ startIndex: 0, endIndex: 17 }),
    await cutClip({ startIndex: 17, endIndex: 60 }),
    await cutClip({ startIndex: 60, endIndex: packets.length }),
  ]);

  expect(decodePcm(narration).join()).toBe(decodePcm(capture).join());
});

test('keeps the packets in phrase order across batches and chunks', async () => {
  const clips = Array.from({ length: 80 }, (_, index) => createNumberedPackets(60, index * 60));

  const { narration } = await buildFromClips(clips.map((clip) => encodeM4a(CAPTURE_FORMAT, clip)));

  const packets = await readPacketsWithMediabunny(narration);
  expect(formatPackets(packets)).toEqual(formatPackets(clips.flat()));
});

test('orders clips by phrase, not by their position in the document', async () => {
  const { setClipFiles, getClip, buildEpub } = await createPackerFixture();
  await setClipFiles([20, 30, 40].map((packetCount) => createSilentM4a(packetCount)));

  const { bytes } = await buildEpub({ changes: { clips: [2, 0, 1].map(getClip) } });

  expect(readClipTimesMs(bytes, 'clipEnd')).toEqual([464, 1161, 2090]);
});

test('has no clipBegin more than 55 ms from its sound in 1,000 separately encoded clips', async () => {
  const variants = [211, 237, 263, 290].map((silenceMs) =>
    encodePcm(joinPcm([createTone(880, 100), createSilence(silenceMs)]), 'm4a'),
  );
  const paddedVariant = encodePcm(createTone(880, 80), 'm4a');
  const clips = Array.from({ length: 200 }, () => [...variants, paddedVariant]).flat();

  const { bytes, narration } = await buildFromClips(clips);

  const onsetTimesMs = findOnsetTimesMs(decodePcm(narration));
  const errorsMs = readClipTimesMs(bytes, 'clipBegin').map((clipBeginMs, index) =>
    Math.abs(clipBeginMs - (onsetTimesMs[index] ?? Infinity)),
  );
  expect(errorsMs).toHaveLength(1000);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(55);
});

test('starts each clip where the previous one ends', async () => {
  const { bytes } = await buildFromClips([14, 3, 51, 29].map((count) => createSilentM4a(count)));

  const clipEndTimesMs = readClipTimesMs(bytes, 'clipEnd');
  expect(readClipTimesMs(bytes, 'clipBegin')).toEqual([0, ...clipEndTimesMs.slice(0, -1)]);
});

describe.each([
  { sampleRate: 44100, channelCount: 1, expectedEndTimesMs: [302, 604] },
  { sampleRate: 16000, channelCount: 1, expectedEndTimesMs: [320, 640] },
  { sampleRate: 48000, channelCount: 2, expectedEndTimesMs: [320, 640] },
])('at $sampleRate Hz with $channelCount channels', ({ expectedEndTimesMs, ...format }) => {
  const shortClip = createSilentM4a(2, { objectType: 2, ...format });

  test('pads a short clip to the first packet boundary after 300 ms', async () => {
    const { bytes } = await buildFromClips([shortClip, shortClip]);

    expect(readClipTimesMs(bytes, 'clipEnd')).toEqual(expectedEndTimesMs);
  });

  test('pads with packets that decode to silence', async () => {
    const { narration } = await buildFromClips([shortClip, shortClip]);

    expect(getRmsDb(decodePcm(narration))).toBe(-Infinity);
  });
});

test('reports the duration of the decoded narration', async () => {
  const { narration, durationMs } = await buildFromClips([createSilentM4a(50), createSilentM4a(2)]);

  expect(durationMs).toBe(Math.round(getPcmDurationMs(decodePcm(narration))));
});

test('reports where the narration is stored in the EPUB', async () => {
  const { bytes, narration, audioRange } = await buildFromClips([
    createSilentM4a(20),
    createSilentM4a(30),
  ]);

  const { offset, byteLength } = audioRange;
  expect(Buffer.from(bytes.subarray(offset, offset + byteLength))).toEqual(narration);
});
