export type BuildFailure =
  | { reason: 'aborted' }
  /** A read or write failed. The book's files may all be intact, so a retry can succeed. */
  | { reason: 'storage' }
  /** `byteLength` is the estimated size of the EPUB. Nothing was written. */
  | { reason: 'insufficientSpace' | 'tooLarge'; byteLength: number }
  /** The phrase has no clip, its file is missing or corrupt, or its format is not the book's. */
  | { reason: 'missingClip' | 'unreadableClip'; phraseId: string }
  /** The item's file is missing or has another size. */
  | { reason: 'unreadableMedia'; mediaId: string };

/** The only error with which Packer.buildEpub rejects. */
export class BuildError extends Error {
  override readonly name = 'BuildError';
  readonly failure: BuildFailure;

  constructor(failure: BuildFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}
