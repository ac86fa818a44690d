import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { FileSystem } from '@/services/FileSystem';

import { createDeviceFiles } from '../../support/nativeLibraries/fakeFileLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

const CONTENT = Uint8Array.of(0, 1, 127, 128, 254, 255);

let fileSystem: FileSystem;
let readOnlyPaths: Set<string>;
let path: string;
let otherPath: string;

async function setUpFile(platform: (typeof PLATFORMS)[number]) {
  ({ fileSystem, readOnlyPaths } = await createDeviceFiles(platform));
  path = `${fileSystem.documentDirectory}/first`;
  otherPath = `${fileSystem.documentDirectory}/second`;
  await fileSystem.writeBytes(path, CONTENT);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setUpFile(platform));

  test('reads the bytes that were written', async () => {
    expect(await fileSystem.readBytes(path)).toEqual(CONTENT);
  });

  test('writes text as UTF-8', async () => {
    await fileSystem.writeText(path, 'ごん狐 🦊');

    expect(fs.readFileSync(path, 'utf8')).toBe('ごん狐 🦊');
  });

  test('reads UTF-8 text without decoding its percent signs', async () => {
    fs.writeFileSync(path, '100% %E3%81%82 %u3042 + 𠮷田\n');

    expect(await fileSystem.readText(path)).toBe('100% %E3%81%82 %u3042 + 𠮷田\n');
  });

  test('reads a range that ends at the end of the file', async () => {
    expect(await fileSystem.readRange(path, 4, 2)).toEqual(Uint8Array.of(254, 255));
  });

  test('reads an empty range as no bytes', async () => {
    expect(await fileSystem.readRange(path, 2, 0)).toHaveLength(0);
  });

  test.each([
    [4, 3],
    [6, 1],
    [7, 0],
    [-1, 2],
    [0, -1],
  ])('rejects a read at offset %i with byteLength %i', async (offset, byteLength) => {
    await expect(fileSystem.readRange(path, offset, byteLength)).rejects.toThrow();
  });

  test('overwrites only the given range', async () => {
    await fileSystem.writeRange(path, 1, Uint8Array.of(9, 9));

    expect(await fileSystem.readBytes(path)).toEqual(Uint8Array.of(0, 9, 9, 128, 254, 255));
  });

  test('rejects a range write that would extend the file', async () => {
    await expect(fileSystem.writeRange(path, 5, Uint8Array.of(9, 9))).rejects.toThrow(RangeError);
  });

  test('creates a file with the first append', async () => {
    await fileSystem.appendBytes(otherPath, CONTENT.subarray(0, 2));
    await fileSystem.appendBytes(otherPath, CONTENT.subarray(2));

    expect(await fileSystem.readBytes(otherPath)).toEqual(CONTENT);
  });

  test.each(['moveFile', 'copyFile'] as const)('%s keeps an existing target', async (operation) => {
    await fileSystem.writeText(otherPath, 'target');

    await expect(fileSystem[operation](path, otherPath)).rejects.toThrow('exists');
    expect(await fileSystem.readText(otherPath)).toBe('target');
  });

  test('lists files and directories', async () => {
    await fileSystem.createDirectory(`${otherPath}/nested`);

    expect(await fileSystem.listDirectory(fileSystem.documentDirectory)).toEqual([
      { name: 'first', isDirectory: false },
      { name: 'second', isDirectory: true },
    ]);
  });

  test('removes a directory tree', async () => {
    await fileSystem.removePath(fileSystem.documentDirectory);

    expect(await fileSystem.hasPath(path)).toBe(false);
  });

  test('resolves the removal of a missing path', async () => {
    await expect(fileSystem.removePath(otherPath)).resolves.toBeUndefined();
  });

  test('percent-encodes a file URL', () => {
    expect(fileURLToPath(fileSystem.getFileUrl('/a b/狐 #1 100%?.epub'))).toBe(
      '/a b/狐 #1 100%?.epub',
    );
  });
});

describe('with a read-only file on ios', () => {
  beforeEach(async () => {
    await setUpFile('ios');
    readOnlyPaths.add(path);
  });

  test('rejects an append that wrote nothing', async () => {
    await expect(fileSystem.appendBytes(path, CONTENT)).rejects.toThrow('was lost');
  });

  test('rejects a range write that wrote nothing', async () => {
    await expect(fileSystem.writeRange(path, 0, Uint8Array.of(9))).rejects.toThrow('was lost');
  });
});

describe('on android only', () => {
  beforeEach(() => setUpFile('android'));

  test('rejects a removal that left the file', async () => {
    readOnlyPaths.add(path);

    await expect(fileSystem.removePath(path)).rejects.toThrow('was not removed');
  });

  test('rejects a read offset that exceeds 32 bits', async () => {
    fs.truncateSync(path, 2 ** 31 + 8);

    await expect(fileSystem.readRange(path, 2 ** 31, 4)).rejects.toThrow(RangeError);
  });
});
