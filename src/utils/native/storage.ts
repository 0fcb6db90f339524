import * as disk from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../services';
import type { KeyValueStorage } from '../services/storage';
import { chunks } from '../chunks';
import { markForBackup } from './markForBackup';

/** Before Android 12, SQLite takes at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

/** Too large for the phone's backup. Android's rules, in res/xml, leave it out by this name. */
const SOUNDS = 'thrum-sounds';

function storageNamed(name: string): KeyValueStorage {
  const database = createAsyncStorage(name);
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batches = await Promise.all(chunks(keys, KEYS_PER_CALL).map(batch => database.getMany(batch)));
      return Object.assign({}, ...batches);
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of chunks(keys, KEYS_PER_CALL)) await database.removeMany(batch);
    },
  };
}

/** On iOS, AsyncStorage takes a database out of the phone's backup as it opens it, and has no setting for that. */
async function keepLibraryInBackup(storages: KeyValueStorage[]): Promise<void> {
  // Any read opens a database.
  await Promise.allSettled(storages.map(storage => storage.getMany(['any'])));
  await markForBackup(disk, `${disk.LibraryDirectoryPath}/Application Support`, SOUNDS);
}

export function deviceStorages(): Pick<Services, 'storage' | 'soundStorage'> {
  const storages = { storage: storageNamed('thrum'), soundStorage: storageNamed(SOUNDS) };
  if (Platform.OS === 'ios') void keepLibraryInBackup(Object.values(storages));
  return storages;
}
