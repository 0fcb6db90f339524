import type { JobWatcher } from '../job';
import { patternBatches, workThrough } from '../pacing';
import type { Pattern } from '../pattern/types';
import type { OutgoingFile } from '../services/files';
import { folderRecord, type FolderRecord } from '../storage/folderRecord';
import { encodePattern } from '../storage/patternRecord';
import type { Summary } from '../storage/summary';
import { backupWriter } from './file';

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
  const batches = patternBatches(source.summaries, summary => summary.eventCount);
  const finished = await workThrough(batches, watcher, async batch => {
    for (const pattern of await source.read(batch.map(({ id }) => id))) writer.add(encodePattern(pattern));
  });
  return finished ? writer.finish(source.name) : null;
}
