import type { BookDocument } from '@/domain/book';
import { clampNumber } from '@/domain/clampNumber';
import { getCoverItem } from '@/domain/mediaItems';
import { getCoverColors } from '@/epub/coverColors';

import { type FontUrls, renderFontFaces } from './stylesheet';
import { getTextLayout, type TextLayout } from './textLayout';
import { ID_SPECIFICITY } from './themeOverrides';
import { renderTypographyRules, renderWritingMode } from './typographyRules';

const MIN_TITLE_SIZE_EM = 0.75;
const MAX_TITLE_SIZE_EM = 2.8;
const TITLE_LINE_LENGTH_EM = 13;
/** The area that the title's characters may cover, in square em. */
const TITLE_AREA = { withPicture: 28, withoutPicture: 52 };
const CHARACTER_WIDTH_EM = { en: 0.55, ja: 1 };

/** The x and y of each star, in percent of the cover, and its radius in em. */
const STARS = [
  [14, 7, 0.16],
  [33, 13, 0.09],
  [52, 5, 0.12],
  [7, 21, 0.09],
  [94, 31, 0.12],
] as const;

const MOON = `radial-gradient(circle at 84% 8%, #fff3c4 1.25em, rgba(255, 243, 196, 0.14) 1.3em, rgba(255, 243, 196, 0.14) 2.2em, transparent 2.25em)`;
const HILLS = `radial-gradient(78% 20% at 14% 104%, rgba(0, 0, 0, 0.22) 99.4%, transparent),
    radial-gradient(82% 26% at 94% 106%, rgba(255, 255, 255, 0.1) 99.4%, transparent)`;

const VERTICAL_TITLE_RULES = `
.cover-text {
  ${renderWritingMode('vertical-rl')}
  width: auto;
  height: 58vh;
}
.cover h1 { text-align: start; }
.cover-stroke { width: 0.4em; height: 3.2em; margin: 0.2em 0.6em 0 0.9em; }
.cover p { text-align: end; }`;

function renderStar([x, y, radiusEm]: (typeof STARS)[number]): string {
  return `radial-gradient(circle ${radiusEm}em at ${x}% ${y}%, #fff3c4 75%, transparent)`;
}

/** Returns the largest size at which the title fits its area and no Latin word is broken. */
function getTitleSizeEm(title: string, layout: TextLayout, hasPicture: boolean): string {
  const area = hasPicture ? TITLE_AREA.withPicture : TITLE_AREA.withoutPicture;
  const longestWordLength = Math.max(...title.split(/[^!-~]/).map((word) => word.length));
  const sizeEm = Math.min(
    Math.sqrt(area / (title.length * CHARACTER_WIDTH_EM[layout.language])),
    TITLE_LINE_LENGTH_EM / (longestWordLength * CHARACTER_WIDTH_EM.en),
  );
  return clampNumber(sizeEm, MIN_TITLE_SIZE_EM, MAX_TITLE_SIZE_EM).toFixed(2);
}

/**
 * The page is horizontal in every book; a vertical book without a picture gets a vertical title.
 * The height is a percentage, because a reading system's page can be much less than 100vh.
 */
export function renderCoverStylesheet(document: BookDocument, fontUrls: Partial<FontUrls>): string {
  const { book } = document;
  const layout = getTextLayout(document);
  const colors = getCoverColors(book.id);
  const hasPicture = getCoverItem(document) !== null;
  const sceneryLayers = hasPicture ? [HILLS] : [...STARS.map(renderStar), MOON, HILLS];
  const titleSizeEm = getTitleSizeEm(book.title, layout, hasPicture);
  return `${renderFontFaces(fontUrls)}${renderTypographyRules(layout)}
html, body { height: 100%; margin: 0; }
body {
  ${renderWritingMode('horizontal-tb')}
}
.cover {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  width: min(92vw, 72vh);
  max-width: 100%;
  height: 96%;
  min-height: 70vh;
  position: relative;
  top: 2%;
  margin: 0 auto;
  padding: 1.4em;
  border-radius: 1.2em;
  background-color: ${colors.gradientEnd};
  color: ${colors.text};
  font-size: max(0.7em, min(4.9vw, 2.9vh));
  break-inside: avoid;
}
.cover${ID_SPECIFICITY} {
  background-image: ${sceneryLayers.join(',\n    ')},
    linear-gradient(${colors.gradientStart}, ${colors.gradientEnd}) !important;
  -webkit-text-fill-color: ${colors.text};
}
.cover img {
  width: auto;
  max-width: 100%;
  height: auto;
  min-height: 0;
  max-height: 60vh;
  margin-bottom: 1.2em;
  object-fit: contain;
  border-radius: 0.6em;
  background-color: ${colors.text};
  box-shadow: 0 0 0 0.22em ${colors.text}, 0 0.6em 1.4em rgba(0, 0, 0, 0.4);
}
.cover-text { width: 100%; }
.cover h1, .cover p { margin: 0; text-align: center; text-indent: 0; text-wrap: balance; }
.cover h1 { font-size: ${titleSizeEm}em; line-height: 1.35; }
.cover p { font-size: min(0.95em, 0.9 * ${titleSizeEm}em); line-height: 1.4; }
.cover-stroke { width: 3.2em; height: 0.4em; margin: 0.8em auto; border-radius: 0.2em; }
.cover-stroke${ID_SPECIFICITY} { background-image: linear-gradient(${colors.stroke}, ${colors.stroke}) !important; }
${layout.isVertical && !hasPicture ? VERTICAL_TITLE_RULES : ''}`;
}
