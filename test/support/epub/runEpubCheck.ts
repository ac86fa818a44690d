import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import which from 'which';

import { runCommand } from './runCommand';
import { withTemporaryDirectory } from './withTemporaryDirectory';

interface Report {
  messages: { ID: string; severity: string; message: string }[];
}

/** Returns EPUBCheck's errors and warnings. Debian's `epubcheck` on PATH is the jar itself. */
export function runEpubCheck(epubPath: string): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    const reportPath = join(directory, 'report.json');
    const jarArguments = ['-jar', await which('epubcheck'), epubPath, '--json', reportPath];
    // The optimizing compiler only costs time in so short a run.
    await runCommand('java', ['-XX:TieredStopAtLevel=1', ...jarArguments]);
    const report: Report = JSON.parse(await readFile(reportPath, 'utf8'));
    return report.messages
      .filter(({ severity }) => ['FATAL', 'ERROR', 'WARNING'].includes(severity))
      .map(({ ID, message }) => `${ID}: ${message}`);
  });
}
