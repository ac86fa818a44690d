import { resolve } from 'node:path';

export function getFixturePath(relativePath: string) {
  const { FIXTURE_DIRECTORY } = process.env;
  if (!FIXTURE_DIRECTORY) throw new Error('environment variable FIXTURE_DIRECTORY is not set');
  return resolve(FIXTURE_DIRECTORY, relativePath);
}
