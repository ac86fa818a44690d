import fc from 'fast-check';

import { getClipsByPhraseId } from '@/domain/phrases/spokenPhrases';
import { ADTS_HEADER_BYTE_LENGTH } from '@/media/audio/adtsReader';
import { recoverCaptures } from '@/state/recording/recoverCaptures';
import { getBookFilePath } from '@/storage/fileLayout';

import { openDocument, startLibrary } from '../../support/books/testLibrary';
import { openRecording, type RecordingHarness } from '../../support/recording/recordingHarness';
import {
  createTimedPacket,
  PACKET_DURATION_MS,
  readPacketTimesMs,
} from '../../support/recording/timedPackets';

const FINISHED_PHRASE_COUNT = 5;
const FRAME_BYTE_LENGTH = ADTS_HEADER_BYTE_LENGTH + createTimedPacket(0).length;

/** Leaves a live capture on disk, with five finished phrases of one second and an open one. */
async function abandonCapture({ isRecorded = false } = {}) {
  const harness = await openRecording({ phraseCount: 8, isRecorded });
  await harness.narratePhrases(FINISHED_PHRASE_COUNT + 1);
  await harness.recorder.flushCapture();
  const [audioPath = '', journalPath = ''] = harness.listFiles('capture');
  return { ...harness, audioPath, journalPath };
}

async function restartApp(harness: RecordingHarness) {
  const libraryStore = await startLibrary(harness);
  const report = await recoverCaptures({ libraryStore, services: harness });
  const document = await openDocument(libraryStore, harness.bookId);
  return { report, document };
}

/** Restarts, and returns the packet times of each finished phrase: none when it has no clip. */
async function recoverPacketTimesMs(harness: RecordingHarness) {
  const { fileSystem, bookId, getPhraseId } = harness;
  const clipsByPhraseId = getClipsByPhraseId((await restartApp(harness)).document);
  return Promise.all(
    Array.from({ length: FINISHED_PHRASE_COUNT }, (_, index) => {
      const clip = clipsByPhraseId.get(getPhraseId(index));
      return clip
        ? readPacketTimesMs(fileSystem, getBookFilePath(fileSystem, bookId, clip.localPath))
        : [];
    }),
  );
}

async function truncateFile({ fileSystem }: RecordingHarness, path: string, byteLength: number) {
  await fileSystem.writeBytes(path, (await fileSystem.readBytes(path)).slice(0, byteLength));
}

test('recovers the finished phrases and reports their number', async () => {
  const harness = await abandonCapture();

  const { report, document } = await restartApp(harness);

  expect(report).toEqual({ recoveredPhraseCount: 5, failedBookCount: 0 });
  expect(document.clips.map((clip) => clip.phraseId)).toEqual(
    [0, 1, 2, 3, 4].map(harness.getPhraseId),
  );
  expect(harness.listFiles('capture')).toEqual([]);
});

test('recovers every phrase whose audio is in a capture cut at a random byte', async () => {
  const wholeClips = await recoverPacketTimesMs(await abandonCapture());
  const maxByteLength = (wholeClips.flat().length + 10) * FRAME_BYTE_LENGTH;

  await fc.assert(
    fc.asyncProperty(fc.nat(maxByteLength), async (byteLength) => {
      const harness = await abandonCapture();
      await truncateFile(harness, harness.audioPath, byteLength);

      const clips = await recoverPacketTimesMs(harness);

      const audioEndMs = Math.floor(byteLength / FRAME_BYTE_LENGTH) * PACKET_DURATION_MS;
      const expectedClips = wholeClips.map((timesMs, index) => {
        const isPressInFile = (index + 1) * 1000 <= audioEndMs + PACKET_DURATION_MS;
        return isPressInFile ? timesMs.filter((timeMs) => timeMs < audioEndMs - 1) : [];
      });
      expect(clips).toEqual(expectedClips);
    }),
    { seed: 20260401, numRuns: 200, unbiased: true },
  );
});

test('recovers the phrases before a torn last journal line', async () => {
  const harness = await abandonCapture();
  await truncateFile(harness, harness.journalPath, -20);

  const { report } = await restartApp(harness);

  expect(report.recoveredPhraseCount).toBe(4);
});

test('recovers from a journal that ends in bytes that are not text', async () => {
  const harness = await abandonCapture();
  await harness.fileSystem.appendBytes(harness.journalPath, Uint8Array.of(0x0a, 0xff, 0x00));

  const { report } = await restartApp(harness);

  expect(report.recoveredPhraseCount).toBe(5);
});

test('gives no phrase the audio of a lost journal line', async () => {
  const wholeClips = await recoverPacketTimesMs(await abandonCapture());
  const harness = await abandonCapture();
  const lines = (await harness.fileSystem.readText(harness.journalPath)).split('\n');
  const otherLines = lines.filter((line) => !line.includes(`"${harness.getPhraseId(1)}"`));
  await harness.fileSystem.writeText(harness.journalPath, otherLines.join('\n'));

  const clips = await recoverPacketTimesMs(harness);

  expect(clips).toEqual(wholeClips.with(1, []));
});

test('replaces clips that are older than the capture', async () => {
  const { report } = await restartApp(await abandonCapture({ isRecorded: true }));

  expect(report.recoveredPhraseCount).toBe(5);
});

test('changes nothing when the same capture is recovered again', async () => {
  const harness = await abandonCapture();
  const { fileSystem, audioPath, journalPath } = harness;
  const audioBytes = await fileSystem.readBytes(audioPath);
  const journalBytes = await fileSystem.readBytes(journalPath);
  const firstStart = await restartApp(harness);
  await fileSystem.writeBytes(audioPath, audioBytes);
  await fileSystem.writeBytes(journalPath, journalBytes);

  const secondStart = await restartApp(harness);

  expect(secondStart.report.recoveredPhraseCount).toBe(0);
  expect(secondStart.document).toEqual(firstStart.document);
});

test('keeps a capture that cannot be saved for the next start', async () => {
  const harness = await abandonCapture();
  harness.writeControl.failNextCall();

  const reports = [(await restartApp(harness)).report, (await restartApp(harness)).report];

  expect(reports).toEqual([
    { recoveredPhraseCount: 0, failedBookCount: 1 },
    { recoveredPhraseCount: 5, failedBookCount: 0 },
  ]);
});

test('removes a capture that has no journal', async () => {
  const harness = await abandonCapture();
  await harness.fileSystem.removePath(harness.journalPath);

  await restartApp(harness);

  expect(harness.listFiles('capture')).toEqual([]);
});
