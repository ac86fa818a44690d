import { JSDOM } from 'jsdom';

import { getMediaHref } from '@/epub/package/packagePaths';
import { createThemeScript } from '@/epub/preview/pageThemes';
import { PAUSE_PLAYBACK_SCRIPT, renderPreviewPage } from '@/epub/preview/previewPage';

import { getTexts } from '../../support/epub/readEpub';
import { renderPackage } from '../../support/epub/renderPackage';
import {
  createTestDocument,
  ENGLISH_BOOK,
  RUBY_BOOK,
  SPECIAL_CHARACTER_BOOK,
  type TestBook,
  VIDEO,
} from '../../support/epub/testBooks';

function loadPreview(book: TestBook) {
  const html = renderPreviewPage(createTestDocument(book), {
    clipTimings: [],
    audioUrl: 'narration.m4a',
    fontUrls: { andika: 'file:///fonts/a.ttf', bizUdGothic: 'file:///fonts/b.ttf' },
    getMediaUrl: getMediaHref,
    themeName: 'sepia',
  });
  const messages: string[] = [];
  const pausedElementNames: string[] = [];
  const { window } = new JSDOM(html, {
    runScripts: 'dangerously',
    beforeParse(pageWindow) {
      pageWindow.ReactNativeWebView = { postMessage: (data: string) => messages.push(data) };
      pageWindow.HTMLMediaElement.prototype.pause = function () {
        pausedElementNames.push(this.localName);
      };
    },
  });
  const getPageColor = () =>
    window.getComputedStyle(window.document.documentElement).backgroundColor;

  function setPaused(elementName: 'audio' | 'video', isPaused: boolean) {
    const element = window.document.querySelector(elementName);
    Object.defineProperty(element, 'paused', { value: isPaused, configurable: true });
    element?.dispatchEvent(new window.Event(isPaused ? 'pause' : 'play'));
  }

  return { html, window, messages, pausedElementNames, getPageColor, setPaused };
}

test.each([
  ['ruby', RUBY_BOOK],
  ['special characters', SPECIAL_CHARACTER_BOOK],
])('shows the same text as the EPUB for a book with %s', (_, book) => {
  const expectedTexts = getTexts(renderPackage(book).textPage, 'section *');

  expect(getTexts(loadPreview(book).window.document, 'section *')).toEqual(expectedTexts);
});

test('runs the in-book player', () => {
  const { document } = loadPreview(ENGLISH_BOOK).window;

  expect(document.querySelectorAll('div:not([hidden]) > button')).toHaveLength(3);
});

test('tells the app when it is ready', () => {
  expect(loadPreview(ENGLISH_BOOK).messages).toEqual(['ready']);
});

test('tells the app when playback starts and stops', () => {
  const { messages, setPaused } = loadPreview({ media: [VIDEO] });

  setPaused('video', false);
  setPaused('video', true);

  expect(messages).toEqual(['ready', 'playing', 'paused']);
});

test('still reports playback when the narration pauses for the video', () => {
  const { messages, setPaused } = loadPreview({ media: [VIDEO] });

  setPaused('video', false);
  setPaused('audio', true);

  expect(messages.at(-1)).toBe('playing');
});

test('loads both fonts from the given URLs', () => {
  expect(loadPreview(RUBY_BOOK).html.match(/url\(.*?\)/g)).toEqual([
    'url("file:///fonts/a.ttf")',
    'url("file:///fonts/b.ttf")',
  ]);
});

test('starts in the given theme', () => {
  expect(loadPreview(ENGLISH_BOOK).getPageColor()).toBe('rgb(243, 231, 207)');
});

test('the theme script changes the loaded page', () => {
  const { window, getPageColor } = loadPreview(ENGLISH_BOOK);

  window.eval(createThemeScript('dark'));

  expect(getPageColor()).toBe('rgb(28, 28, 33)');
});

test('the pause script pauses the narration and the video', () => {
  const { window, pausedElementNames } = loadPreview({ media: [VIDEO] });

  window.eval(PAUSE_PLAYBACK_SCRIPT);

  expect(pausedElementNames).toEqual(['audio', 'video']);
});
