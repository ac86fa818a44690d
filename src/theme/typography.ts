import type { TextStyle } from 'react-native';

interface Typeface {
  latin: string;
  /** The Latin faces lack Japanese glyphs, and a system fallback can show Chinese shapes. */
  japanese: string;
}

const JAPANESE_REGULAR = 'BIZUDGothic-Regular';
const JAPANESE_BOLD = 'BIZUDGothic-Bold';

const DISPLAY: Typeface = { latin: 'SpaceGrotesk-SemiBold', japanese: JAPANESE_BOLD };
const SEMIBOLD: Typeface = { latin: 'Geist-SemiBold', japanese: JAPANESE_BOLD };
const MEDIUM: Typeface = { latin: 'Geist-Medium', japanese: JAPANESE_REGULAR };
const REGULAR: Typeface = { latin: 'Geist-Regular', japanese: JAPANESE_REGULAR };
const MONO: Typeface = { latin: 'GeistMono-Medium', japanese: JAPANESE_REGULAR };
const BOOK: Typeface = { latin: 'Andika', japanese: JAPANESE_REGULAR };

interface TextRole {
  typeface: Typeface;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** Text that is large already grows less than the system text size asks. */
  maxScale?: number;
}

const TEXT_ROLES = {
  screenTitle: { typeface: DISPLAY, fontSize: 32, lineHeight: 40, maxScale: 1.2 },
  heading: { typeface: DISPLAY, fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  barTitle: { typeface: SEMIBOLD, fontSize: 17, lineHeight: 22, maxScale: 1.4 },
  rowTitle: { typeface: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  button: { typeface: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  input: { typeface: REGULAR, fontSize: 16, lineHeight: 22 },
  body: { typeface: REGULAR, fontSize: 15, lineHeight: 22 },
  label: { typeface: MEDIUM, fontSize: 14, lineHeight: 18 },
  secondary: { typeface: REGULAR, fontSize: 13.5, lineHeight: 19 },
  controlLabel: { typeface: MEDIUM, fontSize: 12, lineHeight: 16 },
  count: { typeface: MONO, fontSize: 12, lineHeight: 16 },
  caption: { typeface: MONO, fontSize: 12, lineHeight: 16, letterSpacing: 1.4 },
  book: { typeface: BOOK, fontSize: 18, lineHeight: 30 },
} satisfies Record<string, TextRole>;

export type TextVariant = keyof typeof TEXT_ROLES;

const MAX_FONT_SCALE = 2;

/** The scale limit for text in bars and toolbars, whose controls share one row. */
export const BAR_FONT_SCALE = 1.25;

/** The dash and reference mark of Japanese prose, CJK punctuation, kana, full-width forms, kanji. */
const JAPANESE_CLASS = String.raw`[―※\u3000-\u30FF\uFF00-\uFFEF\p{Script=Han}]`;
const JAPANESE_GLYPH = new RegExp(JAPANESE_CLASS, 'u');
const JAPANESE_RUN = new RegExp(String.raw`((?:${JAPANESE_CLASS}[\p{M} …]*)+)`, 'u');

/** Splits `text` into alternating Japanese and other runs. */
export function splitScriptRuns(text: string): string[] {
  return text.split(JAPANESE_RUN).filter((run) => run !== '');
}

export function hasJapaneseGlyphs(text: string): boolean {
  return JAPANESE_GLYPH.test(text);
}

export function getTextStyle(
  variant: TextVariant,
  isJapanese: boolean,
  fontScale: number,
): TextStyle & { lineHeight: number } {
  const role: TextRole = TEXT_ROLES[variant];
  const scale = Math.min(fontScale, role.maxScale ?? MAX_FONT_SCALE);
  return {
    fontFamily: isJapanese ? role.typeface.japanese : role.typeface.latin,
    fontSize: role.fontSize * scale,
    lineHeight: role.lineHeight * scale,
    letterSpacing: role.letterSpacing,
  };
}
