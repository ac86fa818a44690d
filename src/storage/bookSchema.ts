import { z } from 'zod';

import type { BookDocument } from '@/domain/book';

// These schemas check structure only. Limits such as the title length belong to the editor: a
// stored book must stay readable when a limit changes.

/** Increment for any change to the stored fields, and keep reading every earlier version. */
export const FORMAT_VERSION = 1;

export const directionSchema = z.enum(['horizontal', 'vertical']);
export const languageSchema = z.enum(['ja', 'en']);

/** A file directly inside a subdirectory, so that a path cannot leave the book directory. */
export const localPathSchema = z.string().regex(/^(clips|media|build)\/\w[\w.-]*$/);

const bookSchema = z.object({
  id: z.string(),
  title: z.string(),
  author: z.string(),
  coverMediaId: z.string().nullable(),
  direction: directionSchema,
  language: languageSchema.or(z.literal('auto')),
  heading: z.string(),
  bodyRaw: z.string(),
  splitOnSpace: z.boolean(),
  splitOnPeriod: z.boolean(),
  imageLineIndex: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

const rubySpanSchema = z.object({
  id: z.string(),
  field: z.enum(['title', 'heading', 'bodyRaw']),
  start: z.number(),
  end: z.number(),
  reading: z.string(),
});

const manualBoundarySchema = z.object({ offset: z.number(), kind: z.enum(['split', 'join']) });

const mediaItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['image', 'video']),
  mediaType: z.enum(['image/jpeg', 'image/png', 'image/gif', 'video/mp4']),
  localPath: localPathSchema,
  byteLength: z.number(),
  crc32: z.number().nullable(),
  order: z.number(),
  width: z.number(),
  height: z.number(),
  durationMs: z.number().nullable(),
  videoCodec: z.string().nullable(),
  isCover: z.boolean(),
  lineIndex: z.number().nullable(),
  description: z.string(),
});

const phraseSchema = z.object({
  id: z.string(),
  index: z.number(),
  paragraphIndex: z.number(),
  start: z.number(),
  end: z.number(),
  text: z.string(),
  isTitle: z.boolean(),
  isHeading: z.boolean(),
  isBlank: z.boolean(),
  isSpoken: z.boolean(),
});

const clipSchema = z.object({
  id: z.string(),
  phraseId: z.string(),
  localPath: localPathSchema,
  format: z.object({ objectType: z.number(), sampleRate: z.number(), channelCount: z.number() }),
  packetCount: z.number(),
  durationMs: z.number(),
  speechPresence: z.enum(['speech', 'silent', 'unknown']),
  recordedAt: z.string(),
});

const detachedClipSchema = z.object({
  clip: clipSchema,
  matchKey: z.string(),
  previousMatchKey: z.string(),
  nextMatchKey: z.string(),
  phraseStart: z.number(),
});

const buildRecordSchema = z.object({
  epubPath: localPathSchema,
  contentHash: z.string(),
  byteLength: z.number(),
  durationMs: z.number(),
  audioRange: z.object({ offset: z.number(), byteLength: z.number() }),
});

export const bookDocumentSchema = z.object({
  book: bookSchema,
  rubySpans: z.array(rubySpanSchema),
  manualBoundaries: z.array(manualBoundarySchema),
  mediaItems: z.array(mediaItemSchema),
  phrases: z.array(phraseSchema),
  phraseSourceHash: z.string(),
  clips: z.array(clipSchema),
  detachedClips: z.array(detachedClipSchema),
  build: buildRecordSchema.nullable(),
}) satisfies z.ZodType<BookDocument>;

export const formatHeaderSchema = z.object({ formatVersion: z.number() });

/**
 * Throws unless `document` could be loaded again. Fields that it shares with `savedDocument` are
 * skipped, so that saving a text edit does not check every phrase and clip.
 */
export function validateChangedFields(document: BookDocument, savedDocument?: BookDocument): void {
  for (const fieldName of bookDocumentSchema.keyof().options) {
    if (savedDocument && document[fieldName] === savedDocument[fieldName]) continue;
    bookDocumentSchema.shape[fieldName].parse(document[fieldName]);
  }
}
