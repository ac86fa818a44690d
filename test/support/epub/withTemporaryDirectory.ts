import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withTemporaryDirectory<Result>(run: (directory: string) => Promise<Result>) {
  const directory = await mkdtemp(join(tmpdir(), 'nazori-epub-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
