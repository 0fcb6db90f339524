import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simplifyCurve, valueAt } from '../../../src/utils/pattern/curve';
import { loopLength } from '../../../src/utils/pattern/measure';
import { cleanName, withSuffix } from '../../../src/utils/pattern/names';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { repairTempo } from '../../../src/utils/pattern/tempo';
import { nextVariantName, variantsOf } from '../../../src/utils/pattern/variants';
import { joinParts, samplePart, sampleWaveform } from '../../../src/utils/pattern/waveform';
import { anyEvents } from '../support/arbitraries';
import { taps } from '../support/openEditor';

const columns = (drafts, step, count) =>
  Array.from(sampleWaveform(makeEvents(drafts), { start: 0, step, count }).intensity, level =>
    Number(level.toFixed(2)),
  );

test('repairing a valid pattern changes nothing', () => {
  fc.assert(fc.property(anyEvents(), events => void expect(makeEvents(events)).toEqual(events)));
});

test('the waveform sums what overlaps, capped at 1', () => {
  const bars = [0, 0.1, 0.2].map(time => ({ type: 'continuous', time, duration: 0.3, intensity: 0.4 }));
  expect(columns(bars, 0.1, 6)).toEqual([0.4, 0.8, 1, 0.8, 0.4, 0]);
  expect(columns(taps(0, 0), 0.1, 1)).toEqual([1]);
});

test('a transient is a 30 ms spike, and keeps its height at any zoom', () => {
  expect(columns(taps(0.01), 0.01, 5).map(Math.sign)).toEqual([0, 1, 1, 1, 0]);
  expect(columns(taps(1.1, 1.4, 1.8), 1, 3)).toEqual([0, 0.5, 0]);
});

test('a simplified curve stays within its tolerance', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 1, maxLength: 200, size: 'max' }),
      steps => {
        let value = 0;
        const points = steps.map((step, time) => ({ time, value: (value += step / 1000) }));
        const simple = simplifyCurve(points, 0.02);
        return points.every(point => Math.abs(valueAt(simple, point.time) - point.value) <= 0.020001);
      },
    ),
  );
});

test.each([
  [taps(0, 2.4), 0, 2.5],
  [taps(2.5), 0, 5],
  [[{ type: 'continuous', time: 0, duration: 2.5 }], 0, 2.5],
  [taps(0), 8, 20],
])('a loop ends on the bar (%#)', (drafts, loopBars, seconds) => {
  expect(loopLength({ events: makeEvents(drafts), tempo: repairTempo({ bpm: 96, loopBars }) })).toBe(seconds);
});

test('a name is one trimmed line, and a suffix never splits a character', () => {
  expect([cleanName(' a\r\nb '), cleanName(' \n')]).toEqual(['a b', 'Untitled']);
  expect(withSuffix(`${'a'.repeat(53)}👩‍👩‍👧`, ' copy')).toBe(`${'a'.repeat(53)} copy`);
});

test('variants take the next free number, and the latest are compared', () => {
  const names = ['Tap', 'Tap 2', 'Tap 3', 'Tap 4', 'Tap 10', 'Tapping'];
  expect(nextVariantName('Tap 2', names)).toBe('Tap 5');
  const library = names.map(name => ({ id: name, name }));
  expect(variantsOf(library[0], library, 4).map(item => item.name)).toEqual([
    'Tap',
    'Tap 3',
    'Tap 4',
    'Tap 10',
  ]);
});

test('bars that are sampled apart and shifted join into the waveform of the moved pattern', () => {
  const grid = { start: 0.0003, step: 0.01, count: 400 };
  const wider = { ...grid, start: grid.start - 1, count: 600 };
  fc.assert(
    fc.property(anyEvents(), fc.integer({ min: -100, max: 100 }), (events, columnsMoved) => {
      const bars = events.filter(event => event.duration > 0);
      const [resting, lifted] = [0, 1].map(side => bars.filter((_, i) => i % 2 === side));
      const shift = columnsMoved * grid.step;
      const joined = joinParts(samplePart(resting, grid), samplePart(lifted, wider), shift);
      const whole = sampleWaveform(
        [...resting, ...lifted.map(bar => ({ ...bar, time: bar.time + shift }))],
        grid,
      );
      const weighted = ({ intensity, sharpness }, i) => intensity[i] * (1 + sharpness[i]);
      const misses = whole.intensity.map((_, i) => Math.abs(weighted(joined, i) - weighted(whole, i)));
      expect(Math.max(...misses)).toBeLessThan(1e-4);
    }),
  );
});

test('a dragged tap adds to one that it lands on, but not to one that only shares its column', () => {
  const grid = { start: 0, step: 0.25, count: 1 };
  const tapAt = (time, intensity) => samplePart(makeEvents([{ type: 'transient', time, intensity }]), grid);
  const joinedAt = time => joinParts(tapAt(0.1, 0.25), tapAt(time, 0.5), 0).intensity[0];
  expect([joinedAt(0.1), joinedAt(0.2)]).toEqual([0.75, 0.5]);
});
