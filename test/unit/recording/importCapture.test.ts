import { importCapture } from '@/storage/capture/importCapture';

import { createSilentAdts } from '../../../dev/audio/silentAudio';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

/** Imports two phrases from a capture of 100 packets, which is 2,322 ms. */
async function importTwoPhrases(boundaryTimesMs: number[]) {
  const fileSystem = createMemoryFileSystem();
  const capturePath = '/cache/capture.aac';
  await fileSystem.writeBytes(capturePath, createSilentAdts(100));
  return importCapture(
    { fileSystem, clock: createFakeClock() },
    { capturePath, bookDirectory: '/documents', phraseIds: ['first', 'second'], boundaryTimesMs },
  );
}

test('cuts at the packet nearest to each boundary time', async () => {
  expect(await importTwoPhrases([1000, 1500])).toMatchObject([
    { phraseId: 'first', packetCount: 43 },
    { phraseId: 'second', packetCount: 22 },
  ]);
});

test('clamps a last boundary slightly past the end of the capture', async () => {
  const clips = await importTwoPhrases([1000, 2500]);

  expect(clips[1]?.packetCount).toBe(57);
});

test.each([
  ['too few times', [1000], 'boundaryTimesMs has 1 items for 2 spoken phrases'],
  ['descending times', [1000, 500], 'boundaryTimesMs[1] 500'],
  ['a time far past the end', [1000, 9000], 'within capture durationMs 2322'],
])('rejects %s', async (_name, boundaryTimesMs, expectedMessage) => {
  await expect(importTwoPhrases(boundaryTimesMs)).rejects.toThrow(expectedMessage);
});
