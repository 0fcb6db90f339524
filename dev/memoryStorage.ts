import type { KeyValueStorage } from '../src/utils/services/storage';

export function memoryStorage(entries: Map<string, string> = new Map()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async values => Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}
