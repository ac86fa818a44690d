import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPacker } from '@/epub/createPacker';
import type { Services } from '@/services/Services';
import type { PermissionStatus, PlatformName } from '@/services/system';

import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakeClipboard } from '../../../dev/fakes/fakeClipboard';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeKeepAwake } from '../../../dev/fakes/fakeKeepAwake';
import { createFakeMediaPicker } from '../../../dev/fakes/fakeMediaPicker';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createFakePlayer } from '../../../dev/fakes/fakePlayer';
import { createFakeRecorder } from '../../../dev/fakes/fakeRecorder';
import { createFakeShareSheet } from '../../../dev/fakes/fakeShareSheet';
import { createFakeSoftKeyboard } from '../../../dev/fakes/fakeSoftKeyboard';
import { createFakeSplashScreen } from '../../../dev/fakes/fakeSplashScreen';
import { FakeVideoView } from '../../../dev/fakes/FakeVideoView';
import { addStorageFaults } from '../../../dev/faults/addStorageFaults';
import { createFaultStore, type StorageFaults } from '../../../dev/faults/faults';
import { createOperationGate } from '../../../dev/faults/operationGate';
import { createNodeBundledFonts } from '../../../dev/node/nodeBundledFonts';
import { createFakeKeyValueStore } from '../fakeKeyValueStore';
import { createMemoryFileSystem, type MemoryFileSystem } from '../memoryFileSystem';
import { createJsdomWebView } from './jsdomWebView';

export interface TestServiceOptions {
  /** Pass one to start with saved books, or to restart the app on the same data. */
  fileSystem?: MemoryFileSystem;
  keyValueStore?: ReturnType<typeof createFakeKeyValueStore>;
  clock?: ReturnType<typeof createFakeClock>;
  platform?: PlatformName;
  language?: string;
  fontScale?: number;
  microphoneStatus?: PermissionStatus;
}

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function FixedSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>;
}

/** Returns the app's services, and the controls that a test has over them. */
export function createTestServices({
  fileSystem: memoryFileSystem = createMemoryFileSystem(),
  keyValueStore = createFakeKeyValueStore(),
  clock = createFakeClock(),
  platform = 'ios',
  language = 'en',
  fontScale = 1,
  microphoneStatus = 'granted',
}: TestServiceOptions) {
  const faults = createFaultStore();
  const gate = createOperationGate();
  const fileSystem = addStorageFaults(memoryFileSystem, faults, gate);
  const { WebPageView, ...webView } = createJsdomWebView(memoryFileSystem);
  const bundledFonts = createNodeBundledFonts();
  const fakes = {
    appLifecycle: createFakeAppLifecycle(),
    clipboard: createFakeClipboard(),
    clock,
    keepAwake: createFakeKeepAwake(),
    keyValueStore,
    mediaPicker: createFakeMediaPicker(memoryFileSystem),
    permissions: createFakePermissions(microphoneStatus),
    player: createFakePlayer({ fileSystem, clock }),
    recorder: createFakeRecorder({ fileSystem, clock }),
    shareSheet: createFakeShareSheet(fileSystem),
    softKeyboard: createFakeSoftKeyboard(),
    splashScreen: createFakeSplashScreen(),
  };
  const services: Services = {
    ...fakes,
    platform,
    bundledFonts,
    fileSystem,
    locale: { getLanguageTags: () => [language] },
    packer: createPacker({ fileSystem, bundledFonts, clock }),
    useFontScale: () => fontScale,
    SafeAreaProvider: FixedSafeAreaProvider,
    VideoView: FakeVideoView,
    WebPageView,
  };
  const storage = {
    setFaults: (changes: Partial<StorageFaults>) => faults.setState(changes),
    holdWrites: (allowedCallCount?: number) => gate.holdOperation('writeFile', allowedCallCount),
    releaseWrites: () => gate.releaseOperation('writeFile'),
  };

  return { services, controls: { ...fakes, fileSystem: memoryFileSystem, storage, webView } };
}
