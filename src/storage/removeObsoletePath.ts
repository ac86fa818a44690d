import type { FileSystem } from '@/services/FileSystem';

/**
 * Removes a path that nothing needs any more. A failure does not fail the caller's operation,
 * which is already decided, and the clean-up of a later launch removes the path.
 */
export async function removeObsoletePath(fileSystem: FileSystem, path: string): Promise<void> {
  await fileSystem.removePath(path).catch(() => undefined);
}
