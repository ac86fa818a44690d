import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';

import type { PlatformName } from '@/services/system';

/** Follows ImagePickerManager.mm and Utils.java. The promise resolves on failure too. */
export function createFakeImagePickerLibrary(platform: PlatformName, pickerDirectory: string) {
  let launch: { options: ImageLibraryOptions; respond(response: ImagePickerResponse): void };

  return {
    launchImageLibrary: (options: ImageLibraryOptions) =>
      new Promise<ImagePickerResponse>((respond) => (launch = { options, respond })),
    getOptions: () => launch.options,
    sendResponse: (response: ImagePickerResponse) => launch.respond(response),

    /** iOS keeps the original name of an MP4 and exports other files; Android copies three times. */
    selectVideo(fileName: string, content: string) {
      const names =
        platform === 'ios'
          ? [fileName.endsWith('.mp4') ? fileName : `${randomUUID()}.mp4`, fileName]
          : [1, 2, 3].map(() => `rn_image_picker_lib_temp_${randomUUID()}.mp4`);
      for (const name of names) fs.writeFileSync(`${pickerDirectory}/${name}`, content);
      launch.respond({ assets: [{ uri: pathToFileURL(`${pickerDirectory}/${names[0]}`).href }] });
    },
  };
}
