/** The rejection handler of background work that a later run repeats, or whose loss is harmless. */
export function ignoreFailure(): void {}
