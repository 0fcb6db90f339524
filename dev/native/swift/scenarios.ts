import { makeEvents } from '../../../src/utils/pattern/repair';
import { sliceEvents } from '../../../src/utils/pattern/slice';
import { planCoreHaptics } from '../../../src/utils/playback/coreHaptics/plan';
import type { EnginePlan } from '../../../src/utils/services/engine';

interface Scenario {
  /** For main.swift, separated by commas. */
  steps: string;
  /** Players that started together, when, and when they were stopped: "2 at 0.01 until 0.2". */
  players: string[];
  /** What the caller was told, and when. Plays are numbered from 1. */
  notes: string[];
}

const envelope = { enabled: true, attack: 0.1, decay: 0.1, sustain: 0.5, release: 0.2 };
const tapAndBuzz = makeEvents([
  { type: 'transient', time: 0 },
  { type: 'continuous', time: 0, duration: 1, envelope },
]);
const whole = planCoreHaptics(tapAndBuzz, 1);

/** A whole pass has two layers and lasts 1 s. From the playhead, it has one and lasts 0.6 s. */
export const PLANS: Record<string, EnginePlan> = {
  whole: { first: whole, later: whole },
  fromPlayhead: { first: planCoreHaptics(sliceEvents(tapAndBuzz, 0.4, 1), 0.6), later: whole },
  noLength: { first: whole, later: { ...whole, duration: 0 } },
};

const afterLosingTheEngine = (fault: string): Scenario => ({
  steps: `loop whole, wait 0.5, ${fault}, wait 2.5, report, play whole, wait 2`,
  players: ['2 at 0.01 until 0.5', '2 at 3.01'],
  notes: ['0 started 1', '0.5 interrupted 1', '3 engine 1 off', '3 started 2', '4.01 ended 2'],
});

export const ENGINE_SCENARIOS: Record<string, Scenario> = {
  'plays on the warmed engine, and tells of the end': {
    steps: 'warmUp, wait 1, report, play whole, wait 3, report',
    players: ['2 at 1.01'],
    notes: ['1 engine 1 running', '1 started 1', '2.01 ended 1', '4 engine 1 running'],
  },
  'loops from the playhead, then from 0, until it is stopped': {
    steps: 'loop fromPlayhead, wait 2, stop, wait 5',
    players: ['1 at 0', '2 at 0.6', '2 at 1.6 until 2'],
    notes: ['0 started 1'],
  },
  'withdraws a pass that was scheduled before the stop': {
    steps: 'loop whole, wait 0.95, stop, wait 5',
    players: ['2 at 0.01 until 0.95', '2 at 1.01 until 0.95'],
    notes: ['0 started 1'],
  },
  'keeps the beat when its timer is late': {
    steps: 'loop whole, wait 0.8, stall 0.2, wait 1.5',
    players: ['2 at 0.01', '2 at 1.01', '2 at 2.01'],
    notes: ['0 started 1'],
  },
  'skips the passes that a long stall missed': {
    steps: 'loop whole, wait 0.5, stall 4.2, wait 1.5',
    players: ['2 at 0.01', '2 at 5.01', '2 at 6.01'],
    notes: ['0 started 1'],
  },
  'stops the last play before a quick replay, and tells only of the latest': {
    steps: 'loop whole, play whole, wait 0.3, play whole, wait 5',
    players: ['2 at 0.01 until 0', '2 at 0.01 until 0.3', '2 at 0.31'],
    notes: ['0 started 1', '0 started 2', '0.3 started 3', '1.31 ended 3'],
  },
  'recovers from an interruption': afterLosingTheEngine('interrupt'),
  'recovers from a reset': afterLosingTheEngine('reset'),
  'recovers from an app switch': afterLosingTheEngine('suspend'),
  'ignores a late stop from before an app switch': {
    steps: 'warmUp, wait 1, holdEngine, suspend, play whole, wait 0.5, tellHeldEngineStopped, wait 2',
    players: ['2 at 1.01'],
    notes: ['1 started 1', '2.01 ended 1'],
  },
  'says nothing of an idle shutdown': {
    steps: 'warmUp, wait 120, idle, play whole, wait 2',
    players: ['2 at 120.01'],
    notes: ['120 started 1', '121.01 ended 1'],
  },
  'replaces an engine that died unannounced': {
    steps: 'warmUp, wait 1, break, play whole, wait 2, report',
    players: ['2 at 1.01'],
    notes: ['1 started 1', '2.01 ended 1', '3 engine 2 running'],
  },
  'ends a loop whose next pass cannot start': {
    steps: 'loop whole, wait 0.5, break, wait 5',
    players: ['2 at 0.01 until 0.5'],
    notes: ['0 started 1', '0.86 interrupted 1'],
  },
  'reports an engine that will not start, and plays once it does': {
    steps: 'refuse true, warmUp, play whole, wait 1, refuse false, play whole, wait 2',
    players: ['2 at 1.01'],
    notes: ['0 failed 1', '1 started 2', '2.01 ended 2'],
  },
  'refuses a loop of no length': { steps: 'loop noLength, wait 2', players: [], notes: ['0 failed 1'] },
  'fails without hardware': {
    steps: 'removeHardware, warmUp, play whole, wait 2',
    players: [],
    notes: ['0 failed 1'],
  },
  'keeps calls in order on its real queue': {
    steps: 'playAndStopOnRealQueue whole',
    players: ['2 at 0.01 until 0'],
    notes: [],
  },
};

/** `FadeHaptic` and `AllHaptics.fade` are exports with two layers. */
export const EXPORT_SCENARIOS: Record<string, Scenario> = {
  'prepares one engine and keeps it': {
    steps: 'call FadeHaptic.prepare, report, call FadeHaptic.play, wait 1, report',
    players: ['2 at 0.01'],
    notes: ['0 engine 1 running', '1 engine 1 running'],
  },
  'replays and stops': {
    steps: 'call FadeHaptic.play, wait 0.2, call FadeHaptic.play, wait 0.2, call FadeHaptic.stop',
    players: ['2 at 0.01 until 0.2', '2 at 0.21 until 0.4'],
    notes: [],
  },
  'plays beside another export': {
    steps: 'call FadeHaptic.play, wait 0.2, call AllHaptics.fade.play',
    players: ['2 at 0.01', '2 at 0.21'],
    notes: [],
  },
  'works again after an interruption, a reset and a dead engine': {
    steps: ['wait 0', 'interrupt', 'reset', 'break']
      .map(fault => `${fault}, call FadeHaptic.play, wait 1`)
      .join(', '),
    players: ['2 at 0.01 until 1', '2 at 1.01 until 2', '2 at 2.01 until 3', '2 at 3.01'],
    notes: [],
  },
  'throws if the engine will not start': {
    steps: 'refuse true, call FadeHaptic.play',
    players: [],
    notes: ['0 threw'],
  },
  'does nothing without hardware': { steps: 'removeHardware, call FadeHaptic.play', players: [], notes: [] },
};
