import { act, renderAsync, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import type { LifecycleState } from '@/services/system';

import { createTestServices, type TestServiceOptions } from './createTestServices';

interface WindowSize {
  width: number;
  height: number;
}

const PHONE_WINDOW_SIZE = { width: 390, height: 844 };

function setWindowSize(size: WindowSize) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Renders the whole app on fakes. Each returned action resolves after the app has reacted. */
export async function renderApp(options: TestServiceOptions & { windowSize?: WindowSize } = {}) {
  const { services, controls } = createTestServices(options);
  setWindowSize(options.windowSize ?? PHONE_WINDOW_SIZE);
  const { unmountAsync } = await renderAsync(<App services={services} />);

  function dispatchKey(event: KeyboardEventInit) {
    const { document, KeyboardEvent } = controls.webView.getFocusedWindow();
    document.body.dispatchEvent(new KeyboardEvent('keydown', { ...event, bubbles: true }));
  }

  return {
    ...controls,
    user: userEvent.setup(),
    advanceTime: (durationMs: number) => act(async () => controls.clock.advanceTime(durationMs)),
    /** Presses a key of an external keyboard, named by its `KeyboardEvent.code`. */
    pressKey: (code: string, event?: KeyboardEventInit) =>
      act(async () => dispatchKey({ ...event, code })),
    resizeWindow: (size: WindowSize) => act(async () => setWindowSize(size)),
    setLifecycleState: (state: LifecycleState) =>
      act(async () => controls.appLifecycle.setState(state)),
    unmountApp: unmountAsync,
  };
}
