import type { FileSystem } from '@/services/FileSystem';

import { getBookFilePath } from './fileLayout';

export function getBookFileUrl(fileSystem: FileSystem, bookId: string, localPath: string): string {
  return fileSystem.getFileUrl(getBookFilePath(fileSystem, bookId, localPath));
}
