import JSZip from 'jszip';

import { getBookFilePath } from '@/storage/fileLayout';
import { preparePreviewPage } from '@/storage/previewFiles';

import { saveBuiltBook } from '../../support/books/builtBooks';
import { createMemoryFileSystem } from '../../support/memoryFileSystem';

const AUDIO_PATH = '/cache/narration.m4a';

async function prepareBuiltBook() {
  const fileSystem = createMemoryFileSystem();
  const document = await saveBuiltBook(fileSystem, { id: 'book' });
  const { build } = document;
  if (!build) throw new Error('document.build is null');
  const request = { document, build, pageDirectory: '/cache', fontUrls: {} };
  const html = await preparePreviewPage(fileSystem, { ...request, themeName: 'white' });
  return { fileSystem, html, epubPath: getBookFilePath(fileSystem, 'book', build.epubPath) };
}

test("copies the EPUB's narration to the page directory", async () => {
  const { fileSystem, epubPath } = await prepareBuiltBook();

  const zip = await JSZip.loadAsync(await fileSystem.readBytes(epubPath));
  const expectedBytes = await zip.file('EPUB/audio/narration.m4a')?.async('uint8array');
  expect(await fileSystem.readBytes(AUDIO_PATH)).toEqual(expectedBytes);
});

test('returns a page that loads the copy', async () => {
  const { fileSystem, html } = await prepareBuiltBook();

  expect(html).toContain(`src="${fileSystem.getFileUrl(AUDIO_PATH)}"`);
});
