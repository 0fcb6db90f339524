import type { JobWatcher } from '../job';
import type { Pattern } from '../pattern/types';
import type { OutgoingFile } from '../services/files';
import { folderRecord, type FolderRecord } from '../storage/folderRecord';
import { encodePattern } from '../storage/patternRecord';
import type { Summary } from '../storage/summary';
import { backupWriter } from './file';
import { batchesByWeight, workThrough } from './pacing';

const BATCH_EVENTS = 256;

interface BackupSource {
  name: string;
  folders: FolderRecord[];
  summaries: Summary[];
  read(ids: string[]): Promise<Pattern[]>;
}

/** Null if it was cancelled. */
export async function makeBackup(source: BackupSource, watcher: JobWatcher): Promise<OutgoingFile | null> {
  const writer = backupWriter();
  for (const folder of source.folders) writer.add(folderRecord.encode(folder));
  const batches = batchesByWeight(source.summaries, summary => summary.eventCount + 1, BATCH_EVENTS);
  const finished = await workThrough(batches, watcher, async batch => {
    for (const pattern of await source.read(batch.map(({ id }) => id))) writer.add(encodePattern(pattern));
  });
  return finished ? writer.finish(source.name) : null;
}
