import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runBookCommand } from '../../../dev/bookCommand/runBookCommand';
import { withTemporaryDirectory } from '../epub/withTemporaryDirectory';

type InputFiles = Record<string, string | Uint8Array>;

/** Passes a temporary directory that holds `files`, read-only, by name. */
export function withInputFiles<Result>(
  files: InputFiles,
  run: (directory: string) => Promise<Result>,
) {
  return withTemporaryDirectory(async (directory) => {
    for (const [name, content] of Object.entries(files)) {
      await writeFile(join(directory, name), content, { mode: 0o444 });
    }
    return run(directory);
  });
}

export function splitInput(input: object): Promise<string[]> {
  return withInputFiles({ 'input.json': JSON.stringify(input) }, async (directory) =>
    JSON.parse(await runBookCommand(['split', 'input.json'], directory)),
  );
}

/** Returns the bytes of the EPUB. */
export function buildInput(input: object, files: InputFiles = {}) {
  return withInputFiles({ ...files, 'input.json': JSON.stringify(input) }, async (directory) => {
    await runBookCommand(['build', 'input.json', 'output.epub'], directory);
    return readFile(join(directory, 'output.epub'));
  });
}
