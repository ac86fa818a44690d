import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '@/components/FormScrollView';
import { ToastHost } from '@/components/ToastHost';
import { SIZE, SPACING } from '@/theme/metrics';

import { useBodyLayout } from './useBodyLayout';

interface BodyPanesProps {
  textPane: ReactNode;
  /** The options: under the text, beside it in a wide window, or else hidden while typing. */
  children: ReactNode;
}

/** Only styles differ between layouts, so a resize never remounts a field. */
export function BodyPanes({ textPane, children }: BodyPanesProps): ReactElement {
  const { hasTwoPanes, isTyping, sideMargin } = useBodyLayout();
  const stackedStyle = isTyping ? styles.hidden : styles.stackedOptions;
  return (
    <View style={styles.fill}>
      <FormScrollView isFixed={hasTwoPanes || isTyping} contentStyle={hasTwoPanes && styles.row}>
        <View style={hasTwoPanes || isTyping ? styles.fill : styles.growing}>{textPane}</View>
        <FormScrollView
          style={hasTwoPanes ? styles.sideOptions : stackedStyle}
          contentStyle={[
            styles.options,
            { paddingLeft: hasTwoPanes ? 0 : sideMargin, paddingRight: sideMargin },
          ]}
        >
          {children}
        </FormScrollView>
      </FormScrollView>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
  stackedOptions: { flexGrow: 0, flexShrink: 0 },
  sideOptions: { flexGrow: 0, width: SIZE.sidePane },
  options: { gap: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
});
