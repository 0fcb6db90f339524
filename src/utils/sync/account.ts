import type { KeyValueStorage } from '../services/storage';
import { CLOUD_ACCOUNT, CLOUD_FOLDERS } from '../storage/keys';
import type { Records } from '../storage/records';

/** Whether the library may go to this account: it is the first one ever seen, or the one agreed to. */
export async function mayUseAccount(storage: KeyValueStorage, account: string): Promise<boolean> {
  const { [CLOUD_ACCOUNT]: agreed } = await storage.getMany([CLOUD_ACCOUNT]);
  if (!agreed) await storage.setMany({ [CLOUD_ACCOUNT]: account });
  return !agreed || agreed === account;
}

export async function switchAccount(
  storage: KeyValueStorage,
  records: Records,
  account: string,
): Promise<void> {
  // One account's marks say nothing of another's files.
  await records.withLibrary(library =>
    library.setCloudMarks([...library.summaries.values()].map(summary => ({ ...summary, cloudMark: null }))),
  );
  await storage.setMany({ [CLOUD_ACCOUNT]: account, [CLOUD_FOLDERS]: '' });
}
