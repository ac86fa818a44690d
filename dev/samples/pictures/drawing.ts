const PIXELS_PER_UNIT = 3;

export const OUTLINE_COLOR = '#33261f';
export const CHEEK_COLOR = '#ff9d94';

export type Placement = [x: number, y: number, scale?: number, rotationDegrees?: number];

function drawSvg(width: number, height: number, gradient: string[], content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * PIXELS_PER_UNIT}" height="${height * PIXELS_PER_UNIT}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <rect width="${width}" height="${height}" fill="url(#background)"/>${content}</svg>`;
}

/** Returns an SVG document of 260 × 380 units. */
export function drawCover(gradient: [top: string, bottom: string], content: string): string {
  return drawSvg(260, 380, gradient, content);
}

/** Returns an SVG document of 400 × 240 units. */
export function drawPicture(gradient: [top: string, bottom: string], content: string): string {
  return drawSvg(400, 240, gradient, content);
}

/** Draws `shape` once for each placement of its origin. */
export function drawAt(shape: string, ...placements: Placement[]): string {
  return placements
    .map(([x, y, scale = 1, rotationDegrees = 0]) => {
      const transform = `translate(${x} ${y}) scale(${scale}) rotate(${rotationDegrees})`;
      return `<g transform="${transform}">${shape}</g>`;
    })
    .join('');
}

export function drawFlipped(shape: string): string {
  return `<g transform="scale(-1 1)">${shape}</g>`;
}

/** Draws `shape` on both sides of the vertical axis. */
export function drawMirrored(shape: string): string {
  return shape + drawFlipped(shape);
}

/** Draws `copyCount` copies of `shape`, rotated evenly around the origin. */
export function drawRadially(shape: string, copyCount: number): string {
  const getPlacement = (index: number): Placement => [0, 0, 1, (360 * index) / copyCount];
  return drawAt(shape, ...Array.from({ length: copyCount }, (_, index) => getPlacement(index)));
}

export const CLOUD = `<path d="M-30 10a11 11 0 0 1 3-21a19 19 0 0 1 36-4a14 14 0 0 1 19 9a8 8 0 0 1 1 16z" fill="#fff" opacity=".85"/>`;
export const STAR = `<path d="M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6z" fill="#fff3c4"/>`;
