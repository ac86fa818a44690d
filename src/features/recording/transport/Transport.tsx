import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookStatus } from '@/domain/book';
import { SIZE, SPACING } from '@/theme/metrics';

import { FirstRecordingHint } from './FirstRecordingHint';
import { StatusLine } from './StatusLine';
import { TextSizeSlider } from './TextSizeSlider';
import { TransportButtons } from './TransportButtons';

export function Transport({ status }: { status: BookStatus }): ReactElement {
  return (
    <View style={styles.transport}>
      <FirstRecordingHint />
      <StatusLine status={status} />
      <TransportButtons />
      <TextSizeSlider />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    width: '100%',
    maxWidth: SIZE.contentWidth,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
  },
});
