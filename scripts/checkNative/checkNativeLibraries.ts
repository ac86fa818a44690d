import fs from 'node:fs';

import {
  listFiles,
  OUTPUT_DIRECTORY,
  type Platform,
  PLATFORMS,
  readText,
  runCommand,
  runReactNative,
} from './project';

interface PackageManifest {
  name: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function readPackageManifest(directory: string): PackageManifest {
  return JSON.parse(readText(`${directory}/package.json`));
}

function listNativeLibraries(): PackageManifest[] {
  return Object.keys(readPackageManifest('.').dependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => `node_modules/${name}`)
    .filter((directory) =>
      fs.readdirSync(directory).some((name) => /^android$|\.podspec$/.test(name)),
    )
    .map(readPackageManifest);
}

export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  return PLATFORMS.flatMap((platform) =>
    listNativeLibraries()
      .filter(({ name }) => !config.dependencies[name]?.platforms[platform])
      .map(({ name }) => `${name} is not autolinked on ${platform}`),
  );
}

export function checkCodegen(platform: Platform): string[] {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
  const generatedPaths = listFiles(outputPath);
  return listNativeLibraries()
    .flatMap(({ codegenConfig }) => codegenConfig ?? [])
    .filter((spec) => !spec.includesGeneratedCode)
    .filter((spec) => !generatedPaths.some((generatedPath) => generatedPath.includes(spec.name)))
    .map((spec) => `codegen wrote no file for ${spec.name}`);
}

/** A patch can be reversed only when it has been applied. */
export function assertPatchesApplied(): void {
  const patchPaths = listFiles('patches');
  if (patchPaths.length === 0) throw new Error('patches/ has no patch');
  runCommand('git', ['apply', '--reverse', '--check', ...patchPaths]);
}
