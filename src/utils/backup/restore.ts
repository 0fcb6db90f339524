import type { JobWatcher } from '../job';
import { batchesByWeight, workThrough } from '../pacing';
import type { Pattern } from '../pattern/types';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Ids } from '../services/system';
import { folderRecord, liveFolders, newFolder, type FolderRecord } from '../storage/folderRecord';
import type { Library } from '../storage/library';
import { decodePattern, scoreKey } from '../storage/patternRecord';
import type { Records } from '../storage/records';
import { onlyVisible } from '../sync/merge';
import { firstVersion, newWriter, nextVersion } from '../sync/versions';
import { countOf } from '../words';
import type { BackupRecords } from './file';

const BATCH_CHARACTERS = 24_000;

type RestoreServices = Pick<Services, 'clock' | 'ids'> & { records: Records };

export interface Restored {
  /** The patterns that were added. */
  ids: string[];
  alreadyThere: number;
  /** Records that are damaged, from a newer Thrum, or missing from a file that was cut short. */
  unreadable: number;
}

/** Gives, for each folder's id in the backup, the live folder that takes its patterns. */
async function restoreFolders(
  library: Library,
  folders: readonly FolderRecord[],
  { clock, ids }: RestoreServices,
): Promise<Map<string, string>> {
  const live = liveFolders([...library.folders.values()]);
  const added: FolderRecord[] = [];
  const homes = new Map<string, string>();
  for (const folder of liveFolders(folders)) {
    let home = live.find(({ id }) => id === folder.id) ?? live.find(({ name }) => name === folder.name);
    if (!home) {
      const isTaken = library.folders.has(folder.id) || library.isUnreadable(folder.id);
      home = isTaken ? newFolder(ids.next(), folder.name, [...live, ...added], clock.now()) : folder;
      added.push(home);
    }
    homes.set(folder.id, home.id);
  }
  await library.putFolders(added);
  return homes;
}

/** Tells whether the library held a pattern of the same name and content. Each can answer for one only. */
function twinFinder(library: Library): (pattern: Pattern) => Promise<boolean> {
  const unread = new Map<string, string[]>();
  for (const { id, name } of onlyVisible([...library.summaries.values()])) {
    if (!unread.get(name)?.push(id)) unread.set(name, [id]);
  }
  const unclaimed = new Map<string, number>();
  const tally = (pattern: Pattern, change: number): number => {
    const key = pattern.name + scoreKey(pattern);
    const count = (unclaimed.get(key) ?? 0) + change;
    unclaimed.set(key, count);
    return count;
  };
  return async pattern => {
    const namesakes = unread.get(pattern.name);
    if (!namesakes) return false;
    for (const id of namesakes.splice(0)) {
      const stored = await library.read(id);
      if (stored) tally(stored, 1);
    }
    return tally(pattern, -1) >= 0;
  };
}

/** A pattern keeps its identity where it can, so that a later sync with the original does not double it. */
function asRestored(pattern: Pattern, folderId: string | null, isIdTaken: boolean, ids: Ids): Pattern {
  // A conflict copy that kept its stamps could be hidden by a record that descends from it.
  if (isIdTaken || pattern.autoCopy) {
    return {
      ...firstVersion(pattern, folderId, Date.parse(pattern.updatedAt), ids),
      createdAt: pattern.createdAt,
    };
  }
  return folderId === pattern.folderId ? pattern : nextVersion({ ...pattern, folderId }, newWriter(ids), 0);
}

/** Only ever adds. If it stops part way, restoring again adds the rest. */
export async function restore(
  { records: texts, count }: BackupRecords,
  services: RestoreServices,
  watcher: JobWatcher,
): Promise<Restored> {
  const { records, ids } = services;
  const restored: Restored = { ids: [], alreadyThere: 0, unreadable: count - texts.length };
  const isTwin = await records.withLibrary(twinFinder);
  const homes = new Map<string | null, string>();

  async function restoreBatch(library: Library, batch: string[]): Promise<void> {
    const patterns: Pattern[] = [];
    const folders: FolderRecord[] = [];
    for (const text of batch) {
      const record = decodePattern(text).value ?? folderRecord.decode(text).value;
      if (!record || record.deletedAt) restored.unreadable++;
      else if (!('events' in record)) folders.push(record);
      else if (await isTwin(record)) restored.alreadyThere++;
      else patterns.push(record);
    }
    for (const [id, home] of await restoreFolders(library, folders, services)) homes.set(id, home);
    const added = new Map<string, Pattern>();
    for (const pattern of patterns) {
      const isIdTaken = library.knows(pattern.id) || added.has(pattern.id);
      const next = asRestored(pattern, homes.get(pattern.folderId) ?? null, isIdTaken, ids);
      added.set(next.id, next);
    }
    await library.add([...added.values()]);
    restored.ids.push(...added.keys());
  }

  try {
    const batches = batchesByWeight(texts, text => text.length, BATCH_CHARACTERS);
    await workThrough(batches, watcher, batch =>
      records.withLibrary(library => restoreBatch(library, batch)),
    );
    return restored;
  } catch {
    throw new Refusal(
      `Restoring stopped after ${countOf(restored.ids.length, 'pattern')}. Check that the phone has free space, ` +
        'then import the backup again to add the rest.',
    );
  }
}
