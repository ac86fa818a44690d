import fc from 'fast-check';

import { FULL_WIDTH_SPACE, insertText } from '@/domain/editing/textChange';
import { addRuby } from '@/domain/ruby/rubyEditing';

import { PROPERTY_OPTIONS } from '../support/arbitraries';
import {
  addReading,
  createCaret,
  createDocument,
  getAcceptedDocument,
  getReadings,
} from '../support/documents';
import { typeText } from '../support/typing';

const document = addReading(createDocument('あの茂平さん'), '茂平', 'もへい');

describe('typing', () => {
  test.each([
    ['directly before', 'あの、茂平さん', 2],
    ['directly after', 'あの茂平じさん', 4],
  ])('%s a ruby span keeps it', (_title, nextText, caretOffset) => {
    expect(getReadings(typeText(document, 'bodyRaw', nextText, createCaret(caretOffset)))).toEqual([
      '茂平:もへい',
    ]);
  });

  test.each([
    ['inside', 'あの茂の平さん', 3],
    ['a backspace into', 'あの茂さん', 4],
  ])('%s a ruby span drops it', (_title, nextText, caretOffset) => {
    expect(getReadings(typeText(document, 'bodyRaw', nextText, createCaret(caretOffset)))).toEqual(
      [],
    );
  });

  test('a backspace in repeated text drops the span at the caret', () => {
    const repeated = addReading(createDocument('山山'), '山', 'やま');

    expect(typeText(repeated, 'bodyRaw', '山', createCaret(1)).rubySpans).toEqual([]);
  });

  test('with an outdated selection keeps the spans between it and the edit', () => {
    expect(getReadings(typeText(document, 'bodyRaw', 'あの茂平さんが', createCaret(0)))).toEqual([
      '茂平:もへい',
    ]);
  });

  test('in the title does not move the spans of the body', () => {
    expect(getReadings(typeText(document, 'title', 'A Title', createCaret(0)))).toEqual([
      '茂平:もへい',
    ]);
  });

  test('stores the text without normalizing it', () => {
    const nextText = 'か\u3099\u00a0';

    expect(typeText(document, 'bodyRaw', nextText, createCaret(0)).book.bodyRaw).toBe(nextText);
  });

  test('does not split the phrases again', () => {
    expect(typeText(document, 'bodyRaw', 'あの、茂平さん', createCaret(2)).phrases).toBe(
      document.phrases,
    );
  });
});

describe('a ruby span still covers its own base text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('山', '川', '𠮟', '𠮷'), maxLength: 3 });
  const editArbitrary = fc.record({
    base: textArbitrary.filter((text) => text !== ''),
    gap: textArbitrary,
    deleted: textArbitrary,
    inserted: textArbitrary,
    margin: textArbitrary,
  });

  function createRubyDocument(bodyRaw: string, start: number, length: number) {
    const target = { field: 'bodyRaw' as const, start, end: start + length };
    return getAcceptedDocument(addRuby(createDocument(bodyRaw), target, 'よみ'));
  }

  test('after any edit before it', () => {
    const property = fc.property(editArbitrary, ({ base, gap, deleted, inserted, margin }) => {
      const [oldPrefix, newPrefix] = [margin + deleted + gap, margin + inserted + gap];
      const original = createRubyDocument(oldPrefix + base, oldPrefix.length, base.length);
      const selection = { start: margin.length, end: margin.length + deleted.length };

      const { rubySpans } = typeText(original, 'bodyRaw', newPrefix + base, selection);

      expect(rubySpans).toMatchObject([
        { start: newPrefix.length, end: (newPrefix + base).length },
      ]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('after any edit after it', () => {
    const property = fc.property(editArbitrary, ({ base, gap, deleted, inserted, margin }) => {
      const prefix = base + gap;
      const original = createRubyDocument(prefix + deleted + margin, 0, base.length);
      const selection = { start: prefix.length, end: prefix.length + deleted.length };

      const { rubySpans } = typeText(original, 'bodyRaw', prefix + inserted + margin, selection);

      expect(rubySpans).toMatchObject([{ start: 0, end: base.length }]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('inserting text', () => {
  test('replaces the selection', () => {
    const result = insertText(document, 'bodyRaw', { start: 0, end: 2 }, FULL_WIDTH_SPACE);

    expect(result.document.book.bodyRaw).toBe('　茂平さん');
  });

  test('puts the caret after the normalized text', () => {
    expect(insertText(document, 'bodyRaw', createCaret(1), '\ufeffあ\r\n').selection).toEqual(
      createCaret(3),
    );
  });

  test('accepts a reversed selection that exceeds the text', () => {
    expect(insertText(document, 'bodyRaw', { start: 99, end: 4 }, '。').document.book.bodyRaw).toBe(
      'あの茂平。',
    );
  });

  test('keeps the heading on one line', () => {
    expect(
      insertText(document, 'heading', createCaret(0), 'Part\r\none').document.book.heading,
    ).toBe('Part one');
  });

  test('keeps the selected text when the clipboard is empty', () => {
    expect(insertText(document, 'bodyRaw', { start: 0, end: 6 }, '').document).toBe(document);
  });
});
