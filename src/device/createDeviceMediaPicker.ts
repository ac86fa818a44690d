import type {
  ImageLibraryOptions,
  ImagePickerResponse,
  MediaType,
} from 'react-native-image-picker';

import type { MediaKind } from '@/domain/book';
import type { FileSystem } from '@/services/FileSystem';
import type { MediaPicker, MediaPickResult, PlatformName } from '@/services/system';

import type { TemporaryStorage } from './createTemporaryStorage';

interface ImagePickerLibrary {
  launchImageLibrary(options: ImageLibraryOptions): Promise<ImagePickerResponse>;
}

interface MediaPickerDependencies {
  platform: PlatformName;
  fileSystem: FileSystem;
  temporaryStorage: TemporaryStorage;
  /** The system's temporary directory, into which the library writes. */
  pickerDirectory: string;
}

const MAX_IMAGE_SIZE_PX = 2048;

const PICKER_OPTIONS = {
  assetRepresentationMode: 'compatible',
  formatAsMp4: true,
  maxWidth: MAX_IMAGE_SIZE_PX,
  maxHeight: MAX_IMAGE_SIZE_PX,
  // A quality below 1 also converts small HEIC and WebP pictures to JPEG.
  quality: 0.8,
} as const;

/** Copies of the original, location included, that the library writes and never reports. */
const UNREPORTED_COPY_PATTERNS: Record<PlatformName, RegExp> = {
  ios: /\.(mov|m4v|mp4|3gp)$/i,
  android: /^rn_image_picker_lib_temp_/,
};

export function createDeviceMediaPicker(
  picker: ImagePickerLibrary,
  { platform, fileSystem, temporaryStorage, pickerDirectory }: MediaPickerDependencies,
): MediaPicker {
  let isOpen = false;

  async function launchPicker(mediaType: MediaType): Promise<MediaPickResult> {
    const response = await picker.launchImageLibrary({ ...PICKER_OPTIONS, mediaType });
    if (response.didCancel) return { outcome: 'cancelled' };
    if (response.errorCode === 'permission') return { outcome: 'permissionDenied' };
    const url = response.assets?.[0]?.uri;
    if (url === undefined) return { outcome: 'failed' };

    const path = await temporaryStorage.allocatePath();
    await fileSystem.moveFile(decodeURIComponent(url.replace(/^file:\/\//, '')), path);
    return { outcome: 'picked', path };
  }

  async function removeUnreportedCopies(): Promise<void> {
    for (const { name } of await fileSystem.listDirectory(pickerDirectory)) {
      if (UNREPORTED_COPY_PATTERNS[platform].test(name)) {
        await fileSystem.removePath(`${pickerDirectory}/${name}`);
      }
    }
  }

  return {
    async pickMedia(kinds) {
      // A second launch would replace the native callback, and the first would never settle.
      if (isOpen) return { outcome: 'cancelled' };
      isOpen = true;
      try {
        return await launchPicker(getMediaType(kinds)).finally(removeUnreportedCopies);
      } catch {
        // On a full disk, iOS reports the URL of a file that it could not write.
        return { outcome: 'failed' };
      } finally {
        isOpen = false;
      }
    },
  };
}

function getMediaType(kinds: readonly MediaKind[]): MediaType {
  if (!kinds.includes('video')) return 'photo';
  return kinds.includes('image') ? 'mixed' : 'video';
}
