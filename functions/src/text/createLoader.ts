/** Defers `load` to the first call, and shares its result with every later call. A failed load is tried again. */
export function createLoader<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
