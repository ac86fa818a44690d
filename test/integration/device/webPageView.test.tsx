import { runInNewContext } from 'node:vm';

import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';

import { createDeviceWebPageView } from '@/device/createDeviceWebPageView';
import type { WebPageHandle } from '@/services/views';

import { createFakeWebViewLibrary } from '../../support/nativeLibraries/fakeWebViewLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

const PAGE_URL = 'file:///var/documents/pages/1/index.html';

describe.each(PLATFORMS)('on %s', (platform) => {
  function renderPage() {
    const { WebView, getCurrentView } = createFakeWebViewLibrary(platform);
    const WebPageView = createDeviceWebPageView(WebView, 'file:///var/documents/');
    const props = { ref: createRef<WebPageHandle>(), onMessage: jest.fn(), onLoadError: jest.fn() };
    render(
      <WebPageView {...props} url={PAGE_URL} backgroundColor="white" accessibilityLabel="Page" />,
    );
    return { ...props, getCurrentView };
  }

  test('lets the page read a picture of a book', () => {
    const view = renderPage().getCurrentView();

    expect(view.canReadFile('file:///var/documents/books/1/media/a.jpg')).toBe(true);
  });

  test.each([PAGE_URL, `${PAGE_URL}#p12`])('loads %s', (url) => {
    expect(renderPage().getCurrentView().navigateTo(url)).toBe('loaded');
  });

  test('loads the page when the /var link in its URL has been resolved', () => {
    const url = PAGE_URL.replace('/var/', '/private/var/');

    expect(renderPage().getCurrentView().navigateTo(url)).toBe('loaded');
  });

  test.each([
    'https://example.com/',
    'mailto:teacher@example.com',
    'file:///var/documents/books/1/book.1.json',
    `${PAGE_URL}/../../2/index.html`,
  ])('blocks navigation to %s', (url) => {
    expect(renderPage().getCurrentView().navigateTo(url)).toBe('blocked');
  });

  test('blocks a new window', () => {
    expect(renderPage().getCurrentView().openWindow('https://example.com/')).toBe('blocked');
  });

  test('allows inline playback from the creation of the view', () => {
    expect(renderPage().getCurrentView().creationProps).toMatchObject({
      allowsInlineMediaPlayback: true,
      mediaPlaybackRequiresUserAction: false,
    });
  });

  test('delivers a message from the page', () => {
    const { getCurrentView, onMessage } = renderPage();

    getCurrentView().postPageMessage('{"code":"Space"}');

    expect(onMessage).toHaveBeenCalledWith('{"code":"Space"}');
  });

  test('gives a script a serializable result', () => {
    const { getCurrentView, ref } = renderPage();

    ref.current?.runScript('new Map() // comment');

    expect(getCurrentView().scripts.map((source) => runInNewContext(source))).toEqual([true]);
  });

  test('gives the page the key focus on request', () => {
    const { getCurrentView, ref } = renderPage();

    ref.current?.requestFocus();

    expect(getCurrentView().hasFocus).toBe(true);
  });

  test('reports a load error in place of the error view of the library', () => {
    const { getCurrentView, onLoadError } = renderPage();

    getCurrentView().failLoad();

    expect(onLoadError).toHaveBeenCalledTimes(1);
    expect(getCurrentView().hasErrorView).toBe(false);
  });

  test('runs scripts again after the content process has ended', () => {
    const { getCurrentView, ref } = renderPage();

    act(() => getCurrentView().terminateProcess());
    ref.current?.runScript('setPhrase(3)');

    expect(getCurrentView().scripts).toEqual([expect.stringContaining('setPhrase(3)')]);
  });
});
