import {execFileSync} from 'node:child_process';
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {PROJECT_ROOT} from '../projectRoot';
import {assertNoDevSources} from './assertNoDevSources';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs the two steps that Xcode and Gradle run for a release build. Returns the bytecode's path. */
export async function bundleApp(platform: 'ios' | 'android'): Promise<string> {
  const outputDirectory = path.join(PROJECT_ROOT, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  await mkdir(outputDirectory, {recursive: true});

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {cwd: PROJECT_ROOT},
  );
  const sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  assertNoDevSources(platform, sourceMap.sources);

  execFileSync(
    require.resolve(
      `hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return bytecodePath;
}
