import fc from 'fast-check';

import { getCoverHue } from '@/epub/coverColors';

import { getAttributes, getTexts } from '../../support/epub/readEpub';
import { renderPackage } from '../../support/epub/renderPackage';
import { COVER, ENGLISH_BOOK, PICTURE, RUBY_BOOK } from '../../support/epub/testBooks';

describe('cover page', () => {
  test('shows the title and the author', () => {
    expect(getTexts(renderPackage(ENGLISH_BOOK).coverPage, 'h1, p')).toEqual([
      'The Red Kite',
      'Class 2',
    ]);
  });

  test("shows the title's ruby", () => {
    expect(getTexts(renderPackage(RUBY_BOOK).coverPage, 'h1 rt')).toEqual(['あか', 'たこ']);
  });

  test('shows the cover picture and no other', () => {
    const { coverPage } = renderPackage({ media: [PICTURE, COVER] });

    expect(getAttributes(coverPage, 'img', 'src')).toEqual(['media/cover-image.jpg']);
  });

  test('spreads books over eight hues', () => {
    const bookIds = fc.sample(fc.uuid(), { seed: 1, numRuns: 100 });

    expect(new Set(bookIds.map(getCoverHue)).size).toBe(8);
  });
});

describe('navigation document', () => {
  test('lists the cover, the title and the heading without readings', () => {
    const { nav } = renderPackage({ ...RUBY_BOOK, heading: '風の日' });

    expect(getTexts(nav, '[role="doc-toc"] a')).toEqual(['ひょうし', '赤い凧', '風の日']);
  });

  test('has no entry for a missing heading', () => {
    expect(getTexts(renderPackage(ENGLISH_BOOK).nav, '[role="doc-toc"] a')).toEqual([
      'Cover',
      'The Red Kite',
    ]);
  });
});
