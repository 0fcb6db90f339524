import { valueAt } from '../../pattern/curve';
import { clamp, round3, toMs } from '../../pattern/precision';
import { intensityPoints, sharpnessPoints } from '../../pattern/shape';
import type { CurvePoint, HapticEvent } from '../../pattern/types';

// The buzz is the mix of the continuous events, with one sample in the middle of each millisecond.
// That is too fine to sample event by event before Play, so only the corners of each are visited.

const ROUNDING_NOISE = 1e-7;
const SHARPNESS_STEP = 0.1;

type CurveOf = (event: HapticEvent) => CurvePoint[];

/** Sums a curve for each event, times the event's intensity. */
function mix(bars: readonly HapticEvent[], curveOf: CurveOf, lengthMs: number, cap: number): Float32Array {
  const jumps = new Float64Array(lengthMs);
  const bends = new Float64Array(lengthMs);
  const isCorner = new Uint8Array(lengthMs);
  for (const bar of bars) {
    const points = curveOf(bar);
    let from = toMs(bar.time);
    for (let i = 1; i < points.length; i++) {
      const to = toMs(bar.time + points[i].time);
      if (to === from) continue;
      const first = bar.intensity * points[i - 1].value;
      const last = bar.intensity * points[i].value;
      const slope = (last - first) / (to - from);
      jumps[from] += first + slope / 2;
      jumps[to] -= last + slope / 2;
      bends[from] += slope;
      bends[to] -= slope;
      isCorner[from] = isCorner[to] = 1;
      from = to;
    }
  }

  const sums = new Float32Array(lengthMs);
  let sum = 0;
  let slope = 0;
  for (let ms = 0, to = isCorner.indexOf(1, 1); to > 0; ms = to, to = isCorner.indexOf(1, to + 1)) {
    sum += jumps[ms];
    slope += bends[ms];
    if (Math.abs(slope) * lengthMs > ROUNDING_NOISE) {
      for (; ms < to; ms++, sum += slope) sums[ms] = sum < cap ? sum : cap;
    } else if (sum > ROUNDING_NOISE) sums.fill(Math.min(sum, cap), ms, to);
  }
  return sums;
}

const gainOf: CurveOf = bar => intensityPoints(bar) ?? [0, bar.duration].map(time => ({ time, value: 1 }));

const weightedSharpnessOf: CurveOf = bar => {
  const gain = gainOf(bar);
  const shift = sharpnessPoints(bar);
  if (!shift) return gain.map(({ time, value }) => ({ time, value: value * bar.sharpness }));

  // The product of two ramps is a curve, so a wide sweep of sharpness needs points along it.
  const times = gain.map(point => point.time);
  for (let i = 1; i < shift.length; i++) {
    const span = shift[i].time - shift[i - 1].time;
    const pieces = Math.ceil(Math.abs(shift[i].value - shift[i - 1].value) / SHARPNESS_STEP) || 1;
    for (let piece = 0; piece < pieces; piece++) times.push(round3(shift[i].time - (span * piece) / pieces));
  }
  return Array.from(Float64Array.from(times).sort(), time => ({
    time,
    value: valueAt(gain, time) * clamp(bar.sharpness + valueAt(shift, time), 0, 1),
  }));
};

/** The summed intensity, capped at 1. Every bar must end before `lengthMs`. */
export function buzzLevels(bars: readonly HapticEvent[], lengthMs: number): Float32Array {
  return mix(bars, gainOf, lengthMs, 1);
}

/** The mean sharpness, weighted by intensity. A silence has the sharpness of what follows it. */
export function buzzSharpness(bars: readonly HapticEvent[], levels: Float32Array): Float32Array {
  const lengthMs = levels.length;
  const weights = levels.includes(1) ? mix(bars, gainOf, lengthMs, Infinity) : levels;
  const sharpness = mix(bars, weightedSharpnessOf, lengthMs, Infinity);
  for (let ms = lengthMs - 1, mean = 0; ms >= 0; ms--) {
    if (weights[ms] > 0) mean = sharpness[ms] / weights[ms];
    sharpness[ms] = mean < 0 ? 0 : mean < 1 ? mean : 1;
  }
  return sharpness;
}
