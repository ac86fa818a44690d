import { render } from '@testing-library/react-native';
import type { ReactVideoProps } from 'react-native-video';

import { createDeviceVideoView } from '@/device/createDeviceVideoView';

const VIDEO_URL = 'file:///documents/video.mp4';

function renderVideo() {
  const Video = jest.fn<null, [ReactVideoProps]>(() => null);
  const VideoView = createDeviceVideoView(Video);
  const handlers = { onEnd: jest.fn(), onLoadError: jest.fn() };
  render(<VideoView url={VIDEO_URL} accessibilityLabel="Video" {...handlers} />);
  return { ...handlers, videoProps: Video.mock.lastCall?.[0] };
}

test('plays the file with the system controls', () => {
  expect(renderVideo().videoProps).toMatchObject({ source: { uri: VIDEO_URL }, controls: true });
});

test('leaves the iOS audio session to the recorder', () => {
  expect(renderVideo().videoProps?.disableAudioSessionManagement).toBe(true);
});

test('reports the end of the video', () => {
  const { videoProps, onEnd } = renderVideo();

  videoProps?.onEnd?.();

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('reports a load error', () => {
  const { videoProps, onLoadError } = renderVideo();

  videoProps?.onError?.({ error: { code: -11829 } });

  expect(onLoadError).toHaveBeenCalledTimes(1);
});
