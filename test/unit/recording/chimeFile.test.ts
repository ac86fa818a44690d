import { writeChimeFile } from '@/storage/capture/chimeFile';

import { decodePcm } from '../../support/audio/ffmpeg';
import { getPcmDurationMs, getRmsDb, slicePcm } from '../../support/audio/pcm';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

test('writes a chime that ffmpeg decodes and that fades out', async () => {
  const fileSystem = createMemoryFileSystem();

  const { path, durationMs } = await writeChimeFile(fileSystem);

  const samples = decodePcm(await fileSystem.readBytes(path));
  expect(getPcmDurationMs(samples)).toBeCloseTo(durationMs, -1);
  expect(getRmsDb(slicePcm(samples, 0, 300))).toBeGreaterThan(-20);
  expect(getRmsDb(slicePcm(samples, durationMs - 20, durationMs))).toBeLessThan(-60);
});
