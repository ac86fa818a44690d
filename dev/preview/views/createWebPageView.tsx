import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import type { WebPageViewProps } from '@/services/views';

import type { PreviewHost } from '../previewHost';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function createWebPageView({
  faults,
  pageProcessId,
}: PreviewHost): ComponentType<WebPageViewProps> {
  return function WebPageView(props): ReactNode {
    const { ref, url, backgroundColor, accessibilityLabel, onMessage, onLoadError } = props;
    const processId = useStore(pageProcessId);
    const shouldThrow = useStore(faults, (state) => state.shouldThrowOnRender);
    const frameRef = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(ref, () => ({
      runScript(source) {
        const pageWindow = frameRef.current?.contentDocument?.defaultView;
        if (pageWindow?.location.href === url) pageWindow.eval(source);
      },
      requestFocus: () => frameRef.current?.contentWindow?.focus(),
    }));

    useEffect(() => {
      function receiveMessage(event: MessageEvent<string>): void {
        if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
      }
      addEventListener('message', receiveMessage);
      return () => removeEventListener('message', receiveMessage);
    }, [onMessage]);

    // An iframe has no error event. It loads the browser's error page, which has another origin.
    function checkLoadedPage(): void {
      if (!frameRef.current?.contentDocument) onLoadError();
    }

    if (shouldThrow) throw new Error('shouldThrowOnRender is true');
    return (
      <iframe
        key={`${processId} ${url}`}
        ref={frameRef}
        src={url}
        title={accessibilityLabel}
        style={{ ...FRAME_STYLE, backgroundColor }}
        onLoad={checkLoadedPage}
      />
    );
  };
}
