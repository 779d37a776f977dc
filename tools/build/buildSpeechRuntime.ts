import {cp, mkdir, mkdtemp, readdir, rename, rmdir} from 'node:fs/promises';
import path from 'node:path';

import {build, type Plugin} from 'esbuild';

import {dependencies} from '../../functions/package.json';
import {createSpeechSynthesizer} from '../../functions/src/speech/createSpeechSynthesizer';
import type {SpeechSynthesizer} from '../../functions/src/speech/SpeechSynthesizer';
import {WORKER_FILE_NAME} from '../../functions/src/speech/workerPool';
import {PROJECT_ROOT} from '../projectRoot';

const LOCAL_RUNTIME_DIRECTORY = path.join(PROJECT_ROOT, '.local/speech');
export const VOICE_DATA_DIRECTORY = path.join(
  PROJECT_ROOT,
  'content/voices/data',
);

/** Writes the bundled worker and the voice files. `outputDirectory` must be able to resolve node_modules. */
export async function buildSpeechRuntime(
  outputDirectory: string,
  plugins: Plugin[] = [],
): Promise<void> {
  await cp(VOICE_DATA_DIRECTORY, outputDirectory, {recursive: true});
  await build({
    entryPoints: [path.join(PROJECT_ROOT, 'functions/src/speech/worker.ts')],
    outfile: path.join(outputDirectory, WORKER_FILE_NAME),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    plugins,
    // Inlines numeric constants. Bundling makes them variables, which slows the per-sample loops.
    minifySyntax: true,
    external: Object.keys(dependencies).filter(
      name => !name.startsWith('@sotto/'),
    ),
  });
}

/** For commands, seeds and tests. Files are replaced by atomic renames, so processes can call it at once. */
export async function createLocalSpeechSynthesizer(): Promise<SpeechSynthesizer> {
  await mkdir(LOCAL_RUNTIME_DIRECTORY, {recursive: true});
  const stagingDirectory = await mkdtemp(`${LOCAL_RUNTIME_DIRECTORY}-`);
  await buildSpeechRuntime(stagingDirectory);
  for (const fileName of await readdir(stagingDirectory)) {
    await rename(
      path.join(stagingDirectory, fileName),
      path.join(LOCAL_RUNTIME_DIRECTORY, fileName),
    );
  }
  await rmdir(stagingDirectory);
  return createSpeechSynthesizer({runtimeDirectory: LOCAL_RUNTIME_DIRECTORY});
}
