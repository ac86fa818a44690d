import { HIGHLIGHT_COLORS } from './style/highlightRules';

interface CoverColors {
  gradientStart: string;
  gradientEnd: string;
  text: string;
  stroke: string;
}

/** Omits orange to lime, which turn brown and olive at this lightness. */
const COVER_HUES = [146, 170, 196, 218, 256, 290, 328, 354];

/** Returns a hue in degrees that is constant for `bookId`. */
export function getCoverHue(bookId: string): number {
  const checksum = Array.from(bookId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_HUES[checksum % COVER_HUES.length] ?? 0;
}

/** `text` has a contrast of at least 4.5:1 on the whole gradient. */
export function getCoverColors(bookId: string): CoverColors {
  const hue = getCoverHue(bookId);
  return {
    gradientStart: `hsl(${hue}, 50%, 34%)`,
    gradientEnd: `hsl(${hue}, 46%, 19%)`,
    text: '#ffffff',
    stroke: HIGHLIGHT_COLORS.opaqueFill,
  };
}
