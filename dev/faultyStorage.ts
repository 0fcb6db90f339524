import type { KeyValueStorage } from '../src/utils/services/storage';

export interface FaultyStorage extends KeyValueStorage {
  failing: { reads: boolean; writes: boolean };
}

/** Any storage, made to fail on demand. */
export function faultyStorage(storage: KeyValueStorage): FaultyStorage {
  const failing = { reads: false, writes: false };
  const fail = (detail: unknown): Promise<never> =>
    Promise.reject(new Error(`Storage failed on ${JSON.stringify(detail)}`));
  return {
    failing,
    getAllKeys: () => (failing.reads ? fail('keys') : storage.getAllKeys()),
    getMany: keys => (failing.reads ? fail(keys) : storage.getMany(keys)),
    setMany: entries => (failing.writes ? fail(entries) : storage.setMany(entries)),
    removeMany: keys => (failing.writes ? fail(keys) : storage.removeMany(keys)),
  };
}
