import { createDeviceAppLifecycle } from '@/device/createDeviceAppLifecycle';

import { createFakeAppState } from '../../support/nativeLibraries/fakeReactNativeModules';

function setUpLifecycle() {
  const appState = createFakeAppState();
  const states: string[] = [];
  const unsubscribe = createDeviceAppLifecycle(appState).addStateListener((state) =>
    states.push(state),
  );
  return { appState, states, unsubscribe };
}

test('reports leaving and returning once each', () => {
  const { appState, states } = setUpLifecycle();

  appState.setStatus('inactive');
  appState.setStatus('background');
  appState.setStatus('active');

  expect(states).toEqual(['background', 'foreground']);
});

test('reports nothing for an iOS system dialog', () => {
  const { appState, states } = setUpLifecycle();

  appState.setStatus('inactive');
  appState.setStatus('active');

  expect(states).toEqual([]);
});

test('reports nothing after unsubscribing', () => {
  const { appState, states, unsubscribe } = setUpLifecycle();

  unsubscribe();
  appState.setStatus('background');

  expect(states).toEqual([]);
});
