import type { BufferedFile } from '@/media/bufferedFile';
import type { FileSystem } from '@/services/FileSystem';

/** Where the files named by a document's localPath values are read from. */
export interface BookFiles {
  fileSystem: FileSystem;
  bookDirectory: string;
}

export interface BuildContext extends BookFiles {
  output: BufferedFile;
  /** Adds finished work, in the units of getTotalWork. Throws once the build is aborted. */
  reportWork(work: number): void;
}

export function getFilePath(files: BookFiles, item: { localPath: string }): string {
  return `${files.bookDirectory}/${item.localPath}`;
}
