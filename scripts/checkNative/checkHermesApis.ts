import { SourceMap } from 'node:module';

import { findMissingApiUses } from './findMissingApiUses';
import { type Platform, readText } from './project';
import { getBundlePath, readSourceMap } from './releaseBundle';
import { REVIEWED_USE_COUNTS } from './reviewedUseCounts';

export function checkHermesApis(platform: Platform): string[] {
  const useCounts = countUsesBySite(platform);
  return Object.keys({ ...useCounts, ...REVIEWED_USE_COUNTS })
    .filter((site) => useCounts[site] !== REVIEWED_USE_COUNTS[site])
    .map(
      (site) =>
        `${site}: ${useCounts[site] ?? 0} uses, ` +
        `${REVIEWED_USE_COUNTS[site] ?? 0} in reviewedUseCounts.ts`,
    );
}

function countUsesBySite(platform: Platform): Record<string, number> {
  const sourceMap = new SourceMap(readSourceMap(platform));
  const useCounts: Record<string, number> = {};
  for (const use of findMissingApiUses(readText(getBundlePath(platform)))) {
    const entry = sourceMap.findEntry(use.lineIndex, use.columnIndex);
    const site = `${use.api} in ${'originalSource' in entry ? entry.originalSource : 'generated code'}`;
    useCounts[site] = (useCounts[site] ?? 0) + 1;
  }
  return useCounts;
}
