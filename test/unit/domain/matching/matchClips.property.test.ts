import fc from 'fast-check';

import type { BookDocument } from '@/domain/book';
import { setSplitOptions } from '@/domain/phrases/splitOptions';

import {
  PROPERTY_OPTIONS,
  repetitiveParagraphsArbitrary,
  splitOptionsArbitrary,
} from '../support/arbitraries';
import {
  createRecordedDocument,
  getBodyPhrases,
  getClipIndexes,
  replaceBody,
} from '../support/documents';

const FIRST_BODY_PARAGRAPH_INDEX = 3;

const repetitiveBodyArbitrary = repetitiveParagraphsArbitrary.map((lines) => lines.join('\n'));

const recordedDocumentArbitrary = fc
  .tuple(repetitiveBodyArbitrary, splitOptionsArbitrary)
  .map(([bodyRaw, options]) => createRecordedDocument(bodyRaw, options));

/** A body with and without one line. Between identical adjacent lines the text cannot tell which. */
const lineChangeArbitrary = fc
  .tuple(repetitiveParagraphsArbitrary, fc.nat())
  .map(([lines, choice]) => ({ lines, lineIndex: choice % lines.length }))
  .filter(
    ({ lines, lineIndex }) =>
      ![lines[lineIndex - 1], lines[lineIndex + 1]].includes(lines[lineIndex]),
  )
  .map(({ lines, lineIndex }) => ({
    lineIndex,
    longerBody: lines.join('\n'),
    shorterBody: lines.filter((_, index) => index !== lineIndex).join('\n'),
  }));

function getClipIndexesOutsideLine(document: BookDocument, lineIndex: number) {
  const phrases = getBodyPhrases(document);
  return getClipIndexes(document).filter(
    (_, index) => phrases[index]?.paragraphIndex !== FIRST_BODY_PARAGRAPH_INDEX + lineIndex,
  );
}

test('deleting a paragraph leaves every other phrase with its own clip', () => {
  const property = fc.property(lineChangeArbitrary, splitOptionsArbitrary, (change, options) => {
    const document = createRecordedDocument(change.longerBody, options);

    const edited = replaceBody(document, change.shorterBody);

    expect(getClipIndexes(edited)).toEqual(getClipIndexesOutsideLine(document, change.lineIndex));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('inserting a paragraph leaves every other phrase with its own clip', () => {
  const property = fc.property(lineChangeArbitrary, splitOptionsArbitrary, (change, options) => {
    const document = createRecordedDocument(change.shorterBody, options);

    const edited = replaceBody(document, change.longerBody);

    expect(getClipIndexesOutsideLine(edited, change.lineIndex)).toEqual(getClipIndexes(document));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a typo that is later corrected ends with every clip on its own phrase', () => {
  const typoArbitrary = fc.constantFrom('ん', '、', ' ', '\n', '');
  const property = fc.property(
    recordedDocumentArbitrary,
    fc.nat(),
    fc.nat(1),
    typoArbitrary,
    (document, choice, deletedLength, typo) => {
      const { bodyRaw } = document.book;
      const offset = choice % bodyRaw.length;
      const mistyped = replaceBody(
        document,
        bodyRaw.slice(0, offset) + typo + bodyRaw.slice(offset + deletedLength),
      );

      expect(getClipIndexes(replaceBody(mistyped, bodyRaw))).toEqual(getClipIndexes(document));
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a split option turned on and off ends with every clip on its own phrase', () => {
  const unrecordedIdsArbitrary = fc.array(fc.nat(20).map(String));
  const property = fc.property(
    recordedDocumentArbitrary,
    unrecordedIdsArbitrary,
    splitOptionsArbitrary,
    (recorded, unrecordedIds, options) => {
      const document = {
        ...recorded,
        clips: recorded.clips.filter(({ id }) => !unrecordedIds.includes(id)),
      };
      const { splitOnSpace, splitOnPeriod } = document.book;

      const restored = setSplitOptions(setSplitOptions(document, options), {
        splitOnSpace,
        splitOnPeriod,
      });

      expect(getClipIndexes(restored)).toEqual(getClipIndexes(document));
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

describe('after any sequence of edits', () => {
  const historyArbitrary = fc
    .tuple(recordedDocumentArbitrary, fc.array(repetitiveBodyArbitrary, { maxLength: 3 }))
    .map(([original, bodies]) => ({
      original,
      edited: [...bodies, ...bodies].reduce(replaceBody, original),
    }));

  test('each clip is either attached or detached, once', () => {
    const property = fc.property(historyArbitrary, ({ original, edited }) => {
      const clips = [...edited.clips, ...edited.detachedClips.map(({ clip }) => clip)];

      expect(clips.map(({ id }) => id).sort()).toEqual(original.clips.map(({ id }) => id).sort());
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an attached clip has the text that it was recorded for', () => {
    const property = fc.property(historyArbitrary, ({ original, edited }) => {
      const getClipTexts = ({ phrases }: BookDocument) =>
        edited.clips.map((clip) => phrases.find(({ id }) => id === clip.phraseId)?.text.trim());

      expect(getClipTexts(edited)).toEqual(getClipTexts(original));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('phrase ids are unique', () => {
    const property = fc.property(historyArbitrary, ({ edited }) => {
      expect(new Set(edited.phrases.map(({ id }) => id)).size).toBe(edited.phrases.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
