import type { CloudEntry } from '../services/cloud';
import type { Library } from '../storage/library';
import type { Summary } from '../storage/summary';
import type { SyncContext } from './context';
import { descends } from './versions';

const DAY_MS = 86_400_000;
const KEEP_DAYS = 365;
/** Shorter, so that a device whose clock is behind does not put back what another has cleared. */
const RESTORE_DAYS = 335;

function tombstonesBefore(library: Library, stamp: string): Summary[] {
  const all = [...library.summaries.values()];
  const old = all.filter(({ deletedAt }) => deletedAt && deletedAt < stamp);
  if (old.length === 0) return old;
  // Without its tombstone, a copy that it hides would show.
  const copies = all.filter(summary => summary.autoCopy && !summary.deletedAt);
  return old.filter(summary => !copies.some(copy => descends(summary, copy)));
}

/** Clears year-old tombstones from the cloud, the phone and `listing`. */
export async function clearOldTombstones(
  { cloud, records, clock }: SyncContext,
  listing: Map<string, CloudEntry>,
): Promise<void> {
  const daysAgo = (days: number): string => new Date(clock.now() - days * DAY_MS).toISOString();
  for (const summary of await records.withLibrary(library =>
    tombstonesBefore(library, daysAgo(RESTORE_DAYS)),
  )) {
    const entry = listing.get(summary.id);
    if (entry) {
      if (entry.mark !== summary.cloudMark || summary.updatedAt >= daysAgo(KEEP_DAYS)) continue;
      await cloud.remove(summary.id);
      listing.delete(summary.id);
    }
    await records.withLibrary(async library => {
      if (library.summaries.get(summary.id) === summary) await library.forget(summary.id);
    });
  }
}
