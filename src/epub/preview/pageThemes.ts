export type PageThemeName = 'white' | 'sepia' | 'dark';

interface PageTheme {
  backgroundColor: string;
  textColor: string;
}

/** The page colours that reading apps commonly offer. The EPUB itself sets none. */
export const PAGE_THEMES: Record<PageThemeName, PageTheme> = {
  white: { backgroundColor: '#ffffff', textColor: '#1f1f24' },
  sepia: { backgroundColor: '#f3e7cf', textColor: '#43321f' },
  dark: { backgroundColor: '#1c1c21', textColor: '#e0ddd7' },
};

/** Returns CSS declarations for the root element. */
export function renderThemeDeclarations(themeName: PageThemeName): string {
  const { backgroundColor, textColor } = PAGE_THEMES[themeName];
  return `background-color: ${backgroundColor}; color: ${textColor};`;
}

/** Returns a script that applies the theme to a loaded Preview page, without stopping playback. */
export function createThemeScript(themeName: PageThemeName): string {
  return `document.documentElement.style.cssText = '${renderThemeDeclarations(themeName)}';`;
}
