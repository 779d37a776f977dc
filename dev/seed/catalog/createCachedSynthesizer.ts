import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {deserialize, serialize} from 'node:v8';

import type {CatalogSynthesizer} from '../../../functions/src/catalog/Publisher';
import {calculateHash} from '../../../functions/src/platform/calculateHash';
import {createLocalSpeechSynthesizer} from '../../../tools/build/buildSpeechRuntime';
import {PROJECT_ROOT} from '../../../tools/projectRoot';

const CACHE_DIRECTORY = path.join(PROJECT_ROOT, '.local/render-cache');

/** A change to any file in these directories can change a render. */
const ENGINE_DIRECTORIES = [
  'content/pronunciation',
  'content/voices',
  'domain/src/pacing',
  'functions/src/speech',
];

function calculateEngineHash(): string {
  const fileHashes = ENGINE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_ROOT, directory), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(file => file.isFile() && !file.name.endsWith('.test.ts'))
    .map(file =>
      calculateHash(readFileSync(path.join(file.parentPath, file.name))),
    );
  return calculateHash(fileHashes.sort().join());
}

/** The real synthesizer behind a disk cache. It is built only on a cache miss. */
export function createCachedSynthesizer(): CatalogSynthesizer {
  const engineHash = calculateEngineHash();
  let localSynthesizer: Promise<CatalogSynthesizer> | undefined;

  async function readOrRender<Result>(
    request: object,
    render: (synthesizer: CatalogSynthesizer) => Promise<Result>,
  ): Promise<Result> {
    const cacheKey = calculateHash(JSON.stringify([engineHash, request]));
    const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
    if (existsSync(cachePath)) {
      return deserialize(await readFile(cachePath));
    }
    localSynthesizer ??= createLocalSpeechSynthesizer();
    const result = await render(await localSynthesizer);
    // The rename is atomic, so an interrupted run leaves no partial entry.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, {recursive: true});
    await writeFile(temporaryPath, serialize(result));
    await rename(temporaryPath, cachePath);
    return result;
  }

  return {
    renderScript: request =>
      readOrRender(request, synthesizer => synthesizer.renderScript(request)),
    speakText: (text, voiceId) =>
      readOrRender({text, voiceId}, synthesizer =>
        synthesizer.speakText(text, voiceId),
      ),
  };
}
