import { type ComponentType, type Ref, useImperativeHandle, useRef, useState } from 'react';
import type { WebView as NativeWebView, WebViewProps } from 'react-native-webview';

import type { WebPageViewProps } from '@/services/views';

export type WebViewComponent = ComponentType<WebViewProps & { ref?: Ref<NativeWebView> }>;

/** Several of these are read only when the native view is created. */
const STATIC_PROPS: WebViewProps = {
  allowFileAccess: true,
  // The library opens a URL outside this list in another app, without asking the request handler.
  originWhitelist: ['*'],
  // With a handler present, neither platform opens the window.
  onOpenWindow: () => undefined,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],
  allowsInlineMediaPlayback: true,
  allowsFullscreenVideo: true,
  allowsPictureInPictureMediaPlayback: false,
  // The in-book player starts after the audio metadata has loaded, outside the tap's gesture.
  mediaPlaybackRequiresUserAction: false,
  contentMode: 'mobile',
  decelerationRate: 'normal',
  textZoom: 100,
};

/** Removes the fragment, and the `/private` prefix to which `/var` resolves on an iOS device. */
function normalizeUrl(url: string): string {
  return url.replace(/#.*/, '').replace('file:///private/var/', 'file:///var/');
}

/** `readableDirectoryUrl` is the directory from which iOS lets a page load files. */
export function createDeviceWebPageView(
  WebView: WebViewComponent,
  readableDirectoryUrl: string,
): ComponentType<WebPageViewProps> {
  return function DeviceWebPageView({
    ref,
    url,
    backgroundColor,
    accessibilityLabel,
    onMessage,
    onLoadError,
  }) {
    const webViewRef = useRef<NativeWebView>(null);
    const [restartCount, setRestartCount] = useState(0);

    useImperativeHandle(
      ref,
      () => ({
        // iOS reports an error when the value of the last statement is not serializable.
        runScript: (source) => webViewRef.current?.injectJavaScript(`${source}\n;true;`),
        requestFocus: () => webViewRef.current?.requestFocus(),
      }),
      [],
    );

    // An Android view is unusable after its process has ended, so it is replaced, not reloaded.
    function restartPage(): void {
      setRestartCount((count) => count + 1);
    }

    return (
      <WebView
        key={restartCount}
        {...STATIC_PROPS}
        ref={webViewRef}
        source={{ uri: url }}
        allowingReadAccessToURL={readableDirectoryUrl}
        style={{ backgroundColor }}
        accessibilityLabel={accessibilityLabel}
        onShouldStartLoadWithRequest={(request) => normalizeUrl(request.url) === normalizeUrl(url)}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={(event) => {
          // Suppresses the library's untranslated error view.
          event.preventDefault();
          onLoadError();
        }}
        onContentProcessDidTerminate={restartPage}
        onRenderProcessGone={restartPage}
      />
    );
  };
}
