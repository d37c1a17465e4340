import type { KeyValueStorage } from '@platform/types';

/** A key-value database on `values`, which a test can inspect and modify. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach((entry) => values.set(...entry)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
}
