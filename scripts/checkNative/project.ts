import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Paths are relative to the project root, where npm runs its scripts. */
export const OUTPUT_DIRECTORY = 'output/native';

const MAX_ERROR_OUTPUT_LENGTH = 3000;

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

/** Lists the files in `directory` and its subdirectories. */
export function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((name) => `${directory}/${name}`)
    .filter((filePath) => fs.statSync(filePath).isFile());
}

/** Returns the standard output, and throws unless the exit status is 0. */
export function runCommand(command: string, args: string[]): string {
  const result = spawnSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    const output = (result.stdout + result.stderr).slice(-MAX_ERROR_OUTPUT_LENGTH);
    throw new Error(`${command} ${args.join(' ')} exited with ${result.status}\n${output}`);
  }
  return result.stdout;
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
