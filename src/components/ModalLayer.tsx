import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsAndroid } from '@/state/AppContext';
import { DURATION_MS, OPACITY } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { useModalQueue } from './useModalQueue';

const TRANSITIONS = {
  slide: {
    animationIn: 'slideInUp',
    animationOut: 'slideOutDown',
    animationInTiming: DURATION_MS.sheetIn,
    animationOutTiming: DURATION_MS.sheetOut,
  },
  fade: {
    animationIn: 'fadeIn',
    animationOut: 'fadeOut',
    animationInTiming: DURATION_MS.dialogIn,
    animationOutTiming: DURATION_MS.dialogOut,
  },
} as const;

export interface ModalProps {
  isVisible: boolean;
  /** Called for a backdrop tap, Android's Back and the screen reader's escape gesture. */
  onClose(): void;
  /** Called after the entry transition. On Android, `autoFocus` in a modal raises no keyboard. */
  onShown?(): void;
  /** Called once the modal is gone. Navigate or open a system sheet from here. */
  onDismissed?(): void;
}

interface ModalLayerProps extends ModalProps {
  label: string;
  transition: keyof typeof TRANSITIONS;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The only importer of react-native-modal. One layer is on screen at a time; others wait. */
export function ModalLayer({
  isVisible,
  onClose,
  onShown,
  onDismissed,
  label,
  transition,
  style,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const isAndroid = useIsAndroid();
  const { width, height } = useWindowDimensions();
  const animation = TRANSITIONS[useReducedMotion() ? 'fade' : transition];
  const { shouldPresent, markDismissed } = useModalQueue(isVisible);

  // Touches are ignored during transitions, so a double tap cannot open a modal and answer it too.
  const [isInteractive, setIsInteractive] = useState(false);
  if (isInteractive && !shouldPresent) setIsInteractive(false);

  function handlePresentation(): void {
    setIsInteractive(true);
    onShown?.();
  }

  function handleDismissal(): void {
    markDismissed();
    onDismissed?.();
  }

  // onDismiss exists only on iOS, where onModalHide fires before the view controller is gone.
  const dismissalProps = isAndroid
    ? { onModalHide: handleDismissal }
    : { onDismiss: handleDismissal };

  return (
    <Modal
      isVisible={shouldPresent}
      aria-label={label}
      // The default backdrop is an unlabelled element for screen readers.
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={isInteractive ? onClose : undefined}
          style={styles.backdrop}
        />
      }
      backdropOpacity={OPACITY.backdrop}
      backdropTransitionInTiming={animation.animationInTiming}
      backdropTransitionOutTiming={animation.animationOutTiming}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onAccessibilityEscape={onClose}
      onBackButtonPress={onClose}
      onModalShow={handlePresentation}
      pointerEvents={isInteractive ? 'box-none' : 'none'}
      style={[styles.layer, style]}
      {...animation}
      {...dismissalProps}
    >
      {children}
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { margin: 0, alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
