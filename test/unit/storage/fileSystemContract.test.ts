import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import type { FileSystem } from '@/services/FileSystem';

import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

const temporaryDirectory = mkdtempSync(`${tmpdir()}/nazori-file-system-`);
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each([
  ['memory', () => createMemoryFileSystem()],
  ['Node', () => createNodeFileSystem(mkdtempSync(`${temporaryDirectory}/root-`))],
])('%s file system', (_name, createFileSystem) => {
  let fileSystem: FileSystem;
  let directory: string;
  let path: string;

  beforeEach(async () => {
    fileSystem = createFileSystem();
    directory = fileSystem.documentDirectory;
    path = `${directory}/file`;
    await fileSystem.writeBytes(path, Uint8Array.of(1, 2, 3));
  });

  test('appends after the existing bytes', async () => {
    await fileSystem.appendBytes(path, Uint8Array.of(4));
    await fileSystem.appendBytes(path, Uint8Array.of(5));

    expect([...(await fileSystem.readBytes(path))]).toEqual([1, 2, 3, 4, 5]);
  });

  test('overwrites only the given range', async () => {
    await fileSystem.writeRange(path, 1, Uint8Array.of(9));

    expect([...(await fileSystem.readRange(path, 0, 3))]).toEqual([1, 9, 3]);
  });

  test('rejects a read past the end of the file', async () => {
    await expect(fileSystem.readRange(path, 2, 2)).rejects.toThrow('outside file');
  });

  test('rejects a ranged write past the end of the file', async () => {
    await expect(fileSystem.writeRange(path, 3, Uint8Array.of(1))).rejects.toThrow('outside file');
  });

  test('rejects a write whose parent directory is missing', async () => {
    await expect(fileSystem.writeText(`${directory}/missing/file`, '')).rejects.toThrow('missing');
  });

  test.each(['moveFile', 'copyFile'] as const)('rejects %s onto a file', async (operation) => {
    await fileSystem.writeText(`${directory}/target`, '');

    await expect(fileSystem[operation](path, `${directory}/target`)).rejects.toThrow('exists');
  });

  test('removes a tree without its siblings of the same prefix', async () => {
    await fileSystem.createDirectory(`${directory}/fi/nested`);
    await fileSystem.writeText(`${directory}/fi/nested/file`, '');

    await fileSystem.removePath(`${directory}/fi`);

    expect(await fileSystem.listDirectory(directory)).toEqual([
      { name: 'file', isDirectory: false },
    ]);
  });
});

test('a write past the capacity of the memory file system leaves a partial file', async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.setCapacity(2);

  await expect(fileSystem.writeText('/documents/file', 'abc')).rejects.toThrow('no space');

  expect(await fileSystem.readText('/documents/file')).toBe('ab');
});
