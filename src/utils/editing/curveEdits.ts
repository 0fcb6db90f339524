import { indexAfter, simplifyCurve } from '../pattern/curve';
import { envelopeShape } from '../pattern/envelope';
import { mapValues, steady } from '../pattern/levels';
import { clamp, round3 } from '../pattern/precision';
import { intensityPoints, sharpnessPoints } from '../pattern/shape';
import type { CurveName, CurvePoint, HapticEvent } from '../pattern/types';
import { changeSelected, type Edit } from './edits';

// The curve editor shows both curves from 0 to 1: intensity as the share of the event's own, and
// sharpness as what is felt. These functions take and give points in those terms, from end to end.

/** How far a drawn curve may stray from the finger. */
const DRAWING_TOLERANCE = 0.02;

export function shownCurve(event: HapticEvent, name: CurveName): CurvePoint[] {
  if (name === 'intensityCurve') return intensityPoints(event) ?? steady(1, event.duration);
  return mapValues(sharpnessPoints(event) ?? steady(0, event.duration), shift =>
    round3(event.sharpness + shift),
  );
}

/** Sets the selected event's curve, or clears it with null. An intensity curve turns the envelope off. */
export function setCurve(name: CurveName, points: CurvePoint[] | null): Edit {
  return changeSelected(event =>
    name === 'intensityCurve'
      ? { ...event, intensityCurve: points ?? undefined, envelope: { ...event.envelope, enabled: false } }
      : {
          ...event,
          sharpnessCurve: points ? mapValues(points, value => value - event.sharpness) : undefined,
        },
  );
}

/** A point stays between its neighbours, and the two ends stay at the ends. */
export function movePoint(points: readonly CurvePoint[], index: number, to: CurvePoint): CurvePoint[] {
  'worklet';
  const isEnd = index === 0 || index === points.length - 1;
  const time = isEnd
    ? points[index].time
    : clamp(to.time, points[index - 1].time + 0.001, points[index + 1].time - 0.001);
  const moved = points.slice();
  moved[index] = { time: round3(time), value: round3(clamp(to.value, 0, 1)) };
  return moved;
}

/** Puts ordered points in the place of those that they cover. */
export function overwrite(points: readonly CurvePoint[], part: readonly CurvePoint[]): CurvePoint[] {
  'worklet';
  const before = points.slice(0, indexAfter(points, part[0].time - 0.0005));
  return before.concat(part, points.slice(indexAfter(points, part[part.length - 1].time)));
}

export function finishDrawing(points: readonly CurvePoint[], stroke: readonly CurvePoint[]): CurvePoint[] {
  return overwrite(points, simplifyCurve(stroke, DRAWING_TOLERANCE));
}

function traced(duration: number, steps: number, valueAt: (part: number) => number): CurvePoint[] {
  return Array.from({ length: steps + 1 }, (_, i) => ({
    time: (duration * i) / steps,
    value: valueAt(i / steps),
  }));
}

export const CURVE_SHAPES: Record<string, (event: HapticEvent) => CurvePoint[]> = {
  'Ramp up': ({ duration }) => traced(duration, 1, part => part),
  'Ramp down': ({ duration }) => traced(duration, 1, part => 1 - part),
  Swell: ({ duration }) => traced(duration, 8, part => Math.sin(Math.PI * part) ** 2),
  Pulse: ({ duration }) => traced(duration, 8, part => Math.sin(4 * Math.PI * part) ** 2),
  'From envelope': ({ envelope, duration }) => envelopeShape(envelope, duration),
};
