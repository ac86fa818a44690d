import type { FileSystem } from '@/services/FileSystem';

interface Location {
  fileSystem: FileSystem;
  path: string;
}

/** Copies a tree, with its empty directories, between two file systems. */
export async function copyDirectory(source: Location, target: Location): Promise<void> {
  await target.fileSystem.createDirectory(target.path);
  for (const { name, isDirectory } of await source.fileSystem.listDirectory(source.path)) {
    const sourcePath = `${source.path}/${name}`;
    const targetPath = `${target.path}/${name}`;
    if (isDirectory) {
      await copyDirectory({ ...source, path: sourcePath }, { ...target, path: targetPath });
    } else {
      await target.fileSystem.writeBytes(targetPath, await source.fileSystem.readBytes(sourcePath));
    }
  }
}
