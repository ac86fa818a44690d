import type { SourceMapPayload } from 'node:module';
import path from 'node:path';

import { OUTPUT_DIRECTORY, type Platform, readText, runCommand, runReactNative } from './project';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const RELEASE_SOURCE_PATTERN = /^(src\/|node_modules\/|index\.js$|app\.json$|__prelude__$)/;

export function getBundlePath(platform: Platform): string {
  return `${OUTPUT_DIRECTORY}/${platform}.js`;
}

/** The returned `sources` are relative to the project root. */
export function readSourceMap(platform: Platform): SourceMapPayload {
  const payload: SourceMapPayload = JSON.parse(readText(`${getBundlePath(platform)}.map`));
  return { ...payload, sources: payload.sources.map((source) => path.relative('.', source)) };
}

/** Runs the two steps of a native release build, which also leaves minification to hermesc. */
export function buildReleaseBundle(platform: Platform): void {
  const bundlePath = getBundlePath(platform);
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // Metro's cache is not invalidated by a change to the Babel configuration.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
}

export function checkBundleSources(platform: Platform): string[] {
  return readSourceMap(platform)
    .sources.filter((source) => !RELEASE_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
}
