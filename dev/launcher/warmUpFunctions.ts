import {readFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';

import {splitIntoBatches} from '@sotto/domain/lists';

const FUNCTION_URL_PATTERN = /function initialized \((http[^)]+)\)/g;

/**
 * The emulator starts a process at a function's first call, which on a busy machine outlasts
 * the app's request timeout. This starts each one beforehand.
 */
export async function warmUpFunctions(logFile: string): Promise<void> {
  const log = await readFile(logFile, 'utf8');
  const urls = [...log.matchAll(FUNCTION_URL_PATTERN)].map(([, url]) => url);
  for (const batch of splitIntoBatches(urls, availableParallelism())) {
    await Promise.all(batch.map(url => fetch(url, {method: 'OPTIONS'})));
  }
}
