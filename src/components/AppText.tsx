import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useFontScale } from '@/state/AppContext';
import type { ColorName } from '@/theme/colors';
import { getTextStyle, hasJapaneseGlyphs, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits the system text size below the variant's own limit. */
  maxScale?: number;
}

/** Text in a theme role. The typeface follows the script of its direct string children. */
export function AppText({
  variant = 'body',
  color = 'text',
  maxScale = Infinity,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const fontScale = Math.min(useFontScale(), maxScale);
  const isJapanese = Children.toArray(children).some(
    (child) => typeof child === 'string' && hasJapaneseGlyphs(child),
  );
  return (
    <Text
      // getTextStyle has applied the system text size already.
      allowFontScaling={false}
      style={[getTextStyle(variant, isJapanese, fontScale), { color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
