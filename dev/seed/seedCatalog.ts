/** Runs before the URL is printed, for browser tests too. */
export async function seedVoicesAndMusic(): Promise<void> {}

/** Runs in the background of `npm run dev`. */
export async function seedCatalog(): Promise<void> {}
