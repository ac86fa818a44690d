import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { MessagePanel, type MessagePanelProps } from './MessagePanel';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { useKeyboardHeight } from './useKeyboardHeight';

/** A centred question or alert. */
export function Dialog({
  isVisible,
  onClose,
  onDismissed,
  ...messageProps
}: ModalProps & MessagePanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(useKeyboardHeight(), insets.bottom);
  return (
    <ModalLayer
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={onDismissed}
      label={messageProps.heading}
      transition="fade"
      style={{
        paddingTop: insets.top + SPACING.md,
        paddingBottom: bottomInset + SPACING.md,
        paddingHorizontal: SPACING.section,
      }}
    >
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <MessagePanel {...messageProps} />
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '100%',
    maxWidth: SIZE.messageWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: SIZE.border,
    borderColor: colors.border,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
  },
  content: { padding: SPACING.xxl, paddingTop: SPACING.section },
}));
