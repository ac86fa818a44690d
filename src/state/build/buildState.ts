import type { BuildRecord } from '@/domain/book';
import type { BookFailure } from '@/state/library/libraryState';

export type CancelReason = 'requested' | 'edited' | 'deleted';

/** After any outcome but `built`, the previous EPUB and its build record are unchanged. */
export type BuildResult =
  | { outcome: 'built'; build: BuildRecord }
  /** The same action is running already, and its caller receives the result. */
  | { outcome: 'busy' }
  | { outcome: 'incomplete'; unrecordedPhraseCount: number; hasBody: boolean }
  | { outcome: 'cancelled'; reason: CancelReason }
  | { outcome: 'failed'; reason: BookFailure['reason'] | 'tooLarge' }
  | { outcome: 'failed'; reason: 'missingMedia'; mediaId: string }
  /** These phrases have been turned to unrecorded. */
  | { outcome: 'failed'; reason: 'unreadableClip'; phraseIds: string[] };

export type ShareResult =
  | { outcome: 'shared' }
  | { outcome: 'failed'; reason: 'shareSheet' }
  | Exclude<BuildResult, { outcome: 'built' }>;

export interface BuildState {
  /** From 0 to 1, for each book that is being built. */
  progressByBookId: Record<string, number>;
  buildBook(bookId: string): Promise<BuildResult>;
  /** Returns the last build when its file exists and has the current content; otherwise builds. */
  prepareEpub(bookId: string): Promise<BuildResult>;
  /** Offers the result of `prepareEpub` to the share sheet. */
  shareBook(bookId: string): Promise<ShareResult>;
  cancelBuild(bookId: string): void;
}
