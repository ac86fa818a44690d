import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { expect } from '@playwright/test';

import { renderRecordingPage } from '@/features/recording/page/renderRecordingPage';
import { createI18n } from '@/i18n/createI18n';
import { RECORDING_SCRIPT } from '@/page/generated/recordingScript';
import { PHRASE_CLASS } from '@/page/markupNames';
import { COMMAND_FUNCTION_NAME, type PageCommand } from '@/page/recording/protocol';

import {
  createTestDocument,
  ENGLISH_BOOK,
  RUBY_BOOK,
  VERTICAL_BOOK,
  type TestBook,
} from '../../support/epub/testBooks';
import type { BrowserEngine } from './BrowserEngine';
import { ENGINE_NAMES, test } from './engineTest';

const BOOKS = { English: ENGLISH_BOOK, ruby: RUBY_BOOK, vertical: VERTICAL_BOOK };
const TWO_FONT_BOOK = {
  title: 'たこあげ',
  bodyRaw: 'The red kite rode the wind, up and over the hill! '.repeat(5),
};
const STANZA_COUNT = 60;
const DISTANT_PHRASE_INDEX = 150;
const FONT_URLS = {
  andika: pathToFileURL('assets/fonts/Andika.ttf').href,
  bizUdGothic: pathToFileURL('assets/fonts/BIZUDGothic-Regular.ttf').href,
};
const SCRIPT_WITH_BRIDGE = `window.ReactNativeWebView = { postMessage() {} }; ${RECORDING_SCRIPT}`;
const PHRASE_ELEMENTS = `Array.from(document.querySelectorAll('.${PHRASE_CLASS}'))`;

/** With an empty `script`, the page is the book's markup as it is. */
async function loadHiddenPage(engine: BrowserEngine, book: TestBook, script: string) {
  const document = createTestDocument({
    ...book,
    bodyRaw: new Array(STANZA_COUNT).fill(book.bodyRaw).join('\n\n'),
  });
  const html = renderRecordingPage(document, {
    t: createI18n(['en']).t,
    fontUrls: FONT_URLS,
    getMediaUrl: () => '',
  });
  const pagePath = test.info().outputPath(`page-${script.length}.html`);
  await writeFile(
    pagePath,
    html.replace(RECORDING_SCRIPT, () => script),
  );
  await engine.loadPage(pathToFileURL(pagePath).href);
}

function loadFonts(engine: BrowserEngine) {
  return engine.evaluateExpression(
    'Promise.all(Array.from(document.fonts, (font) => font.load())).then(() => null)',
  );
}

async function loadLongPage(engine: BrowserEngine, book: TestBook, script: string) {
  await loadHiddenPage(engine, book, script);
  await engine.evaluateExpression(`(document.documentElement.dataset.scheme = 'light')`);
  await loadFonts(engine);
}

function runCommands(engine: BrowserEngine, ...commands: PageCommand[]) {
  return engine.evaluateExpression(`${JSON.stringify(commands)}.forEach(${COMMAND_FUNCTION_NAME})`);
}

function measurePhrasePositions(engine: BrowserEngine) {
  return engine.evaluateExpression(`${PHRASE_ELEMENTS}
    .map((element) => element.getBoundingClientRect())
    .map((box) => Math.round(box.x) + ',' + Math.round(box.y))`);
}

function isPhraseInView(engine: BrowserEngine, index: number) {
  return engine.evaluateExpression(`Array.from(${PHRASE_ELEMENTS}[${index}].getClientRects()).every(
    (box) => box.top >= 0 && box.left >= 0 && box.bottom <= innerHeight && box.right <= innerWidth)`);
}

/** Returns the ids of the phrases with a line whose lower left part hits another element. */
function findCoveredPhraseIds(engine: BrowserEngine) {
  return engine.evaluateExpression(`${PHRASE_ELEMENTS}.filter((element) => {
    element.scrollIntoView({ block: 'center' });
    return Array.from(element.getClientRects()).some(({ x, y, width, height }) =>
      !element.contains(document.elementFromPoint(x + width * 0.2, y + height * 0.8)));
  }).map((element) => element.id)`);
}

for (const engineName of ENGINE_NAMES) {
  test(`${engineName} keeps the current phrase in view when a font loads late`, async ({
    engines,
  }) => {
    const engine = engines[engineName];
    await loadHiddenPage(engine, TWO_FONT_BOOK, SCRIPT_WITH_BRIDGE);

    await runCommands(
      engine,
      { type: 'setAppearance', textSize: 40, scheme: 'light' },
      { type: 'setCurrent', index: DISTANT_PHRASE_INDEX, isHighlighted: false },
    );
    await loadFonts(engine);

    await expect.poll(() => isPhraseInView(engine, DISTANT_PHRASE_INDEX)).toBe(true);
  });

  for (const [bookName, book] of Object.entries(BOOKS)) {
    test.describe(`the Recording page in ${engineName}, ${bookName}`, () => {
      test('has each phrase where the book has it', async ({ engines }) => {
        const engine = engines[engineName];
        await loadLongPage(engine, book, '');
        const expectedPositions = await measurePhrasePositions(engine);

        await loadLongPage(engine, book, SCRIPT_WITH_BRIDGE);

        expect(await measurePhrasePositions(engine)).toEqual(expectedPositions);
      });

      test('lets a tap reach every phrase', async ({ engines }) => {
        const engine = engines[engineName];
        await loadLongPage(engine, book, SCRIPT_WITH_BRIDGE);

        await runCommands(engine, { type: 'setAppearance', textSize: 12, scheme: 'light' });

        expect(await findCoveredPhraseIds(engine)).toEqual([]);
      });

      test('scrolls a distant phrase and its successor into view', async ({ engines }) => {
        const engine = engines[engineName];
        await loadLongPage(engine, book, SCRIPT_WITH_BRIDGE);
        await runCommands(engine, { type: 'setCurrent', index: 0, isHighlighted: false });

        await runCommands(engine, {
          type: 'setCurrent',
          index: DISTANT_PHRASE_INDEX,
          isHighlighted: true,
        });

        await expect.poll(() => isPhraseInView(engine, DISTANT_PHRASE_INDEX)).toBe(true);
        expect(await isPhraseInView(engine, DISTANT_PHRASE_INDEX + 1)).toBe(true);
      });
    });
  }
}
