import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { ICON_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZE;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({
  glyph: Glyph,
  color = 'text',
  size = 'medium',
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} fill={isFilled ? colorValue : 'none'} size={ICON_SIZE[size]} />
    </View>
  );
}
