import { readFile } from 'node:fs/promises';

import { findChromium } from '../../support/browser/chromium';
import { runCommand } from '../../support/epub/runCommand';

interface Report {
  assertions: { assertions: { 'earl:test': { 'dct:title': string } }[] }[];
}

const BROWSER_LAUNCH_TIMEOUT_MS = 120_000;

/** Returns the id of each rule that Ace by DAISY finds violated. The report stays beside the book. */
export async function runAce(epubPath: string) {
  const outputDirectory = `${epubPath}.ace`;
  await runCommand(
    'node',
    ['node_modules/@daisy/ace-cli/bin/ace.js', '--outdir', outputDirectory, epubPath],
    {
      PUPPETEER_EXECUTABLE_PATH: findChromium(),
      ACE_TIMEOUT_INITIAL: String(BROWSER_LAUNCH_TIMEOUT_MS),
    },
  );
  const report: Report = JSON.parse(await readFile(`${outputDirectory}/report.json`, 'utf8'));
  return report.assertions
    .flatMap((documentResult) => documentResult.assertions)
    .map((violation) => violation['earl:test']['dct:title']);
}
