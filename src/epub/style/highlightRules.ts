import { HIGHLIGHT_CLASS, OVERLAY_ACTIVE_CLASS, PHRASE_CLASS } from '@/page/markupNames';

import type { TextLayout } from './textLayout';
import { ID_SPECIFICITY, renderPersistentFill } from './themeOverrides';

export const HIGHLIGHT_COLORS = {
  baseFill: 'rgba(255, 232, 70, 0.6)',
  gradientFill: 'rgba(255, 232, 70, 0.8)',
  opaqueFill: '#ffe846',
  edge: '#a87900',
  text: '#1a1a1a',
};

/** Andika's own ascent and descent leave room around the letters, so English needs no padding. */
function getPhrasePadding({ language, isVertical, hasRuby }: TextLayout): string {
  const underPadding = language === 'en' ? '0' : '0.15em';
  const overPadding = hasRuby ? '0.62em' : underPadding;
  return isVertical
    ? `0.1em ${overPadding} 0.1em ${underPadding}`
    : `${overPadding} 0.1em ${underPadding}`;
}

/** Every phrase has the highlight's box and shadow, so highlighting changes colours only. */
export function renderHighlightRules(layout: TextLayout): string {
  const edgeOffset = layout.isVertical ? '-0.1em 0 0' : '0 0.1em 0';
  return `
.${PHRASE_CLASS} {
  padding: ${getPhrasePadding(layout)};
  border-radius: 0.3em 0.15em;
  box-shadow: ${edgeOffset} transparent;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
  ruby-overhang: none;
  white-space: normal;
  -webkit-tap-highlight-color: transparent;
}
.${PHRASE_CLASS}[lang="en"] { padding: ${getPhrasePadding({ ...layout, language: 'en' })}; }
.space-run { white-space: pre-wrap; }
.${OVERLAY_ACTIVE_CLASS}, .${HIGHLIGHT_CLASS} {
  background-color: ${HIGHLIGHT_COLORS.baseFill};
  color: ${HIGHLIGHT_COLORS.text};
  box-shadow: ${edgeOffset} ${HIGHLIGHT_COLORS.edge};
}
.${OVERLAY_ACTIVE_CLASS}${ID_SPECIFICITY}, .${HIGHLIGHT_CLASS}${ID_SPECIFICITY} {
  ${renderPersistentFill(HIGHLIGHT_COLORS.gradientFill, HIGHLIGHT_COLORS.text)}
}
@media (forced-colors: active) {
  .${OVERLAY_ACTIVE_CLASS}, .${HIGHLIGHT_CLASS} { outline: 0.1em solid transparent; }
}`;
}
