import type { CurvePoint } from '../../pattern/types';

const MAX_CURVE_POINTS = 16;

/** Any number of points as Core Haptics curves end to end, each starting on the last point of the one before. */
export function chainCurve(
  start: number,
  points: CurvePoint[],
  round: (seconds: number) => number,
): { time: number; points: CurvePoint[] }[] {
  const curves = [];
  for (let first = 0; first < points.length - 1; first += MAX_CURVE_POINTS - 1) {
    const offset = points[first].time;
    curves.push({
      time: round(start + offset),
      points: points
        .slice(first, first + MAX_CURVE_POINTS)
        .map(({ time, value }) => ({ time: round(time - offset), value })),
    });
  }
  return curves;
}
