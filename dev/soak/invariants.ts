import { selectVisibleSummaries } from '../../src/redux/library/selectors';
import { selectSyncBadge } from '../../src/redux/sync/selectors';
import type { Pattern } from '../../src/utils/pattern/types';
import { FOLDER, PATTERN } from '../../src/utils/storage/keys';
import { decodePattern } from '../../src/utils/storage/patternRecord';
import type { Device } from './device';
import { tokensOf, type Ledger } from './ledger';

export const FAULTS = ['lost', 'spurious', 'duplicate', 'resurrected', 'dangling', 'diverged'] as const;

export type Faults = Record<(typeof FAULTS)[number], number>;

/** The stored patterns behind the Library's rows. */
export function shownOn(device: Device): Pattern[] {
  return selectVisibleSummaries(device.app.store.getState())
    .flatMap(({ id }) => decodePattern(device.stored.get(PATTERN + id) ?? '').value ?? [])
    .sort((a, b) => a.id.localeCompare(b.id));
}

function libraryOn(device: Device): string {
  const folders = device.app.store.getState().library.folders.map(({ id, name }) => [id, name]);
  return JSON.stringify([
    folders,
    shownOn(device).map(each => [each.id, each.name, each.folderId, tokensOf(each)]),
  ]);
}

const isWithin = (part: number[], whole: number[]): boolean => part.every(token => whole.includes(token));

/** Judges by tokens alone, never by stamps or lineage. */
export function countFaults(devices: Device[], ledger: Ledger, settled: boolean): Faults {
  const shown = shownOn(devices[0]).map(pattern => ({ ...pattern, tokens: tokensOf(pattern) }));
  const accountedFor = new Set([...shown.flatMap(each => each.tokens), ...ledger.deleted.flat()]);
  const agree = new Set(devices.map(libraryOn)).size === 1;
  const saySo = devices.every(device => selectSyncBadge(device.app.store.getState())?.state === 'synced');
  return {
    lost: [...ledger.saved].filter(token => !accountedFor.has(token)).length,
    spurious: shown.filter(
      copy => copy.autoCopy && shown.some(other => other !== copy && isWithin(copy.tokens, other.tokens)),
    ).length,
    duplicate: shown.length - new Set(shown.map(each => each.tokens.join())).size,
    resurrected: shown.filter(each => ledger.deleted.some(version => isWithin(each.tokens, version))).length,
    dangling: shown.filter(each => each.folderId && !devices[0].stored.has(FOLDER + each.folderId)).length,
    diverged: settled && agree && saySo ? 0 : 1,
  };
}
