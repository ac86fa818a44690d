import { groupItems } from '@/domain/groupItems';
import { getPhraseField } from '@/domain/phrases/splitPhrases';

import { alignSequences } from './alignSequences';
import { type KeyedPhrase, removeSpaces } from './keyedPhrases';

/** The same part of a book before and after an edit. */
export interface Passage {
  oldPhrases: KeyedPhrase[];
  newPhrases: KeyedPhrase[];
}

interface Paragraph {
  key: string;
  phrases: KeyedPhrase[];
}

function groupParagraphs(bookPhrases: KeyedPhrase[]): Paragraph[] {
  const groups = groupItems(bookPhrases, ({ phrase }) => phrase.paragraphIndex);
  return Array.from(groups.values(), (phrases) => {
    const field = phrases[0] && getPhraseField(phrases[0].phrase);
    const text = phrases.map((phrase) => phrase.matchKey).join('');
    return { key: `${field}:${removeSpaces(text)}`, phrases };
  });
}

/** The same paragraphs of a book before and after an edit. */
interface Section {
  oldParagraphs: Paragraph[];
  newParagraphs: Paragraph[];
}

function diffParagraphs({ oldParagraphs, newParagraphs }: Section): {
  unchangedSections: Section[];
  changedSections: Section[];
} {
  const getKey = (paragraph: Paragraph): string => paragraph.key;
  const indexPairs = alignSequences(oldParagraphs.map(getKey), newParagraphs.map(getKey));
  let oldStart = 0;
  let newStart = 0;
  function takeSection(oldEnd: number, newEnd: number): Section {
    const section = {
      oldParagraphs: oldParagraphs.slice(oldStart, oldEnd),
      newParagraphs: newParagraphs.slice(newStart, newEnd),
    };
    oldStart = oldEnd;
    newStart = newEnd;
    return section;
  }

  const unchangedSections: Section[] = [];
  const changedSections: Section[] = [];
  for (const { oldIndex, newIndex } of indexPairs) {
    if (oldIndex > oldStart || newIndex > newStart)
      changedSections.push(takeSection(oldIndex, newIndex));
    unchangedSections.push(takeSection(oldIndex + 1, newIndex + 1));
  }
  changedSections.push(takeSection(oldParagraphs.length, newParagraphs.length));
  return { unchangedSections, changedSections };
}

/** A diff reports a moved paragraph as one deletion and one insertion of the same text. */
function findMovedSections(changedSections: Section[]): Section[] {
  const deletedParagraphs = changedSections.flatMap((section) => section.oldParagraphs);
  const insertedParagraphs = changedSections.flatMap((section) => section.newParagraphs);
  const deletedByKey = groupItems(deletedParagraphs.reverse(), (paragraph) => paragraph.key);
  return insertedParagraphs.flatMap((newParagraph) => {
    const oldParagraph = deletedByKey.get(newParagraph.key)?.pop();
    return oldParagraph ? { oldParagraphs: [oldParagraph], newParagraphs: [newParagraph] } : [];
  });
}

function createPassage(section: Section, excludedParagraphs?: Set<Paragraph>): Passage {
  const getPhrases = (paragraph: Paragraph): KeyedPhrase[] =>
    excludedParagraphs?.has(paragraph) ? [] : paragraph.phrases;
  return {
    oldPhrases: section.oldParagraphs.flatMap(getPhrases),
    newPhrases: section.newParagraphs.flatMap(getPhrases),
  };
}

/** Divides `book` into paragraphs with unchanged text, moved or not, and the passages between. */
export function alignParagraphs(book: Passage): {
  unchangedPassages: Passage[];
  changedPassages: Passage[];
} {
  const { unchangedSections, changedSections } = diffParagraphs({
    oldParagraphs: groupParagraphs(book.oldPhrases),
    newParagraphs: groupParagraphs(book.newPhrases),
  });
  const movedSections = findMovedSections(changedSections);
  const movedParagraphs = new Set(
    movedSections.flatMap((section) => section.oldParagraphs.concat(section.newParagraphs)),
  );
  return {
    unchangedPassages: unchangedSections
      .concat(movedSections)
      .map((section) => createPassage(section)),
    changedPassages: changedSections.map((section) => createPassage(section, movedParagraphs)),
  };
}
