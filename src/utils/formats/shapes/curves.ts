import { simplifyCurve, sliceCurve } from '../../pattern/curve';
import { round3 } from '../../pattern/precision';
import type { CurvePoint } from '../../pattern/types';

// Unlike a stored curve, a curve in a file may jump: it then has two points at one time.

/** How far a converted curve may stray from the true one. */
const TOLERANCE = 0.002;
const ROUNDING_ERROR = 0.0005;
const INSTANT = 1e-7;

/** Ordered by time, in whole milliseconds. Those at one time keep their order. */
export function inTimeOrder<Timed extends { time: number }>(items: readonly Timed[]): Timed[] {
  return [...items].sort((a, b) => a.time - b.time).map(item => ({ ...item, time: round3(item.time) }));
}

/** Like `sliceCurve`, but a jump at `to` belongs to what follows. */
export function sliceUpTo(points: readonly CurvePoint[], from: number, to: number): CurvePoint[] {
  return sliceCurve(points, from, to - INSTANT);
}

export function isFlat(points: readonly CurvePoint[]): boolean {
  return points.every(({ value }) => Math.abs(value - points[0].value) < ROUNDING_ERROR);
}

/** Without the points that lie on the line between their neighbours. */
export function cornersOf(points: readonly CurvePoint[]): CurvePoint[] {
  return simplifyCurve(points, ROUNDING_ERROR);
}

/**
 * Adds points wherever straight lines between `points` stray from the true curve. `felt` turns a value
 * into the level by which straying is judged.
 */
export function refineCurve(
  points: readonly CurvePoint[],
  trueValueAt: (time: number) => number,
  felt: (value: number) => number = value => value,
): CurvePoint[] {
  const refined = [points[0]];
  const join = (from: CurvePoint, to: CurvePoint): void => {
    const time = round3((from.time + to.time) / 2);
    if (time > from.time && time < to.time) {
      const middle = { time, value: trueValueAt(time) };
      const onLine = from.value + ((to.value - from.value) * (time - from.time)) / (to.time - from.time);
      if (Math.abs(felt(middle.value) - felt(onLine)) > TOLERANCE) {
        join(from, middle);
        return join(middle, to);
      }
    }
    refined.push(to);
  };
  for (let i = 1; i < points.length; i++) join(points[i - 1], points[i]);
  return refined;
}
