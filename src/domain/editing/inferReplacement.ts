import type { TextRange } from '@/domain/book';
import { clampNumber } from '@/domain/clampNumber';
import { findPartitionPoint } from '@/domain/findPartitionPoint';
import type { Replacement } from '@/domain/text/replacements';

// Both searches compare slices natively, which is faster than a character loop without a JIT.
function getCommonPrefixLength(left: string, right: string): number {
  const maxLength = Math.min(left.length, right.length);
  return findPartitionPoint(
    maxLength,
    (index) => left.slice(0, index + 1) === right.slice(0, index + 1),
  );
}

function getCommonSuffixLength(left: string, right: string): number {
  const maxLength = Math.min(left.length, right.length);
  return findPartitionPoint(
    maxLength,
    (index) => left.slice(-index - 1) === right.slice(-index - 1),
  );
}

/**
 * Returns the smallest replacement that turns `previousText` into `nextText`.
 *
 * In repeated text an insertion or deletion fits several offsets, and the one nearest to
 * `previousSelection` is chosen. The selection never widens the replacement, because a text input
 * can report its selection and its text in either order.
 */
export function inferReplacement(
  previousText: string,
  nextText: string,
  previousSelection: TextRange,
): Replacement {
  const prefixLength = getCommonPrefixLength(previousText, nextText);
  const shorterLength = Math.min(previousText.length, nextText.length);
  const suffixStart = shorterLength - getCommonSuffixLength(previousText, nextText);
  const deletedLength = previousText.length - shorterLength;
  const insertedLength = nextText.length - shorterLength;

  const isAmbiguous = suffixStart < prefixLength;
  const start = isAmbiguous
    ? clampNumber(previousSelection.end - deletedLength, suffixStart, prefixLength)
    : prefixLength;
  const end = Math.max(start, suffixStart);
  return { start, end: end + deletedLength, text: nextText.slice(start, end + insertedLength) };
}
