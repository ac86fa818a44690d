import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoViewProps } from '@/services/views';

/** A test finds it by label, and fires `end` or `loadError` on it. */
export function FakeVideoView({ accessibilityLabel }: VideoViewProps): ReactNode {
  return <View accessible role="figure" accessibilityLabel={accessibilityLabel} />;
}
