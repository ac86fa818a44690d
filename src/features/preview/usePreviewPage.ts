import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalPageProps } from '@/components/LocalPage';
import { useKeepAwake } from '@/components/useKeepAwake';
import { createThemeScript, PAGE_THEMES, type PageThemeName } from '@/epub/preview/pageThemes';
import { PAUSE_PLAYBACK_SCRIPT } from '@/epub/preview/previewPage';
import type { WebPageHandle } from '@/services/views';
import { useServices } from '@/state/AppContext';
import { useScheme } from '@/theme/useTheme';

import { usePreviewRenderer } from './usePreviewRenderer';

interface PreviewPage {
  pageProps: LocalPageProps;
  themeName: PageThemeName;
  applyTheme(themeName: PageThemeName): void;
  pausePlayback(): void;
}

/** Controls the built page, which plays by its own script and posts `ready`, `playing` or `paused`. */
export function usePreviewPage(bookId: string): PreviewPage {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const pageRef = useRef<WebPageHandle>(null);
  const [initialThemeName] = useState<PageThemeName>(useScheme() === 'dark' ? 'dark' : 'white');
  const [themeName, setThemeName] = useState(initialThemeName);
  const [isPlaying, setIsPlaying] = useState(false);
  const renderHtml = usePreviewRenderer(bookId, initialThemeName);
  const pausePlayback = useCallback(() => pageRef.current?.runScript(PAUSE_PLAYBACK_SCRIPT), []);
  useKeepAwake(isPlaying);

  // An Android web view would keep playing in the background.
  useEffect(
    () =>
      appLifecycle.addStateListener((state) => {
        if (state === 'background') pausePlayback();
      }),
    [appLifecycle, pausePlayback],
  );

  function applyTheme(nextThemeName: PageThemeName): void {
    setThemeName(nextThemeName);
    pageRef.current?.runScript(createThemeScript(nextThemeName));
  }

  function handleMessage(data: string): void {
    // Each load starts in the initial theme.
    if (data === 'ready') applyTheme(themeName);
    setIsPlaying(data === 'playing');
  }

  const pageProps = {
    ref: pageRef,
    renderHtml,
    backgroundColor: PAGE_THEMES[themeName].backgroundColor,
    accessibilityLabel: t('build.previewPage'),
    onMessage: handleMessage,
  };
  return { pageProps, themeName, applyTheme, pausePlayback };
}
