import { memoryCloud } from '../../../dev/cloud';
import { cloudServer } from '../../../dev/cloudServer';
import { readPattern } from '../../../src/redux/library/patterns';
import { closePattern, openPattern } from '../../../src/redux/saving/thunks';
import { selectSyncBadge } from '../../../src/redux/sync/selectors';
import { launch, timesOf } from '../library/phone';
import { manualClock } from '../support/testServices';

export const DAY = 86_400_000;

export async function syncingPhone({
  server = cloudServer(),
  clock = manualClock(),
  usesFolder = false,
  mode = 'normal',
  ...overrides
} = {}) {
  const cloud = memoryCloud(clock, { server, usesFolder });
  cloud.setMode(mode);
  const phone = await launch({ clock, cloud, ...overrides });
  return {
    ...phone,
    server,
    badge: () => selectSyncBadge(phone.getState()),
    open: () => phone.getState().editor.pattern,
    async edit(id, time) {
      await phone.dispatch(openPattern(id));
      phone.tapAt(time);
      await phone.dispatch(closePattern());
    },
    /** The times of each pattern's events, by name. */
    async contents() {
      const patterns = await Promise.all(phone.rows().map(row => phone.dispatch(readPattern(row.id))));
      return patterns.map(pattern => `${pattern.name}: ${timesOf(pattern).join(' ')}`).sort();
    },
    relaunch: (changes = {}) =>
      syncingPhone({ server, storage: phone.storage, clock: manualClock(clock.now()), ...changes }),
  };
}

/** A few seconds pass on each phone. */
export async function sync(...phones) {
  for (let round = 0; round < 3; round++) {
    for (const phone of phones) await phone.clock.advance(1000);
  }
}

/** Two phones that both hold the pattern "Tap". */
export async function pair(server = cloudServer()) {
  const [a, b] = [await syncingPhone({ server }), await syncingPhone({ server })];
  const id = await a.add('Tap');
  await sync(a, b);
  return { a, b, id, server };
}
