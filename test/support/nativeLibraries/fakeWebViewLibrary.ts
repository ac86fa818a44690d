import { Component } from 'react';
import type { WebViewProps } from 'react-native-webview';

import type { WebViewComponent } from '@/device/createDeviceWebPageView';
import type { PlatformName } from '@/services/system';

/** Follows WebViewShared.tsx, RNCWebViewImpl.m and RNCWebViewClient.java. */
export function createFakeWebViewLibrary(platform: PlatformName) {
  const views: FakeWebView[] = [];

  class FakeWebView extends Component<WebViewProps> {
    readonly creationProps = this.props;
    readonly scripts: string[] = [];
    hasFocus = false;
    hasErrorView = false;
    isProcessRunning = true;

    override componentDidMount() {
      views.push(this);
    }

    override render() {
      return null;
    }

    injectJavaScript(source: string) {
      if (this.isProcessRunning) this.scripts.push(source);
    }

    requestFocus() {
      this.hasFocus = true;
    }

    canReadFile(url: string) {
      const { allowFileAccess = false, allowingReadAccessToURL } = this.props;
      if (platform === 'android') return allowFileAccess;
      return allowingReadAccessToURL !== undefined && url.startsWith(allowingReadAccessToURL);
    }

    navigateTo(url: string) {
      const { originWhitelist = ['http://*', 'https://*'] } = this.props;
      const isListed = originWhitelist.some((origin) => url.startsWith(origin.replace('*', '')));
      if (!isListed) return 'openedExternally';
      const isAllowed = this.props.onShouldStartLoadWithRequest?.({ url } as never) ?? true;
      return isAllowed ? 'loaded' : 'blocked';
    }

    openWindow(url: string) {
      if (this.props.onOpenWindow) return 'blocked';
      return platform === 'ios' ? this.navigateTo(url) : 'openedExternally';
    }

    postPageMessage(data: string) {
      this.props.onMessage?.({ nativeEvent: { data } } as never);
    }

    failLoad() {
      this.hasErrorView = true;
      this.props.onError?.({ preventDefault: () => (this.hasErrorView = false) } as never);
    }

    terminateProcess() {
      this.isProcessRunning = false;
      if (platform === 'ios') this.props.onContentProcessDidTerminate?.({} as never);
      else this.props.onRenderProcessGone?.({} as never);
    }
  }

  function getCurrentView() {
    const view = views.at(-1);
    if (!view) throw new Error('no WebView is mounted');
    return view;
  }

  return { WebView: FakeWebView as unknown as WebViewComponent, getCurrentView };
}
