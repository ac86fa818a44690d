import { PLAYER_IDS, PLAYING_CLASS } from '@/page/markupNames';

import { HIGHLIGHT_COLORS } from './highlightRules';
import type { TextLayout } from './textLayout';
import { renderPersistentFill } from './themeOverrides';
import { renderWritingMode } from './typographyRules';

const PRESSED_FILL_COLOR = '#d6c2fb';
const CONTROLS = `#${PLAYER_IDS.controls}`;
const PLAY_BUTTON = `#${PLAYER_IDS.playButton}`;
const PRESSED_BUTTON = `${CONTROLS} [aria-pressed="true"]`;

// Play and Pause share one grid cell, so the button keeps its size and its neighbours stay put.
const BASE_RULES = `
[hidden] { display: none !important; }
.fallback { font-size: 0.8em; }
${CONTROLS} { display: flex; flex-wrap: wrap; gap: 8px; break-inside: avoid; }
${CONTROLS} button {
  display: grid;
  place-items: center;
  min-width: 48px;
  min-height: 48px;
  margin: 0;
  padding: 0.7em 0.8em;
  border: 1.5px solid;
  border-radius: 2em;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.75em;
  font-weight: bold;
  line-height: 1;
  white-space: nowrap;
  cursor: pointer;
  transition: opacity 0.2s 0.2s;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
${CONTROLS} button:enabled:active { transform: scale(0.96); }
${CONTROLS} button:disabled { opacity: 0.4; cursor: default; }
${CONTROLS} button:focus-visible { outline: 2px solid; outline-offset: 2px; }
${PLAY_BUTTON} {
  ${renderPersistentFill(HIGHLIGHT_COLORS.opaqueFill, HIGHLIGHT_COLORS.text)}
}
${PRESSED_BUTTON} {
  ${renderPersistentFill(PRESSED_FILL_COLOR, HIGHLIGHT_COLORS.text)}
  outline: 3px solid;
  outline-offset: -3px;
}
.button-face { grid-area: 1 / 1; display: flex; align-items: center; gap: 0.35em; }
.button-face svg {
  width: 1.45em;
  height: 1.45em;
  fill: currentColor;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
}
${PLAY_BUTTON} svg, ${PRESSED_BUTTON} svg { fill: ${HIGHLIGHT_COLORS.text}; stroke: ${HIGHLIGHT_COLORS.text}; }
.pause-face, .${PLAYING_CLASS} .play-face { visibility: hidden; }
.${PLAYING_CLASS} .pause-face { visibility: visible; }
@media (forced-colors: active) {
  ${PLAY_BUTTON} svg, ${PRESSED_BUTTON} svg { fill: currentColor; stroke: currentColor; }
}`;

/** Puts each icon above its label where a row of three horizontal buttons would not fit. */
const HORIZONTAL_RULES = `
@media (max-width: 24em) {
  ${CONTROLS} button { flex: 1; padding: 0.5em 0.3em; border-radius: 1.1em; }
  .button-face { flex-direction: column; gap: 0.2em; }
}`;

/** WebKit keeps a button horizontal, so its content does not inherit the page's writing mode. */
const VERTICAL_RULES = `
.button-face {
  ${renderWritingMode('vertical-rl')}
}`;

export function renderPlayerRules({ isVertical }: TextLayout): string {
  return BASE_RULES + (isVertical ? VERTICAL_RULES : HORIZONTAL_RULES);
}
