import type { Pattern } from '../pattern/types';
import type { CloudEntry } from '../services/cloud';
import type { Decoded } from '../storage/document';
import { decodePattern, encodePattern } from '../storage/patternRecord';
import { readVersions, writeMerged } from './cloudFile';
import type { SyncContext } from './context';
import { isSameVersion } from './versions';

function decodeFile(id: string, text: string): Decoded<Pattern> {
  const decoded = decodePattern(text);
  return decoded.value && decoded.value.id !== id ? { problem: 'damaged' } : decoded;
}

/** One file that the cloud will not give or take must not hold up the others. */
async function thoseThatSucceed<Result>(calls: Promise<Result>[]): Promise<Result[]> {
  const outcomes = await Promise.allSettled(calls);
  return outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? [outcome.value] : []));
}

/** Reads, merges and writes a few patterns together. Gives how many of them the cloud failed on. */
export async function syncPatterns(
  { cloud, records, skipped }: SyncContext,
  ids: readonly string[],
  listing: ReadonlyMap<string, CloudEntry>,
): Promise<number> {
  const files = await thoseThatSucceed(
    ids.map(async id => ({ id, ...(await readVersions(cloud, id, text => decodeFile(id, text))) })),
  );

  const winners = new Map<string, Pattern | null>();
  await records.withLibrary(async library => {
    for (const { id, all } of files) winners.set(id, await library.merge(id, all));
  });

  const marked = await thoseThatSucceed(
    files.map(async ({ id, current, problem, merged }) => {
      const mark = listing.get(id)?.mark;
      const winner = winners.get(id);
      if (problem) skipped.set(id, { mark, problem });
      if (problem || !winner) return [];
      const json = current && isSameVersion(current, winner) ? null : encodePattern(winner);
      const newMark = await writeMerged(cloud, id, json, merged);
      return [{ ...winner, cloudMark: newMark ?? mark ?? null }];
    }),
  );
  await records.withLibrary(library => library.setCloudMarks(marked.flat()));
  return ids.length - marked.length;
}
