import {
  MEDIA_CLASS,
  MEDIA_CONTENT_CLASS,
  PLAYER_IDS,
  STANZA_START_CLASS,
} from '@/page/markupNames';

import type { TextLayout } from './textLayout';
import { ID_SPECIFICITY } from './themeOverrides';
import { renderWritingMode } from './typographyRules';

/** Physical names for the logical directions, since older reading systems lack logical CSS. */
const HORIZONTAL_AXES = {
  blockStart: 'top',
  blockEnd: 'bottom',
  blockSize: 'height',
  inlineSize: 'width',
};
const VERTICAL_AXES = {
  blockStart: 'right',
  blockEnd: 'left',
  blockSize: 'width',
  inlineSize: 'height',
};

/** Readium CSS gives a vertical body the width of about one page, and clips all text beyond it. */
const VERTICAL_ROOT_RULES = `
html {
  ${renderWritingMode('vertical-rl')}
}
body${ID_SPECIFICITY} { width: auto; max-width: none !important; }`;

/** Lays out the blocks of the text page. */
export function renderFlowRules({ language, isVertical, hasRuby }: TextLayout): string {
  const { blockStart, blockEnd, blockSize, inlineSize } = isVertical
    ? VERTICAL_AXES
    : HORIZONTAL_AXES;
  return `${isVertical ? VERTICAL_ROOT_RULES : ''}
.story h1, .story h2, .story p {
  margin: 0;
  margin-${blockEnd}: ${language === 'en' ? '0.5em' : '0.2em'};
  text-align: start;
  text-indent: 0;
  white-space: pre-wrap;
  tab-size: 4;
}
.story h1 { font-size: 1.3em; line-height: ${hasRuby ? 'inherit' : 1.75}; letter-spacing: 0.02em; word-spacing: 0.08em; }
.story h2 { font-size: 1.1em; line-height: inherit; }
.story .${STANZA_START_CLASS} { margin-${blockStart}: 1.6em; }
.empty-line { ${blockSize}: 1em; }
#${PLAYER_IDS.root} { margin-${blockEnd}: 0.6em; }
#${PLAYER_IDS.audio} { max-width: 100%; }
.${MEDIA_CLASS} {
  max-${inlineSize}: 100%;
  margin: auto;
  margin-${blockStart}: 0.6em;
  margin-${blockEnd}: 0.6em;
  page-break-inside: avoid;
  break-inside: avoid;
}
.${MEDIA_CLASS} + .empty-line { margin-${blockStart}: -0.6em; }
.${MEDIA_CONTENT_CLASS} { display: block; ${inlineSize}: 100%; ${blockSize}: auto; border-radius: 0.6em; }
video { background-color: #000000; }`;
}
