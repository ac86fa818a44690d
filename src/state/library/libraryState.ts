import type { BookDocument } from '@/domain/book';
import type { MediaFile, MediaRefusal } from '@/domain/mediaItems';
import type { BookFailureReason } from '@/storage/BookAccessError';
import type { LibraryEntry } from '@/storage/bookSummary';
import type { MediaImportError } from '@/storage/mediaImportError';

/** `missing`: the library has no such book, for example after its deletion. */
export interface BookFailure {
  outcome: 'failed';
  reason: BookFailureReason | 'missing';
}

export type ReadResult = { outcome: 'opened'; document: BookDocument } | BookFailure;
/** `isRestored` is true once, when the newest save was damaged and the one before was loaded. */
export type OpenResult =
  { outcome: 'opened'; document: BookDocument; isRestored: boolean } | BookFailure;
export type SaveResult = { outcome: 'saved'; document: BookDocument } | BookFailure;
type DeleteResult = { outcome: 'deleted' } | { outcome: 'failed'; reason: 'storage' };

export type MediaRole = 'cover' | 'body';
export type ImportRefusal = MediaRefusal | Exclude<MediaImportError['reason'], 'storage'>;
export type ImportResult =
  | { outcome: 'imported'; mediaItem: MediaFile }
  | { outcome: 'refused'; reason: ImportRefusal }
  | BookFailure;

export interface LibraryContent {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Most recently edited first, unreadable books last. */
  entries: LibraryEntry[];
  /** The opened books by id. A document changes only after it has been saved. */
  documents: Record<string, BookDocument>;
  /** The books that had files in their capture directory at start-up. */
  captureBookIds: string[];
}

/** Actions on one book run in the order of their calls. A storage fault never rejects. */
export interface BookActions {
  /** Reads the library once. A call after a failure tries again. */
  loadLibrary(): Promise<void>;
  /** For screens, which must show `isRestored` to the author. */
  openBook(bookId: string): Promise<OpenResult>;
  /** Like `openBook`, but leaves a restore for the next `openBook` to report. */
  readBook(bookId: string): Promise<ReadResult>;
  /** A second call with the same id keeps and returns the stored book. */
  createBook(document: BookDocument): Promise<SaveResult>;
  /** `change` receives the latest document. When it returns that object, nothing is written. */
  updateBook(bookId: string, change: (document: BookDocument) => BookDocument): Promise<SaveResult>;
  deleteBook(bookId: string): Promise<DeleteResult>;
  /** Removes those of `localPaths` that the saved book does not refer to. */
  removeUnreferencedFiles(bookId: string, localPaths: string[]): Promise<void>;
}

export interface MediaActions {
  /** Consumes the file at `pickedPath`. After any outcome but `imported`, the book is unchanged. */
  importMedia(
    bookId: string,
    pickedPath: string,
    role: MediaRole,
    onProgress?: (fraction: number) => void,
  ): Promise<ImportResult>;
  /** Removes a body item or the cover, and its file once the book is saved. */
  removeMedia(bookId: string, mediaId: string): Promise<SaveResult>;
}

export type LibraryState = LibraryContent & BookActions & MediaActions;
