import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ahap,
  buzz,
  curve,
  eventsOf,
  expectSameFeel,
  expectValid,
  open,
  openAwkward,
  setting,
  tap,
  times,
} from './files';
import { playAhap, playImported } from './players';

const SHARPNESS = 'HapticSharpnessControl';
const levelsAt = (imported, moments) =>
  moments.map(time => Number(playImported(imported).at(time).intensity.toFixed(2)));

test('any AHAP file feels the same once imported', () => {
  const seconds = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map(ms => ms / 1000);
  const level = seconds(0, 1);
  const levels = fc.record({ HapticIntensity: level, HapticSharpness: level });
  const events = fc.array(
    fc.oneof(
      fc.tuple(seconds(0, 3), levels).map(values => tap(...values)),
      fc.tuple(seconds(0, 3), seconds(0.01, 2), levels).map(values => buzz(...values)),
    ),
  );
  const moves = (id, value) => {
    const later = fc.uniqueArray(fc.tuple(seconds(0.001, 1), value), { selector: ([time]) => time });
    return fc
      .uniqueArray(fc.tuple(seconds(0, 3), value, later), { selector: ([time]) => time })
      .map(all =>
        all.map(([time, first, rest]) =>
          rest.length > 0
            ? curve(time, [[0, first], ...rest.sort((a, b) => a[0] - b[0])], id)
            : setting(time, first, id),
        ),
      );
  };
  fc.assert(
    fc.property(
      events,
      moves('HapticIntensityControl', seconds(0.001, 1)),
      moves(SHARPNESS, seconds(-1, 1)),
      (...entries) => {
        const file = ahap(...entries.flat());
        const imported = open(file);
        expectValid(imported);
        expectSameFeel(playImported(imported), playAhap(file));
      },
    ),
  );
});

describe('events', () => {
  test('loose spelling, an unordered list, a wild value and an audio event', () => {
    const { designs, notes } = openAwkward('loose-spelling.ahap');
    expect(designs).toMatchObject([
      {
        name: 'loose-spelling',
        events: [
          { type: 'transient', time: 0, intensity: 0.9, sharpness: 0.1 },
          { type: 'continuous', time: 0.2, duration: 0.4, intensity: 0.7, sharpness: 1 },
        ],
      },
    ]);
    expect(notes).toEqual(['Clamped 1 value to the allowed range.', 'Left out 1 audio event.']);
  });

  test('missing parameters take their defaults, and metadata is dropped', () => {
    const imported = open({
      Metadata: { Project: 'someone@example.com' },
      Pattern: [{ Event: { EventType: 'HapticTransient' } }],
    });
    expect(imported.designs[0].events).toMatchObject([{ time: 0, intensity: 1, sharpness: 0.5 }]);
    expect(imported.notes).toEqual([
      'Gave time 0 to 1 event with none.',
      'Gave intensity 1 to 1 event with none.',
      'Gave sharpness 0.5 to 1 event with none.',
    ]);
    expect(JSON.stringify(imported)).not.toContain('example.com');
  });

  test('parameters may be a map, and keys in any case', () => {
    const event = {
      eventtype: 'HAPTICTRANSIENT',
      time: '1e-1',
      eventParameters: { intensity: '0,3', HapticSharpness: 0.5 },
    };
    expect(open({ pattern: [{ event }] })).toEqual(open(ahap(tap(0.1, { HapticIntensity: 0.3 }))));
  });

  test('frames shorter than 10 ms do not pile up when they are widened', () => {
    const file = ahap(
      ...times(200, i => buzz(i * 0.005, 0.005, { HapticIntensity: 0.3 + 0.2 * Math.sin(i / 20) })),
    );
    expectSameFeel(playImported(open(file)), playAhap(file));
    expect(eventsOf(ahap(buzz(0, 0.005), buzz(0.5, 1)))[0]).toMatchObject({ duration: 0.01, intensity: 1 });
  });

  test('a curve that is mostly steps keeps its edges', () => {
    const file = ahap(buzz(0, 1), ...times(50, i => setting(i * 0.02, i % 2 ? 0.1 : 1)));
    expectSameFeel(playImported(open(file)), playAhap(file));
  });

  test.each([
    ['leave 1 transient at intensity 0', setting(0, 0)],
    ['Widened 1 continuous event', buzz(0, 0.004)],
    ['Skipped 1 entry', { Comment: 'intro' }],
    ['Skipped 1 event with', tap('soon')],
    ['Skipped 1 event parameter', buzz(0, 1, { AttackTime: 'slow' })],
    ['Left out 1 event parameter', tap(0, { AudioPan: 1 })],
    ['Skipped 1 curve point', curve(0, [[0, 'loud']])],
    ['Clamped 1 value', tap(-1)],
    ['Left out 1 control', setting(0, 1, 'AudioVolumeControl')],
    ['Left out curves', { Event: { ...buzz(0, 1).Event, ...curve(0, [[0, 0.5]]) } }],
  ])('reports "%s"', (note, entry) => {
    expect(open(ahap(tap(0), entry)).notes).toEqual([expect.stringContaining(note)]);
  });

  test('a file of audio alone is refused', () => {
    expect(() => open(ahap({ Event: { EventType: 'AudioCustom' } }))).toThrow('Left out 1 audio event');
  });
});

describe('the built-in envelope', () => {
  test('a sustained event rises, holds, and is released after its end', () => {
    const imported = open(ahap(buzz(0, 1, { HapticAttackTime: 0.2, DecayTime: 0.1, ReleaseTime: 0.4 })));
    expect(levelsAt(imported, [0.1, 0.9, 1.2, 1.4])).toEqual([0.5, 1, 0.5, 0]);
    expect(imported.notes).toEqual([expect.stringContaining('approximate')]);
  });

  test.each([0, false])('with Sustained %s it decays to nothing', Sustained => {
    const imported = open(ahap(buzz(0, 1, { AttackTime: 0.2, DecayTime: 0.4, Sustained })));
    expect(levelsAt(imported, [0.2, 0.4, 0.8])).toEqual([1, 0.5, 0]);
  });

  test('it multiplies with a curve', () => {
    const imported = open(
      ahap(
        buzz(0, 1, { AttackTime: 1 }),
        curve(0, [
          [0, 1],
          [1, 0],
        ]),
      ),
    );
    expect(levelsAt(imported, [0.1, 0.5, 0.8])).toEqual([0.09, 0.25, 0.16]);
  });
});

describe('curves', () => {
  const FADE_OUT = [
    [0, 1],
    [1, 0],
  ];

  test.each(['curve-times-relative.ahap', 'curve-times-absolute.ahap'])('%s is a 2 s triangle', name => {
    const [event] = openAwkward(name).designs[0].events;
    expect(event.intensityCurve).toEqual([
      { time: 0, value: 0 },
      { time: 1, value: 1 },
      { time: 2, value: 0 },
    ]);
  });

  test('one curve whose first point repeats its time, among others that start at 0, is relative', () => {
    const imported = open(ahap(buzz(0, 9), curve(1, [[1, 0.5]]), curve(4, FADE_OUT), curve(6, FADE_OUT)));
    expect(levelsAt(imported, [1.5, 2.5])).toEqual([1, 0.5]);
  });

  test('an empty curve does nothing, one point sets a level, and two at one time are a step', () => {
    const step = [
      [0, 0.2],
      [1, 0.2],
      [1, 0.9],
    ];
    const imported = open(ahap(buzz(0, 4), curve(0, []), curve(1, [[0, 0.6]]), curve(2, step)));
    expect(levelsAt(imported, [0.5, 1.5, 2.999, 3.001, 3.9])).toEqual([1, 0.6, 0.2, 0.9, 0.9]);
  });

  test('a steady control goes into the event’s own levels', () => {
    const [event] = eventsOf(ahap(buzz(1, 1), setting(0, 0.4), setting(1, -0.2, SHARPNESS), setting(2, 1)));
    expect(event).toMatchObject({ intensity: 0.4, sharpness: 0.3 });
    expect(event.intensityCurve ?? event.sharpnessCurve).toBeUndefined();
  });

  test('events that a finished fade would silence are kept as written', () => {
    const imported = open(ahap(buzz(0, 1.5), curve(0, FADE_OUT), tap(0.5), tap(1), buzz(2, 1)));
    expect(playImported(imported).taps.map(one => one.intensity)).toEqual([0.5, 1]);
    expect(levelsAt(imported, [1.2, 2.5])).toEqual([0, 1]);
    expect(imported.notes).toEqual([expect.stringContaining('Kept 2 events as written')]);
  });

  test('a mute that was set on purpose stays', () => {
    expect(eventsOf(ahap(setting(0, 0), tap(1)))[0].intensity).toBe(0);
  });
});
