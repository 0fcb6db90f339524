// `npm run check:native` compiles and runs the export. These tests read it, and so need no compiler.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fullOfPoints, piledEnvelopes } from '../../../dev/heavyPatterns';
import { swiftFormat } from '../../../src/utils/formats/swift';
import { finishJob } from '../../../src/utils/job';
import { makeEvents } from '../../../src/utils/pattern/repair';
import awkwardName from '../../fixtures/awkward/awkward-name.json';
import tapsAndFade from '../../fixtures/awkward/taps-in-and-after-fade.json';
import { anyEvents } from '../support/arbitraries';
import { assertPlaysAsDrawn } from '../support/coreHapticsModel';

const EVENT = /(\w+)\(at: ([\d.]+), (?:duration: ([\d.]+), )?intensity: ([\d.]+), sharpness: ([\d.]+)\)/g;
const CURVE = /curve\(\.haptic(\w+)Control, at: ([\d.]+), \[([^\]]*)\]/g;
const POINT = /\((.+?), (.+?)\)/g;

/** A layer's text ends where its `CHHapticPattern(` closes. */
const layersIn = source =>
  source
    .split(/^ {8}\)$/m)
    .slice(0, -1)
    .map(text => ({
      events: [...text.matchAll(EVENT)].map(([, type, ...numbers]) => {
        const [time, duration, intensity, sharpness] = numbers.map(number => Number(number ?? 0));
        return { type, time, duration, intensity, sharpness };
      }),
      curves: [...text.matchAll(CURVE)].map(([, control, start, list]) => ({
        parameter: control.toLowerCase(),
        time: Number(start),
        points: [...list.matchAll(POINT)].map(([, time, value]) => ({ time: +time, value: +value })),
      })),
    }));

const fade = { name: 'Soft fade', events: makeEvents(tapsAndFade.events) };

test('the Swift of any pattern plays it as it is drawn', () => {
  fc.assert(
    fc.property(anyEvents(), events => {
      assertPlaysAsDrawn(layersIn(swiftFormat.write({ name: 'Any', events })), events);
    }),
    { examples: [[[]], [fullOfPoints(0.1, 1)], [piledEnvelopes(24, 1)]] },
  );
});

test('the header gives the name, the duration and the call', () => {
  expect(swiftFormat.write(fade).split('\n', 2)).toEqual([
    '// "Soft fade": 1.20 s, 3 events.',
    '// Made with Thrum. To play it: try SoftFadeHaptic.play()',
  ]);
});

test('an envelope is one event at its own intensity, with its five points', () => {
  const source = swiftFormat.write(fade);
  expect(source).toContain('continuous(at: 0, duration: 1, intensity: 0.8, sharpness: 0.2),');
  expect(source).toContain('(0, 0), (0.1, 1), (0.2, 0.5), (0.6, 0.5), (1, 0),');
});

test('an awkward name stays in its comment', () => {
  const [first, ...rest] = swiftFormat.write({ ...fade, name: awkwardName.name }).split('\n');
  expect(first).toBe('// "3 "Ünï" * / ../class $x \\(y) 👍": 1.20 s, 3 events.');
  expect(rest).toContain('enum Pattern3UniClassXYHaptic {');
});

test('a set has a case for each pattern and one player', () => {
  const designs = ['Tap', 'Tap', 'Stop', 'default'].map(name => ({ ...fade, name }));
  const source = finishJob(swiftFormat.writeSet('Check out', designs));
  expect(source).toContain('enum CheckOutHaptics: CaseIterable {');
  expect(source.match(/(?<=^ {4}case )\w+/gm)).toEqual(['tap', 'tap2', 'stop2', 'defaultPattern']);
  expect(source.match(/CHHapticEngine\(\)/g)).toHaveLength(1);
  expect(layersIn(source)).toHaveLength(8);
});

test('the rendition is the design, unless it and the file say what changed', () => {
  expect(swiftFormat.rendition(fade)).toEqual({ events: fade.events, losses: [] });

  const events = makeEvents([...piledEnvelopes(20, 1), { type: 'transient', time: 0, intensity: 0 }]);
  const rendition = swiftFormat.rendition({ name: 'Pile', events });
  expect(rendition.events).toHaveLength(16);
  expect(rendition.losses).toEqual([
    expect.stringContaining('mixed'),
    'Leaves out 1 event with intensity 0.',
  ]);
  for (const loss of rendition.losses) expect(swiftFormat.write({ name: 'Pile', events })).toContain(loss);
});
