import { v5 as uuidFromName } from 'uuid';
import { withSuffix } from '../pattern/names';
import type { Pattern } from '../pattern/types';
import { descends, isSameVersion, type Version } from './versions';

const COPY_NAMESPACE = '6f1d3c0e-52b7-4c59-9a41-7be0d2a8c913';

interface Merged {
  winner: Pattern;
  /** The versions that lost a conflict, each as a pattern of its own. */
  copies: Pattern[];
}

/** Every device that meets this loser gives its copy the same id, so there is only ever one. */
export function copyIdOf(loser: Version): string {
  return uuidFromName(`${loser.writer} ${loser.updatedAt}`, COPY_NAMESPACE);
}

export function conflictCopy(loser: Pattern): Pattern {
  const name = loser.deletedAt ? loser.name : withSuffix(loser.name, ' (conflict)');
  return { ...loser, id: copyIdOf(loser), name, autoCopy: true };
}

function isNewer(a: Version, b: Version): boolean {
  return a.updatedAt === b.updatedAt ? a.writer > b.writer : a.updatedAt > b.updatedAt;
}

/** Merges one or more versions of a pattern. Of equal versions, the first is kept. */
export function merge(versions: readonly Pattern[]): Merged {
  const latest = versions.filter(
    (version, index) =>
      !versions.some((other, i) => descends(other, version) || (i < index && isSameVersion(other, version))),
  );
  const winner = versions.reduce((newest, version) => (isNewer(version, newest) ? version : newest));
  return { winner, copies: latest.filter(version => version !== winner).map(conflictCopy) };
}

type Listed = Version & Pick<Pattern, 'deletedAt' | 'autoCopy'>;

/** Leaves out tombstones, and untouched conflict copies whose work was carried on, or deleted, elsewhere. */
export function onlyVisible<Item extends Listed>(all: readonly Item[]): Item[] {
  const live = all.filter(item => !item.deletedAt);
  const heirs = new Map(live.filter(item => item.autoCopy).map(copy => [copy.writer, [] as Item[]]));
  if (heirs.size === 0) return live;
  for (const item of all) {
    for (const writer in item.lineage) heirs.get(writer)?.push(item);
  }
  return live.filter(item => !item.autoCopy || !heirs.get(item.writer)?.some(heir => descends(heir, item)));
}
