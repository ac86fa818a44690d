import type { BookDocument } from '@/domain/book';

/** Leaves out what the app derives: phrases, detached clips, checksums and the build record. */
function getAuthoredParts(document: BookDocument): unknown[] {
  return [
    { ...document.book, updatedAt: null },
    document.rubySpans,
    document.manualBoundaries,
    document.mediaItems.map((item) => ({ ...item, crc32: null })),
    document.clips,
  ];
}

function isEdit(document: BookDocument, savedDocument: BookDocument): boolean {
  const savedParts = getAuthoredParts(savedDocument);
  return getAuthoredParts(document).some(
    (part, index) =>
      part !== savedParts[index] && JSON.stringify(part) !== JSON.stringify(savedParts[index]),
  );
}

/** Sets `updatedAt` to `date` when the author changed something since `savedDocument`. */
export function applyEditTime(
  document: BookDocument,
  savedDocument: BookDocument,
  date: Date,
): BookDocument {
  if (!isEdit(document, savedDocument)) return document;
  return { ...document, book: { ...document.book, updatedAt: date.toISOString() } };
}
