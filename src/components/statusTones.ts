import type { ColorName } from '@/theme/colors';

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const STATUS_TONE_COLORS: Record<StatusTone, { fill: ColorName; label: ColorName }> = {
  neutral: { fill: 'track', label: 'text' },
  info: { fill: 'infoFill', label: 'onStatusFill' },
  success: { fill: 'successFill', label: 'onStatusFill' },
  warning: { fill: 'warningFill', label: 'onStatusFill' },
  error: { fill: 'errorFill', label: 'onStatusFill' },
};
