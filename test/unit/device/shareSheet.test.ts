import fs from 'node:fs';
import { basename } from 'node:path';

import fc from 'fast-check';

import { createDeviceShareSheet } from '@/device/createDeviceShareSheet';
import { createTemporaryStorage } from '@/device/createTemporaryStorage';
import { getEpubFileName } from '@/device/getEpubFileName';

import { createDeviceFiles } from '../../support/nativeLibraries/fakeFileLibrary';
import { createFakeShareLibrary } from '../../support/nativeLibraries/fakeShareLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

describe.each(PLATFORMS)('on %s', (platform) => {
  async function setUpShareSheet() {
    const { fileSystem } = await createDeviceFiles(platform);
    const library = createFakeShareLibrary(platform, fileSystem.cacheDirectory);
    const shareSheet = createDeviceShareSheet(
      library,
      fileSystem,
      createTemporaryStorage(fileSystem),
    );

    async function shareBook(title: string, content = 'book') {
      const path = `${fileSystem.documentDirectory}/book.epub`;
      await fileSystem.writeText(path, content);
      await shareSheet.shareEpub(path, title);
    }

    function readOfferedFiles() {
      return library.offeredFiles.map(({ path }) =>
        fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : null,
      );
    }

    return { fileSystem, library, shareBook, readOfferedFiles };
  }

  test('offers an EPUB that is named after the title', async () => {
    const { library, shareBook } = await setUpShareSheet();

    await shareBook('ごん狐 #1 100%');

    expect(library.offeredFiles.map(({ path, type }) => [basename(path), type])).toEqual([
      ['ごん狐 #1 100%.epub', 'application/epub+zip'],
    ]);
  });

  test('keeps an offered file when another book with the same title is shared', async () => {
    const { shareBook, readOfferedFiles } = await setUpShareSheet();

    await shareBook('Cats', 'first');
    await shareBook('Cats', 'second');

    expect(readOfferedFiles()).toEqual(['first', 'second']);
  });

  test('resolves when the user cancels', async () => {
    const { library, shareBook } = await setUpShareSheet();
    library.outcome = 'cancelled';

    await expect(shareBook('Cats')).resolves.toBeUndefined();
  });

  test('removes the copy after a failure', async () => {
    const { library, shareBook, readOfferedFiles } = await setUpShareSheet();
    library.outcome = 'failed';

    await expect(shareBook('Cats')).rejects.toThrow('activityError');

    expect(readOfferedFiles()).toEqual([null]);
  });

  test('removes the copy at the next launch', async () => {
    const { fileSystem, shareBook, readOfferedFiles } = await setUpShareSheet();
    await shareBook('Cats');

    await createTemporaryStorage(fileSystem).allocatePath();

    expect(readOfferedFiles()).toEqual([null]);
  });
});

test.each([
  ['Cats/Dogs: Who?', 'Cats Dogs Who.epub'],
  ['../.hidden', 'hidden.epub'],
  ['か\u3099っこう', 'がっこう.epub'],
  ['Line\none\u202e\ud83d', 'Line one.epub'],
  ['???', 'Nazori.epub'],
  ['𠮷'.repeat(200), `${'𠮷'.repeat(60)}.epub`],
])('derives a file name from title %#', (title, expectedName) => {
  expect(getEpubFileName(title)).toBe(expectedName);
});

test('derives a visible file name of at most 255 bytes from any title', () => {
  const titles = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(titles, (title) => {
      const name = getEpubFileName(title);

      expect(name).toMatch(/^[^./][^/]*\.epub$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
