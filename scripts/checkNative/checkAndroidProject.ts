import fs from 'node:fs';
import path from 'node:path';

import { getAttributeValues, parseXmlFile } from './parseXml';
import { listFiles, readText } from './project';

const APP_DIRECTORY = 'android/app';
const VALUE_TYPES = ['color', 'string', 'style'];
/** Excludes AppCompat's resources, whose names start with `abc_`. */
const REFERENCE_PATTERN = /(?<=["'>]@)(color|drawable|mipmap|string|style|xml)\/(?!abc_)[\w.]+/g;

export function checkAndroidProject(): string[] {
  return [...checkResourceReferences(), ...checkNamedFiles()];
}

function checkResourceReferences(): string[] {
  const filePaths = listFiles(`${APP_DIRECTORY}/src`);
  const resourceNames = new Set(filePaths.flatMap(getResourceNames));
  return filePaths
    .filter((filePath) => filePath.endsWith('.xml'))
    .flatMap((filePath) => {
      const references = parseXmlFile(filePath).toString().match(REFERENCE_PATTERN) ?? [];
      return references
        .filter((reference) => !resourceNames.has(reference))
        .map((reference) => `${filePath} names the missing resource @${reference}`);
    });
}

/** Returns the `type/name` of each resource that the file defines. */
function getResourceNames(filePath: string): string[] {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') return [`${directoryType}/${path.parse(filePath).name}`];
  const document = parseXmlFile(filePath);
  return VALUE_TYPES.flatMap((type) =>
    getAttributeValues(document, type, 'name').map((name) => `${type}/${name}`),
  );
}

function checkNamedFiles(): string[] {
  const manifest = parseXmlFile(`${APP_DIRECTORY}/src/main/AndroidManifest.xml`);
  const classPaths = getAttributeValues(manifest, '*', 'android:name')
    .filter((name) => name.startsWith('.'))
    .map((name) => `src/main/java/${(getGradleValue('namespace') + name).replaceAll('.', '/')}.kt`);
  return [...classPaths, `${getGradleValue('assets.srcDir')}/fonts`]
    .map((relativePath) => path.join(APP_DIRECTORY, relativePath))
    .filter((namedPath) => !fs.existsSync(namedPath))
    .map((namedPath) => `the Android project names the missing path ${namedPath}`);
}

function getGradleValue(key: string): string {
  const value = readText(`${APP_DIRECTORY}/build.gradle`).match(`${key} "(.+)"`)?.[1];
  if (value === undefined) throw new Error(`${APP_DIRECTORY}/build.gradle does not set ${key}`);
  return value;
}
