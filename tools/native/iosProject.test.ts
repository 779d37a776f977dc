import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {WIDGET_ROTATION_INTERVAL_MS, WIDGET_URL} from '@sotto/domain/widget';
import {parse as parsePlist, type PlistValue} from 'plist';
import {describe, expect, test} from 'vitest';

import {PROJECT_ROOT} from '../projectRoot';
import {
  listCaptures,
  listNativeFiles,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

/** The fields that these tests read. Each `isa` has only some of them. */
interface XcodeObject {
  isa: string;
  name: string;
  path?: string;
  sourceTree: string;
  children?: string[];
  mainGroup: string;
  buildPhases: string[];
  files: string[];
  fileRef: string;
}

const projectSource = readProjectFile('ios/Sotto.xcodeproj/project.pbxproj');
const {objects, rootObject} = parseXcodeProject(projectSource) as unknown as {
  objects: Record<string, XcodeObject>;
  rootObject: string;
};

function readPlist(filePath: string) {
  return parsePlist(readProjectFile(`ios/${filePath}`)) as Record<
    string,
    PlistValue
  >;
}

/** Omits what a build or `pod install` creates. */
function listGroupFiles(id: string, parentDirectory: string): string[] {
  const {sourceTree, path: relativePath = '', children} = objects[id];
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  const fullPath = path.join(parentDirectory, relativePath);
  return (
    children?.flatMap(childId => listGroupFiles(childId, fullPath)) ?? [
      fullPath,
    ]
  );
}

function listPhaseFiles(targetName: string, phaseName: string): string[] {
  return Object.values(objects)
    .filter(({isa, name}) => isa === 'PBXNativeTarget' && name === targetName)
    .flatMap(target => target.buildPhases)
    .filter(id => objects[id].isa === `PBX${phaseName}BuildPhase`)
    .flatMap(id => objects[id].files)
    .map(id => path.basename(objects[objects[id].fileRef].path ?? ''));
}

function listFileNames(directory: string, pattern: RegExp): string[] {
  return listProjectFiles(directory)
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.basename(filePath));
}

test('every object id in the Xcode project is defined', () => {
  const ids = listCaptures(projectSource, /\b([0-9A-F]{24})\b/g);

  expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
});

test.each([
  ...listGroupFiles(objects[rootObject].mainGroup, 'ios'),
  ...listCaptures(
    projectSource,
    /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g,
  ).map(filePath => `ios/${filePath}`),
  ...listCaptures(projectSource, /([\w/]+\.tsx?)\b/g),
  ...listNativeFiles(/Contents\.json$/).flatMap(catalogPath =>
    listCaptures(readProjectFile(catalogPath), /"filename" : "(.+)"/g).map(
      fileName => path.join(catalogPath, '..', fileName),
    ),
  ),
])('the referenced file %s exists', filePath => {
  expect(existsSync(path.join(PROJECT_ROOT, filePath))).toBe(true);
});

describe.each(['Sotto', 'AffirmationWidget'])('target %s', targetName => {
  test('compiles every source file in its directory', () => {
    expect(listPhaseFiles(targetName, 'Sources')).toEqual(
      expect.arrayContaining(
        listFileNames(`ios/${targetName}`, /\.(swift|m)$/),
      ),
    );
  });

  test('bundles the fonts that it declares', () => {
    const fontNames = listPhaseFiles(targetName, 'Resources').filter(name =>
      name.endsWith('.ttf'),
    );

    expect(fontNames).toEqual(readPlist(`${targetName}/Info.plist`).UIAppFonts);
  });

  test('bundles a privacy manifest', () => {
    expect(listPhaseFiles(targetName, 'Resources')).toContain(
      'PrivacyInfo.xcprivacy',
    );
  });

  test('is entitled to the App Group that holds the widget texts', () => {
    const storeSource = readProjectFile(
      'ios/AffirmationWidget/AffirmationStore.swift',
    );
    const entitlements = readPlist(`${targetName}/${targetName}.entitlements`);

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      listCaptures(storeSource, /suiteName = "(.+)"/g),
    );
  });
});

test('the app embeds the widget', () => {
  expect(listPhaseFiles('Sotto', 'CopyFiles')).toEqual([
    'AffirmationWidget.appex',
  ]);
});

test('the app declares every font in src/assets', () => {
  expect(readPlist('Sotto/Info.plist').UIAppFonts).toEqual(
    listFileNames('src/assets/fonts', /\.ttf$/),
  );
});

test('the app declares background audio', () => {
  expect(readPlist('Sotto/Info.plist').UIBackgroundModes).toEqual(['audio']);
});

test('the app icon has no alpha channel, which the App Store rejects', () => {
  const colorTypeOffset = 25;
  const rgbColorType = 2;
  const png = readFileSync(
    path.join(
      PROJECT_ROOT,
      'ios/Sotto/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect(png[colorTypeOffset]).toBe(rgbColorType);
});

test('the widget opens WIDGET_URL', () => {
  expect(
    readProjectFile('ios/AffirmationWidget/AffirmationWidget.swift'),
  ).toContain(`"${WIDGET_URL}"`);
});

test('the widget rotates every WIDGET_ROTATION_INTERVAL_MS', () => {
  expect(
    readProjectFile('ios/AffirmationWidget/AffirmationProvider.swift'),
  ).toContain(`rotationIntervalSec = ${WIDGET_ROTATION_INTERVAL_MS / 1000}\n`);
});
