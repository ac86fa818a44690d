import { addRuby, deleteRuby, editRuby, findRubySpanAt } from '@/domain/ruby/rubyEditing';
import { findRubyRepeats } from '@/domain/ruby/rubyRepeats';

import {
  addReading,
  createCaret,
  createDocument,
  getAcceptedDocument,
  getItemAt,
  getReadings,
  selectText,
} from '../support/documents';

const document = addReading(createDocument('村の茂平　山\n川'), '茂平', 'もへい');
const span = getItemAt(document.rubySpans, 0);

describe('adding ruby', () => {
  test('keeps the spans in text order', () => {
    expect(getReadings(addReading(document, '村', 'むら'))).toEqual(['村:むら', '茂平:もへい']);
  });

  test.each(['title', 'heading'] as const)('works in the %s', (field) => {
    expect(
      getReadings(addReading(createDocument('', { [field]: 'ごん狐' }), '狐', 'ぎつね', field)),
    ).toEqual(['狐:ぎつね']);
  });

  test.each([
    ['accepts a selection adjacent to a span', '村の', 'むらの', '村の:むらの'],
    ['leaves selected whitespace outside the span', '　山\n', 'やま', '山:やま'],
    ['accepts katakana with a long vowel mark', '川', 'リバー', '川:リバー'],
    ['normalizes a half-width reading with spaces around it', '川', ' ﾘﾊﾞｰ　', '川:リバー'],
    ['accepts 20 decomposed kana', '川', 'か\u3099'.repeat(20), `川:${'が'.repeat(20)}`],
  ])('%s', (_title, selectedText, reading, expectedReading) => {
    expect(getReadings(addReading(document, selectedText, reading))).toContain(expectedReading);
  });

  test.each([
    ['an empty selection', 'noSelection', '', 'むら'],
    ['a selected space', 'noSelection', '　', 'むら'],
    ['a selection that includes part of a span', 'overlap', 'の茂', 'のも'],
    ['a selection over two lines', 'lineBreak', '山\n川', 'やまかわ'],
    ['a blank reading', 'emptyReading', '村', '　'],
    ['a reading with kanji', 'notKana', '村', '村ら'],
    ['a reading in romaji', 'notKana', '村', 'mura'],
    ['a reading of 21 kana', 'tooLong', '村', 'あ'.repeat(21)],
  ])('refuses %s as %s', (_title, reason, selectedText, reading) => {
    expect(addRuby(document, selectText(document, selectedText), reading)).toEqual({
      isAccepted: false,
      reason,
    });
  });
});

describe('an existing span', () => {
  test('takes a new reading', () => {
    expect(getReadings(getAcceptedDocument(editRuby(document, span.id, 'しげへい')))).toEqual([
      '茂平:しげへい',
    ]);
  });

  test('refuses a reading that is not kana', () => {
    expect(editRuby(document, span.id, 'mohei')).toEqual({ isAccepted: false, reason: 'notKana' });
  });

  test('can be deleted', () => {
    expect(deleteRuby(document, span.id).rubySpans).toEqual([]);
  });

  test('is found by selecting its base text', () => {
    expect(findRubySpanAt(document, selectText(document, '茂平'))).toBe(span);
  });

  test('is found by a caret inside it', () => {
    expect(findRubySpanAt(document, { field: 'bodyRaw', ...createCaret(3) })).toBe(span);
  });
});

describe('repeats', () => {
  const repeated = createDocument('村の、村へ。', { title: 'あの村' });

  test('get no ruby by default', () => {
    expect(addReading(repeated, '村', 'むら').rubySpans).toHaveLength(1);
  });

  test('get the reading in every field on request', () => {
    const result = addRuby(repeated, selectText(repeated, '村'), 'むら', {
      shouldApplyToRepeats: true,
    });

    expect(getReadings(getAcceptedDocument(result))).toEqual(['村:むら', '村:むら', '村:むら']);
  });

  test('get the reading of an edited span on request', () => {
    const annotated = addReading(repeated, '村', 'そん');

    const result = editRuby(annotated, getItemAt(annotated.rubySpans, 0).id, 'むら', {
      shouldApplyToRepeats: true,
    });

    expect(getReadings(getAcceptedDocument(result))).toEqual(['村:むら', '村:むら', '村:むら']);
  });

  test('exclude an occurrence that has ruby', () => {
    const annotated = addReading(repeated, '村', 'そん', 'title');

    expect(findRubyRepeats(annotated, selectText(annotated, '村'))).toEqual([
      { field: 'bodyRaw', start: 3, end: 4 },
    ]);
  });

  test.each([
    ['a kanji compound', '村の村長と農村と村々', '村'],
    ['a longer English word', 'cat catch', 'cat'],
  ])('exclude an occurrence inside %s', (_title, bodyRaw, baseText) => {
    const compounds = createDocument(bodyRaw);

    expect(findRubyRepeats(compounds, selectText(compounds, baseText))).toEqual([]);
  });

  test('include the same part of the same compound', () => {
    const compounds = createDocument('村長と村と村長');

    expect(findRubyRepeats(compounds, selectText(compounds, '村'))).toEqual([
      { field: 'bodyRaw', start: 5, end: 6 },
    ]);
  });
});
