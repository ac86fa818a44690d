import fs from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { ICON_ARTWORK } from './iconArtwork';

const IOS_CATALOG_DIRECTORY = 'ios/Nazori/Images.xcassets';
const IOS_ICON_SIZE_PX = 1024;
const IOS_SPLASH_LOGO_SIZE_PT = 192;
const IOS_SCALES = [2, 3];

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const { androidLegacyIcon, androidForeground, androidMonochrome } = ICON_ARTWORK;
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: androidLegacyIcon },
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, svg: androidForeground },
  { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: 108, svg: androidMonochrome },
  { type: 'drawable', name: 'bootsplash_logo', sizeDp: 288, svg: androidForeground },
];

const PNG_COLOR_TYPE_RGB = 2;

function renderPng(svg: string, sizePx: number): Buffer {
  const fitTo = { mode: 'width', value: sizePx } as const;
  return new Resvg(svg, { fitTo, font: { loadSystemFonts: false } }).render().asPng();
}

/** App Store Connect rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writeImage(filePath: string, png: Buffer): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, png);
  console.log(filePath);
}

writeImage(
  `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  removeAlphaChannel(renderPng(ICON_ARTWORK.iosIcon, IOS_ICON_SIZE_PX)),
);

for (const scale of IOS_SCALES) {
  writeImage(
    `${IOS_CATALOG_DIRECTORY}/BootSplashLogo.imageset/BootSplashLogo@${scale}x.png`,
    renderPng(ICON_ARTWORK.iosSplashLogo, IOS_SPLASH_LOGO_SIZE_PT * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALE_BY_DENSITY)) {
  for (const { type, name, sizeDp, svg } of ANDROID_IMAGES) {
    const filePath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
    writeImage(filePath, renderPng(svg, sizeDp * scale));
  }
}
