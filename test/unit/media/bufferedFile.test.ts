import { createBufferedFile } from '@/media/bufferedFile';
import { CHUNK_BYTE_LENGTH } from '@/media/fileChunks';

import { createMemoryFileSystem } from '../../support/memoryFileSystem';

const PATH = '/cache/output';

test.each([
  ['already written', 10],
  ['partly written', CHUNK_BYTE_LENGTH - 2],
  ['still buffered', CHUNK_BYTE_LENGTH + 10],
])('overwrites bytes that are %s', async (_, offset) => {
  const fileSystem = createMemoryFileSystem();
  const file = createBufferedFile(fileSystem, PATH);
  await file.appendBytes(new Uint8Array(CHUNK_BYTE_LENGTH + 100));

  await file.overwriteBytes(offset, Uint8Array.of(1, 2, 3, 4));
  await file.closeFile();

  expect(await fileSystem.readRange(PATH, offset - 1, 6)).toEqual(Uint8Array.of(0, 1, 2, 3, 4, 0));
});

test('replaces an existing file', async () => {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeText(PATH, 'previous content');
  const file = createBufferedFile(fileSystem, PATH);

  await file.appendBytes(Uint8Array.of(1, 2));
  await file.closeFile();

  expect(await fileSystem.readBytes(PATH)).toEqual(Uint8Array.of(1, 2));
});
