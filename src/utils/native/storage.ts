import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';
import { inBatches } from '../storage/batches';

/** Before Android 12, SQLite takes at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

/** Both phones' backup rules go by these names: see DeviceBackup.swift, and res/xml on Android. */
export function deviceStorage(name: 'thrum' | 'thrum-sounds'): KeyValueStorage {
  const database = createAsyncStorage(name);
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batches = await Promise.all(inBatches(keys, KEYS_PER_CALL).map(batch => database.getMany(batch)));
      return Object.assign({}, ...batches);
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of inBatches(keys, KEYS_PER_CALL)) await database.removeMany(batch);
    },
  };
}
