import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { expect } from '@playwright/test';

import { HREFS } from '@/epub/package/packagePaths';
import { PHRASE_CLASS } from '@/page/markupNames';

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
import type { BrowserEngine } from './BrowserEngine';
import { ENGINE_NAMES, test } from './engineTest';

const PAGE_SIZE = { width: 320, height: 480 };
const BOOKS = { English: ENGLISH_BOOK, ruby: RUBY_BOOK, vertical: VERTICAL_BOOK };
const MEDIA = [{ width: 512, height: 2048 }, { width: 2048, height: 512 }, VIDEO];

/** Returns the boxes of `selector` on a small page. WebKitGTK's window cannot be that narrow. */
async function measureBoxes(engine: BrowserEngine, url: string, selector: string) {
  const hostPath = test.info().outputPath('host.html');
  await writeFile(
    hostPath,
    `<iframe src="${url}" width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}"></iframe>`,
  );
  await engine.loadPage(pathToFileURL(hostPath).href);
  await engine.switchToChildFrame();
  return (await engine.evaluateExpression(`document.fonts.ready.then(() =>
    Array.from(document.querySelectorAll('${selector}'))
      .flatMap((element) => Array.from(element.getClientRects(), (box) => box.toJSON())))`)) as DOMRect[];
}

for (const engineName of ENGINE_NAMES) {
  test(`${engineName} wraps spaced-out kana only at its spaces`, async ({ engines }) => {
    const url = await extractPage({
      ...SPACED_KANA_BOOK,
      bodyRaw: 'あかい　たこが　あがりました　'.repeat(4),
    });

    const boxes = await measureBoxes(engines[engineName], url, `p .${PHRASE_CLASS}`);

    expect(boxes).toHaveLength(12);
  });

  for (const [bookName, book] of Object.entries(BOOKS)) {
    test.describe(`${engineName}, ${bookName}`, () => {
      test('tall and wide media each fit one page undistorted', async ({ engines }) => {
        const url = await extractPage({ ...book, media: MEDIA }, { readerStyle: PAGINATED });

        const boxes = await measureBoxes(engines[engineName], url, 'img, video');

        expect(
          boxes.filter((box) => box.width > PAGE_SIZE.width || box.height > PAGE_SIZE.height),
        ).toEqual([]);
        expect(boxes.map((box) => box.width / box.height)).toEqual(
          MEDIA.map((item) => expect.closeTo(item.width / item.height, 1)),
        );
      });

      const title = book.title.padEnd(200, book.title);
      const covers = {
        'a picture': { media: [COVER] },
        'a picture and the longest title': { media: [COVER], title },
        'the longest title and author': { title, author: book.author.padEnd(100, book.author) },
      };
      for (const [coverName, fields] of Object.entries(covers)) {
        test(`a cover with ${coverName} fits one page`, async ({ engines }) => {
          const url = await extractPage(
            { ...book, ...fields },
            { href: HREFS.coverPage, readerStyle: PAGINATED },
          );

          const boxes = await measureBoxes(engines[engineName], url, 'section, section *');

          expect(boxes).not.toEqual([]);
          expect(
            boxes.filter(
              (box) => box.left < 0 || box.right > PAGE_SIZE.width || box.bottom > PAGE_SIZE.height,
            ),
          ).toEqual([]);
        });
      }
    });
  }
}
