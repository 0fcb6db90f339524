import { indexAfter, valueAt } from './curve';
import { TRANSIENT_SECONDS } from './limits';
import { clamp } from './precision';
import { intensityPoints, sharpnessPoints } from './shape';
import type { CurvePoint, HapticEvent } from './types';

/** Sample `i` is at `start + i * step` seconds. */
interface SampleGrid {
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

function firstSampleFrom(time: number, grid: SampleGrid): number {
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
  const offset = grid.start - origin;
  for (let i = from; i < to;) {
    const next = clamp(indexAfter(points, offset + i * grid.step + 1e-9), 1, points.length - 1);
    const a = points[next - 1];
    const b = points[next];
    const slope = (b.value - a.value) / (b.time - a.time);
    const rise = slope * grid.step;
    const end = clamp(firstSampleFrom(origin + b.time, grid), i + 1, to);
    for (let value = a.value + slope * (offset + i * grid.step - a.time); i < end; i++, value += rise)
      out[i] = value;
  }
}

/** Uncapped sums, with sharpness still multiplied by intensity. Each event visits only its own samples. */
function sumContinuous(events: readonly HapticEvent[], grid: SampleGrid): Samples {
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

function settle(sums: Samples): Samples {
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

function briefLevel(event: HapticEvent, time: number): number {
  'worklet';
  const progress = (time - event.time) / (event.duration || TRANSIENT_SECONDS);
  if (progress > 0.999) return 0;
  if (event.type === 'transient') return event.intensity * (1 - 0.8 * progress);
  const points = intensityPoints(event);
  return event.intensity * (points ? valueAt(points, event.duration / 2) : 1);
}

/**
 * The waveform as it is drawn: sample `i` is the column from its time to the next. A transient is a
 * falling 30 ms spike, and an event narrower than a column still shows in it.
 */
export function sampleWaveform(events: readonly HapticEvent[], grid: SampleGrid): Samples {
  'worklet';
  const centres = { ...grid, start: grid.start + grid.step / 2 };
  const sums = sumContinuous(
    events.filter(event => event.duration >= grid.step),
    centres,
  );
  // Brief events in one column seldom coincide in time, so only those that do are summed.
  const peak = new Float32Array(grid.count);
  const peakSharpness = new Float32Array(grid.count);
  let sounding: HapticEvent[] = [];
  for (const event of events) {
    if (event.duration >= grid.step) continue;
    const end = event.time + (event.duration || TRANSIENT_SECONDS);
    const first = Math.max(0, Math.floor((event.time - grid.start) / grid.step + 1e-6));
    const last = Math.min(grid.count, Math.max(first + 1, firstSampleFrom(end, centres)));
    if (end <= grid.start) continue;
    sounding = [...sounding.filter(other => briefLevel(other, event.time) > 0), event];
    for (let i = first; i < last; i++) {
      const time = Math.max(event.time, grid.start + i * grid.step);
      let level = 0;
      let weighted = 0;
      // Newest first, and only up to the cap, which bounds the work for a pile of events.
      for (let k = sounding.length - 1; k >= 0 && level < 1; k--) {
        const own = briefLevel(sounding[k], time);
        level += own;
        weighted += own * sounding[k].sharpness;
      }
      if (level <= peak[i]) continue;
      peak[i] = level;
      peakSharpness[i] = weighted;
    }
  }
  for (let i = 0; i < grid.count; i++) {
    sums.intensity[i] += peak[i];
    sums.sharpness[i] += peakSharpness[i];
  }
  return settle(sums);
}
