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

/** Adds the milliseconds on both sides of where `base` plus a line passes `edge`, if it does. */
function addCrossing(
  points: CurvePoint[],
  base: number,
  from: CurvePoint,
  to: CurvePoint,
  edge: number,
): void {
  const slope = (to.value - from.value) / (to.time - from.time);
  const crossing = from.time + (edge - base - from.value) / slope;
  if (!(crossing > from.time && crossing < to.time)) return;
  const crossingMs = round3(crossing * 1000);
  for (let ms = Math.floor(crossingMs); ms < crossingMs + 1; ms++) {
    const time = ms / 1000;
    if (time > points[points.length - 1].time && time < to.time)
      points.push({ time, value: clamp(base + (from.value + slope * (time - from.time)), 0, 1) });
  }
}

/** The sharpness that is felt when a curve adds to `base`: the clamped sum, exact at every millisecond. */
export function feltSharpness(base: number, shifts: readonly CurvePoint[]): CurvePoint[] {
  const points: CurvePoint[] = [];
  for (let i = 0, before = base + shifts[0].value; i < shifts.length; i++) {
    const sum = base + shifts[i].value;
    if (before < 0 !== sum < 0 || before > 1 !== sum > 1) {
      const firstEdge = sum > before ? 0 : 1;
      addCrossing(points, base, shifts[i - 1], shifts[i], firstEdge);
      addCrossing(points, base, shifts[i - 1], shifts[i], 1 - firstEdge);
    }
    points.push({ time: shifts[i].time, value: sum < 0 ? 0 : sum > 1 ? 1 : sum });
    before = sum;
  }
  return points;
}
