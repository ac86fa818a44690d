import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BookStatus } from '@/domain/book';
import { SIZE, SPACING } from '@/theme/metrics';

import { FirstRecordingHint } from './FirstRecordingHint';
import { StatusLine } from './StatusLine';
import { TextSizeSlider } from './TextSizeSlider';
import { TransportButtons } from './TransportButtons';

interface TransportProps {
  status: BookStatus;
  hasPageFailed: boolean;
}

export function Transport({ status, hasPageFailed }: TransportProps): ReactElement {
  return (
    <View style={styles.transport}>
      {!hasPageFailed && <FirstRecordingHint />}
      <StatusLine status={status} />
      <TransportButtons hasPageFailed={hasPageFailed} />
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
