import { resolve } from 'node:path';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { sampleEvents } from '../../../dev/samplePatterns';
import { kotlinFormat } from '../../../src/utils/formats/kotlin';
import { reactNativeFormat } from '../../../src/utils/formats/reactNative';
import { waveformFormat } from '../../../src/utils/formats/waveform';
import { webFormat } from '../../../src/utils/formats/web';
import { finishJob } from '../../../src/utils/job';
import { toMs } from '../../../src/utils/pattern/precision';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { sampleContinuous } from '../../../src/utils/pattern/sampling';
import { Refusal } from '../../../src/utils/refusal';
import { openAwkward } from '../formats/files';
import { anyPattern, awkward, bar, feltTaps, perMs, spans, tap } from './support';

const FORMATS = [waveformFormat, kotlinFormat, reactNativeFormat, webFormat];
const designOf = drafts => ({ name: 'Test', events: makeEvents(drafts) });

/** Runs an exported module and returns its exports. */
function load(code, globals) {
  const exports = {};
  runInNewContext(ts.transpile(code, { module: ts.ModuleKind.CommonJS }), { exports, ...globals });
  return exports;
}

/** The first millisecond in which a rendition differs from the intensities that are played, or -1. */
function firstDifference(format, design, played) {
  const grid = { start: 0, step: 0.001, count: 30_200 };
  const { intensity } = sampleContinuous(format.rendition(design).events, grid);
  return intensity.findIndex((level, ms) => !(Math.abs(level - (played[ms] ?? 0)) < 1e-4));
}

const forAnyDesign = check =>
  fc.assert(
    fc.property(anyPattern, events => check({ name: 'Test', events })),
    { numRuns: 40, examples: [[makeEvents([bar(0, 30)])], [makeEvents([tap(11), tap(29)])]] },
  );

describe('Android waveform', () => {
  test('the rendition is the file', () => {
    forAnyDesign(design => {
      const { timings, amplitudes } = JSON.parse(waveformFormat.write(design));
      const played = perMs(timings, amplitudes).map(amplitude => Math.sqrt(amplitude / 255));
      expect(firstDifference(waveformFormat, design, played)).toBe(-1);
    });
  });

  test('an empty pattern is a short silence, which Android accepts', () => {
    expect(JSON.parse(waveformFormat.write(designOf([])))).toEqual({ timings: [10], amplitudes: [0] });
  });
});

describe('Web', () => {
  function inBrowser(design) {
    const page = { now: 0, calls: [], timers: new Map() };
    const exports = load(webFormat.write(design), {
      navigator: { vibrate: pattern => page.calls.push({ at: page.now, pattern: [pattern].flat() }) },
      setTimeout: (run, at) => page.timers.set(run, at) && run,
      clearTimeout: timer => page.timers.delete(timer),
    });
    return { page, ...exports };
  }

  test("every call is within the standard's limits, and together they play the rendition", () => {
    forAnyDesign(design => {
      const { page, playTest } = inBrowser(design);
      playTest();
      for (const [run, at] of page.timers) {
        page.now = at;
        run();
      }
      const played = new Uint8Array(30_200);
      for (const { at: start, pattern } of page.calls) {
        expect(pattern.length).toBeLessThanOrEqual(10);
        expect(Math.max(...pattern)).toBeLessThanOrEqual(10_000);
        played.fill(0, start);
        for (const { at, ms, value } of spans(pattern)) played.fill(1 - value, start + at, start + at + ms);
      }
      expect(firstDifference(webFormat, design, played)).toBe(-1);
    });
  });

  test('a replay or a stop leaves no part of a long pattern waiting', () => {
    const { page, playTest, stopTest } = inBrowser(designOf([bar(0, 30)]));
    playTest();
    playTest();
    expect(page.timers.size).toBe(3);
    stopTest();
    expect(page.timers.size).toBe(0);
  });

  test('it does nothing in a browser with no vibration, whatever its name', () => {
    const [play] = Object.values(load(webFormat.write(awkward('awkward-name')), { navigator: {} }));
    expect(play()).toBeUndefined();
  });
});

describe('React Native', () => {
  test('no events overlap, every tap is there, and the rendition is the same list', () => {
    forAnyDesign(design => {
      let entries;
      const library = { triggerPattern: list => (entries = Array.from(list)) };
      load(reactNativeFormat.write(design), { require: () => library }).playTest();
      expect(entries.filter((entry, i) => entry.time + entry.duration > entries[i + 1]?.time)).toEqual([]);
      expect(new Set(feltTaps(entries).map(entry => entry.time))).toEqual(
        new Set(feltTaps(design.events).map(event => toMs(event.time))),
      );
      expect(reactNativeFormat.rendition(design).events).toMatchObject(
        entries.map(({ time, duration, ...rest }) => ({ ...rest, time: time / 1000 })),
      );
    });
  });

  test('it type-checks against the real library, which would catch a wrong field', () => {
    const designs = [designOf([]), awkward('awkward-name'), { name: 'Full', events: sampleEvents(256, 1) }];
    const sources = designs.map(design => reactNativeFormat.write(design));
    sources.push(sources[1].replace('sharpness:', 'pitch:'));
    const files = new Map(sources.map((source, i) => [resolve(`export${i}.ts`), source]));
    const options = {
      strict: true,
      skipLibCheck: true,
      types: [],
      lib: ['lib.es2020.d.ts'],
      module: ts.ModuleKind.Preserve,
    };
    const host = ts.createCompilerHost(options);
    host.readFile = path => files.get(resolve(path)) ?? ts.sys.readFile(path);
    const errors = ts.getPreEmitDiagnostics(ts.createProgram([...files.keys()], options, host));
    expect(errors.map(error => ts.flattenDiagnosticMessageText(error.messageText, ' '))).toEqual([
      expect.stringContaining("'pitch' does not exist in type 'HapticEvent'"),
    ]);
  });
});

// `npm run check:native` compiles and runs the Kotlin.
describe('Kotlin', () => {
  test('a set has a case for each pattern, and one player', () => {
    const code = finishJob(kotlinFormat.writeSet('Check out', [awkward('roll'), awkward('roll'), designOf([])]));
    expect(code).toContain('enum class CheckOutHaptics {');
    expect(code.match(/^ {4}[A-Z_\d]+(?= \{)/gm).map(line => line.trim())).toEqual(['ROLL', 'ROLL_2', 'TEST']);
    expect(code.match(/getSystemService/g)).toHaveLength(1);
  });

  test('a set too large to compile is refused', () => {
    expect(() => finishJob(kotlinFormat.writeSet('All', Array(2001).fill(designOf([]))))).toThrow(Refusal);
  });
});

test('the taps at both ends of a clip are in every export', () => {
  const [design] = openAwkward('taps-at-both-ends.haptic').designs;
  const { timings, amplitudes } = JSON.parse(waveformFormat.write(design));
  const played = perMs(timings, amplitudes);
  expect([played[0], played[300]]).toEqual([64, 255]);
  for (const format of FORMATS) {
    expect(format.rendition(design).events.map(event => event.time)).toEqual(expect.arrayContaining([0, 0.3]));
  }
});

describe.each(FORMATS)('the losses of $label', format => {
  const lossesOf = drafts => format.rendition(designOf(drafts)).losses.join(' ');

  test('are only those of this design', () => {
    expect(lossesOf([])).toBe('');
    expect(lossesOf([tap(0), tap(0.03)])).toMatch(/sharpness/i);
    expect(lossesOf([tap(0), tap(0.03)])).not.toMatch(/too close|buzz|fades/i);
    expect(lossesOf([tap(0), tap(0), tap(0.02)])).toContain('2 taps are too close');
    expect(lossesOf(awkward('tap-over-buzz').events)).toContain('1 tap interrupts the buzz');
  });
});
