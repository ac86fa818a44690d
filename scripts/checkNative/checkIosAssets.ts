import fs from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { getAttributeValues, parseXmlFile } from './parseXml';
import { listFiles, readText } from './project';

interface AssetContents {
  images?: { filename: string }[];
}

const CATALOG_DIRECTORY = 'ios/Nazori/Images.xcassets';
const STORYBOARD_PATH = 'ios/Nazori/BootSplash.storyboard';

export function checkIosAssets(): string[] {
  return [...listCatalogImages().flatMap(checkImage), ...checkStoryboard()];
}

function listCatalogImages(): string[] {
  return listFiles(CATALOG_DIRECTORY)
    .filter((filePath) => filePath.endsWith('Contents.json'))
    .flatMap((filePath) => {
      const { images = [] }: AssetContents = JSON.parse(readText(filePath));
      return images.map(({ filename }) => `${path.dirname(filePath)}/${filename}`);
    });
}

function checkImage(imagePath: string): string[] {
  if (!fs.existsSync(imagePath)) return [`the asset catalog names the missing file ${imagePath}`];
  const { alpha: hasAlpha } = PNG.sync.read(fs.readFileSync(imagePath));
  return hasAlpha && imagePath.includes('.appiconset/')
    ? [`${imagePath} has an alpha channel`]
    : [];
}

function checkStoryboard(): string[] {
  const storyboard = parseXmlFile(STORYBOARD_PATH);
  return [
    ...getAttributeValues(storyboard, 'imageView', 'image').map((name) => `${name}.imageset`),
    ...getAttributeValues(storyboard, 'color', 'name').map((name) => `${name}.colorset`),
  ]
    .filter((assetName) => !fs.existsSync(`${CATALOG_DIRECTORY}/${assetName}`))
    .map((assetName) => `${STORYBOARD_PATH} names the missing asset ${assetName}`);
}
