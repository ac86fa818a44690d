export type ColorScheme = 'light' | 'dark';

const SCHEME_INDEPENDENT_COLORS = {
  accent: '#8852E0',
  /** Recording and deleting. */
  danger: '#D92D33',
  /** Labels on `accent`, `danger` and generated covers. */
  onFill: '#FFFFFF',
  infoFill: '#53B6EB',
  successFill: '#5DC47E',
  warningFill: '#F2B036',
  errorFill: '#F79A9A',
  /** Labels on the four status fills. */
  onStatusFill: '#11161F',
  /** The current phrase, and nothing else. */
  highlight: '#FFE94F',
  highlightEdge: '#A87900',
  onHighlight: '#1A1A1A',
  backdrop: '#000000',
  shadow: 'rgba(9, 9, 11, 0.22)',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#F6F6F9',
  card: '#FFFFFF',
  recessed: '#F0F0F4',
  track: '#E4E4EA',
  border: '#D9D9DD',
  fieldOutline: '#85858F',
  text: '#121216',
  secondaryText: '#4D4D56',
  accentText: '#7438D4',
  selectedRow: '#EAE0F9',
  errorTint: '#FBE3E3',
  errorText: '#C62828',
  warningText: '#8A5A00',
  successText: '#1E7A3E',
  page: '#FAF7F0',
  pageText: '#2F2B22',
  unrecordedText: '#6B6357',
  toast: '#26262C',
  onToast: '#F2F2F2',
  toastAction: '#C9ADF7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#09090B',
  card: '#131317',
  recessed: '#0C0C0E',
  track: '#26262C',
  border: '#27272B',
  fieldOutline: '#666670',
  text: '#F2F2F2',
  secondaryText: '#A1A1AA',
  accentText: '#A87FEB',
  selectedRow: '#33224F',
  errorTint: '#3F1A1D',
  errorText: '#F87171',
  warningText: '#F2B036',
  successText: '#5DC47E',
  page: '#1C1C21',
  pageText: '#E0DDD7',
  unrecordedText: '#9F9B93',
  toast: '#E4E4EA',
  onToast: '#121216',
  toastAction: '#6329C2',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
