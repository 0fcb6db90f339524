import fc from 'fast-check';
import { expect, test } from 'vitest';
import { playLength } from '../../../src/utils/pattern/measure';
import { round3, toMs } from '../../../src/utils/pattern/precision';
import { sampleContinuous } from '../../../src/utils/pattern/sampling';
import { sliceEvents } from '../../../src/utils/pattern/slice';
import { buzzSharpness } from '../../../src/utils/playback/mix/samples';
import { planAndroid } from '../../../src/utils/playback/android/plan';
import { makeTrack } from '../../../src/utils/playback/android/track';
import { anyPattern, feltTaps, spans } from './support';

const primitiveMs = fc.constantFrom(0, 5, 8, 12, 20, 30);
const anyPhone = fc.record({
  amplitudeControl: fc.boolean(),
  primitiveMs: fc.record({ CLICK: primitiveMs, TICK: primitiveMs, LOW_TICK: primitiveMs }),
  maxEnvelopePoints: fc.constantFrom(0, 16, 127),
});

const drawn = (events, count) => sampleContinuous(events, { start: 0.0005, step: 0.001, count });
const outside = (values, min, max) => values.filter(value => !(value >= min && value <= max));
const notWhole = (values, min, max = Infinity) => [...outside(values, min, max), ...values.filter(n => n % 1)];
const sum = values => values.reduce((total, value) => total + value, 0);
const startsOf = taps => [...new Set(taps.map(tap => toMs(tap.time)))];

const CHECKS = {
  envelope({ timings, intensities, sharpnesses }, taps, phone) {
    expect(timings.length).toBeLessThanOrEqual(phone.maxEnvelopePoints);
    expect([intensities.length, sharpnesses.length]).toEqual([timings.length, timings.length]);
    expect(notWhole(timings, 20, 1000)).toEqual([]);
    expect(outside([...intensities, ...sharpnesses], 0, 1)).toEqual([]);
    expect(intensities.at(-1)).toBe(0);
    expect(Math.max(...intensities)).toBeGreaterThan(0);
    const ramps = spans(timings, intensities);
    for (const tap of taps) {
      const peak = ramps.find(ramp => ramp.at + ramp.ms === toMs(tap.time) + 20);
      expect(peak.value).toBeGreaterThanOrEqual(tap.intensity);
    }
  },

  primitives({ primitives, scales, delays }, taps, phone) {
    const lengths = primitives.map(primitive => phone.primitiveMs[primitive]);
    expect(lengths).not.toContain(0);
    expect(outside(scales, 0.001, 1)).toEqual([]);
    expect(notWhole(delays, 0, 1000)).toEqual([]);
    const played = spans(delays.flatMap((delay, i) => [delay, lengths[i]])).filter(span => span.value);
    expect(played.map(span => span.at)).toEqual(startsOf(taps));
  },

  waveform({ timings, amplitudes }, taps, phone) {
    expect(phone.amplitudeControl).toBe(true);
    expect(amplitudes).toHaveLength(timings.length);
    expect([...notWhole(timings, 1), ...notWhole(amplitudes, 0, 255)]).toEqual([]);
    expect(amplitudes.at(-1)).toBeGreaterThan(0);
    const segments = spans(timings, amplitudes);
    const starts = startsOf(taps);
    // Between two taps that close, the first leaves a gap of 1 ms.
    const isForced = ({ at, ms }) => starts.includes(at + ms) || starts.includes(at + ms + 1);
    expect(segments.filter(segment => segment.ms < 10 && !isForced(segment))).toEqual([]);
    for (const tap of taps) {
      const { value } = segments.findLast(segment => segment.at <= toMs(tap.time));
      expect(value).toBeGreaterThanOrEqual(Math.max(1, Math.round(255 * tap.intensity ** 2)));
    }
  },

  pulses({ timings }, taps) {
    expect(timings.length % 2).toBe(0);
    expect([...notWhole([timings[0]], 0), ...notWhole(timings.slice(1), 1)]).toEqual([]);
    const pulses = spans(timings).filter(span => span.value);
    const starts = startsOf(taps);
    starts.forEach((start, i) => {
      if (starts[i - 1] === start - 1) return;
      const room = (starts[i + 1] ?? Infinity) - start - 10;
      expect(pulses.find(pulse => pulse.at === start).ms).toBeGreaterThanOrEqual(Math.min(30, room));
    });
  },
};

test('from any playhead, every tier keeps its limits and its taps, and no phone is silent', () => {
  const seen = new Set();
  const playhead = fc.oneof(fc.constant(0), fc.nat(999));
  fc.assert(
    fc.property(anyPattern, anyPhone, playhead, (pattern, phone, thousandths) => {
      const events = sliceEvents(pattern, round3((playLength(pattern) * thousandths) / 1000), Infinity);
      const { durationMs, effect } = planAndroid(events, playLength(events), phone);
      const taps = feltTaps(events);
      expect(durationMs).toBe(toMs(playLength(events)));
      if (effect) {
        seen.add(effect.tier);
        CHECKS[effect.tier](effect, taps, phone);
        expect(sum(effect.timings ?? [])).toBeLessThanOrEqual(durationMs + 40);
      } else {
        expect(taps).toEqual([]);
        expect(drawn(events, durationMs).intensity.some(level => level > 0)).toBe(false);
      }
    }),
    { numRuns: 600 },
  );
  expect(seen).toEqual(new Set(Object.keys(CHECKS)));
});

test('the buzz is the mix that is drawn', () => {
  fc.assert(
    fc.property(anyPattern, events => {
      const { bars, levels } = makeTrack(events);
      const { intensity, sharpness } = drawn(events, levels.length);
      expect(levels.findIndex((level, ms) => Math.abs(level - intensity[ms]) > 1e-5)).toBe(-1);
      // Sharpness matters as much as the buzz is strong.
      const errors = buzzSharpness(bars, levels.length).map((mean, ms) => Math.abs(mean - sharpness[ms]) * levels[ms]);
      expect(sum(errors)).toBeLessThanOrEqual(0.5 + 0.01 * sum(levels));
    }),
  );
});
