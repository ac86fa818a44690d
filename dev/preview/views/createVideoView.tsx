import type { ComponentType, CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { VideoViewProps } from '@/services/views';

import type { FaultStore } from '../../faults/faults';

const UNDECODABLE_VIDEO_URL = 'data:video/mp4,';
const VIDEO_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, background: 'black' };

export function createVideoView(faults: FaultStore): ComponentType<VideoViewProps> {
  return function VideoView({ url, accessibilityLabel, onEnd, onLoadError }): ReactNode {
    const shouldFail = useStore(faults, (state) => state.shouldFailVideoLoad);

    return (
      <video
        src={shouldFail ? UNDECODABLE_VIDEO_URL : url}
        aria-label={accessibilityLabel}
        style={VIDEO_STYLE}
        autoPlay
        controls
        playsInline
        onEnded={() => onEnd()}
        onError={() => onLoadError()}
      />
    );
  };
}
