/** `storage` is a failed read or write, which can succeed later. */
export type BookFailureReason = 'storage' | 'damaged' | 'newerVersion';

export class BookAccessError extends Error {
  readonly reason: BookFailureReason;

  constructor(reason: BookFailureReason, message: string) {
    super(message);
    this.name = 'BookAccessError';
    this.reason = reason;
  }
}

/** File system errors carry no reliable code, so every other error counts as `storage`. */
export function getFailureReason(error: unknown): BookFailureReason {
  return error instanceof BookAccessError ? error.reason : 'storage';
}
