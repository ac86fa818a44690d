import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CAPTURE_FORMAT, createSilentAdts, createSilentM4a } from '../../../dev/audio/silentAudio';
import { runBookCommand } from '../../../dev/bookCommand/runBookCommand';
import { buildInput, withInputFiles } from '../../support/books/bookCommand';
import { createPictureBytes, getVideoBytes } from '../../support/books/pickedFiles';
import { getBaseText, getOverlayClips, readEpub } from '../../support/epub/readEpub';

const FILES = {
  'clip.m4a': createSilentM4a(43),
  'clip-48k.m4a': createSilentM4a(43, { ...CAPTURE_FORMAT, sampleRate: 48000 }),
  'capture.aac': createSilentAdts(215),
  'picture.png': createPictureBytes(),
  'video.mp4': getVideoBytes(),
};
const INPUT = {
  title: 'さんぽ',
  bodyRaw: '今日は晴れ。\r\n公園へ行った。',
  clipPaths: ['clip.m4a', 'clip.m4a', 'clip.m4a'],
};
const CAPTURE = { clipPaths: null, capturePath: 'capture.aac', boundaryTimesMs: [998, 2995, 3994] };

async function buildEpub(fields: object) {
  return readEpub(await buildInput({ ...INPUT, ...fields }, FILES));
}

test('gives each spoken phrase its clip, title first', async () => {
  expect(getOverlayClips(await buildEpub({}))).toMatchObject([
    { text: 'さんぽ', clipEndMs: 998 },
    { text: '今日は晴れ。', clipEndMs: 1997 },
    { text: '公園へ行った。', clipEndMs: 2995 },
  ]);
});

test('cuts a capture at boundaryTimesMs', async () => {
  const clips = getOverlayClips(await buildEpub(CAPTURE));

  expect(clips.map((clip) => clip.clipEndMs)).toEqual(CAPTURE.boundaryTimesMs);
});

test('keeps a ruby span on its base text through normalizing and tidying', async () => {
  const bodyRaw = '\ufeff今日《きょう》は晴れ。\r\n公園へ行った。';
  const start = bodyRaw.indexOf('公園');
  const rubySpans = [{ start, end: start + 2, reading: 'こうえん' }];

  const { textPage } = await buildEpub({ bodyRaw, rubySpans, shouldParseMarkup: true });

  expect(Array.from(textPage.querySelectorAll('ruby'), getBaseText)).toEqual(['今日', '公園']);
});

test('imports a picture once for each time its path occurs', async () => {
  const epub = await buildEpub({
    coverPath: 'picture.png',
    mediaPaths: Array(2).fill('picture.png'),
  });

  expect(epub.entryNames.filter((name) => name.endsWith('.png'))).toHaveLength(3);
});

test('clamps imageLineIndex to the last line', async () => {
  const { textPage } = await buildEpub({ mediaPaths: ['picture.png'], imageLineIndex: 50 });

  const precedingElement = textPage.querySelector('figure')?.previousElementSibling;
  expect(precedingElement?.textContent).toContain('公園へ行った。');
});

test('leaves the input files unchanged', async () => {
  const input = { ...INPUT, ...CAPTURE, mediaPaths: ['picture.png', 'video.mp4'] };

  await withInputFiles({ ...FILES, 'input.json': JSON.stringify(input) }, async (directory) => {
    await runBookCommand(['build', 'input.json', 'output.epub'], directory);

    for (const [name, expectedBytes] of Object.entries(FILES)) {
      expect(await readFile(join(directory, name))).toEqual(Buffer.from(expectedBytes));
    }
  });
});

test('refuses to write over an input file', async () => {
  const build = withInputFiles({ ...FILES, 'input.json': JSON.stringify(INPUT) }, (directory) =>
    runBookCommand(['build', 'input.json', 'clip.m4a'], directory),
  );

  await expect(build).rejects.toThrow('one of the input files');
});

test.each([
  [{ bodyRaw: '＊＊＊' }, /^bodyRaw: /],
  [{ clipPaths: ['clip.m4a'] }, /^clipPaths: has 1 items, expected 3/],
  [{ clipPaths: ['clip.m4a', 'missing.m4a', 'clip.m4a'] }, /^clipPaths\[1\]: .*missing\.m4a/],
  [{ clipPaths: ['clip.m4a', 'picture.png', 'clip.m4a'] }, /^clipPaths\[1\]: /],
  [{ clipPaths: ['clip.m4a', 'clip.m4a', 'clip-48k.m4a'] }, /^clipPaths\[2\]: .*48000.*44100/],
  [{ capturePath: 'capture.aac' }, /^clipPaths: not allowed/],
  [{ ...CAPTURE, boundaryTimesMs: null }, /^boundaryTimesMs: required/],
  [{ ...CAPTURE, boundaryTimesMs: [2000, 1000, 3000] }, /boundaryTimesMs\[1\]/],
  [{ ...CAPTURE, boundaryTimesMs: [1000, 2000, 60000] }, /boundaryTimesMs\[2\]/],
  [{ coverPath: 'video.mp4' }, /^coverPath: .*video/],
  [{ mediaPaths: ['video.mp4', 'video.mp4'] }, /^mediaPaths\[1\]: .*1 video/],
  [{ mediaPaths: Array(6).fill('picture.png') }, /^mediaPaths\[5\]: .*at most 5/],
])('names the invalid field in %j', async (fields, expectedMessage) => {
  await expect(buildEpub(fields)).rejects.toThrow(expectedMessage);
});
