import type { DOMWindow } from 'jsdom';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { FileSystem } from '@/services/FileSystem';
import type { WebPageViewProps } from '@/services/views';

import { loadPage } from './loadPage';
import { mirrorPage } from './mirrorPage';

/** Loads the page again whenever `url` or `processId` changes. */
function usePage(fileSystem: FileSystem, props: WebPageViewProps, processId: number) {
  const { url } = props;
  const windowRef = useRef<DOMWindow>(null);
  const [elements, setElements] = useState<PressableProps[]>([]);
  const reportMessage = useEffectEvent(props.onMessage);
  const reportLoadError = useEffectEvent(props.onLoadError);

  useEffect(() => {
    let isCurrent = true;

    function showPage(markup: string) {
      const window = loadPage(markup, url, (data) => reportMessage(data));
      const updateElements = () => isCurrent && setElements(mirrorPage(window));
      const observer = new window.MutationObserver(updateElements);
      observer.observe(window.document, { attributes: true, childList: true, subtree: true });
      windowRef.current = window;
      updateElements();
    }

    fileSystem.readText(decodeURIComponent(new URL(url).pathname)).then(
      (markup) => isCurrent && showPage(markup),
      () => isCurrent && reportLoadError(),
    );

    return () => {
      isCurrent = false;
      windowRef.current?.close();
      windowRef.current = null;
    };
  }, [fileSystem, url, processId]);

  return { windowRef, elements };
}

/** A WebPageView that runs the real page file in jsdom, and the controls for it. */
export function createJsdomWebView(fileSystem: FileSystem) {
  const store = createStore(() => ({ processId: 0, shouldThrowOnRender: false }));
  let focusedWindow: DOMWindow | null = null;

  function focusWindow(window: DOMWindow | null) {
    focusedWindow = window;
  }

  function WebPageView({ ref, ...props }: WebPageViewProps) {
    const { processId, shouldThrowOnRender } = useStore(store);
    const { windowRef, elements } = usePage(fileSystem, props, processId);
    useImperativeHandle(ref, () => ({
      runScript: (source) => windowRef.current?.eval(source),
      requestFocus: () => focusWindow(windowRef.current),
    }));
    if (shouldThrowOnRender) throw new Error('shouldThrowOnRender is true');

    return (
      <View accessibilityLabel={props.accessibilityLabel}>
        {elements.map((elementProps, index) => (
          <Pressable key={index} {...elementProps} />
        ))}
      </View>
    );
  }

  return {
    WebPageView,
    endProcess: () => store.setState(({ processId }) => ({ processId: processId + 1 })),
    setRenderFailure: (shouldThrowOnRender: boolean) => store.setState({ shouldThrowOnRender }),
    /** Returns the window that receives hardware keys. */
    getFocusedWindow() {
      if (!focusedWindow?.document) throw new Error('no loaded page has called requestFocus');
      return focusedWindow;
    },
  };
}
