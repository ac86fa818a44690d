/**
 * - `empty`: an audio file without a complete packet.
 * - `malformed`: a supported format that is truncated or inconsistent.
 * - `unsupported`: another container or codec.
 */
type MediaFormatReason = 'empty' | 'malformed' | 'unsupported';

/** The only error that the parsers in src/media/ throw for the content of a file. */
export class MediaFormatError extends Error {
  override readonly name = 'MediaFormatError';
  readonly reason: MediaFormatReason;

  constructor(reason: MediaFormatReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
