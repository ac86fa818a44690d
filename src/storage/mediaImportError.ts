import { MediaFormatError } from '@/media/MediaFormatError';

/**
 * - `unreadable`: the file is missing, empty, truncated or corrupt.
 * - `unsupported`: a format that an EPUB cannot hold, such as HEIC or WebM.
 * - `kindNotAllowed`: the file's kind is not in `allowedKinds`.
 * - `storage`: a write failed.
 */
type MediaImportReason =
  'unreadable' | 'unsupported' | 'kindNotAllowed' | 'imageTooLarge' | 'videoTooLarge' | 'storage';

/** The only error with which importMedia rejects. */
export class MediaImportError extends Error {
  override readonly name = 'MediaImportError';
  readonly reason: MediaImportReason;

  constructor(reason: MediaImportReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** `fallbackReason` applies unless the error itself implies a reason. */
export function convertToImportError(
  error: unknown,
  fallbackReason: MediaImportReason,
): MediaImportError {
  if (error instanceof MediaImportError) {
    return error;
  }
  const isUnsupported = error instanceof MediaFormatError && error.reason === 'unsupported';
  const reason = isUnsupported ? 'unsupported' : fallbackReason;
  const message = error instanceof Error ? error.message : String(error);
  return new MediaImportError(reason, message, { cause: error });
}
