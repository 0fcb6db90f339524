import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { jsonFormat } from '../../../src/utils/formats/json/write';
import { textFormat } from '../../../src/utils/formats/text';
import { cleanName } from '../../../src/utils/pattern/names';
import { anyEvents, anyTempo } from '../support/arbitraries';
import { designOf, expectValid, open, openAwkward, times } from './files';
import { playEvents } from './players';

const TAP = { type: 'transient', time: 0, intensity: 0.6, sharpness: 0.4 };
const BAR = { type: 'continuous', time: 0.12, duration: 0.3, intensity: 0.8, sharpness: 0.2 };
const ENVELOPE = { enabled: true, attack: 0.05, decay: 0.1, sustain: 0.5, release: 0.1 };
const file = (events, rest = {}) => ({
  format: 'haptic-pattern',
  version: 1,
  name: 'Design',
  events,
  ...rest,
});

describe('JSON', () => {
  test('writes the documented shape and nothing else', () => {
    const events = [TAP, { ...BAR, envelope: ENVELOPE }, BAR];
    expect(JSON.parse(jsonFormat.write(designOf(...events)))).toEqual(file(events));
  });

  test('any design comes back identical, with nothing to report', () => {
    const name = fc.string({ unit: 'grapheme' }).map(text => cleanName(text.replaceAll('\uFFFD', '')));
    const anyDesign = fc.record(
      { name, events: anyEvents(), tempo: anyTempo },
      { requiredKeys: ['name', 'events'] },
    );
    fc.assert(
      fc.property(anyDesign, design => {
        expect(open(jsonFormat.write(design))).toStrictEqual({
          designs: [{ ...design }],
          folderName: null,
          notes: [],
        });
      }),
    );
  });

  test('a disabled envelope plays flat and keeps its values', () => {
    const [design] = open(jsonFormat.write(openAwkward('disabled-envelope.json').designs[0])).designs;
    expect(design.events[0].envelope).toEqual({
      enabled: false,
      attack: 0.1,
      decay: 0.1,
      sustain: 0.5,
      release: 0.4,
    });
    expect(playEvents(design.events).at(0.95).intensity).toBe(0.8);
  });

  test('a hand-edited file reads like a clean one', () => {
    expect(openAwkward('hand-edited.json')).toEqual(open(file([{ ...TAP, time: 0.25 }], { name: 'Café' })));
  });

  test('skips bad events and clamps levels, and counts both', () => {
    const { designs, notes } = openAwkward('two-bad-events.json');
    expect(designs[0].events.map(event => event.intensity)).toEqual([0.5, 1]);
    expect(notes).toEqual([
      'Skipped 2 events with a missing or unusable value.',
      'Clamped 1 value to the allowed range.',
    ]);
  });

  test.each([
    { time: '' },
    { time: null },
    { intensity: true },
    { intensity: [] },
    { sharpness: 'soft' },
    { duration: 0 },
    { envelope: { enabled: true } },
  ])('skips an event with %j, and guesses no value', fault => {
    const { designs, notes } = open(file([TAP, { ...BAR, ...fault }]));
    expect(designs[0].events).toHaveLength(1);
    expect(notes).toEqual(['Skipped 1 event with a missing or unusable value.']);
  });

  test.each([
    ["Skipped 2 events outside a pattern's 30 s", file([TAP, { ...TAP, time: -1 }, { ...TAP, time: 31 }])],
    ['Skipped 44 events beyond the 256', file(times(300, i => ({ ...TAP, time: i / 100 })))],
    ['Trimmed 1 event', file([{ ...BAR, time: 29, duration: 3 }])],
    ['Widened 1 continuous event', file([{ ...BAR, duration: 0.002 }])],
    ['Scaled down 1 envelope', file([{ ...BAR, envelope: { ...ENVELOPE, attack: 1 } }])],
    ['Skipped 1 curve point', file([{ ...BAR, intensityCurve: [{ time: 0, value: 1 }, { time: 0.1 }] }])],
    [
      'Simplified the curves',
      file([
        {
          ...BAR,
          duration: 20,
          intensityCurve: times(9000, i => ({ time: i / 500, value: Math.sin(i / 50) ** 2 })),
        },
      ]),
    ],
    ['Left out the tempo', file([TAP], { tempo: 'fast' })],
    ['Clamped 1 value', file([TAP], { tempo: { bpm: 9000 } })],
    ['Save the file as UTF-8', Buffer.from(JSON.stringify(file([TAP], { name: 'Café' })), 'latin1')],
  ])('reports "%s"', (note, content) => {
    const imported = open(content);
    expect(imported.notes).toEqual([expect.stringContaining(note)]);
    expectValid(imported);
  });

  test('a pattern with no name takes its file’s', () => {
    expect(open(file([], { name: ' ' }), 'Door v1.2.json').designs[0].name).toBe('Door v1.2');
  });

  test('refuses a newer version, a wrong marker, and events of which none is usable', () => {
    expect(() => openAwkward('version-2.json')).toThrow('Unsupported file version');
    expect(() => open(file([TAP], { format: 'other' }))).toThrow('"format"');
    expect(() => open(file('none'))).toThrow('"events"');
    expect(() => open(file([null, 3]))).toThrow('no haptic event that Thrum can use. Skipped 2 events');
  });
});

describe('Text', () => {
  const fade = [
    { time: 0, value: 1 },
    { time: 0.3, value: 0.125 },
  ];
  test.each([
    ['0.500s transient I 0.50 S 0.50', { type: 'transient', time: 0.5 }],
    ['0.000s transient I 0.605 S 0.40', { ...TAP, intensity: 0.605 }],
    ['0.120s continuous dur 0.300 I 0.80 S 0.20', { ...BAR, envelope: { ...ENVELOPE, enabled: false } }],
    [
      '0.120s continuous dur 0.300 I 0.80 S 0.20 env A0.05 D0.10 S0.50 R0.10',
      { ...BAR, envelope: ENVELOPE, intensityCurve: fade },
    ],
    [
      '0.120s continuous dur 0.300 I 0.80 S 0.20 I-curve 0.000:1.00 0.300:0.125 S-curve 0.000:1.00 0.300:0.125',
      { ...BAR, intensityCurve: fade, sharpnessCurve: fade },
    ],
  ])('writes %s', (line, event) => {
    expect(textFormat.write(designOf(event, event))).toBe(`${line}\n${line}\n`);
  });
});
