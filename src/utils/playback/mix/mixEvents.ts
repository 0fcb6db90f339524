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

function readingAt(stretch: Stretch, ms: number): Reading {
  const t = ms - stretch.fromMs;
  const level = stretch.level + stretch.levelSlope * t;
  const product = stretch.product + (stretch.productSlope + stretch.productBend * t) * t;
  return { ms, intensity: level < 1 ? level : 1, sharpness: level > 1e-5 ? product / level : 0 };
}

/** Adds readings after `a`, as far as `b`, close enough for straight lines to follow the stretch. */
function follow(readings: Reading[], stretch: Stretch, a: Reading, b: Reading): void {
  if (b.ms - a.ms > 1) {
    const middle = readingAt(stretch, (a.ms + b.ms) >> 1);
    const part = (middle.ms - a.ms) / (b.ms - a.ms);
    const miss =
      Math.abs(a.intensity + (b.intensity - a.intensity) * part - middle.intensity) +
      Math.abs(a.sharpness + (b.sharpness - a.sharpness) * part - middle.sharpness);
    if (miss > BEND_TOLERANCE) {
      follow(readings, stretch, a, middle);
      return follow(readings, stretch, middle, b);
    }
  }
  readings.push(b);
}

function readSum(events: readonly HapticEvent[]): Reading[] {
  const readings: Reading[] = [];
  sumBars(events).forEach((stretch, i, all) => {
    const first = readingAt(stretch, stretch.fromMs);
    // The millisecond before the next stretch is left for the step that may come there.
    const lastMs = stretch.toMs - (i + 1 < all.length ? 1 : 0);
    readings.push(first);
    if (lastMs > first.ms) follow(readings, stretch, first, readingAt(stretch, lastMs));
  });
  return readings;
}

/** Ordered, overlapping events as one: their capped sum, with sharpness weighted by intensity. */
export function mixEvents(events: readonly HapticEvent[]): HapticEvent {
  if (events.length === 1) return events[0];
  const { id, time } = events[0];
  const readings = readSum(events);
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
