import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {
  type BuildContext,
  context as createBuildContext,
  type Plugin,
} from 'esbuild';

import domainPackage from '../../domain/package.json';
import functionsPackage from '../../functions/package.json';
import {PROJECT_ROOT} from '../projectRoot';
import {buildSpeechRuntime} from './buildSpeechRuntime';

// The workspaces are inlined. Every other package is installed where the bundle runs.
const externalDependencies = Object.fromEntries(
  Object.entries({
    ...domainPackage.dependencies,
    ...functionsPackage.dependencies,
  }).filter(([name]) => !name.startsWith('@sotto/')),
);

/** Inlined, the weights would be parsed at every function's cold start instead of on first use. */
const copyClassifiers: Plugin = {
  name: 'copy-classifiers',
  setup(build) {
    build.onLoad({filter: /classifiers[\\/]\w+\.json$/}, async source => ({
      contents: await readFile(source.path),
      loader: 'copy',
    }));
  },
};

async function writePackageFile(outputDirectory: string): Promise<void> {
  const packageFields = {
    name: 'sotto-functions',
    private: true,
    main: 'index.js',
    engines: {node: '22'},
    dependencies: externalDependencies,
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(packageFields, null, 2),
  );
}

/** Prepares a deployable directory. The returned context's `rebuild` or `watch` writes index.js. */
export async function createFunctionsBuild(
  entryFile: string,
  outputDirectory: string,
  plugins: Plugin[] = [],
): Promise<BuildContext> {
  await mkdir(outputDirectory, {recursive: true});
  await writePackageFile(outputDirectory);
  await buildSpeechRuntime(path.join(outputDirectory, 'speech'), plugins);
  return createBuildContext({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(externalDependencies),
    assetNames: 'classifiers/[name]',
    plugins: [...plugins, copyClassifiers],
  });
}
