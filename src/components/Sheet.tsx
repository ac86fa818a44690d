import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/responsive/useWindowLayout';
import { useIsAndroid } from '@/state/AppContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { ModalLayer, type ModalProps } from './ModalLayer';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useSheetDrag } from './useSheetDrag';

const GRABBER_WIDTH = 40;

interface SheetProps extends ModalProps {
  /** Names the sheet for screen readers. */
  label: string;
  /** Stays above the content while it scrolls. */
  header?: ReactNode;
  /** For content that is a list itself. It must set its own height and `flexShrink: 1`. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

/** Floats above the bottom edge on iOS, docks to it on Android, and is centred on a tablet. */
export function Sheet({
  header,
  hasOwnScrolling = false,
  children,
  ...modalProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isRegular: isCentered } = useWindowLayout();
  const { translateY, panHandlers } = useSheetDrag(modalProps.isVisible, modalProps.onClose);
  const isDocked = useIsAndroid() && !isCentered;

  const edgeMargin = isDocked ? 0 : SPACING.md;
  const isOverHomeBar = !isCentered && keyboardHeight === 0;
  const paddingBottom = Math.max(SPACING.xl, isOverHomeBar ? insets.bottom - edgeMargin : 0);

  return (
    <ModalLayer
      transition={isCentered ? 'fade' : 'slide'}
      style={{
        justifyContent: isCentered ? 'center' : 'flex-end',
        paddingTop: insets.top + SPACING.md,
        paddingBottom: keyboardHeight + edgeMargin,
        paddingHorizontal: edgeMargin,
      }}
      {...modalProps}
    >
      <Animated.View
        style={[
          styles.panel,
          isDocked ? styles.docked : styles.floating,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.dragArea} {...panHandlers}>
          {!isCentered && <View style={styles.grabber} />}
        </View>
        {header}
        {hasOwnScrolling ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '100%',
    maxWidth: SIZE.contentWidth,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  floating: {
    borderRadius: RADIUS.floatingSheet,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  docked: { borderTopLeftRadius: RADIUS.dialog, borderTopRightRadius: RADIUS.dialog },
  dragArea: { height: SPACING.xxl, alignItems: 'center', justifyContent: 'center' },
  grabber: {
    width: GRABBER_WIDTH,
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  content: { gap: SPACING.xl, paddingTop: SPACING.md, paddingHorizontal: SPACING.xxl },
}));
