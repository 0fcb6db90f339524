import { z } from 'zod';
import { documentFormat } from '../storage/document';
import { folderSchema, type FolderRecord } from '../storage/folderRecord';
import { CLOUD_FOLDERS } from '../storage/keys';
import { readVersions, writeMerged } from './cloudFile';
import type { SyncContext } from './context';

export const FOLDERS_ID = '_folders';

const folderFile = documentFormat('thrum-folders', 1, z.object({ folders: z.array(folderSchema) }));

/** The newest stamp wins; the name settles a tie the same way on every device. */
function mergeFolders(versions: readonly FolderRecord[]): FolderRecord[] {
  const rank = (folder?: FolderRecord): string => (folder ? folder.updatedAt + folder.name : '');
  const newest = new Map<string, FolderRecord>();
  for (const folder of versions) {
    if (rank(folder) > rank(newest.get(folder.id))) newest.set(folder.id, folder);
  }
  return [...newest.values()];
}

function fingerprint(folders: Iterable<FolderRecord>): string {
  return JSON.stringify(Array.from(folders, ({ id, updatedAt, name }) => id + updatedAt + name).sort());
}

/** Reads, merges and writes the one file of folders, unless neither side has changed. */
export async function syncFolders(
  { cloud, storage, records, skipped }: SyncContext,
  listedMark: string | undefined,
): Promise<void> {
  const before = await records.withLibrary(library => fingerprint(library.folders.values()));
  const { [CLOUD_FOLDERS]: agreed } = await storage.getMany([CLOUD_FOLDERS]);
  if (agreed === (listedMark ?? '') + before) return;

  const remote = await readVersions(cloud, FOLDERS_ID, folderFile.decode);
  const { folders, local } = await records.withLibrary(async library => {
    const merged = mergeFolders([...library.folders.values(), ...remote.all.flatMap(file => file.folders)]);
    await library.putFolders(merged.filter(folder => folder !== library.folders.get(folder.id)));
    return { folders: merged, local: fingerprint(library.folders.values()) };
  });
  if (remote.problem) {
    skipped.set(FOLDERS_ID, { mark: listedMark, problem: remote.problem });
    return;
  }

  const isCurrent = fingerprint(remote.current?.folders ?? []) === fingerprint(folders);
  const json = isCurrent ? null : folderFile.encode({ folders });
  const newMark = await writeMerged(cloud, FOLDERS_ID, json, remote.merged);
  await storage.setMany({ [CLOUD_FOLDERS]: (newMark ?? listedMark ?? '') + local });
}
