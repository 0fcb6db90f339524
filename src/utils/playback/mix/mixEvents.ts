import { simplifyCurve } from '../../pattern/curve';
import { DEFAULT_ENVELOPE } from '../../pattern/envelope';
import { patternLength } from '../../pattern/measure';
import { clamp, round3 } from '../../pattern/precision';
import type { CurvePoint, HapticEvent } from '../../pattern/types';
import { sumBars, type Stretch } from './stretches';

const BEND_TOLERANCE = 0.001;
const SIMPLIFY_TOLERANCE = 0.004;

interface Reading {
  ms: number;
  intensity: number;
  sharpness: number;
}

/** Reads a stretch as far as `lastMs`, closely enough for straight lines to follow it. */
function read(readings: Reading[], stretch: Stretch, lastMs: number): void {
  const at = (ms: number): Reading => {
    const t = ms - stretch.fromMs;
    const level = stretch.level + stretch.levelSlope * t;
    const product = stretch.product + (stretch.productSlope + stretch.productBend * t) * t;
    return { ms, intensity: level < 1 ? level : 1, sharpness: level > 1e-5 ? product / level : 0 };
  };
  const follow = (a: Reading, b: Reading): void => {
    const middle = at((a.ms + b.ms) >> 1);
    const part = (middle.ms - a.ms) / (b.ms - a.ms);
    const miss =
      Math.abs(a.intensity + (b.intensity - a.intensity) * part - middle.intensity) +
      Math.abs(a.sharpness + (b.sharpness - a.sharpness) * part - middle.sharpness);
    if (miss > BEND_TOLERANCE) {
      follow(a, middle);
      follow(middle, b);
    } else readings.push(b);
  };
  const first = at(stretch.fromMs);
  readings.push(first);
  if (lastMs > first.ms) follow(first, at(lastMs));
}

/** Ordered, overlapping events as one: their capped sum, with sharpness weighted by intensity. */
export function mixEvents(events: readonly HapticEvent[]): HapticEvent {
  if (events.length === 1) return events[0];
  const { id, time } = events[0];
  const readings: Reading[] = [];
  // The millisecond before the next stretch is left for the step that may come there.
  sumBars(events).forEach((stretch, i, all) => read(readings, stretch, stretch.toMs - (all[i + 1] ? 1 : 0)));
  const curveOf = (name: 'intensity' | 'sharpness'): CurvePoint[] =>
    simplifyCurve(
      readings.map(reading => ({ time: (reading.ms - readings[0].ms) / 1000, value: reading[name] })),
      SIMPLIFY_TOLERANCE,
    ).map(point => ({ time: point.time, value: round3(clamp(point.value, 0, 1)) }));
  return {
    id,
    type: 'continuous',
    time,
    duration: round3(patternLength(events) - time),
    intensity: 1,
    sharpness: 0,
    envelope: DEFAULT_ENVELOPE,
    intensityCurve: curveOf('intensity'),
    sharpnessCurve: curveOf('sharpness'),
  };
}
