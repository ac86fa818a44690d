import type { BundledFonts } from '@/services/system';

import { fetchBlob } from './fetchBlob';

const FONT_DIRECTORY = '../../../assets/fonts/';
const FONT_URL_BY_PATH = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Registers each bundled font as a family named after its file, as both phone systems do. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONT_URL_BY_PATH).map(([path, url]) => {
    const family = path.slice(FONT_DIRECTORY.length, path.lastIndexOf('.'));
    return new FontFace(family, `url("${url}")`);
  });
  for (const face of faces) document.fonts.add(face);
  await Promise.all(faces.map((face) => face.load()));
}

export const browserBundledFonts: BundledFonts = {
  async readFont(fileName) {
    const url = FONT_URL_BY_PATH[FONT_DIRECTORY + fileName];
    if (!url) throw new Error(`fileName ${fileName} is not in assets/fonts`);
    const font = await fetchBlob(url);
    return new Uint8Array(await font.arrayBuffer());
  },
};
