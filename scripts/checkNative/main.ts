import fs from 'node:fs';

import { checkAndroidProject } from './checkAndroidProject';
import { checkHermesApis } from './checkHermesApis';
import { checkIosAssets } from './checkIosAssets';
import { checkIosProject } from './checkIosProject';
import { assertPatchesApplied, checkAutolinking, checkCodegen } from './checkNativeLibraries';
import { OUTPUT_DIRECTORY, PLATFORMS } from './project';
import { buildReleaseBundle, checkBundleSources } from './releaseBundle';

/** A check fails by throwing or by returning a non-empty list of problems. */
type Check = (() => string[]) | (() => void);

function collectProblems(check: Check): string[] {
  try {
    return check() ?? [];
  } catch (error) {
    return [String(error)];
  }
}

function runCheck(title: string, check: Check): void {
  const problems = collectProblems(check);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runCheck('the patches are applied', assertPatchesApplied);
runCheck('ios: the project parses and names existing files', checkIosProject);
runCheck('ios: the icon and splash assets are complete', checkIosAssets);
runCheck('android: the project parses and names existing files', checkAndroidProject);
runCheck('every native library is autolinked', checkAutolinking);

for (const platform of PLATFORMS) {
  runCheck(`${platform}: codegen passes`, () => checkCodegen(platform));
  runCheck(`${platform}: the release bundle compiles`, () => buildReleaseBundle(platform));
  runCheck(`${platform}: the bundle has no development code`, () => checkBundleSources(platform));
  runCheck(`${platform}: the bundle needs no API that Hermes lacks`, () =>
    checkHermesApis(platform),
  );
}
