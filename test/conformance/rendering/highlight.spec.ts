import { expect } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';
import { HIGHLIGHT_CLASS, OVERLAY_ACTIVE_CLASS } from '@/page/markupNames';

import { createStyleFault } from '../../support/epub/injectFault';
import {
  ENGLISH_BOOK,
  RUBY_BOOK,
  SPACED_KANA_BOOK,
  type TestBook,
  VERTICAL_BOOK,
} from '../../support/epub/testBooks';
import { extractPage } from '../support/bookFiles';
import { THEMES } from '../support/readerStyles';
import { ENGINE_NAMES, test } from './engineTest';
import { measureHighlight } from './measureHighlight';

const MIN_CONTRAST_RATIO = 7;

const BOOKS: Record<string, TestBook> = {
  English: ENGLISH_BOOK,
  'English with ruby': {
    ...ENGLISH_BOOK,
    readings: { Up: 'アップ', playground: 'プレイグラウンド' },
  },
  ruby: RUBY_BOOK,
  'spaced-out kana': SPACED_KANA_BOOK,
  vertical: VERTICAL_BOOK,
};

for (const engineName of ENGINE_NAMES) {
  test.describe(engineName, () => {
    for (const [themeName, readerStyle] of Object.entries(THEMES)) {
      for (const [bookName, book] of Object.entries(BOOKS)) {
        test(`highlights ${bookName} legibly on ${themeName}`, async ({ engines }) => {
          const url = await extractPage(book, { readerStyle });

          const result = await measureHighlight(engines[engineName], url);

          test
            .info()
            .annotations.push({ type: 'contrast', description: result.contrastRatio.toFixed(2) });
          expect(result.contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
          expect(result).toMatchObject({ uncoveredPixelCount: 0, movedPixelCount: 0 });
        });
      }
    }

    test("the player's class measures the same as the overlay's", async ({ engines }) => {
      const url = await extractPage(RUBY_BOOK, { readerStyle: THEMES.readiumDark });

      const playerResult = await measureHighlight(engines[engineName], url, HIGHLIGHT_CLASS);

      expect(playerResult).toEqual(await measureHighlight(engines[engineName], url));
    });

    test('injected fault: text in the theme colour has too little contrast', async ({
      engines,
    }) => {
      const fault = {
        href: HREFS.textStylesheet,
        pattern: /-webkit-text-fill-color.*/,
        replacement: '',
      };
      const url = await extractPage(RUBY_BOOK, { readerStyle: THEMES.readiumDark, fault });

      const { contrastRatio } = await measureHighlight(engines[engineName], url);

      expect(contrastRatio).toBeLessThan(MIN_CONTRAST_RATIO);
    });

    test('injected fault: faint ruby has too little contrast', async ({ engines }) => {
      const fault = createStyleFault(`.${OVERLAY_ACTIVE_CLASS} rt { opacity: 0.6; }`);
      const url = await extractPage(RUBY_BOOK, { fault });

      const { contrastRatio } = await measureHighlight(engines[engineName], url);

      expect(contrastRatio).toBeLessThan(MIN_CONTRAST_RATIO);
    });

    test('injected fault: a fill without its gradient disappears', async ({ engines }) => {
      const fault = { href: HREFS.textStylesheet, pattern: /background-image.*/, replacement: '' };
      const url = await extractPage(RUBY_BOOK, { readerStyle: THEMES.readiumSepia, fault });

      const { uncoveredPixelCount } = await measureHighlight(engines[engineName], url);

      expect(uncoveredPixelCount).toBeGreaterThan(0);
    });

    test('injected fault: a fill without ruby padding leaves the ruby out', async ({ engines }) => {
      const fault = { href: HREFS.textStylesheet, pattern: '0.62em', replacement: '0.15em' };
      const url = await extractPage(VERTICAL_BOOK, { fault });

      const { uncoveredPixelCount } = await measureHighlight(engines[engineName], url);

      expect(uncoveredPixelCount).toBeGreaterThan(0);
    });

    // A left margin moves the phrase itself, and a right margin only the text after it.
    for (const side of ['left', 'right']) {
      test(`injected fault: a 1 px ${side} margin moves glyphs`, async ({ engines }) => {
        const fault = createStyleFault(`.${OVERLAY_ACTIVE_CLASS} { margin-${side}: 1px; }`);
        const url = await extractPage(SPACED_KANA_BOOK, { fault });

        const { movedPixelCount } = await measureHighlight(engines[engineName], url);

        expect(movedPixelCount).toBeGreaterThan(0);
      });
    }
  });
}
