export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/**
 * Paths are absolute, use `/` and have no `file://` prefix. A write needs its parent directory to
 * exist. A rejected write may leave a partial file, and is treated as a storage failure.
 */
export interface FileSystem {
  /** Backed up by the system. The path can change between launches. */
  readonly documentDirectory: string;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectory: string;

  /** Creates missing parents too; resolves when the directory exists already. */
  createDirectory(path: string): Promise<void>;
  /** Rejects when the directory is missing. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  hasPath(path: string): Promise<boolean>;
  getByteLength(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;

  readBytes(path: string): Promise<Uint8Array>;
  /** Rejects unless the whole range is inside the file. */
  readRange(path: string, offset: number, byteLength: number): Promise<Uint8Array>;
  /** Decodes UTF-8; may reject when the content is not valid UTF-8. */
  readText(path: string): Promise<string>;

  /** Creates or replaces the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites bytes of an existing file. The whole range must be inside the file. */
  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Creates or replaces the file, as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;

  /** Rejects when targetPath exists, because iOS has no replacing move. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Rejects when targetPath exists. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; resolves when the path is missing. */
  removePath(path: string): Promise<void>;

  /** Returns the URL from which Image, WebPageView and VideoView load the file. */
  getFileUrl(path: string): string;
}
