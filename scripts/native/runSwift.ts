import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DESIGNS, exportedProject } from '../../dev/native/swift/exports';
import { ENGINE_SCENARIOS, EXPORT_SCENARIOS, PLANS } from '../../dev/native/swift/scenarios';
import { playLength } from '../../src/utils/pattern/measure';
import type { Design } from '../../src/utils/pattern/types';
import { planCoreHaptics } from '../../src/utils/playback/coreHaptics/plan';
import type { Layer } from '../../src/utils/playback/coreHaptics/types';
import { assertPlaysAsDrawn } from '../../tests/logic/support/coreHapticsModel';
import type { Outcome } from './check';

const ENGINE = 'ios/Thrum/Haptics';
const STAND_IN = 'dev/native/swift';
const STAND_IN_MODULES = { AVFAudio: ['AVFAudio.swift'], CoreHaptics: ['CoreHaptics.swift', 'Phone.swift'] };

interface Recording {
  plays: { layer: Layer; start: number; stoppedAt?: number }[];
  notes: { time: number; text: string }[];
  touchedAudio: boolean;
}

interface Run {
  name: string;
  steps: string;
  check(recording: Recording): void;
}

async function buildProgram(folder: string, exports: string[]): Promise<string> {
  const swiftc = (...args: string[]): unknown =>
    execFileSync('swiftc', ['-I', '.', '-wmo', '-warnings-as-errors', ...args], {
      cwd: folder,
      stdio: 'pipe',
    });

  await cp(STAND_IN, folder, { recursive: true });
  const objects = Object.entries(STAND_IN_MODULES).map(([name, files]) => {
    swiftc('-parse-as-library', '-emit-module', '-c', '-module-name', name, ...files, '-o', `${name}.o`);
    return `${name}.o`;
  });

  const engineFiles = (await readdir(ENGINE)).filter(file => file.endsWith('.swift'));
  for (const file of engineFiles) {
    // Only Apple's platforms have Objective-C.
    const source = await readFile(join(ENGINE, file), 'utf8');
    await writeFile(join(folder, file), source.replace(/@objc(\(.*?\))?/g, ''));
  }
  const exportFiles = exports.map((_, index) => `Export${index}.swift`);
  for (const [index, file] of exportFiles.entries()) await writeFile(join(folder, file), exports[index]);

  swiftc('-swift-version', '6', '-module-name', 'Exports', '-emit-sil', ...exportFiles, '-o', 'Exports.sil');
  swiftc('-swift-version', '5', 'main.swift', ...engineFiles, ...exportFiles, ...objects, '-o', 'program');
  return join(folder, 'program');
}

function playsAsDrawn(name: string, steps: string, { events }: Design): Run {
  const check = ({ plays }: Recording): void => {
    const together = plays.every(play => play.start === plays[0].start && play.stoppedAt === undefined);
    assert(together, 'The layers must start together and play on.');
    assertPlaysAsDrawn(
      plays.map(play => play.layer),
      events,
    );
  };
  return { name, steps, check };
}

function describe({ plays, notes }: Recording): { players: string[]; notes: string[] } {
  const rounded = (seconds: number, digits: number): number => Number(seconds.toFixed(digits));
  const spans = plays.map(
    ({ start, stoppedAt }) =>
      `at ${rounded(start, 6)}${stoppedAt === undefined ? '' : ` until ${rounded(stoppedAt, 6)}`}`,
  );
  return {
    players: [...new Set(spans)].map(span => `${spans.filter(other => other === span).length} ${span}`),
    notes: notes.map(({ time, text }) => `${rounded(time, 2)} ${text}`),
  };
}

function scripted(subject: string, scenarios: typeof ENGINE_SCENARIOS): Run[] {
  return Object.entries(scenarios).map(([name, { steps, ...expected }]) => ({
    name: `${subject} ${name}`,
    steps,
    check: recording => assert.deepEqual(describe(recording), expected),
  }));
}

function perform(program: string, runs: Run[]): void {
  const designPlans = DESIGNS.map(({ events }) => ({ first: planCoreHaptics(events, playLength(events)) }));
  const scenarios = runs.map(run => run.steps.split(', '));
  const input = JSON.stringify({ plans: { ...PLANS, ...designPlans }, scenarios });
  const lines = execFileSync(program, { input, encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' }).split(
    '\n',
  );
  runs.forEach(({ name, check }, index) => {
    const recording: Recording = JSON.parse(lines[index]);
    try {
      assert(!recording.touchedAudio, "An engine that plays audio could stop the user's music.");
      check(recording);
    } catch (error) {
      throw new Error(`${name}: ${(error as Error).message}`, { cause: error });
    }
  });
}

/** Compiles the exported Swift and the app's engine, and runs both against a recording stand-in. */
export async function runSwift(): Promise<Outcome> {
  if (spawnSync('swiftc', ['--version']).status !== 0) {
    return { skipped: 'No working swiftc is on PATH, so no Swift was compiled or run.' };
  }
  const { sources, plays } = exportedProject();
  const runs = [
    ...plays.map(([call, design]) => playsAsDrawn(call, `call ${call}`, design)),
    ...DESIGNS.map((design, i) => playsAsDrawn(`The engine, ${design.name}`, `play ${i}, wait 31`, design)),
    ...scripted('The engine', ENGINE_SCENARIOS),
    ...scripted('An export', EXPORT_SCENARIOS),
  ];
  const folder = await mkdtemp(join(tmpdir(), 'thrum-swift-'));
  try {
    perform(await buildProgram(folder, sources), runs);
  } finally {
    await rm(folder, { recursive: true });
  }
  return {
    passed: `The engine and the exports (as Swift 5 and 6) compiled, and did as expected in ${runs.length} runs against the stand-in.`,
  };
}
