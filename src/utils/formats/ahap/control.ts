import { indexAfter, valueAt } from '../../pattern/curve';
import { round3 } from '../../pattern/precision';
import type { CurvePoint } from '../../pattern/types';

/** A curve, or a dynamic parameter as one point. Its points are ordered, at times from the pattern's start. */
export interface Move {
  isCurve: boolean;
  points: CurvePoint[];
}

/** What all the moves of one parameter do to it, through the whole pattern. */
export interface Control {
  points: CurvePoint[];
  /** Where a curve has ended at 0 (`time`), and until when the next move leaves it there (`value`). */
  mutes: CurvePoint[];
}

/** Each move takes over at its first point, even from one that is under way, and its last value holds. */
export function makeControl(moves: readonly Move[], neutral: number): Control {
  const ordered = moves
    .filter(move => move.points.length > 0)
    .sort((a, b) => a.points[0].time - b.points[0].time || Number(a.isCurve) - Number(b.isCurve));
  const control: Control = { points: [], mutes: [] };
  control.points.push({ time: ordered[0]?.points[0].time ?? 0, value: neutral });
  ordered.forEach(({ isCurve, points }, index) => {
    const until = ordered[index + 1]?.points[0].time ?? Infinity;
    for (const point of points) if (point.time <= until) control.points.push(point);
    if (until < Infinity) control.points.push({ time: until, value: valueAt(points, until) });
    const last = points[points.length - 1];
    if (isCurve && round3(last.value) === 0 && last.time < until) {
      // A lone point is no fade: it sets the level of an event that starts with it.
      control.mutes.push({ time: points.length > 1 ? last.time : round3(last.time + 0.001), value: until });
    }
  });
  return control;
}

/** Whether a finished curve holds the control at 0 from one time to another. */
export function isLeftMuted({ mutes }: Control, from: number, to: number): boolean {
  const until = mutes[indexAfter(mutes, from) - 1]?.value ?? -Infinity;
  return from < until && to <= until;
}

export function pointsBetween({ points }: Control, from: number, to: number): number {
  return indexAfter(points, to) - indexAfter(points, from);
}
