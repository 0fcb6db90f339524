import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hapticFormat } from '../../../src/utils/formats/haptic/write';
import { anyEvents } from '../support/arbitraries';
import { clip, eventsOf, expectSameFeel, open, openAwkward } from './files';
import { playClip, playEvents, playImported } from './players';

describe('reading', () => {
  test('levels are roots, followed closely where a straight line bends', () => {
    const player = playImported(
      open(
        clip(
          [
            [0, 0],
            [1, 1],
          ],
          [
            [0, 1],
            [0.5, 0.25],
          ],
        ),
      ),
    );
    for (const time of [0.004, 0.04, 0.25, 0.81])
      expect(player.at(time).intensity).toBeCloseTo(Math.sqrt(time));
    expect(player.at(0.9).sharpness).toBe(0.5);
  });

  test('an emphasis at either end is a transient', () => {
    expect(openAwkward('taps-at-both-ends.haptic').designs[0].events).toMatchObject([
      { type: 'transient', time: 0, intensity: 0.5, sharpness: 0.5 },
      { type: 'transient', time: 0.3, intensity: 1, sharpness: 0.5 },
    ]);
  });

  test("the beta's impulses are not dropped in silence", () => {
    const { signals } = clip([
      [0, 1],
      [1, 0],
    ]);
    const impulses = [{ time: 0.1, amplitude: 1, frequency: 1 }];
    expect(open({ signals: { ...signals, impulses } }).notes).toEqual([expect.stringContaining('1 impulse')]);
  });

  test('a pause separates two events, in whatever order the points come', () => {
    expect(
      eventsOf(
        clip([
          [2, 0],
          [3, 0.25],
          [0, 1],
          [1, 0],
        ]),
      ),
    ).toMatchObject([
      { time: 0, duration: 1, intensity: 1 },
      { time: 2, duration: 1, intensity: 0.5 },
    ]);
  });

  test('takes what a strict check would refuse, and says what it changed', () => {
    const weak = { amplitude: 0.04, frequency: 1 };
    const { designs, notes } = open(
      clip([
        [0, 1.4, weak],
        [0.5, 'loud'],
        [1, 1, 'hard'],
      ]),
    );
    expect(designs[0].events).toMatchObject([
      { duration: 1, intensity: 1 },
      { type: 'transient', intensity: 0.2 },
    ]);
    expect(notes.join(' ')).toMatch(/^Skipped 1 event .* Skipped 1 curve point .* Clamped 1 value/);
  });

  test('refuses a newer version, and a clip with no envelopes', () => {
    expect(() => open({ ...clip([]), version: { major: 2 } })).toThrow('Unsupported file version');
    expect(() => open({ version: { major: 1 }, signals: {} })).toThrow('signals.continuous.envelopes');
  });
});

describe('writing', () => {
  function expectStrict(written) {
    const { amplitude, frequency } = written.signals.continuous.envelopes;
    const taps = amplitude.filter(point => point.emphasis);
    const end = amplitude.at(-1).time;
    const levels = [
      ...amplitude.map(point => point.amplitude),
      ...frequency.map(point => point.frequency),
      ...taps.flatMap(point => Object.values(point.emphasis)),
    ];
    const isOrdered = points => points.every((point, i) => point.time >= (points[i - 1]?.time ?? 0));
    const rules = {
      'two amplitude points': amplitude.length >= 2,
      'ordered times': isOrdered(amplitude) && isOrdered(frequency),
      'levels in range': levels.every(level => typeof level === 'number' && level >= 0 && level <= 1),
      'no weak emphasis': taps.every(point => point.emphasis.amplitude >= point.amplitude),
      'frequency within the span': frequency[0].time >= amplitude[0].time && frequency.at(-1).time <= end,
      'a plain point first': !amplitude[0].emphasis,
      'a tail after the last emphasis': taps.every(point => end - point.time >= 0.04),
    };
    expect(Object.keys(rules).filter(rule => !rules[rule])).toEqual([]);
  }

  test('any pattern makes a strict clip that plays as drawn and reads back the same', () => {
    const examples = [[[]], [openAwkward('taps-at-both-ends.haptic').designs[0].events]];
    fc.assert(
      fc.property(anyEvents(), events => {
        const written = JSON.parse(hapticFormat.write({ name: 'Design', events }));
        expectStrict(written);
        expectSameFeel(playClip(written), playEvents(events));
        expectSameFeel(playImported(open(written)), playEvents(events));
      }),
      { examples, numRuns: 60 },
    );
  });

  test('warns of a tap that is softer than the buzz under it', () => {
    const lossesOf = name => hapticFormat.rendition(openAwkward(name).designs[0]).losses;
    expect(lossesOf('tap-over-buzz.json')).toEqual([]);
    expect(lossesOf('soft-tap-over-strong-buzz.json')).toEqual([expect.stringContaining('softer')]);
  });
});
