import { pathToFileURL } from 'node:url';

import { renderThemeDeclarations } from '@/epub/preview/pageThemes';

/** What a reading system adds to a content document before showing it. */
export interface ReaderStyle {
  rootStyle: string;
  /** Readium CSS paginates in columns, unless `rootStyle` turns scrolling on. */
  hasReadiumCss?: boolean;
}

const READIUM_SCROLL_STYLE = '--USER__view: readium-scroll-on; --RS__pageGutter: 20px;';

export const SCROLLING: ReaderStyle = { rootStyle: '' };
export const READIUM_SCROLLING: ReaderStyle = {
  rootStyle: READIUM_SCROLL_STYLE,
  hasReadiumCss: true,
};
export const PAGINATED: ReaderStyle = { rootStyle: '--RS__pageGutter: 20px;', hasReadiumCss: true };
/** WebKit's own pagination, which uses no CSS columns. */
export const WEBKIT_PAGINATED: ReaderStyle = {
  rootStyle: 'overflow: -webkit-paged-x; height: 100%;',
};

function createReadiumTheme(backgroundColor: string, textColor: string): ReaderStyle {
  const colorStyle = `--USER__backgroundColor: ${backgroundColor}; --USER__textColor: ${textColor};`;
  return { rootStyle: READIUM_SCROLL_STYLE + colorStyle, hasReadiumCss: true };
}

export const THEMES = {
  white: { rootStyle: renderThemeDeclarations('white') },
  sepia: { rootStyle: renderThemeDeclarations('sepia') },
  dark: { rootStyle: renderThemeDeclarations('dark') },
  readiumSepia: createReadiumTheme('#faf4e8', '#121212'),
  readiumDark: createReadiumTheme('#000000', '#fefefe'),
} satisfies Record<string, ReaderStyle>;

export function applyReaderStyle(xhtml: string, style: ReaderStyle, isVertical: boolean) {
  function renderLink(position: 'before' | 'after') {
    const directory = `node_modules/@readium/css/css/dist/${isVertical ? 'cjk-vertical' : '.'}`;
    const url = pathToFileURL(`${directory}/ReadiumCSS-${position}.css`);
    return style.hasReadiumCss ? `<link rel="stylesheet" href="${url}"/>` : '';
  }
  return xhtml
    .replace('<html ', `<html style="${style.rootStyle}" `)
    .replace('<head>', `<head>${renderLink('before')}`)
    .replace('</head>', `${renderLink('after')}</head>`);
}
