import { expect, type Locator, type Page, test } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';
import { HIGHLIGHT_CLASS, PHRASE_CLASS } from '@/page/markupNames';

import {
  COVER,
  ENGLISH_BOOK,
  RUBY_BOOK,
  SPACED_KANA_BOOK,
  VERTICAL_BOOK,
  VIDEO,
} from '../../support/epub/testBooks';
import { extractPage } from '../support/bookFiles';
import { PAGINATED } from '../support/readerStyles';

const VIEWPORT = { width: 320, height: 480 };
const MIN_CONTROL_SIZE_PX = 48;

test.use({ viewport: VIEWPORT });

function getBoxes(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluateAll((elements) =>
    elements.flatMap((element) => Array.from(element.getClientRects(), (box) => box.toJSON())),
  );
}

async function countLayoutsWhileHighlighting(page: Page) {
  const session = await page.context().newCDPSession(page);
  async function getLayoutCount() {
    await page.evaluate(() => document.fonts.ready.then(() => document.body.offsetHeight));
    const { metrics } = await session.send('Performance.getMetrics');
    return Number(metrics.find(({ name }) => name === 'LayoutCount')?.value);
  }
  await session.send('Performance.enable');
  const initialCount = await getLayoutCount();
  await page.locator(`.${PHRASE_CLASS}`).evaluateAll((phrases, className) => {
    phrases.forEach((phrase) => phrase.classList.add(className));
  }, HIGHLIGHT_CLASS);
  return (await getLayoutCount()) - initialCount;
}

for (const [bookName, book] of Object.entries({
  English: ENGLISH_BOOK,
  ruby: RUBY_BOOK,
  vertical: VERTICAL_BOOK,
})) {
  test.describe(bookName, () => {
    test('highlighting causes no layout', async ({ page }) => {
      await page.goto(await extractPage(book));

      expect(await countLayoutsWhileHighlighting(page)).toBe(0);
    });

    test('the three controls are at least 48 px and share one line', async ({ page }) => {
      await page.goto(await extractPage(book, { readerStyle: PAGINATED }));

      const boxes = await getBoxes(page.getByRole('button'));

      const lineOffsets = boxes.map((box) => (book === VERTICAL_BOOK ? box.right : box.top));
      expect(lineOffsets).toEqual(Array(3).fill(lineOffsets[0]));
      expect(Math.min(...boxes.flatMap((box) => [box.width, box.height]))).toBeGreaterThanOrEqual(
        MIN_CONTROL_SIZE_PX,
      );
    });

    test('a tall picture, a wide picture and a video each fit one page undistorted', async ({
      page,
    }) => {
      const media = [{ width: 512, height: 2048 }, { width: 2048, height: 512 }, VIDEO];
      await page.goto(await extractPage({ ...book, media }, { readerStyle: PAGINATED }));

      const boxes = await getBoxes(page.locator('img, video'));

      expect(
        boxes.filter((box) => box.width > VIEWPORT.width || box.height > VIEWPORT.height),
      ).toEqual([]);
      expect(boxes.map((box) => box.width / box.height)).toEqual(
        media.map((item) => expect.closeTo(item.width / item.height, 1)),
      );
    });

    for (const [coverName, fields] of Object.entries({
      'a picture': { media: [COVER] },
      'the longest title and author': {
        title: book.title.padEnd(200, book.title),
        author: book.author.padEnd(100, book.author),
      },
      'a picture and the longest title': {
        media: [COVER],
        title: book.title.padEnd(200, book.title),
      },
    })) {
      test(`a cover with ${coverName} fits one page`, async ({ page }) => {
        await page.goto(
          await extractPage(
            { ...book, ...fields },
            { href: HREFS.coverPage, readerStyle: PAGINATED },
          ),
        );

        const boxes = await getBoxes(page.locator('section, section *'));

        expect(boxes).not.toEqual([]);
        expect(
          boxes.filter(
            (box) => box.left < 0 || box.right > VIEWPORT.width || box.bottom > VIEWPORT.height,
          ),
        ).toEqual([]);
      });
    }
  });
}

test('spaced-out kana wraps only at its spaces', async ({ page }) => {
  await page.goto(await extractPage(SPACED_KANA_BOOK));
  const words = page.locator(`.${PHRASE_CLASS}`);

  expect(await getBoxes(words)).toHaveLength(await words.count());
});

test('forced colours show the highlight as an outline', async ({ page }) => {
  await page.emulateMedia({ forcedColors: 'active' });
  await page.goto(await extractPage(ENGLISH_BOOK));
  const phrase = page.getByText('Pip has a kite.');

  await phrase.evaluate((element, className) => element.classList.add(className), HIGHLIGHT_CLASS);

  await expect(phrase).toHaveCSS('outline', /^rgb\(.*solid/);
});

test('injected fault: a bold highlight causes layout', async ({ page }) => {
  const replacement = `.${HIGHLIGHT_CLASS} { font-weight: bold; }`;
  const fault = { href: HREFS.textStylesheet, pattern: /$/, replacement };
  await page.goto(await extractPage(ENGLISH_BOOK, { fault }));

  expect(await countLayoutsWhileHighlighting(page)).toBeGreaterThan(0);
});
