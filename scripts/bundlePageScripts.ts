/**
 * Bundles each `src/page/<name>/main.ts` into `src/page/generated/<name>Script.ts`, which exports
 * the bundle as the string `<NAME>_SCRIPT`. Hermes keeps no function source to inject at run time.
 */
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const PAGE_DIRECTORY = 'src/page';
const OUTPUT_DIRECTORY = path.join(PAGE_DIRECTORY, 'generated');

function getEntryPath(scriptName: string): string {
  return path.join(PAGE_DIRECTORY, scriptName, 'main.ts');
}

function bundlePageScript(scriptName: string): void {
  const { outputFiles } = buildSync({
    entryPoints: [getEntryPath(scriptName)],
    bundle: true,
    format: 'iife',
    target: 'es2017',
    minifyWhitespace: true,
    write: false,
  });
  const source = outputFiles.map((file) => file.text).join('');
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${scriptName}Script.ts`),
    `export const ${scriptName.toUpperCase()}_SCRIPT: string = ${JSON.stringify(source)};\n`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
readdirSync(PAGE_DIRECTORY)
  .filter((name) => existsSync(getEntryPath(name)))
  .forEach(bundlePageScript);
