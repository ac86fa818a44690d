import type { BookDocument, TextFieldName } from '@/domain/book';
import { getFieldSpans, replaceFieldSpans } from '@/domain/ruby/fieldSpans';
import {
  applyReplacements,
  createOffsetMapper,
  type Replacement,
  type ReplacementFinder,
} from '@/domain/text/replacements';

/**
 * Applies replacements that keep the wording, such as a change of character width. Unlike an edit
 * by the author, this keeps the ruby spans it touches, unless their whole base text is deleted.
 */
export function rewriteField(
  document: BookDocument,
  field: TextFieldName,
  replacements: Replacement[],
): BookDocument {
  if (replacements.length === 0) return document;
  const mapOffset = createOffsetMapper(replacements);
  const spans = getFieldSpans(document, field)
    .map((span) => ({ ...span, start: mapOffset(span.start), end: mapOffset(span.end) }))
    .filter((span) => span.start < span.end);
  const manualBoundaries =
    field === 'bodyRaw'
      ? document.manualBoundaries.map(({ offset, kind }) => ({ offset: mapOffset(offset), kind }))
      : document.manualBoundaries;
  const book = { ...document.book, [field]: applyReplacements(document.book[field], replacements) };
  return replaceFieldSpans({ ...document, book, manualBoundaries }, field, spans);
}

/** Runs `rewriteField` once for each step, on the output of the step before. */
export function rewriteFieldInSteps(
  document: BookDocument,
  field: TextFieldName,
  steps: ReplacementFinder[],
): BookDocument {
  return steps.reduce(
    (current, findStepReplacements) =>
      rewriteField(current, field, findStepReplacements(current.book[field])),
    document,
  );
}
