import type { BookDocument, BookStatus } from './book';
import { hashValues } from './hashValues';
import { getClipsByPhraseId, isFullyRecorded } from './phrases/spokenPhrases';
import { syncPhrases } from './phrases/syncPhrases';
import { getFieldSpans, TEXT_FIELD_NAMES } from './ruby/fieldSpans';

/** Sorts by property name, because property order changes when a document is stored and parsed. */
function getContentEntries<Source extends object>(
  source: Source,
  ignoredName: keyof Source,
): [string, unknown][] {
  return Object.entries(source)
    .filter(([name]) => name !== ignoredName)
    .sort(([leftName], [rightName]) => (leftName < rightName ? -1 : 1));
}

/** Hashes everything that the author can change. Reverting an edit restores the hash. */
export function getContentHash(document: BookDocument): string {
  const clipsByPhraseId = getClipsByPhraseId(document);
  const mediaItems = [...document.mediaItems].sort((left, right) => (left.id < right.id ? -1 : 1));
  return hashValues([
    getContentEntries(document.book, 'updatedAt'),
    mediaItems.map((item) => getContentEntries(item, 'crc32')),
    TEXT_FIELD_NAMES.map((field) =>
      getFieldSpans(document, field).map((span) => [span.start, span.end, span.reading]),
    ),
    document.manualBoundaries.map((boundary) => [boundary.offset, boundary.kind]),
    document.phrases.map((phrase) => {
      const clip = clipsByPhraseId.get(phrase.id);
      return clip ? [clip.id, clip.packetCount] : null;
    }),
  ]);
}

export function getBookStatus(document: BookDocument): BookStatus {
  if (document.build) {
    return document.build.contentHash === getContentHash(document) ? 'built' : 'stale';
  }
  // An autosaved document can hold phrases of earlier text.
  const isRecorded = document.clips.length > 0 && isFullyRecorded(syncPhrases(document));
  return isRecorded ? 'recorded' : 'draft';
}
