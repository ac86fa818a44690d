import { useStore, type StoreApi } from 'zustand';

import { createPacker } from '@/epub/createPacker';
import type { Services } from '@/services/Services';
import type { AppLifecycle } from '@/services/system';

import { addStorageFaults } from '../faults/addStorageFaults';
import type { FaultStore } from '../faults/faults';
import { createBrowserPlayer } from './audio/browserPlayer';
import { createBrowserRecorder } from './audio/browserRecorder';
import type { PreviewParameters } from './parameters';
import type { PreviewHost } from './previewHost';
import { browserClock } from './system/browserClock';
import { createBrowserMediaPicker } from './system/browserMediaPicker';
import { createBrowserPermissions } from './system/browserPermissions';
import { createBrowserShareSheet } from './system/browserShareSheet';
import { createFileKeyValueStore } from './system/fileKeyValueStore';
import { browserBundledFonts } from './system/fonts';
import { createSafeAreaProvider } from './views/createSafeAreaProvider';
import { createVideoView } from './views/createVideoView';
import { createWebPageView } from './views/createWebPageView';

function createAppLifecycle(faults: FaultStore): AppLifecycle {
  return {
    addStateListener: (listener) =>
      faults.subscribe(({ isInBackground }, previous) => {
        if (isInBackground === previous.isInBackground) return;
        listener(isInBackground ? 'background' : 'foreground');
      }),
  };
}

export function createPreviewServices(
  { platform, language }: PreviewParameters,
  host: PreviewHost,
  keyboardHeightStore: StoreApi<number>,
): Services {
  const { activity, display, faults, gate } = host;
  const fileSystem = addStorageFaults(host.fileSystem, faults, gate);

  return {
    platform,
    appLifecycle: createAppLifecycle(faults),
    bundledFonts: browserBundledFonts,
    clipboard: { readText: () => navigator.clipboard.readText() },
    clock: browserClock,
    fileSystem,
    keepAwake: {
      setEnabled(isEnabled) {
        activity.isKeptAwake = isEnabled;
      },
    },
    keyValueStore: createFileKeyValueStore(fileSystem),
    locale: { getLanguageTags: () => [language] },
    mediaPicker: createBrowserMediaPicker(host.fileSystem, faults),
    packer: createPacker({ fileSystem, bundledFonts: browserBundledFonts, clock: browserClock }),
    permissions: createBrowserPermissions(platform, faults),
    player: createBrowserPlayer(fileSystem, activity),
    recorder: createBrowserRecorder(fileSystem, host),
    shareSheet: createBrowserShareSheet(fileSystem, gate),
    softKeyboard: {
      addHeightListener(listener) {
        listener(keyboardHeightStore.getState());
        return keyboardHeightStore.subscribe((height) => listener(height));
      },
    },
    splashScreen: { hideSplash: async () => document.getElementById('splash')?.remove() },
    useFontScale() {
      return useStore(display, (settings) => settings.fontScale);
    },
    SafeAreaProvider: createSafeAreaProvider(display),
    VideoView: createVideoView(faults),
    WebPageView: createWebPageView(host),
  };
}
