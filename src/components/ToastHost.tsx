import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useIsAndroid, useStores } from '@/state/AppContext';
import type { Toast } from '@/state/toastStore';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TOAST_TIMEOUT_MS = 4000;
const ACTION_TOAST_TIMEOUT_MS = 6000;

/** Shows the current toast at the bottom of its parent while the screen is focused. */
export function ToastHost({ bottomOffset = 0 }: { bottomOffset?: number }): ReactElement | null {
  const styles = useStyles();
  const toast = useStore(useStores().toasts, (state) => state.toast);
  const isFocused = useIsFocused();
  if (toast === null || !isFocused) return null;
  return (
    <View style={[styles.host, { bottom: bottomOffset + SPACING.lg }]}>
      <ToastMessage toast={toast} />
    </View>
  );
}

function ToastMessage({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const isAndroid = useIsAndroid();
  const { hideToast } = useStores().toasts.getState();
  const { message, action } = toast;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.transition)}
      style={[styles.toast, isAndroid && styles.snackbar, !action && styles.passive]}
    >
      <AppText variant="label" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={runAction} style={styles.action}>
          <AppText variant="button" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: SIZE.contentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  snackbar: { width: '100%', justifyContent: 'space-between', borderRadius: RADIUS.thumbnail },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.lg + SPACING.xxs },
  action: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
}));
