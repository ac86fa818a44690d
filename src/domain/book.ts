/** The stored data model. Every text offset is a UTF-16 index; every range excludes its end. */

export type WritingDirection = 'horizontal' | 'vertical';
export type BookLanguage = 'ja' | 'en';
export type BookStatus = 'draft' | 'recorded' | 'built' | 'stale';

/** The fields of a Book that are narrated and can carry ruby. */
export type TextFieldName = 'title' | 'heading' | 'bodyRaw';

export interface TextRange {
  start: number;
  end: number;
}

export interface Book {
  /** UUID; also the name of the book directory and the EPUB identifier. */
  id: string;
  title: string;
  author: string;
  coverMediaId: string | null;
  direction: WritingDirection;
  language: BookLanguage | 'auto';
  heading: string;
  bodyRaw: string;
  splitOnSpace: boolean;
  splitOnPeriod: boolean;
  /** The paragraphIndex after which media items without their own lineIndex appear. */
  imageLineIndex: number;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}

export interface RubySpan extends TextRange {
  id: string;
  field: TextFieldName;
  reading: string;
}

/** A phrase boundary in bodyRaw that the author added (`split`) or removed (`join`). */
export interface ManualBoundary {
  offset: number;
  kind: 'split' | 'join';
}

export type MediaKind = 'image' | 'video';
export type MediaType = 'image/jpeg' | 'image/png' | 'image/gif' | 'video/mp4';

export interface MediaItem {
  id: string;
  kind: MediaKind;
  mediaType: MediaType;
  /** Relative to the book directory. The file is immutable. */
  localPath: string;
  byteLength: number;
  /** Unsigned CRC-32 of the file, or null until a build has computed it. */
  crc32: number | null;
  /** Position 0 to 4 among the items that are not the cover. */
  order: number;
  /** Displayed size in pixels, after orientation is applied. */
  width: number;
  height: number;
  durationMs: number | null;
  /** MP4 sample entry type of a video, such as `avc1` or `hvc1`. */
  videoCodec: string | null;
  isCover: boolean;
  /** Overrides Book.imageLineIndex for this item. */
  lineIndex: number | null;
  /** Alternative text; empty when the author gave none. */
  description: string;
}

/** A range of the title, the heading or bodyRaw. `text` includes surrounding whitespace. */
export interface Phrase extends TextRange {
  id: string;
  /** Position in BookDocument.phrases: 0 is the title, 1 is the heading or the blank phrase. */
  index: number;
  /** 1 for the title, 2 for the heading line, then one for each non-blank body line. */
  paragraphIndex: number;
  text: string;
  isTitle: boolean;
  isHeading: boolean;
  /** True only for the empty line that replaces a missing heading. */
  isBlank: boolean;
  /** True when the phrase needs a clip. */
  isSpoken: boolean;
}

/** Values from the AudioSpecificConfig. All clips of a book share one format. */
export interface AudioFormat {
  objectType: number;
  sampleRate: number;
  channelCount: number;
}

export type SpeechPresence = 'speech' | 'silent' | 'unknown';

export interface Clip {
  id: string;
  phraseId: string;
  /** An M4A file, relative to the book directory. The file is immutable. */
  localPath: string;
  format: AudioFormat;
  /** AAC packets of 1,024 samples each. */
  packetCount: number;
  durationMs: number;
  speechPresence: SpeechPresence;
  /** ISO 8601. */
  recordedAt: string;
}

/** A clip whose phrase changed. It is kept until the next build, in case the text returns. */
export interface DetachedClip {
  clip: Clip;
  /** Comparison keys of the clip's phrase and of its neighbours when it was detached. */
  matchKey: string;
  previousMatchKey: string;
  nextMatchKey: string;
  /** Start offset of the phrase when the clip was detached; separates identical passages. */
  phraseStart: number;
}

export interface ByteRange {
  offset: number;
  byteLength: number;
}

/** The last successful build. */
export interface BuildRecord {
  /** Relative to the book directory. */
  epubPath: string;
  /** The document's content hash at build time; a different current hash means `stale`. */
  contentHash: string;
  byteLength: number;
  durationMs: number;
  /** The stored narration M4A inside the EPUB file. */
  audioRange: ByteRange;
}

/** Everything stored for one book. Treated as immutable. */
export interface BookDocument {
  book: Book;
  /** Non-overlapping, and in ascending `start` order within each field. */
  rubySpans: RubySpan[];
  /** In ascending `offset` order. */
  manualBoundaries: ManualBoundary[];
  mediaItems: MediaItem[];
  phrases: Phrase[];
  /** Hash of the text and options that `phrases` was split from. */
  phraseSourceHash: string;
  /** At most one for each spoken phrase, in no particular order. */
  clips: Clip[];
  detachedClips: DetachedClip[];
  build: BuildRecord | null;
}
