import * as files from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Dimensions, Keyboard, Platform, useWindowDimensions } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import * as imagePicker from 'react-native-image-picker';
import { getLocales } from 'react-native-localize';
import { createSound } from 'react-native-nitro-sound';
import * as permissions from 'react-native-permissions';
import * as base64 from 'react-native-quick-base64';
import * as safeArea from 'react-native-safe-area-context';
import Share from 'react-native-share';
import Video from 'react-native-video';
import { WebView } from 'react-native-webview';
import { createStore } from 'zustand/vanilla';

import { createPacker } from '@/epub/createPacker';
import type { Services } from '@/services/Services';
import type { Clock } from '@/services/system';

import { createAndroidSoftKeyboard } from './createAndroidSoftKeyboard';
import { createAudioQueue } from './createAudioQueue';
import { createDeviceAppLifecycle } from './createDeviceAppLifecycle';
import { createDeviceBundledFonts } from './createDeviceBundledFonts';
import { createDeviceClipboard } from './createDeviceClipboard';
import { createDeviceFileSystem } from './createDeviceFileSystem';
import { createDeviceMediaPicker } from './createDeviceMediaPicker';
import { createDevicePermissions } from './createDevicePermissions';
import { createDevicePlayer } from './createDevicePlayer';
import { createDeviceRecorder } from './createDeviceRecorder';
import { createDeviceSafeAreaProvider } from './createDeviceSafeAreaProvider';
import { createDeviceShareSheet } from './createDeviceShareSheet';
import { createDeviceVideoView } from './createDeviceVideoView';
import { createDeviceWebPageView } from './createDeviceWebPageView';
import { createIosSoftKeyboard } from './createIosSoftKeyboard';
import { createTemporaryStorage } from './createTemporaryStorage';

/** Passes each native library to its adapter. No other module loads these libraries. */
export function createDeviceServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const clock: Clock = { getDate: () => new Date(), getMonotonicMs: () => performance.now() };
  const fileSystem = createDeviceFileSystem(files, base64);
  const bundledFonts = createDeviceBundledFonts(files, base64, platform);
  const temporaryStorage = createTemporaryStorage(fileSystem);
  const bottomInsetStore = createStore(() => 0);
  const sound = createSound();
  const enqueueTask = createAudioQueue();

  return {
    platform,
    appLifecycle: createDeviceAppLifecycle(AppState),
    bundledFonts,
    clipboard: createDeviceClipboard(Clipboard, platform),
    clock,
    fileSystem,
    keepAwake: {
      setEnabled: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    },
    keyValueStore: createAsyncStorage('nazori'),
    locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
    mediaPicker: createDeviceMediaPicker(imagePicker, {
      platform,
      fileSystem,
      temporaryStorage,
      pickerDirectory: files.TemporaryDirectoryPath,
    }),
    packer: createPacker({ fileSystem, bundledFonts, clock }),
    permissions: createDevicePermissions(permissions, platform),
    player: createDevicePlayer(sound, enqueueTask),
    recorder: createDeviceRecorder(sound, { platform, clock, enqueueTask }),
    shareSheet: createDeviceShareSheet(Share, fileSystem, temporaryStorage),
    softKeyboard:
      platform === 'ios'
        ? createIosSoftKeyboard(Keyboard, Dimensions)
        : createAndroidSoftKeyboard(Keyboard, bottomInsetStore),
    splashScreen: { hideSplash: () => BootSplash.hide({ fade: true }) },
    useFontScale,
    SafeAreaProvider: createDeviceSafeAreaProvider(safeArea, bottomInsetStore),
    VideoView: createDeviceVideoView(Video),
    WebPageView: createDeviceWebPageView(
      WebView,
      fileSystem.getFileUrl(`${fileSystem.documentDirectory}/`),
    ),
  };
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
