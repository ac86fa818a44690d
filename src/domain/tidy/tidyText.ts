import type { BookDocument } from '@/domain/book';
import { FIELD_RULES } from '@/domain/bookFields';
import { normalizeBookText } from '@/domain/editing/normalizeBookText';
import { rewriteField, rewriteFieldInSteps } from '@/domain/editing/rewriteField';
import { getLeadingExcerpt, getTrailingExcerpt } from '@/domain/text/excerpts';
import { normalizeText } from '@/domain/text/normalization';
import {
  createOffsetMapper,
  type Replacement,
  type ReplacementFinder,
} from '@/domain/text/replacements';

import {
  findCharacterReplacements,
  getCharacterDescription,
  MISSING_CHARACTER_MARK,
} from './aozoraCharacters';
import { AOZORA_NOTE_STEPS } from './aozoraNotes';
import { convertRubyNotation, hasRubyNotation } from './aozoraRuby';
import { GUTENBERG_NOTE_STEPS } from './gutenbergNotes';
import { findHardWraps } from './hardWraps';

type TidyIssue = 'aozoraNotation' | 'gutenbergNotation' | 'hardWraps';

/** A ※ that stands for a character the source could not encode. */
export interface MissingCharacter {
  /** Offset of the ※ in the tidied bodyRaw. */
  offset: number;
  /** The source's description of the character, such as `「てへん＋劣」`. */
  description: string;
  /** The ※ with the words around it. */
  excerpt: string;
}

interface TidyResult {
  document: BookDocument;
  addedRubyCount: number;
  joinedLineCount: number;
  missingCharacters: MissingCharacter[];
}

function getMarkExcerpt(text: string, offset: number): string {
  const before = getTrailingExcerpt(text.slice(0, offset));
  const after = getLeadingExcerpt(text.slice(offset));
  return normalizeText(before + after, { isMultiline: false });
}

function listMissingCharacters(
  sourceText: string,
  replacements: Replacement[],
  tidiedText: string,
): MissingCharacter[] {
  const mapOffset = createOffsetMapper(replacements);
  return replacements
    .filter((replacement) => replacement.text === MISSING_CHARACTER_MARK)
    .map(({ start, end }) => ({
      offset: mapOffset(start),
      description: getCharacterDescription(sourceText.slice(start, end)),
      excerpt: getMarkExcerpt(tidiedText, mapOffset(start)),
    }));
}

/** Returns what `tidyText` would fix in `bodyRaw`. */
export function detectTidyIssues(bodyRaw: string): TidyIssue[] {
  const text = normalizeText(bodyRaw, FIELD_RULES.bodyRaw);
  const hasMatch = (findMatches: ReplacementFinder): boolean => findMatches(text).length > 0;
  const issues: TidyIssue[] = [];
  if (hasRubyNotation(text) || [...AOZORA_NOTE_STEPS, findCharacterReplacements].some(hasMatch)) {
    issues.push('aozoraNotation');
  }
  if (GUTENBERG_NOTE_STEPS.some(hasMatch)) issues.push('gutenbergNotation');
  if (hasMatch(findHardWraps)) issues.push('hardWraps');
  return issues;
}

/** Removes source notation from the body, turns its readings into ruby and joins wrapped lines. */
export function tidyText(document: BookDocument): TidyResult {
  const noteSteps = [...GUTENBERG_NOTE_STEPS, ...AOZORA_NOTE_STEPS];
  const withoutNotes = rewriteFieldInSteps(normalizeBookText(document), 'bodyRaw', noteSteps);

  const wraps = findHardWraps(withoutNotes.book.bodyRaw);
  const unwrapped = rewriteField(withoutNotes, 'bodyRaw', wraps);
  const withRuby = convertRubyNotation(unwrapped);

  const characters = findCharacterReplacements(withRuby.book.bodyRaw);
  const tidied = rewriteField(withRuby, 'bodyRaw', characters);
  return {
    document: tidied,
    addedRubyCount: withRuby.rubySpans.length - unwrapped.rubySpans.length,
    joinedLineCount: wraps.length,
    missingCharacters: listMissingCharacters(
      withRuby.book.bodyRaw,
      characters,
      tidied.book.bodyRaw,
    ),
  };
}
