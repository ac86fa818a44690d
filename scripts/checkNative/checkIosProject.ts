import fs from 'node:fs';
import path from 'node:path';

import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import plist from 'plist';

import { getAttributeValues, parseXmlFile } from './parseXml';
import { listFiles, readText } from './project';

interface InfoPlist extends plist.PlistObject {
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
}

const APP_DIRECTORY = 'ios/Nazori';
const PROJECT_DIRECTORY = 'ios/Nazori.xcodeproj';
const SCHEME_PATH = `${PROJECT_DIRECTORY}/xcshareddata/xcschemes/Nazori.xcscheme`;
/** `pod install` creates these files. */
const PODS_PATH_PREFIX = 'Target Support Files/';

export function checkIosProject(): string[] {
  const project = XcodeProject.open(`${PROJECT_DIRECTORY}/project.pbxproj`);
  const info = parsePlistFile(`${APP_DIRECTORY}/Info.plist`) as InfoPlist;
  parsePlistFile(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
  return [
    ...checkFileReferences(project),
    ...checkTargetMembership(project, info),
    ...checkScheme(project),
    ...checkFontRegistration(info),
    ...checkUsageDescriptions(info),
  ];
}

function parsePlistFile(filePath: string): plist.PlistValue {
  return plist.parse(parseXmlFile(filePath).toString());
}

/** No group of the app has a path of its own, so each reference is relative to ios/. */
function checkFileReferences(project: XcodeProject): string[] {
  return [...project.values()]
    .filter((object) => PBXFileReference.is(object))
    .filter(
      ({ props }) => props.sourceTree === '<group>' && !props.path?.startsWith(PODS_PATH_PREFIX),
    )
    .map(({ props }) => `ios/${props.path}`)
    .filter((filePath) => !fs.existsSync(filePath))
    .map((filePath) => `the Xcode project names the missing file ${filePath}`);
}

function checkTargetMembership(project: XcodeProject, info: InfoPlist): string[] {
  const memberNames = project.rootObject.props.targets
    .flatMap((target) => target.props.buildPhases)
    .flatMap((phase) => phase.props.files)
    .map((buildFile) => buildFile.props.fileRef?.getDisplayName());
  const requiredNames = [
    ...fs.readdirSync(APP_DIRECTORY).filter((name) => /\.(swift|xcassets|xcprivacy)$/.test(name)),
    ...info.UIAppFonts,
    `${info.UILaunchStoryboardName}.storyboard`,
    'InfoPlist.strings',
    'font-licenses',
  ];
  return requiredNames
    .filter((name) => !memberNames.includes(name))
    .map((name) => `${name} is in no build phase`);
}

function checkScheme(project: XcodeProject): string[] {
  return getAttributeValues(parseXmlFile(SCHEME_PATH), 'BuildableReference', 'BlueprintIdentifier')
    .filter((targetId) => !project.has(targetId))
    .map((targetId) => `${SCHEME_PATH} names the missing target ${targetId}`);
}

function checkFontRegistration(info: InfoPlist): string[] {
  return fs
    .readdirSync('assets/fonts')
    .filter((name) => name.endsWith('.ttf') && !info.UIAppFonts.includes(name))
    .map((name) => `UIAppFonts omits ${name}`);
}

function checkUsageDescriptions(info: InfoPlist): string[] {
  const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  return listFiles(APP_DIRECTORY)
    .filter((filePath) => filePath.endsWith('InfoPlist.strings'))
    .flatMap((filePath) =>
      keys
        .filter((key) => !new RegExp(`^"${key}" = "[^"]+";$`, 'm').test(readText(filePath)))
        .map((key) => `${path.dirname(filePath)} does not translate ${key}`),
    );
}
