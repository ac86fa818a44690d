import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

/** An uppercase caption, with an optional count at the trailing edge. */
export function SectionCaption({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="caption" color="secondaryText" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  text: { flexShrink: 1, textTransform: 'uppercase' },
});
