import type { CloudEntry, CloudProblem } from '../services/cloud';
import { chunks } from '../chunks';
import type { Unreadable } from '../storage/document';
import type { Library } from '../storage/library';
import { mayUseAccount } from './account';
import type { SyncContext } from './context';
import { FOLDERS_ID, syncFolders } from './folders';
import { syncPatterns } from './patterns';
import { clearOldTombstones } from './tombstones';

const BATCH_SIZE = 25;

export type SyncProblem = CloudProblem | 'new-account' | 'failed';

export interface SkippedFile {
  name: string;
  problem: Unreadable;
  /** Something on this phone cannot be uploaded while the file is in its place. */
  blocksUpload: boolean;
}

export interface PassReport {
  problem: SyncProblem | null;
  /** Files are still on their way to or from the cloud. */
  waiting: boolean;
  skipped: SkippedFile[];
}

type Listing = Map<string, CloudEntry>;

export function stoppedBy(problem: SyncProblem | null): PassReport {
  return { problem, waiting: false, skipped: [] };
}

/** The patterns, listed or local, whose file is not known to hold the stored version. */
function outOfStep(library: Library, listing: Listing): string[] {
  const { summaries } = library;
  const ids: string[] = [];
  listing.forEach(({ id, mark }) => {
    if (summaries.get(id)?.cloudMark !== mark && id !== FOLDERS_ID && !library.isUnreadable(id)) ids.push(id);
  });
  summaries.forEach(({ id }) => {
    if (!listing.has(id)) ids.push(id);
  });
  return ids;
}

function skippedFiles(library: Library, skipped: SyncContext['skipped']): SkippedFile[] {
  return Array.from(skipped, ([id, { problem }]) => ({
    name: `${id}.json`,
    problem,
    blocksUpload: id === FOLDERS_ID ? library.folders.size > 0 : library.summaries.has(id),
  }));
}

async function exchange(context: SyncContext, isCancelled: () => boolean): Promise<PassReport> {
  const { cloud, storage, records, skipped } = context;
  const entries = await cloud.list();
  // Asked after the listing, since the container writes only to the account that it last listed.
  const { account } = await cloud.status();
  if (!account) return stoppedBy('signed-out');
  if (!(await mayUseAccount(storage, account))) return stoppedBy('new-account');

  const listing: Listing = new Map(entries.map(entry => [entry.id, entry]));
  for (const [id, { mark }] of skipped) {
    if (!mark || listing.get(id)?.mark !== mark) skipped.delete(id);
  }
  const isReadable = (id: string): boolean => listing.get(id)?.downloaded !== false && !skipped.has(id);

  let failures = 0;
  // Folders go first, so that a pattern seldom arrives before its folder.
  if (isReadable(FOLDERS_ID) && !isCancelled()) {
    await syncFolders(context, listing.get(FOLDERS_ID)?.mark).catch(() => failures++);
  }
  await clearOldTombstones(context, listing).catch(() => failures++);
  const ids = await records.withLibrary(library => outOfStep(library, listing));
  for (const batch of chunks(ids.filter(isReadable), BATCH_SIZE)) {
    if (isCancelled()) break;
    const failed = await syncPatterns(context, batch, listing);
    failures += failed;
    if (failed === batch.length) break;
  }

  return {
    problem: failures > 0 ? 'failed' : null,
    waiting: isCancelled() || entries.some(entry => !entry.downloaded),
    skipped: await records.withLibrary(library => skippedFiles(library, skipped)),
  };
}

/** Brings the library and the cloud into step, without ever holding the library while it waits. */
export async function runPass(context: SyncContext, isCancelled: () => boolean): Promise<PassReport> {
  const report = await exchange(context, isCancelled).catch(() => stoppedBy('failed'));
  if (report.problem === 'new-account') return report;
  const status = await context.cloud.status();
  return {
    ...report,
    problem: status.problem ?? report.problem,
    waiting: report.waiting || status.uploading,
  };
}
