import { clamp } from '../pattern/precision';

/** Points between the view's edges and the ends of the time axis. */
export const MARGIN = 16;
const MAX_SCALE = 8000;

export interface Viewport {
  /** The time at the left margin. */
  start: number;
  /** Points per second. */
  scale: number;
}

export interface Axis {
  width: number;
  /** How far it can be scrolled. */
  seconds: number;
}

export function xOf(time: number, view: Viewport): number {
  'worklet';
  return MARGIN + (time - view.start) * view.scale;
}

export function timeAt(x: number, view: Viewport): number {
  'worklet';
  return view.start + (x - MARGIN) / view.scale;
}

export function scaleToFit(seconds: number, axis: Axis): number {
  'worklet';
  return (axis.width - 2 * MARGIN) / Math.min(seconds, axis.seconds);
}

export function lastStart(scale: number, axis: Axis): number {
  'worklet';
  return Math.max(0, axis.seconds - (axis.width - 2 * MARGIN) / scale);
}

/** The nearest allowed view that shows `time` at `x`. Scrolling and zooming are both this. */
export function pin(time: number, x: number, scale: number, axis: Axis): Viewport {
  'worklet';
  const least = scaleToFit(axis.seconds, axis);
  const allowed = clamp(scale, least, Math.max(least, MAX_SCALE));
  return { start: clamp(time - (x - MARGIN) / allowed, 0, lastStart(allowed, axis)), scale: allowed };
}
