/** Caches the results of the pure function `compute`. A full cache starts again empty. */
export function memoize<Value>(
  compute: (key: string) => Value,
  maxSize: number,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return key => {
    const value = cache.get(key) ?? compute(key);
    if (cache.size >= maxSize) {
      cache.clear();
    }
    cache.set(key, value);
    return value;
  };
}
