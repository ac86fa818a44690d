import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  divider: { height: SIZE.border, backgroundColor: colors.border },
}));
