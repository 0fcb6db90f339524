import { readBackup, refuseOversizeBackup } from '../../utils/backup/file';
import { makeBackup } from '../../utils/backup/make';
import { restore, type Restored } from '../../utils/backup/restore';
import { runJob, type JobWatcher } from '../../utils/job';
import type { Pattern } from '../../utils/pattern/types';
import { Refusal } from '../../utils/refusal';
import type { IncomingFile, OutgoingFile } from '../../utils/services/files';
import { liveFolders } from '../../utils/storage/folderRecord';
import { newWriter, nextVersion } from '../../utils/sync/versions';
import { countOf } from '../../utils/words';
import { selectVisibleSummaries } from '../library/selectors';
import { problemShown } from '../messages/slice';
import { saveNow } from '../saving/thunks';
import type { AppThunk } from '../types';

/** The share of a restore that goes to reading the file. */
const READING = 0.2;

/** An edit that storage would not take goes in too: a backup may be its only way out. */
function readForBackup(patternIds: string[]): AppThunk<Promise<(Pattern | null)[]>> {
  return (_dispatch, getState, { records, clock, ids }) =>
    records.withLibrary(library =>
      Promise.all(
        patternIds.map(id => {
          const unsaved: Pattern | undefined = getState().saving.unsaved[id];
          return unsaved ? nextVersion(unsaved, newWriter(ids), clock.now()) : library.read(id);
        }),
      ),
    );
}

/**
 * One file of these patterns and their folders, or of the whole library with its empty folders too.
 * Null if it was cancelled.
 */
export function backUp(
  patternIds: readonly string[] | 'all',
  name: string,
  watcher: JobWatcher = {},
): AppThunk<Promise<OutgoingFile | null>> {
  return async (dispatch, getState, { records }) => {
    await dispatch(saveNow());
    const allFolders = await records.withLibrary(library => liveFolders([...library.folders.values()]));
    const chosen = patternIds === 'all' ? null : new Set(patternIds);
    const summaries = selectVisibleSummaries(getState()).filter(({ id }) => !chosen || chosen.has(id));
    const used = new Set(summaries.map(summary => summary.folderId));
    const folders = allFolders.filter(({ id }) => !chosen || used.has(id));
    if (summaries.length + folders.length === 0) throw new Refusal('There are no patterns to back up.');

    let leftOut = 0;
    async function read(ids: string[]): Promise<Pattern[]> {
      const patterns = (await dispatch(readForBackup(ids))).filter(pattern => pattern !== null);
      leftOut += ids.length - patterns.length;
      return patterns.filter(pattern => !pattern.deletedAt);
    }
    const file = await makeBackup({ name, folders, summaries, read }, watcher);
    if (leftOut > 0) dispatch(problemShown(`Left out ${countOf(leftOut, 'pattern')} that couldn't be read.`));
    return file;
  };
}

function describe({ ids, alreadyThere, unreadable }: Restored): string {
  const sentences = [`Restored ${countOf(ids.length, 'pattern')}.`];
  if (alreadyThere > 0) sentences.push(`Skipped ${alreadyThere} already in your library.`);
  if (unreadable > 0) sentences.push(`Couldn't read ${countOf(unreadable, 'item')} of the backup.`);
  return sentences.join(' ');
}

/** Adds a backup's patterns and folders, and overwrites nothing. Cancelling keeps what was added so far. */
export function restoreBackup(
  file: IncomingFile,
  { onProgress, isCancelled }: JobWatcher = {},
): AppThunk<Promise<Restored & { message: string }>> {
  return async (_dispatch, _getState, services) => {
    refuseOversizeBackup(file.size);
    const between = (from: number, to: number): JobWatcher => ({
      isCancelled,
      onProgress: progress => onProgress?.(from + (to - from) * progress),
    });
    const backup = await runJob(readBackup(await file.read()), between(0, READING));
    const restored = await restore(backup ?? { records: [], count: 0 }, services, between(READING, 1));
    return { ...restored, message: describe(restored) };
  };
}
