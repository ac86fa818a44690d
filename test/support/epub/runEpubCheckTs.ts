import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runCommand } from './runCommand';
import { withTemporaryDirectory } from './withTemporaryDirectory';

interface Report {
  messages: { id: string; severity: string; message: string }[];
}

/** Returns the errors and warnings of epubcheck-ts. Jest cannot load its ESM-only XML parser. */
export function runEpubCheckTs(epubBytes: Uint8Array): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    const epubPath = join(directory, 'book.epub');
    await writeFile(epubPath, epubBytes);
    const args = [epubPath, '--quiet', '--json', '-'];
    const { stdout } = await runCommand('node_modules/.bin/epubcheck-ts', args);
    const report: Report = JSON.parse(stdout);
    return report.messages
      .filter(({ severity }) => ['fatal', 'error', 'warning'].includes(severity))
      .map(({ id, message }) => `${id}: ${message}`);
  });
}
