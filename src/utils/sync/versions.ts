import type { Design, Pattern } from '../pattern/types';
import type { Ids } from '../services/system';

/** What places one save of a pattern among all the others. */
export type Version = Pick<Pattern, 'updatedAt' | 'writer' | 'lineage'>;

/** Forgetting an older writer can cost a needless conflict copy, never an edit. */
const LINEAGE_LENGTH = 64;

export function isSameVersion(a: Version, b: Version): boolean {
  return a.writer === b.writer && a.updatedAt === b.updatedAt;
}

export function descends(version: Version, from: Version): boolean {
  return !isSameVersion(version, from) && (version.lineage[from.writer] ?? '') >= from.updatedAt;
}

/** The stamp of a change. It is later than the one that it follows, however wrong the clock. */
export function stampAfter(previous: string, now: number): string {
  return new Date(Math.max(now, Date.parse(previous) + 1)).toISOString();
}

/** The last 48 bits of a UUID, because a lineage repeats its writers in every record and summary. */
export function newWriter(ids: Ids): string {
  return ids.next().slice(-12);
}

export function firstVersion(
  { name, events, tempo }: Design,
  folderId: string | null,
  now: number,
  ids: Ids,
): Pattern {
  const stamp = new Date(now).toISOString();
  const writer = newWriter(ids);
  return {
    id: ids.next(),
    name,
    folderId,
    events,
    tempo,
    createdAt: stamp,
    updatedAt: stamp,
    deletedAt: null,
    writer,
    lineage: { [writer]: stamp },
    autoCopy: false,
  };
}

/** Stamps a changed pattern that still carries the stamps of its parent. */
export function nextVersion(changed: Pattern, writer: string, now: number): Pattern {
  const updatedAt = stampAfter(changed.updatedAt, now);
  const ancestors = Object.entries({ ...changed.lineage, [writer]: updatedAt })
    .sort(([, a], [, b]) => (a < b ? -1 : 1))
    .slice(-LINEAGE_LENGTH);
  return { ...changed, updatedAt, writer, lineage: Object.fromEntries(ancestors), autoCopy: false };
}

/** What remains of a deleted pattern: no content, but all that a merge needs. */
export function tombstone({ tempo, ...pattern }: Pattern): Pattern {
  return { ...pattern, name: '', folderId: null, events: [], deletedAt: pattern.updatedAt };
}
