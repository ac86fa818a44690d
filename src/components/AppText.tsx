import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useFontScale } from '@/state/AppContext';
import type { ColorName } from '@/theme/colors';
import {
  getTextStyle,
  hasJapaneseGlyphs,
  splitScriptRuns,
  type TextVariant,
} from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits the system text size below the variant's own limit. */
  maxScale?: number;
}

function splitChild(child: ReactNode): ReactNode[] {
  return typeof child === 'string' ? splitScriptRuns(child) : [child];
}

function isJapaneseRun(run: ReactNode): boolean {
  return typeof run === 'string' && hasJapaneseGlyphs(run);
}

/** Text in a theme role. React Native has no font fallback list, so each script gets its own run. */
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
  const runs = Children.toArray(children).flatMap(splitChild);
  const isAllJapanese = runs.every(isJapaneseRun);

  function renderRun(run: ReactNode, index: number): ReactNode {
    if (!isJapaneseRun(run)) return run;
    const { fontFamily } = getTextStyle(variant, true, fontScale);
    return (
      <Text key={index} style={{ fontFamily }}>
        {run}
      </Text>
    );
  }

  return (
    <Text
      // getTextStyle has applied the system text size already.
      allowFontScaling={false}
      style={[getTextStyle(variant, isAllJapanese, fontScale), { color: colors[color] }, style]}
      {...textProps}
    >
      {isAllJapanese ? children : runs.map(renderRun)}
    </Text>
  );
}
