import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {publishVoicesAndMusic} from '../../tools/catalog/publishVoicesAndMusic';
import {createSeedPublisher} from './catalog/createSeedPublisher';

/** Runs before the URL is printed, for browser tests too. */
export async function seedVoicesAndMusic(): Promise<void> {
  await publishVoicesAndMusic(createSeedPublisher());
}

/** Runs in the background of `npm run dev`, in a low-priority process that ends with this one. */
export async function seedCatalog(): Promise<void> {
  const seedProcess = fork(path.join(__dirname, 'catalog/backgroundSeed.ts'));
  const [exitCode] = await once(seedProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`The catalog seed stopped with exitCode=${exitCode}`);
  }
}
