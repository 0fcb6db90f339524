import { playLength } from '../../../src/utils/pattern/measure';
import type { Design } from '../../../src/utils/pattern/types';
import { planAndroid } from '../../../src/utils/playback/android/plan';
import type { AndroidPass, VibratorCapabilities } from '../../../src/utils/playback/android/types';

type Command = [name: string, args?: object];
type Entry = [atMs: number, what: string, ...details: unknown[]];

/** Commands for Main.kt, and what the stand-in must record. */
export interface Scenario {
  name: string;
  commands: Command[];
  expected: Entry[];
}

const ON_OFF: VibratorCapabilities = {
  amplitudeControl: false,
  primitiveMs: { CLICK: 0, TICK: 0, LOW_TICK: 0 },
  maxEnvelopePoints: 0,
};
const AMPLITUDE = { ...ON_OFF, amplitudeControl: true };
const CLICKS = { ...AMPLITUDE, primitiveMs: { CLICK: 12, TICK: 5, LOW_TICK: 14 } };

const PHONES: [sdk: number, VibratorCapabilities][] = [
  [24, ON_OFF],
  [26, ON_OFF],
  [30, AMPLITUDE],
  [31, CLICKS],
  [32, { ...CLICKS, primitiveMs: { ...CLICKS.primitiveMs, CLICK: 50 } }],
  [33, { ...CLICKS, primitiveMs: { ...CLICKS.primitiveMs, TICK: 0 } }],
  [36, CLICKS],
  [36, { ...CLICKS, maxEnvelopePoints: 16 }],
  [36, { ...CLICKS, maxEnvelopePoints: 127 }],
];

function phone(sdk: number, capabilities: VibratorCapabilities, hasVibrator: boolean = true): Command {
  return ['phone', { sdk, hasVibrator, ...capabilities }];
}

const wait = (ms: number): Command => ['wait', { ms }];
const stopped = (atMs: number, playId: number, reason: string): Entry => [
  atMs,
  'stopped',
  { playId, reason },
];
const started = (atMs: number): Entry => [atMs, 'resolve', null];

/** On every phone, a design's own export, its case in the set and the app's engine all play its plan. */
export function patternScenarios(designs: Design[]): Scenario[] {
  return PHONES.flatMap(([sdk, capabilities]) =>
    designs.map(({ name, events }, index): Scenario => {
      const first = planAndroid(events, playLength(events), capabilities);
      const played: Entry[] = first.effect ? [[0, 'vibrate', first.effect]] : [];
      return {
        name: `${name} on API ${sdk} with ${JSON.stringify(capabilities)}`,
        commands: [
          phone(sdk, capabilities),
          ['capabilities'],
          ['export', { index }],
          ['export', { index: designs.length + index }],
          ['play', { playId: 1, first }],
          wait(60_000),
        ],
        expected: [
          [0, 'capabilities', { kind: 'android', ...capabilities }],
          ...played,
          ...played,
          ...played,
          started(0),
          stopped(first.durationMs, 1, 'ended'),
        ],
      };
    }),
  );
}

const first: AndroidPass = { durationMs: 40, effect: { tier: 'pulses', timings: [0, 30] } };
const later: AndroidPass = { durationMs: 100, effect: { tier: 'pulses', timings: [60, 30] } };
const vibrated = (atMs: number, pass: AndroidPass): Entry => [atMs, 'vibrate', pass.effect];

function duringLoop(name: string, commands: Command[], expected: Entry[]): Scenario {
  return {
    name,
    commands: [phone(36, ON_OFF), ['play', { playId: 1, first, later }], wait(50), ...commands, wait(1000)],
    expected: [vibrated(0, first), started(0), vibrated(40, later), ...expected],
  };
}

export const ENGINE_SCENARIOS: Scenario[] = [
  {
    name: 'A phone with no vibrator',
    commands: [phone(36, ON_OFF, false), ['capabilities'], ['export', { index: 1 }], ['stop'], ['pause']],
    expected: [[0, 'capabilities', { kind: 'none' }]],
  },
  duringLoop(
    'A loop keeps its beat after a late pass, until it is stopped',
    [['stall', { ms: 97 }], wait(103), ['stop']],
    [vibrated(147, later), vibrated(240, later), [250, 'cancel']],
  ),
  duringLoop(
    'A replay ends the last play without an event',
    [['play', { playId: 2, first }]],
    [[50, 'cancel'], vibrated(50, first), started(50), stopped(90, 2, 'ended')],
  ),
  duringLoop(
    'A loop may start with a silent pass',
    [['play', { playId: 2, first: { durationMs: 10, effect: null }, later }], wait(20), ['stop']],
    [[50, 'cancel'], started(50), vibrated(60, later), [70, 'cancel']],
  ),
  duringLoop(
    'Leaving the app interrupts, and Play works on return',
    [['pause'], wait(450), ['resume'], ['play', { playId: 2, first }]],
    [
      [50, 'cancel'],
      stopped(50, 1, 'interrupted'),
      vibrated(500, first),
      started(500),
      stopped(540, 2, 'ended'),
    ],
  ),
  duringLoop(
    'A play that arrives in the background is interrupted',
    [['stop'], ['pause'], ['play', { playId: 2, first, later }]],
    [[50, 'cancel'], vibrated(50, first), started(50), [50, 'cancel'], stopped(50, 2, 'interrupted')],
  ),
  duringLoop(
    'An effect that Android refuses rejects the play',
    [['play', { playId: 2, first: { durationMs: 10, effect: { tier: 'pulses', timings: [0, 0] } } }]],
    [
      [50, 'cancel'],
      [50, 'reject', 'play_failed', 'IllegalArgumentException'],
    ],
  ),
  duringLoop('Closing the module stops the motor', [['invalidate']], [[50, 'cancel']]),
];
