import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ENGINE_SCENARIOS, patternScenarios, type Scenario } from '../../dev/native/kotlin/scenarios';
import { sampleEvents } from '../../dev/samplePatterns';
import { identifier } from '../../src/utils/formats/codeText';
import { kotlinFormat } from '../../src/utils/formats/kotlin';
import { finishJob } from '../../src/utils/job';
import { makeEvents } from '../../src/utils/pattern/repair';
import type { Design, EventDraft } from '../../src/utils/pattern/types';
import { isInstalled, outputFolder, textOf, type Outcome } from './check';
import { compileKotlin } from './kotlinc';

const ENGINE = 'android/app/src/main/java/app/thrum/editor/haptics';
const STAND_IN = 'dev/native/kotlin';
const TIERS = ['envelope', 'primitives', 'waveform', 'pulses'];

function awkward(file: string): Design {
  const { name, events } = JSON.parse(textOf(`tests/fixtures/awkward/${file}`));
  return { name, events: makeEvents(events) };
}

function checkedDesigns(): Design[] {
  const envelope = { enabled: true, attack: 0.1, decay: 0.1, sustain: 0.5, release: 0.2 };
  const swell = (time: number): EventDraft => ({
    type: 'continuous',
    time,
    duration: 0.6,
    sharpness: time,
    envelope,
  });
  const taps = sampleEvents(30, 2).filter(event => event.type === 'transient');
  const saw = Array.from({ length: 301 }, (_, i) => ({ time: i / 10, value: i % 2 || 0.3 }));
  return [
    { name: 'Empty', events: [] },
    { name: '256 events', events: sampleEvents(256, 1) },
    { name: 'Overlapping envelopes', events: makeEvents([0, 0.15, 0.4].map(swell)) },
    { name: 'Taps', events: taps },
    // About as many segments as a waveform can have, to try the JVM's limit on a method.
    {
      name: 'Longest',
      events: makeEvents([{ type: 'continuous', time: 0, duration: 30, intensity: 1, intensityCurve: saw }]),
    },
    awkward('roll.json'),
    awkward('awkward-name.json'),
  ];
}

/** All in one package, as in a project that has pasted several. */
function exportedSources(designs: Design[]): (string | Uint8Array)[] {
  assert(kotlinFormat.writeSet);
  const singles = designs.map(({ name }) => `::play${identifier(name, 'pascal', 'kotlin')}`);
  return [
    ...designs.map(design => kotlinFormat.write(design)),
    finishJob(kotlinFormat.writeSet('All', designs)),
    finishJob(kotlinFormat.writeSet(designs[designs.length - 1].name, [])),
    `val exportedPatterns = listOf(${singles.join(', ')}) + AllHaptics.entries.map { it::play }`,
  ];
}

/** `{ a: { b: [1, 2] } }` is `a.b=1,2`, which needs no JSON library on the other side. */
function fields(value: object, path: string = ''): string[] {
  return Object.entries(value).flatMap(([key, inner]) =>
    typeof inner === 'object' && !Array.isArray(inner)
      ? fields(inner ?? {}, `${path}${key}.`)
      : `${path}${key}=${inner}`,
  );
}

function play(jar: string, scenarios: Scenario[]): void {
  const input = scenarios
    .flatMap(scenario => scenario.commands)
    .map(([name, args = {}]) => [name, ...fields(args)].join(' '))
    .join('\n');
  const output = execFileSync('java', ['-jar', jar], {
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
  const recordings = output.trim().split('\n\n');
  scenarios.forEach(({ name, expected }, index) => {
    const recorded = recordings[index].split('\n').map(line => JSON.parse(line));
    assert.deepEqual({ [name]: recorded }, { [name]: expected });
  });
  for (const tier of TIERS) assert(output.includes(`"tier":"${tier}"`), `No run reached the ${tier} tier.`);
}

/** Compiles the exported Kotlin and the app's engine, and runs both against a recording stand-in. */
export async function runKotlin(): Promise<Outcome> {
  if (!isInstalled('kotlinc'))
    return { skipped: 'kotlinc is not on PATH, so no Kotlin was compiled or run.' };
  const designs = checkedDesigns();
  const scenarios = [...patternScenarios(designs), ...ENGINE_SCENARIOS];
  const folder = outputFolder('kotlin');
  for (const [index, source] of exportedSources(designs).entries()) {
    await writeFile(join(folder, `Export${index}.kt`), source);
  }
  play(compileKotlin([folder, ENGINE, STAND_IN], folder), scenarios);
  return {
    passed: `The engine, ${designs.length} exports and a set compiled, and matched their plans in ${scenarios.length} runs against the stand-in.`,
  };
}
