import { indexAfter } from './curve';
import { clamp } from './precision';
import { intensityPoints, sharpnessPoints } from './shape';
import type { CurvePoint, HapticEvent } from './types';

/** Sample `i` is at `start + i * step` seconds. */
export interface SampleGrid {
  start: number;
  step: number;
  count: number;
}

export interface Samples {
  /** The summed intensity, capped at 1. */
  intensity: Float32Array;
  /** The mean sharpness, weighted by intensity; 0 in silence. */
  sharpness: Float32Array;
}

export function firstSampleFrom(time: number, grid: SampleGrid): number {
  'worklet';
  return clamp(Math.ceil((time - grid.start) / grid.step - 1e-6), 0, grid.count);
}

/** Writes a curve's values for samples `from` to `to`, a straight run at a time. */
function trace(
  out: Float32Array,
  points: CurvePoint[],
  origin: number,
  grid: SampleGrid,
  from: number,
  to: number,
): void {
  'worklet';
  const { step } = grid;
  const offset = grid.start - origin;
  const last = points.length - 1;
  let i = from;
  for (let next = clamp(indexAfter(points, offset + from * step + 1e-9), 1, last); i < to; next++) {
    const a = points[next - 1];
    const b = points[next];
    const slope = (b.value - a.value) / (b.time - a.time);
    const rise = slope * step;
    const turn = (b.time - offset) / step - 1e-6;
    const end = next < last && turn < to ? turn : to;
    for (let value = a.value + slope * (offset + i * step - a.time); i < end; i++, value += rise)
      out[i] = value;
  }
}

/** Uncapped sums, with sharpness still multiplied by intensity. Each event visits only its own samples. */
export function sumContinuous(events: readonly HapticEvent[], grid: SampleGrid): Samples {
  'worklet';
  const intensity = new Float32Array(grid.count);
  const sharpness = new Float32Array(grid.count);
  const gain = new Float32Array(grid.count);
  const shift = new Float32Array(grid.count);
  for (const event of events) {
    if (event.type === 'transient') continue;
    const from = firstSampleFrom(event.time, grid);
    const to = firstSampleFrom(event.time + event.duration, grid);
    if (from === to) continue;
    const gainPoints = intensityPoints(event);
    const shiftPoints = sharpnessPoints(event);
    if (gainPoints) trace(gain, gainPoints, event.time, grid, from, to);
    else gain.fill(1, from, to);
    if (shiftPoints) trace(shift, shiftPoints, event.time, grid, from, to);
    else shift.fill(0, from, to);
    for (let i = from; i < to; i++) {
      const level = event.intensity * gain[i];
      const sharp = event.sharpness + shift[i];
      intensity[i] += level;
      sharpness[i] += sharp < 0 ? 0 : sharp > 1 ? level : level * sharp;
    }
  }
  return { intensity, sharpness };
}

/** Turns sums into samples, in place. */
export function settle(sums: Samples): Samples {
  'worklet';
  const { intensity, sharpness } = sums;
  for (let i = 0; i < intensity.length; i++) {
    const level = intensity[i];
    if (level > 1e-6) {
      sharpness[i] /= level;
      if (level > 1) intensity[i] = 1;
    } else if (level !== 0) intensity[i] = sharpness[i] = 0;
  }
  return sums;
}

/** The continuous events alone, exactly at each sample's time. */
export function sampleContinuous(events: readonly HapticEvent[], grid: SampleGrid): Samples {
  return settle(sumContinuous(events, grid));
}
