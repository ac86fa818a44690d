import type { BookLanguage } from '@/domain/book';

import type { TextLayout } from './textLayout';

const LINE_HEIGHT = 1.9;
const RUBY_LINE_HEIGHTS: Record<BookLanguage, number> = { en: 2.6, ja: 2.3 };

const JAPANESE_FONT_FAMILIES =
  '"BIZ UDGothic", "Hiragino Sans", "Hiragino Kaku Gothic ProN", "Noto Sans CJK JP", sans-serif';

const LANGUAGE_DECLARATIONS: Record<BookLanguage, string> = {
  en: `font-family: Andika, ${JAPANESE_FONT_FAMILIES};
  letter-spacing: 0.05em;
  word-spacing: 0.18em;`,
  ja: `font-family: ${JAPANESE_FONT_FAMILIES};
  -epub-line-break: strict;
  -webkit-line-break: strict;
  line-break: strict;`,
};

export function renderWritingMode(mode: 'horizontal-tb' | 'vertical-rl'): string {
  return `-epub-writing-mode: ${mode};
  -webkit-writing-mode: ${mode};
  writing-mode: ${mode};`;
}

/** Sets no colours, since those belong to the reader's theme. */
export function renderTypographyRules(layout: TextLayout): string {
  return `body {
  ${LANGUAGE_DECLARATIONS[layout.language]}
  font-size: 1.2em;
  line-height: ${layout.hasRuby ? RUBY_LINE_HEIGHTS[layout.language] : LINE_HEIGHT};
  word-break: ${layout.isSpacedOut ? 'keep-all' : 'normal'};
  overflow-wrap: break-word;
  -epub-hyphens: none;
  -webkit-hyphens: none;
  hyphens: none;
}
span[lang="en"] {
  ${LANGUAGE_DECLARATIONS.en}
}
rt { font-family: ${JAPANESE_FONT_FAMILIES}; font-size: 0.5em; font-weight: normal; letter-spacing: 0; }`;
}
