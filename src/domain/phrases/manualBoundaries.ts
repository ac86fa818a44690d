import type { BookDocument, ManualBoundary } from '@/domain/book';
import { findNonBlankLines } from '@/domain/text/lines';

import { resolveLineBoundaries, splitBody } from './splitBody';
import { syncPhrases } from './syncPhrases';

/** Returns the offsets at which the phrases of the current body text start. */
export function getBoundaryOffsets(document: BookDocument): Set<number> {
  return new Set(splitBody(document).flatMap((ranges) => ranges.map((range) => range.start)));
}

/**
 * Applies `requestedBoundaries` and returns a synced document. A request that only undoes an
 * earlier one is not stored, so the split options decide that offset again.
 */
export function setManualBoundaries(
  document: BookDocument,
  requestedBoundaries: ManualBoundary[],
): BookDocument {
  if (requestedBoundaries.length === 0) return syncPhrases(document);

  const requestedOffsets = new Set(requestedBoundaries.map((boundary) => boundary.offset));
  const otherBoundaries = findNonBlankLines(document.book.bodyRaw)
    .flatMap((line) => resolveLineBoundaries(line, document.manualBoundaries))
    .filter((boundary) => !requestedOffsets.has(boundary.offset));
  const currentOffsets = getBoundaryOffsets({ ...document, manualBoundaries: otherBoundaries });
  const manualBoundaries = requestedBoundaries
    .filter(({ offset, kind }) => currentOffsets.has(offset) === (kind === 'join'))
    .concat(otherBoundaries)
    .sort((left, right) => left.offset - right.offset);
  return syncPhrases({ ...document, manualBoundaries });
}
