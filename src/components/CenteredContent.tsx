import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/theme/metrics';

/** Centres an empty or error state in the remaining space, and scrolls it when it overflows. */
export function CenteredContent({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.page;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.area, { paddingBottom }]}
    >
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  column: { width: '100%', maxWidth: SIZE.messageWidth, gap: SPACING.section },
});
