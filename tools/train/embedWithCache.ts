import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {
  createEncoderInput,
  embedTexts,
} from '../../functions/src/text/embedTexts';

const CACHE_DIRECTORY = path.join(__dirname, '../../.local/embeddings');

function getCachePath(cleanedText: string): string {
  const hash = createHash('sha256').update(createEncoderInput(cleanedText));
  return path.join(CACHE_DIRECTORY, hash.digest('hex'));
}

/** The rename is atomic, so an interrupted run leaves no partial entry. */
function writeEmbedding(cachePath: string, embedding: number[]): void {
  const temporaryPath = `${cachePath}.${process.pid}`;
  writeFileSync(temporaryPath, Float32Array.from(embedding));
  renameSync(temporaryPath, cachePath);
}

function readEmbedding(cachePath: string): number[] {
  const bytes = new Uint8Array(readFileSync(cachePath));
  return Array.from(new Float32Array(bytes.buffer));
}

/** `embedTexts` behind a disk cache that has one file for each encoder input. */
export async function embedWithCache(
  cleanedTexts: readonly string[],
): Promise<number[][]> {
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const missingTexts = cleanedTexts.filter(
    text => !existsSync(getCachePath(text)),
  );
  (await embedTexts(missingTexts)).forEach((embedding, index) =>
    writeEmbedding(getCachePath(missingTexts[index]), embedding),
  );
  return cleanedTexts.map(text => readEmbedding(getCachePath(text)));
}
