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
const STANZA_COUNT = 60;
const DISTANT_PHRASE_INDEX = 150;
const FONT_URLS = {
  andika: pathToFileURL('assets/fonts/Andika.ttf').href,
  bizUdGothic: pathToFileURL('assets/fonts/BIZUDGothic-Regular.ttf').href,
};
const SCRIPT_WITH_BRIDGE = `window.ReactNativeWebView = { postMessage() {} }; ${RECORDING_SCRIPT}`;
const PHRASE_ELEMENTS = `Array.from(document.querySelectorAll('.${PHRASE_CLASS}'))`;

/** With an empty `script`, the page is the book's markup as it is. */
async function loadLongPage(engine: BrowserEngine, book: TestBook, script: string) {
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
  await engine.evaluateExpression(`(document.documentElement.dataset.scheme = 'light')`);
  await engine.evaluateExpression(
    'Promise.all(Array.from(document.fonts, (font) => font.load())).then(() => null)',
  );
}

function runCommand(engine: BrowserEngine, command: PageCommand) {
  return engine.evaluateExpression(`${COMMAND_FUNCTION_NAME}(${JSON.stringify(command)})`);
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

for (const engineName of ENGINE_NAMES) {
  for (const [bookName, book] of Object.entries(BOOKS)) {
    test.describe(`the Recording page in ${engineName}, ${bookName}`, () => {
      test('has each phrase where the book has it', async ({ engines }) => {
        const engine = engines[engineName];
        await loadLongPage(engine, book, '');
        const expectedPositions = await measurePhrasePositions(engine);

        await loadLongPage(engine, book, SCRIPT_WITH_BRIDGE);

        expect(await measurePhrasePositions(engine)).toEqual(expectedPositions);
      });

      test('scrolls a distant phrase and its successor into view', async ({ engines }) => {
        const engine = engines[engineName];
        await loadLongPage(engine, book, SCRIPT_WITH_BRIDGE);
        await runCommand(engine, { type: 'setCurrent', index: 0, isHighlighted: false });

        await runCommand(engine, {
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
