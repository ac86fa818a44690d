import type { Phrase } from '@/domain/book';
import { groupItems } from '@/domain/groupItems';
import { getPhraseField } from '@/domain/phrases/splitPhrases';

import { alignSequences } from './alignSequences';
import { getMatchKeys, removeSpaces } from './keyedPhrases';

/** The same part of a book before and after an edit. */
export interface Passage {
  oldPhrases: Phrase[];
  newPhrases: Phrase[];
}

type PassageListener = (passage: Passage) => void;

interface Paragraph {
  key: string;
  phrases: Phrase[];
}

/** The paragraphs between two unchanged ones, before and after an edit. */
interface Hunk {
  deleted: Paragraph[];
  inserted: Paragraph[];
}

function groupParagraphs(bookPhrases: Phrase[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let startIndex = 0;
  bookPhrases.forEach((phrase, index) => {
    if (bookPhrases[index + 1]?.paragraphIndex === phrase.paragraphIndex) return;
    const phrases = bookPhrases.slice(startIndex, index + 1);
    const text = getMatchKeys(phrases).join('');
    paragraphs.push({ key: removeSpaces(`${getPhraseField(phrase)}:${text}`), phrases });
    startIndex = index + 1;
  });
  return paragraphs;
}

function diffParagraphs(book: Passage, onUnchanged: PassageListener): Hunk[] {
  const oldParagraphs = groupParagraphs(book.oldPhrases);
  const newParagraphs = groupParagraphs(book.newPhrases);
  const hunks: Hunk[] = [];
  let oldStart = 0;
  let newStart = 0;
  const getKey = (paragraph: Paragraph): string => paragraph.key;
  const indexPairs = alignSequences(oldParagraphs.map(getKey), newParagraphs.map(getKey));
  for (const { oldIndex, newIndex } of indexPairs) {
    if (oldIndex > oldStart || newIndex > newStart) {
      hunks.push({
        deleted: oldParagraphs.slice(oldStart, oldIndex),
        inserted: newParagraphs.slice(newStart, newIndex),
      });
    }
    onUnchanged({
      oldPhrases: oldParagraphs[oldIndex]?.phrases ?? [],
      newPhrases: newParagraphs[newIndex]?.phrases ?? [],
    });
    oldStart = oldIndex + 1;
    newStart = newIndex + 1;
  }
  hunks.push({ deleted: oldParagraphs.slice(oldStart), inserted: newParagraphs.slice(newStart) });
  return hunks;
}

/** A diff reports a moved paragraph as a deletion and an insertion. Returns both versions of each. */
function pairMovedParagraphs(hunks: Hunk[], onUnchanged: PassageListener): Set<Paragraph> {
  const deletedParagraphs = hunks.flatMap((hunk) => hunk.deleted);
  const deletedByKey = groupItems(deletedParagraphs.reverse(), (paragraph) => paragraph.key);
  const movedParagraphs = new Set<Paragraph>();
  for (const newParagraph of hunks.flatMap((hunk) => hunk.inserted)) {
    const oldParagraph = deletedByKey.get(newParagraph.key)?.pop();
    if (!oldParagraph) continue;
    onUnchanged({ oldPhrases: oldParagraph.phrases, newPhrases: newParagraph.phrases });
    movedParagraphs.add(oldParagraph).add(newParagraph);
  }
  return movedParagraphs;
}

/** Divides `book` into paragraphs with unchanged text, moved or not, and the passages between. */
export function alignParagraphs(
  book: Passage,
  { onUnchanged, onChanged }: { onUnchanged: PassageListener; onChanged: PassageListener },
): void {
  const hunks = diffParagraphs(book, onUnchanged);
  const movedParagraphs = pairMovedParagraphs(hunks, onUnchanged);
  const getUnmovedPhrases = (paragraph: Paragraph): Phrase[] =>
    movedParagraphs.has(paragraph) ? [] : paragraph.phrases;
  for (const { deleted, inserted } of hunks) {
    onChanged({
      oldPhrases: deleted.flatMap(getUnmovedPhrases),
      newPhrases: inserted.flatMap(getUnmovedPhrases),
    });
  }
}
