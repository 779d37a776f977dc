import {publishVoicesAndMusic} from '../../tools/catalog/publishVoicesAndMusic';
import {createSeedPublisher} from './catalog/createSeedPublisher';

/** Runs before the URL is printed, for browser tests too. */
export async function seedVoicesAndMusic(): Promise<void> {
  await publishVoicesAndMusic(createSeedPublisher());
}

/** Runs in the background of `npm run dev`. */
export async function seedCatalog(): Promise<void> {}
