import { clamp, round3 } from './precision';
import type { CurvePoint } from './types';

/** The index of the first point later than `time`, or the length if there is none. */
export function indexAfter(points: readonly CurvePoint[], time: number): number {
  'worklet';
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle].time > time) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The value of a curve that has at least one point. */
export function valueAt(points: readonly CurvePoint[], time: number): number {
  'worklet';
  const next = indexAfter(points, time);
  if (next === 0) return points[0].value;
  const before = points[next - 1];
  if (next === points.length) return before.value;
  const after = points[next];
  return before.value + ((after.value - before.value) * (time - before.time)) / (after.time - before.time);
}

/** The part of a curve between two times, counted from the first, with a point at each end. */
export function sliceCurve(points: readonly CurvePoint[], from: number, to: number): CurvePoint[] {
  'worklet';
  const part = [{ time: 0, value: valueAt(points, from) }];
  for (let i = indexAfter(points, from); i < points.length && points[i].time < to; i++) {
    part.push({ time: round3(points[i].time - from), value: points[i].value });
  }
  part.push({ time: round3(to - from), value: valueAt(points, to) });
  return part;
}

export function stretchCurve(points: readonly CurvePoint[], factor: number): CurvePoint[] {
  'worklet';
  return points.map(({ time, value }) => ({ time: time * factor, value }));
}

/**
 * Makes any finite points a stored curve: ordered, rounded, in range and inside the event.
 * Two values at one time become a 1 ms step.
 */
export function tidyCurve(points: readonly CurvePoint[], duration: number, min: number): CurvePoint[] {
  const isOrdered = points.every((point, i) => i === 0 || points[i - 1].time <= point.time);
  let ordered = isOrdered ? points : [...points].sort((a, b) => a.time - b.time);
  if (round3(ordered[0].time) < 0 || round3(ordered[ordered.length - 1].time) > duration) {
    ordered = sliceCurve(ordered, 0, duration);
  }

  const tidy: CurvePoint[] = [];
  for (const point of ordered) {
    const time = round3(point.time);
    const value = round3(clamp(point.value, min, 1));
    const last = tidy[tidy.length - 1];
    if (!last || time > last.time) tidy.push({ time, value });
    else if (time < last.time) last.value = value;
    else if (value !== last.value && time < duration) tidy.push({ time: round3(time + 0.001), value });
  }
  return tidy;
}

/**
 * Drops points while the curve stays within `tolerance` of every original value, in one pass.
 * Map-style simplifiers measure across both axes, which would mix seconds with levels.
 */
export function simplifyCurve(points: readonly CurvePoint[], tolerance: number): CurvePoint[] {
  if (points.length < 3) return [...points];
  const kept = [points[0]];
  let { time: anchorTime, value: anchorValue } = points[0];
  // The slopes from the anchor that pass close enough to every point skipped so far.
  let lowest = -Infinity;
  let highest = Infinity;
  for (let i = 1, last = points.length - 1; i < last; i++) {
    const { time, value } = points[i];
    const next = points[i + 1];
    const span = time - anchorTime;
    const low = (value - tolerance - anchorValue) / span;
    const high = (value + tolerance - anchorValue) / span;
    if (low > lowest) lowest = low;
    if (high < highest) highest = high;
    const slope = (next.value - anchorValue) / (next.time - anchorTime);
    if (span > 0 && slope >= lowest && slope <= highest) continue;
    kept.push(points[i]);
    anchorTime = time;
    anchorValue = value;
    lowest = -Infinity;
    highest = Infinity;
  }
  kept.push(points[points.length - 1]);
  return kept;
}
