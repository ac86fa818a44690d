import { existsSync, realpathSync } from 'node:fs';
import { resolve } from 'node:path';

import { isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';

import { getSourcePaths, readBookInput } from './bookInput';
import { buildInputBook } from './buildInputBook';
import { createInputDocument } from './inputDocument';

const USAGE = 'usage: npm run -s book -- split <input.json> | build <input.json> <output.epub>';

async function splitBook(inputPath: string): Promise<string> {
  const document = createInputDocument(await readBookInput(inputPath));
  const phrases = getSpokenPhrases(document).filter(isBodyPhrase);
  return `${JSON.stringify(phrases.map((phrase) => phrase.text.trim()))}\n`;
}

function getRealPath(path: string): string {
  return existsSync(path) ? realpathSync(path) : path;
}

async function buildBook(inputPath: string, outputPath: string): Promise<void> {
  const input = await readBookInput(inputPath);
  const sourcePaths = getSourcePaths(input).concat(inputPath);
  if (sourcePaths.map(getRealPath).includes(getRealPath(outputPath))) {
    throw new Error(`${outputPath}: the output path is one of the input files`);
  }
  await buildInputBook(input, outputPath);
}

/** Returns the text for standard output. Relative arguments resolve against `callerDirectory`. */
export async function runBookCommand(
  commandArguments: string[],
  callerDirectory: string,
): Promise<string> {
  const [commandName, ...paths] = commandArguments;
  const [inputPath, outputPath] = paths.map((path) => resolve(callerDirectory, path));
  if (commandName === 'split' && inputPath && paths.length === 1) return splitBook(inputPath);
  if (commandName === 'build' && inputPath && outputPath && paths.length === 2) {
    await buildBook(inputPath, outputPath);
    return '';
  }
  throw new Error(USAGE);
}
