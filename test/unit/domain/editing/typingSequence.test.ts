import { splitPhraseAt } from '@/domain/phrases/phraseEditing';
import { continueTyping } from '@/domain/editing/typingSequence';

import {
  addReading,
  createCaret,
  createDocument,
  getClipIndexes,
  getPhraseTexts,
  getReadings,
  recordAllPhrases,
} from '../support/documents';
import { typeBodyTexts } from '../support/typing';

describe('a manual split', () => {
  const document = recordAllPhrases(splitPhraseAt(createDocument('ぼくわやまへいく'), 3));

  test('stays after a retyped last character', () => {
    const typed = typeBodyTexts(document, [
      'ぼくやまへいく',
      'ぼくｈやまへいく',
      'ぼくはやまへいく',
    ]);

    expect(getPhraseTexts(typed)).toEqual(['ぼくは', 'やまへいく']);
  });

  test('stays before a retyped first character', () => {
    const typed = typeBodyTexts(document, ['ぼくわまへいく', 'ぼくわしまへいく']);

    expect(getPhraseTexts(typed)).toEqual(['ぼくわ', 'しまへいく']);
  });

  test('survives edits on both sides of it', () => {
    const typed = typeBodyTexts(document, ['ボくわやまへいく', 'ボくわやまへいこう']);

    expect(getPhraseTexts(typed)).toEqual(['ボくわ', 'やまへいこう']);
  });

  test('keeps both clips when text is deleted across it and typed again', () => {
    const texts = ['ぼくわまへいく', 'ぼくまへいく', 'ぼくわまへいく', 'ぼくわやまへいく'];

    expect(getClipIndexes(typeBodyTexts(document, texts))).toEqual([0, 1]);
  });
});

describe('ruby', () => {
  const document = addReading(createDocument('一人で'), '一', 'ひと');

  test('returns when its deletion is undone', () => {
    expect(getReadings(typeBodyTexts(document, ['', '一人で']))).toEqual(['一:ひと']);
  });

  test('does not return to different text with the same kanji', () => {
    expect(getReadings(typeBodyTexts(document, ['', '一本']))).toEqual([]);
  });

  test('that was added between two keystrokes is kept', () => {
    const keystroke = { field: 'bodyRaw' as const, previousSelection: createCaret(3) };
    const sequence = continueTyping(null, document, { ...keystroke, text: '一人でも' });
    const withRuby = addReading(sequence.document, '人', 'り');

    const typed = continueTyping(sequence, withRuby, { ...keystroke, text: '一人で' });

    expect(getReadings(typed.document)).toEqual(['一:ひと', '人:り']);
  });
});
