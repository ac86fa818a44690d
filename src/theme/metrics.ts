/** All lengths are in points. */
export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 12,
  xl: 16,
  xxl: 20,
  section: 24,
  page: 32,
} as const;

export const RADIUS = {
  thumbnail: 6,
  cover: 8,
  field: 12,
  button: 14,
  card: 16,
  dialog: 28,
  floatingSheet: 36,
  pill: 999,
} as const;

export const SIZE = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  androidTouchTarget: 48,
  button: 50,
  field: 52,
  row: 54,
  floatingButton: 56,
  messageWidth: 360,
  sidePane: 390,
  /** The maximum width of a sheet or a single-column form. */
  contentWidth: 600,
} as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24, feature: 30 } as const;

export const OPACITY = { disabled: 0.4, pressed: 0.65, backdrop: 0.6 } as const;

export const DURATION_MS = {
  sheetIn: 260,
  sheetOut: 220,
  dialogIn: 200,
  dialogOut: 160,
  transition: 200,
} as const;
