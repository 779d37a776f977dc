import type {KeyValueStorage, SecureStorage} from '../../src/device/storage';

export function createMemoryStorage(): KeyValueStorage & SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    clearItems: async () => items.clear(),
  };
}
