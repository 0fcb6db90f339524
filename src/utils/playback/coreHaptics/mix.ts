import { simplifyCurve } from '../../pattern/curve';
import { DEFAULT_ENVELOPE } from '../../pattern/envelope';
import { patternLength } from '../../pattern/measure';
import { clamp, round3, toMs } from '../../pattern/precision';
import { intensityPoints, sharpnessPoints } from '../../pattern/shape';
import type { CurvePoint, HapticEvent } from '../../pattern/types';

// Sampling 256 long events at each millisecond would hold up Play. The sum is worked out at the events'
// own points instead, so its cost follows their number. Times in this file are whole milliseconds.

const BEND_TOLERANCE = 0.001;
const SIMPLIFY_TOLERANCE = 0.004;

/**
 * `t` ms after some moment, the summed intensity is `level + levelSlope·t`, and the summed product of
 * intensity and sharpness is `product + productSlope·t + productBend·t²`.
 */
interface Sum {
  level: number;
  levelSlope: number;
  product: number;
  productSlope: number;
  productBend: number;
}

const emptySum = (): Sum => ({ level: 0, levelSlope: 0, product: 0, productSlope: 0, productBend: 0 });

/** Records how the event changes the sum at each moment where its intensity or its sharpness turns. */
function addChanges(changes: Map<number, Sum>, event: HapticEvent, start: number): void {
  const flat = (value: number): CurvePoint[] => [0, event.duration].map(time => ({ time, value }));
  const gains = intensityPoints(event) ?? flat(1);
  const shifts = sharpnessPoints(event) ?? flat(0);

  const add = (ms: number, level: number, levelSlope: number, sharp: number, sharpSlope: number): void => {
    let change = changes.get(start + ms);
    if (!change) changes.set(start + ms, (change = emptySum()));
    change.level += level;
    change.levelSlope += levelSlope;
    change.product += level * sharp;
    change.productSlope += level * sharpSlope + levelSlope * sharp;
    change.productBend += levelSlope * sharpSlope;
  };

  for (let from = 0, g = 1, s = 1; g < gains.length;) {
    const gainEnd = toMs(gains[g].time);
    const shiftEnd = toMs(shifts[s].time);
    const levelSlope = event.intensity * slopeBefore(gains, g);
    const level = event.intensity * gains[g].value - levelSlope * (gainEnd - from);
    const rawSlope = slopeBefore(shifts, s);
    const raw = event.sharpness + shifts[s].value - rawSlope * (shiftEnd - from);

    const span = Math.min(gainEnd - from, shiftEnd - from, straightFor(raw, rawSlope));
    const sharp = clamp(raw, 0, 1);
    const sharpAtEnd = clamp(raw + rawSlope * span, 0, 1);
    const sharpSlope = (sharpAtEnd - sharp) / span;
    add(from, level, levelSlope, sharp, sharpSlope);
    from += span;
    add(from, -level - levelSlope * span, -levelSlope, sharpAtEnd, sharpSlope);
    if (from === gainEnd) g++;
    if (from === shiftEnd) s++;
  }
}

function slopeBefore(points: CurvePoint[], index: number): number {
  const before = points[index - 1];
  return (points[index].value - before.value) / (points[index].time - before.time) / 1000;
}

/** How long a moving sharpness goes before it meets 0 or 1, where clamping bends it. */
function straightFor(sharpness: number, slope: number): number {
  const edge = slope > 0 ? (sharpness < 0 ? 0 : 1) : sharpness > 1 ? 1 : 0;
  const ms = (edge - sharpness) / slope;
  return ms > 0 ? Math.max(1, Math.floor(ms)) : Infinity;
}

interface Reading {
  ms: number;
  intensity: number;
  sharpness: number;
}

/** Reads a sum that begins at `from` as far as `to`, closely enough for straight lines to follow it. */
function read(readings: Reading[], sum: Sum, from: number, to: number): void {
  const at = (ms: number): Reading => {
    const t = ms - from;
    const level = sum.level + sum.levelSlope * t;
    const product = sum.product + (sum.productSlope + sum.productBend * t) * t;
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
  const first = at(from);
  readings.push(first);
  if (to > from) follow(first, at(to));
}

function sweep(changes: Map<number, Sum>): Reading[] {
  const moments = Int32Array.from(changes.keys()).sort();
  const readings: Reading[] = [];
  const sum = emptySum();
  for (let i = 0; i < moments.length - 1; i++) {
    const t = i === 0 ? 0 : moments[i] - moments[i - 1];
    const change = changes.get(moments[i]) as Sum;
    sum.level += sum.levelSlope * t + change.level;
    sum.levelSlope += change.levelSlope;
    sum.product += (sum.productSlope + sum.productBend * t) * t + change.product;
    sum.productSlope += 2 * sum.productBend * t + change.productSlope;
    sum.productBend += change.productBend;
    // The millisecond before the next moment is left for the step that may come there.
    read(readings, sum, moments[i], moments[i + 1] - (i === moments.length - 2 ? 0 : 1));
  }
  return readings;
}

/** Ordered, overlapping events as one: their capped sum, with sharpness weighted by intensity. */
export function mixEvents(events: readonly HapticEvent[]): HapticEvent {
  if (events.length === 1) return events[0];
  const { id, time } = events[0];
  const changes = new Map<number, Sum>();
  for (const event of events) addChanges(changes, event, toMs(event.time - time));
  const readings = sweep(changes);
  const curveOf = (name: 'intensity' | 'sharpness'): CurvePoint[] =>
    simplifyCurve(
      readings.map(reading => ({ time: reading.ms / 1000, value: reading[name] })),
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
