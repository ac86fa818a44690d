import fc from 'fast-check';

import { convertToFullWidth, findHalfWidthCharacters } from '@/domain/editing/fullWidth';

import { bodyArbitrary, PROPERTY_OPTIONS, splitOptionsArbitrary } from '../support/arbitraries';
import {
  addReading,
  createDocument,
  createRecordedDocument,
  getClipIndexes,
  getPhraseTexts,
  getReadings,
} from '../support/documents';

test('lists each half-width character of the title, heading and body once', () => {
  const { book } = createDocument('3びきの ｶﾞ!3', { title: 'Aくん', heading: '1わ' });

  expect(findHalfWidthCharacters(book)).toEqual(['A', '1', '3', 'ｶﾞ', '!']);
});

test('converts the title, heading and body', () => {
  const document = createDocument('¥3の ｶﾞﾑ!', { title: 'Aくん', heading: '1わ' });

  expect(convertToFullWidth(document).book).toMatchObject({
    title: 'Ａくん',
    heading: '１わ',
    bodyRaw: '￥３の　ガム！',
  });
});

test('does not split at the commas and periods that it converts', () => {
  const document = createDocument('Hi, Mr. Fox. Go.', { splitOnPeriod: true });

  expect(getPhraseTexts(convertToFullWidth(document))).toEqual([
    'Ｈｉ，　Ｍｒ．　Ｆｏｘ．',
    'Ｇｏ．',
  ]);
});

test('keeps a ruby span when the text before and inside it changes', () => {
  const document = addReading(createDocument('ｶﾞﾑを1個'), '1個', 'いっこ');

  expect(getReadings(convertToFullWidth(document))).toEqual(['１個:いっこ']);
});

test('leaves no half-width character in any body', () => {
  const property = fc.property(bodyArbitrary, (bodyRaw) => {
    expect(findHalfWidthCharacters(convertToFullWidth(createDocument(bodyRaw)).book)).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('ends with every clip on its own phrase for any body', () => {
  const property = fc.property(bodyArbitrary, splitOptionsArbitrary, (bodyRaw, options) => {
    const document = createRecordedDocument(bodyRaw, options);

    expect(getClipIndexes(convertToFullWidth(document))).toEqual(getClipIndexes(document));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
