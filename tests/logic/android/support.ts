import fc from 'fast-check';
import { openAwkward } from '../formats/files';
import { anyEvents } from '../support/arbitraries';

export const awkward = name => openAwkward(`${name}.json`).designs[0];

export const tap = (time, intensity = 1, sharpness = 0.5) => ({ type: 'transient', time, intensity, sharpness });

export const bar = (time, duration, intensity = 1, more = {}) => ({
  type: 'continuous',
  time,
  duration,
  intensity,
  ...more,
});

/** Mixed patterns, and the short and tap-only ones that the richer tiers take. */
export const anyPattern = fc.oneof(
  anyEvents(),
  anyEvents(3),
  anyEvents(20).map(events => events.filter(event => event.type === 'transient')),
);

export const feltTaps = events => events.filter(event => event.type === 'transient' && event.intensity > 0);

/** Each timing with its start, and the value beside it. */
export function spans(timings, values = timings.map((_, i) => i % 2)) {
  let end = 0;
  return timings.map((ms, i) => ({ at: (end += ms) - ms, ms, value: values[i] }));
}

export const perMs = (timings, values) => spans(timings, values).flatMap(({ ms, value }) => Array(ms).fill(value));
