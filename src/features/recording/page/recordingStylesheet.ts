import { HIGHLIGHT_CLASS, PHRASE_CLASS, STORY_ID } from '@/page/markupNames';
import {
  CURSOR_CLASS,
  INNER_GROUP_CLASS,
  LOCKED_CLASS,
  MISSING_PICTURE_CLASS,
  OUTER_GROUP_CLASS,
  SILENT_FLAG,
  UNRECORDED_FLAG,
  VIDEO_TILE_CLASS,
} from '@/page/recording/protocol';
import { COLORS_BY_SCHEME, type Colors } from '@/theme/colors';
import { OPACITY } from '@/theme/metrics';

const { light, dark } = COLORS_BY_SCHEME;

function declareColors(colors: Colors): string {
  return `background: ${colors.page}; color: ${colors.pageText};
  --unrecorded: ${colors.unrecordedText}; --silent: ${colors.warningText}; --cursor: ${colors.selectedRow};`;
}

/**
 * Paint containment also clips, so the groups take effect only where the clip can have a margin.
 * Chromium visits the children of every group with such a margin at each paint, so an outer group
 * has padding instead. Negative margins cancel that padding, which then overlaps the adjacent group.
 */
const GROUP_RULES = `
.${INNER_GROUP_CLASS}, .${OUTER_GROUP_CLASS} { display: contents; }
@supports (overflow-clip-margin: 1em) {
  .${INNER_GROUP_CLASS}, .${OUTER_GROUP_CLASS} { display: block; contain: paint; }
  .${INNER_GROUP_CLASS} { overflow-clip-margin: 1em; pointer-events: auto; }
  .${OUTER_GROUP_CLASS} { padding: 16px; margin: -16px; pointer-events: none; }
  .${OUTER_GROUP_CLASS} + .${OUTER_GROUP_CLASS} { margin-block-start: -32px; }
}`;

/**
 * Added to the book's stylesheet. Phrase states only paint, so a press causes no layout. The page is
 * hidden until the first setAppearance command, so that it never flashes in the wrong scheme. Until
 * then only the title is laid out, which loads its font.
 */
export const RECORDING_STYLESHEET = `
html:not([data-scheme]) { visibility: hidden; }
html:not([data-scheme]) #${STORY_ID} :not(:first-child) { display: none; }
${GROUP_RULES}
html[data-scheme=light] { ${declareColors(light)} }
html[data-scheme=dark] { ${declareColors(dark)} }
body { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
.${PHRASE_CLASS} { cursor: pointer; }
.${UNRECORDED_FLAG}:not(.${HIGHLIGHT_CLASS}), .${SILENT_FLAG}:not(.${HIGHLIGHT_CLASS}) {
  text-decoration-line: underline;
  text-decoration-thickness: 0.08em;
  text-decoration-skip-ink: none;
  text-underline-position: left;
  text-underline-offset: 0.3em;
}
.${UNRECORDED_FLAG}:not(.${HIGHLIGHT_CLASS}) { color: var(--unrecorded); text-decoration-style: dotted; }
.${SILENT_FLAG}:not(.${HIGHLIGHT_CLASS}) { color: var(--silent); text-decoration-style: wavy; }
.${PHRASE_CLASS}.${CURSOR_CLASS} { color: inherit; background-color: var(--cursor); }
.${VIDEO_TILE_CLASS}, .${MISSING_PICTURE_CLASS} {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 350px;
  height: 180px;
  max-width: 100%;
  margin: auto;
  padding: 16px;
  font: inherit;
  font-size: 14px;
  line-height: 1.5;
  letter-spacing: 0;
  word-spacing: 0;
  word-break: normal;
  text-align: center;
  writing-mode: horizontal-tb;
}
.${MISSING_PICTURE_CLASS} { border: 1.5px dashed; color: var(--unrecorded); }
.${VIDEO_TILE_CLASS} {
  width: max(350px, 85vmin);
  height: max(180px, 40vmin);
  border: 0;
  background: linear-gradient(${dark.selectedRow}, ${dark.card});
  color: ${dark.text};
  cursor: pointer;
}
.${VIDEO_TILE_CLASS} circle { fill: ${dark.accent}; }
.${VIDEO_TILE_CLASS} path { fill: ${dark.onFill}; }
.${LOCKED_CLASS} .${VIDEO_TILE_CLASS} { opacity: ${OPACITY.disabled}; }
`;
