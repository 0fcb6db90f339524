import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

/** Before Android 12, SQLite takes at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

function batchesOf(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
}

export function deviceStorage(): KeyValueStorage {
  const database = createAsyncStorage('thrum');
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batches = await Promise.all(batchesOf(keys).map(batch => database.getMany(batch)));
      return Object.assign({}, ...batches);
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of batchesOf(keys)) await database.removeMany(batch);
    },
  };
}
