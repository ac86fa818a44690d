import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/responsive/useWindowLayout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

const ICON_TILE_SIZE = 56;

export interface MessagePanelProps {
  /** Omitted in a short window, to keep the actions in view. */
  icon?: LucideIcon;
  isError?: boolean;
  heading: string;
  message?: string;
  actions?: ButtonProps[];
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

/** The centred icon, heading, message and actions of dialogs, sheets and full-screen states. */
export function MessagePanel({
  icon,
  isError = false,
  heading,
  message,
  actions,
  children,
}: MessagePanelProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <View style={styles.panel}>
      {icon && !isShort && (
        <View style={[styles.iconTile, isError && styles.errorTile]}>
          <Icon glyph={icon} color={isError ? 'errorText' : 'accentText'} size="large" />
        </View>
      )}
      <View style={styles.group}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {heading}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" style={styles.centered}>
            {message}
          </AppText>
        )}
        {children}
      </View>
      {actions && (
        <View style={styles.group}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: SPACING.xl },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.selectedRow,
  },
  errorTile: { backgroundColor: colors.errorTint },
  group: { gap: SPACING.md },
  centered: { textAlign: 'center' },
}));
