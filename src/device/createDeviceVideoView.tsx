import { type ComponentType, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { ReactVideoProps } from 'react-native-video';

import type { VideoViewProps } from '@/services/views';

export function createDeviceVideoView(
  Video: ComponentType<ReactVideoProps>,
): ComponentType<VideoViewProps> {
  return function DeviceVideoView({ url, accessibilityLabel, onEnd, onLoadError }) {
    const source = useMemo(() => ({ uri: url }), [url]);
    return (
      <Video
        source={source}
        style={styles.video}
        accessibilityLabel={accessibilityLabel}
        controls
        resizeMode="contain"
        // Otherwise iOS resets the audio category on every route change, and breaks a capture.
        disableAudioSessionManagement
        onEnd={() => onEnd()}
        onError={() => onLoadError()}
      />
    );
  };
}

const styles = StyleSheet.create({ video: { flex: 1 } });
