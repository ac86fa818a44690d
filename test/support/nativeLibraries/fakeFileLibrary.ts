import fs from 'node:fs';
import os from 'node:os';

import { createDeviceFileSystem, type FileLibrary } from '@/device/createDeviceFileSystem';
import type { PlatformName } from '@/services/system';

import { createNodeFileLibrary } from '../../../bench/deviceFileSystem/createNodeFileLibrary';
import { nodeBase64Library } from '../../../bench/deviceFileSystem/nodeBase64Library';

const rootDirectories: string[] = [];

afterEach(() => {
  for (const directory of rootDirectories.splice(0)) fs.rmSync(directory, { recursive: true });
});

/** Follows ios/ReactNativeFs.mm. */
function getIosBehavior(files: FileLibrary, readOnlyPaths: Set<string>): Partial<FileLibrary> {
  async function rejectExistingTarget(targetPath: string) {
    if (await files.exists(targetPath)) throw new Error('NSFileWriteFileExistsError');
  }

  return {
    async appendFile(path, ...args) {
      if (!readOnlyPaths.has(path)) await files.appendFile(path, ...args);
    },
    async write(path, ...args) {
      if (!readOnlyPaths.has(path)) await files.write(path, ...args);
    },
    async read(path, length, ...args) {
      return files.read(path, length > 0 ? length : (await files.stat(path)).size, ...args);
    },
    async copyFile(sourcePath, targetPath) {
      await rejectExistingTarget(targetPath);
      await files.copyFile(sourcePath, targetPath);
    },
    async moveFile(sourcePath, targetPath) {
      await rejectExistingTarget(targetPath);
      await files.moveFile(sourcePath, targetPath);
    },
  };
}

/** Follows ReactNativeFsModule.kt. Move and copy replace their target, as they do on Node. */
function getAndroidBehavior(files: FileLibrary, readOnlyPaths: Set<string>): Partial<FileLibrary> {
  return {
    async read(path, length, position, encoding) {
      const content = await files.read(path, length, Math.min(position, 2 ** 31 - 1), encoding);
      if (length > 0 && content === '') throw new Error('NegativeArraySizeException');
      return content;
    },
    async unlink(path) {
      if (!readOnlyPaths.has(path)) await files.unlink(path);
    },
  };
}

/** The file adapter over a fake react-native-fs, in a directory that is removed after the test. */
export async function createDeviceFiles(platform: PlatformName) {
  const rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/nazori-device-`);
  rootDirectories.push(rootDirectory);
  const readOnlyPaths = new Set<string>();
  const nodeFiles = await createNodeFileLibrary(rootDirectory);
  const getBehavior = platform === 'ios' ? getIosBehavior : getAndroidBehavior;
  const files = { ...nodeFiles, ...getBehavior(nodeFiles, readOnlyPaths) };
  return {
    fileSystem: createDeviceFileSystem(files, nodeBase64Library),
    readOnlyPaths,
    rootDirectory,
  };
}
