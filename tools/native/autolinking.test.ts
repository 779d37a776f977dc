import {execFile} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

import {beforeAll, expect, test} from 'vitest';

import {PROJECT_ROOT} from '../projectRoot';
import {readProjectFile} from './projectFiles';

const OUTPUT_DIRECTORY = '.local/codegen';
const OUTPUT_PATH = path.join(PROJECT_ROOT, OUTPUT_DIRECTORY);

let libraries: {name: string; platforms: Record<string, object | null>}[];

async function runNode(commandLine: string): Promise<string> {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    commandLine.split(' '),
    {cwd: PROJECT_ROOT},
  );
  return stdout;
}

function listLibrariesUnlinkedOn(platform: string): string[] {
  return libraries
    .filter(({platforms}) => !platforms[platform])
    .map(({name}) => name);
}

function readGeneratedFile(fileName: string): string {
  return readdirSync(OUTPUT_PATH, {recursive: true, encoding: 'utf8'})
    .filter(filePath => path.basename(filePath) === fileName)
    .map(filePath => readProjectFile(path.join(OUTPUT_DIRECTORY, filePath)))
    .join('');
}

// As in `pod install`, codegen reads its libraries from the autolinking output.
beforeAll(async () => {
  const configJson = await runNode('node_modules/react-native/cli.js config');
  libraries = Object.values(JSON.parse(configJson).dependencies);

  const autolinkingPath = path.join(OUTPUT_PATH, 'build/generated/autolinking');
  await rm(OUTPUT_PATH, {recursive: true, force: true});
  await mkdir(autolinkingPath, {recursive: true});
  await writeFile(path.join(autolinkingPath, 'autolinking.json'), configJson);
  await runNode(
    `node_modules/react-native/scripts/generate-codegen-artifacts.js --path . --targetPlatform all --outputPath ${OUTPUT_DIRECTORY}`,
  );
});

test('iOS links every library but Google sign-in and the Android widget', () => {
  expect(listLibrariesUnlinkedOn('ios')).toEqual([
    '@react-native-google-signin/google-signin',
    'react-native-android-widget',
  ]);
});

test('Android links every library but Apple sign-in', () => {
  expect(listLibrariesUnlinkedOn('android')).toEqual([
    '@invertase/react-native-apple-authentication',
  ]);
});

test.each([
  'SpeechTranscriberSpec-generated.mm',
  'NativeSpeechTranscriberSpec.java',
])('codegen writes %s for the local speech module', fileName => {
  expect(readGeneratedFile(fileName)).toContain('transcribeFile');
});

test('iOS registers no component of an unlinked library, which would crash at launch', () => {
  const registry = readGeneratedFile('RCTThirdPartyComponentsProvider.mm');

  expect(registry).toContain('RNSVG');
  expect(registry).not.toMatch(/google/i);
});
