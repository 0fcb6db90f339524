import { clamp, round3 } from './precision';
import type { CurvePoint } from './types';

// For working with the levels that are felt, rather than the gains and shifts that an event stores.

/** A curve that holds one value. */
export function steady(value: number, duration: number): CurvePoint[] {
  return [0, duration].map(time => ({ time, value }));
}

export function mapValues(
  points: readonly CurvePoint[],
  convert: (value: number, time: number) => number,
): CurvePoint[] {
  return points.map(({ time, value }) => ({ time, value: convert(value, time) }));
}

/** The sharpness that is felt when a curve adds to `base`: the clamped sum, exact at every millisecond. */
export function feltSharpness(base: number, shifts: readonly CurvePoint[]): CurvePoint[] {
  const points = [shifts[0]];
  for (let i = 1; i < shifts.length; i++) {
    const from = shifts[i - 1];
    const to = shifts[i];
    const slope = (to.value - from.value) / (to.time - from.time);
    for (const edge of slope > 0 ? [0, 1] : [1, 0]) {
      const crossing = from.time + (edge - base - from.value) / slope;
      if (!(crossing > from.time && crossing < to.time)) continue;
      for (const toWhole of [Math.floor, Math.ceil]) {
        const time = toWhole(round3(crossing * 1000)) / 1000;
        if (time > points[points.length - 1].time && time < to.time) {
          points.push({ time, value: from.value + slope * (time - from.time) });
        }
      }
    }
    points.push(to);
  }
  return mapValues(points, shift => clamp(base + shift, 0, 1));
}
