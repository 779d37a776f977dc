/** Defers `load` to the first call, and shares its result with every later call. */
export function createLoader<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => (result ??= load());
}
