/**
 * The app mark as SVG: three text lines, the middle one highlighted. Coordinates are those of an
 * Android adaptive icon, a 108-unit square whose central 66-unit circle no launcher mask cuts.
 */
const CANVAS_SIZE = 108;

const ACCENT_COLOR = '#8852E0';
const HIGHLIGHT_COLOR = '#FFE846';
const HIGHLIGHTED_TEXT_COLOR = '#33224F';
const TEXT_COLOR = '#FFFFFF';

const OUTER_LINES_PATH = 'M37.5 38.5h33 M37.5 69.5h20';
const MIDDLE_LINE_PATH = 'M37.5 54h33';
/** One slightly rising stroke of a chisel-tip pen. */
const HIGHLIGHT_PATH =
  'M32.6 46.6 Q55 46.2 78 44.9 Q80.6 44.8 80.2 47.3 L78.1 59.1 Q77.7 61.3 75.4 61.4 ' +
  'Q53 62.6 30 63.1 Q27.4 63.2 27.8 60.7 L29.9 48.9 Q30.3 46.7 32.6 46.6 Z';

function drawLines(path: string, color: string): string {
  return `<path d="${path}" stroke="${color}" stroke-width="5.4" stroke-linecap="round"/>`;
}

const COLOR_MARK = `
  ${drawLines(OUTER_LINES_PATH, TEXT_COLOR)}
  <path d="${HIGHLIGHT_PATH}" fill="${HIGHLIGHT_COLOR}"/>
  ${drawLines(MIDDLE_LINE_PATH, HIGHLIGHTED_TEXT_COLOR)}`;

/** Only the alpha channel is used, so the middle line is cut out of the highlight. */
const MONOCHROME_MARK = `
  <mask id="cutout">
    <path d="${HIGHLIGHT_PATH}" fill="white"/>${drawLines(MIDDLE_LINE_PATH, 'black')}
  </mask>
  ${drawLines(OUTER_LINES_PATH, 'black')}
  <path d="${HIGHLIGHT_PATH}" mask="url(#cutout)"/>`;

function drawBackground(size: number, cornerRadius: number): string {
  const origin = (CANVAS_SIZE - size) / 2;
  return `<rect x="${origin}" y="${origin}" width="${size}" height="${size}"
    rx="${cornerRadius}" fill="${ACCENT_COLOR}"/>`;
}

/** Returns a document that shows the central `viewSize` units of the canvas. */
function createSvg(viewSize: number, content: string): string {
  const origin = (CANVAS_SIZE - viewSize) / 2;
  const viewBox = `${origin} ${origin} ${viewSize} ${viewSize}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

export const ICON_ARTWORK = {
  iosIcon: createSvg(70, drawBackground(CANVAS_SIZE, 0) + COLOR_MARK),
  iosSplashLogo: createSvg(72, COLOR_MARK),
  /** For API levels 24 and 25, which have no adaptive icons. */
  androidLegacyIcon: createSvg(78, drawBackground(70, 15) + COLOR_MARK),
  androidForeground: createSvg(CANVAS_SIZE, COLOR_MARK),
  androidMonochrome: createSvg(CANVAS_SIZE, MONOCHROME_MARK),
};
