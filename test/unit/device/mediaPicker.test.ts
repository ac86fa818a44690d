import { createDeviceMediaPicker } from '@/device/createDeviceMediaPicker';
import { createTemporaryStorage } from '@/device/createTemporaryStorage';

import { createDeviceFiles } from '../../support/nativeLibraries/fakeFileLibrary';
import { createFakeImagePickerLibrary } from '../../support/nativeLibraries/fakeImagePickerLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

describe.each(PLATFORMS)('on %s', (platform) => {
  async function setUpPicker() {
    const { fileSystem, rootDirectory } = await createDeviceFiles(platform);
    const pickerDirectory =
      platform === 'ios' ? `${rootDirectory}/tmp/` : fileSystem.cacheDirectory;
    await fileSystem.createDirectory(pickerDirectory);
    const library = createFakeImagePickerLibrary(platform, pickerDirectory);
    const temporaryStorage = createTemporaryStorage(fileSystem);
    const picker = createDeviceMediaPicker(library, {
      platform,
      fileSystem,
      temporaryStorage,
      pickerDirectory,
    });

    async function pickVideo(fileName: string, content: string) {
      const pick = picker.pickMedia(['video']);
      library.selectVideo(fileName, content);
      const result = await pick;
      if (result.outcome !== 'picked') throw new Error(`outcome is ${result.outcome}`);
      return result.path;
    }

    return { fileSystem, library, picker, pickerDirectory, pickVideo };
  }

  test('returns a readable path for a name that the URL encodes', async () => {
    const { fileSystem, pickVideo } = await setUpPicker();

    const path = await pickVideo('遠足 100%.mp4', 'video');

    expect(await fileSystem.readText(path)).toBe('video');
  });

  test('removes only the copies that the library did not report', async () => {
    const { fileSystem, pickerDirectory, pickVideo } = await setUpPicker();
    await fileSystem.writeText(`${pickerDirectory}/chime.wav`, '');

    await pickVideo('IMG_0001.MOV', 'video');

    const entries = await fileSystem.listDirectory(pickerDirectory);
    expect(entries.filter((entry) => !entry.isDirectory)).toEqual([
      { name: 'chime.wav', isDirectory: false },
    ]);
  });

  test('keeps the result of an earlier pick', async () => {
    const { fileSystem, pickVideo } = await setUpPicker();
    const firstPath = await pickVideo('video.mp4', 'first');

    await pickVideo('video.mp4', 'second');

    expect(await fileSystem.readText(firstPath)).toBe('first');
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' as const }, 'permissionDenied'],
    [{ errorCode: 'others' as const }, 'failed'],
    [{ assets: [{}] }, 'failed'],
    [{ assets: [{ uri: 'file:///nazori-missing/unwritten.jpg' }] }, 'failed'],
  ])('reports the response %j as %s', async (response, outcome) => {
    const { library, picker } = await setUpPicker();

    const pick = picker.pickMedia(['image']);
    library.sendResponse(response);

    expect(await pick).toEqual({ outcome });
  });

  test('keeps the first pick open after a double tap', async () => {
    const { library, picker } = await setUpPicker();

    const picks = Promise.all([picker.pickMedia(['video']), picker.pickMedia(['video'])]);
    library.selectVideo('video.mp4', 'video');

    expect(await picks).toMatchObject([{ outcome: 'picked' }, { outcome: 'cancelled' }]);
  });

  test.each([
    [['image'], 'photo'],
    [['video'], 'video'],
    [['image', 'video'], 'mixed'],
  ] as const)('filters the kinds %j as %s', async (kinds, mediaType) => {
    const { library, picker } = await setUpPicker();

    void picker.pickMedia(kinds);

    expect(library.getOptions().mediaType).toBe(mediaType);
  });

  test('limits both sides of a picture, without which the library does not scale', async () => {
    const { library, picker } = await setUpPicker();

    void picker.pickMedia(['image']);

    expect(library.getOptions()).toMatchObject({ maxWidth: 2048, maxHeight: 2048 });
  });
});
