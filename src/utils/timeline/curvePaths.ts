import { indexAfter } from '../pattern/curve';
import { clamp } from '../pattern/precision';
import type { CurvePoint } from '../pattern/types';
import { REACH, units, type Frame } from './frame';
import type { Point } from './hitTest';
import { timeAt, xOf, type Viewport } from './viewport';

/** More dots than this would run together; zooming in shows them. */
const MOST_DOTS = 80;

export function valueY(value: number, frame: Frame): number {
  'worklet';
  return frame.floor - clamp(value, 0, 1) * (frame.floor - frame.top);
}

export function valueAtY(y: number, frame: Frame): number {
  'worklet';
  return clamp((frame.floor - y) / (frame.floor - frame.top), 0, 1);
}

/** The first and last index of the points that are needed to draw a curve that starts at `origin`. */
function visibleRange(
  points: readonly CurvePoint[],
  origin: number,
  view: Viewport,
  frame: Frame,
): [number, number] {
  'worklet';
  const first = Math.max(0, indexAfter(points, timeAt(-REACH, view) - origin) - 1);
  return [first, Math.min(points.length - 1, indexAfter(points, timeAt(frame.width + REACH, view) - origin))];
}

/** The area under the visible part of a curve, with at most about two points to a point of width. */
export function curveArea(
  points: readonly CurvePoint[],
  origin: number,
  height: number,
  view: Viewport,
  frame: Frame,
): string {
  'worklet';
  const [first, last] = visibleRange(points, origin, view, frame);
  const left = xOf(origin, view);
  const stride = Math.max(
    1,
    Math.floor((last - first) / (4 + (points[last].time - points[first].time) * view.scale)),
  );
  let path = `M${units(left + points[first].time * view.scale)} ${units(frame.floor)}`;
  for (let i = first; i < last + stride; i += stride) {
    const { time, value } = points[Math.min(i, last)];
    path += `L${units(left + time * view.scale)} ${units(frame.floor - clamp(value, 0, 1) * height)}`;
  }
  return `${path}V${units(frame.floor)}z`;
}

/** A stroke of no length, which a round cap turns into a dot. */
export function dotPath(point: CurvePoint, view: Viewport, frame: Frame): string {
  'worklet';
  return `M${units(xOf(point.time, view))} ${units(valueY(point.value, frame))}h.1`;
}

export function dotsPath(points: readonly CurvePoint[], view: Viewport, frame: Frame): string {
  'worklet';
  const [first, last] = visibleRange(points, 0, view, frame);
  return last - first > MOST_DOTS
    ? ''
    : points
        .slice(first, last + 1)
        .map(point => dotPath(point, view, frame))
        .join('');
}

/** The index of the nearest point under a finger, or −1. */
export function pointAt(
  { x, y }: Point,
  points: readonly CurvePoint[],
  view: Viewport,
  frame: Frame,
): number {
  'worklet';
  let nearest = -1;
  let least = REACH;
  points.forEach((point, index) => {
    const distance = Math.hypot(xOf(point.time, view) - x, valueY(point.value, frame) - y);
    if (distance > least) return;
    nearest = index;
    least = distance;
  });
  return nearest;
}
