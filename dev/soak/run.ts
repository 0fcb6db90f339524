import { setImmediate as settle } from 'node:timers/promises';
import { settingsChanged } from '../../src/redux/settings/slice';
import { cloudServer } from '../cloudServer';
import { ACTIONS } from './actions';
import { Device } from './device';
import { seededDice, type Dice } from './dice';
import { countFaults, FAULTS, shownOn, type Faults } from './invariants';
import type { Ledger } from './ledger';

const STEPS = 2400;
const STEP_KINDS: [number, 'call' | 'delivery' | 'action' | 'time'][] = [
  [76, 'call'],
  [14, 'delivery'],
  [6, 'action'],
  [4, 'time'],
];
const FAILING_CALLS = 0.03;
const QUIET_ROUNDS = 25;
/** Longer than any backoff. */
const ROUND_MS = 600_000;

interface SoakResult {
  faults: Faults;
  /** How hard the runs were: saved edits, deletes, and conflict copies showing at the end. */
  work: Record<'edits' | 'deletes' | 'copies', number>;
  failedSeeds: number[];
}

/** One small thing to happen next, so that anything can come between any two of the app's steps. */
function chooseStep(devices: Device[], dice: Dice, ledger: Ledger): (() => void) | undefined {
  const device = dice.pick(devices) as Device;
  const { calls, store } = device.app;
  switch (dice.weighted(STEP_KINDS)) {
    case 'call': {
      const call = dice.pick(calls);
      return call && (() => calls.splice(calls.indexOf(call), 1)[0].finish(dice.chance(FAILING_CALLS)));
    }
    case 'delivery': {
      const id = dice.pick(device.cloud.undelivered());
      return id && device.online ? () => device.cloud.deliver(id) : undefined;
    }
    case 'action': {
      const scene = { device, dice, ledger, dispatch: store.dispatch, state: store.getState() };
      return () => void Promise.resolve(dice.weighted(ACTIONS)(scene)).catch(() => {});
    }
    case 'time':
      return () => devices.forEach(each => each.wait(500));
  }
}

/** Lets everything through until the apps are idle. True if anything reached the cloud or came from it. */
async function quietRound(devices: Device[]): Promise<boolean> {
  devices.forEach(device => device.wait(ROUND_MS));
  do {
    devices.forEach(device => device.app.calls.splice(0).forEach(call => call.finish(false)));
    await settle();
  } while (devices.some(device => device.app.calls.length > 0));

  const isBusy = devices.some(
    ({ cloud, app }) => cloud.undelivered().length > 0 || app.store.getState().sync.busy,
  );
  devices.forEach(({ cloud }) => cloud.undelivered().forEach(cloud.deliver));
  return isBusy;
}

async function reconnectAndSettle(devices: Device[]): Promise<boolean> {
  for (const device of devices) {
    device.setOnline(true);
    device.cloud.setMode('normal');
    device.app.store.dispatch(settingsChanged({ cloudSync: true }));
  }
  for (let round = 0, idleRounds = 0; round < QUIET_ROUNDS; round++) {
    idleRounds = (await quietRound(devices)) ? 0 : idleRounds + 1;
    if (idleRounds === 2) return true;
  }
  return false;
}

/** Three real stores share one unreliable cloud, once for each seed from `firstSeed` on. */
export async function soak(runs: number, firstSeed: number): Promise<SoakResult> {
  const result: SoakResult = {
    faults: { lost: 0, spurious: 0, duplicate: 0, resurrected: 0, dangling: 0, diverged: 0 },
    work: { edits: 0, deletes: 0, copies: 0 },
    failedSeeds: [],
  };
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    const dice = seededDice(seed);
    const server = cloudServer({ keepsConflicts: dice.chance(0.5) });
    const devices = [0, 1, 2].map(() => new Device(server, { next: dice.uuid }));
    const ledger: Ledger = { lastToken: 0, saved: new Set(), deleted: [] };

    for (let i = 0; i < STEPS; i++) {
      const step = chooseStep(devices, dice, ledger);
      if (!step) continue;
      step();
      await settle();
      devices.forEach(device => device.reportSaves(ledger));
    }
    const settled = await reconnectAndSettle(devices);
    devices.forEach(device => device.unsavedTokens.forEach(token => ledger.saved.add(token)));

    const faults = countFaults(devices, ledger, settled);
    for (const name of FAULTS) result.faults[name] += faults[name];
    if (FAULTS.some(name => faults[name] > 0)) result.failedSeeds.push(seed);
    result.work.edits += ledger.saved.size;
    result.work.deletes += ledger.deleted.length;
    result.work.copies += shownOn(devices[0]).filter(pattern => pattern.autoCopy).length;
  }
  return result;
}
