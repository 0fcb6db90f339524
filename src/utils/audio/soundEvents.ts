import type { FileEvent } from '../formats/reading/parts';
import { simplifyCurve } from '../pattern/curve';
import { MAX_EVENTS } from '../pattern/limits';
import { round3 } from '../pattern/precision';
import { makeEvents } from '../pattern/repair';
import type { CurvePoint, HapticEvent } from '../pattern/types';
import { countOf } from '../words';
import { BODY_STEP, type Analysis, type Body } from './analysis';
import { MIN_CLARITY } from './analysis/onsets';
import { peakOf } from './sound';

export interface SoundOptions {
  mode: 'taps' | 'body' | 'both';
  /** From 0, which keeps only what is loud, to 1, which keeps all that might be a hit. */
  sensitivity: number;
}

export const DEFAULT_SOUND_OPTIONS: SoundOptions = { mode: 'both', sensitivity: 0.5 };

/** Under taps the body steps back, so that they stand out. */
const BODY_UNDER_TAPS = 0.6;
const INTENSITY_TOLERANCE = 0.03;
const SHARPNESS_TOLERANCE = 0.08;

/** The steps of the body from `from` up to `to`. */
interface Run {
  from: number;
  to: number;
}

/** A threshold, given its values at the lowest, the default and the highest sensitivity. */
function thresholdAt(sensitivity: number, lowest: number, usual: number, highest: number): number {
  return usual + ((sensitivity < 0.5 ? lowest : highest) - usual) * Math.abs(2 * sensitivity - 1);
}

function tapEvents({ taps }: Analysis, { mode, sensitivity }: SoundOptions): FileEvent[] {
  if (mode === 'body') return [];
  const leastClarity = thresholdAt(sensitivity, 2, 1, MIN_CLARITY);
  const leastIntensity = thresholdAt(sensitivity, 0.7, 0, 0);
  return taps
    .filter(tap => tap.clarity >= leastClarity && tap.intensity >= leastIntensity)
    .map(({ clarity, ...tap }) => ({ type: 'transient', duration: 0, ...tap }));
}

/** Where the body is above the gate, joined across the shortest gaps until there are at most `limit` runs. */
function runsOf(levels: Float32Array, gate: number, limit: number): Run[] {
  const runs: Run[] = [];
  levels.forEach((level, i) => {
    if (level < gate) return;
    if (levels[i - 1] >= gate) runs[runs.length - 1].to++;
    else runs.push({ from: i, to: i + 1 });
  });
  const firsts = runs
    .map((run, index) => ({ index, gap: run.from - (runs[index - 1]?.to ?? -Infinity) }))
    .sort((a, b) => b.gap - a.gap)
    .slice(0, limit)
    .map(({ index }) => index)
    .sort((a, b) => a - b);
  return firsts.map((first, i) => ({
    from: runs[first].from,
    to: runs[(firsts[i + 1] ?? runs.length) - 1].to,
  }));
}

function curveOf(levels: Float32Array, tolerance: number): CurvePoint[] {
  const points = Array.from(levels, (value, i) => ({ time: i * BODY_STEP, value }));
  return simplifyCurve(points, tolerance);
}

function bodyEvents(body: Body, { mode, sensitivity }: SoundOptions, limit: number): FileEvent[] {
  if (mode === 'taps') return [];
  const gate = thresholdAt(sensitivity, 0.5, 0.15, 0.04);
  return runsOf(body.intensity, gate, limit).map(({ from, to }) => {
    // One step more, which is under the gate, lets the run fade out.
    const levels = body.intensity.subarray(from, to + 1);
    const peak = peakOf(levels);
    const sharpness = body.sharpness[from + levels.indexOf(peak)];
    const gains = levels.map(level => (level < gate ? 0 : level / peak));
    const shifts = body.sharpness.subarray(from, to).map(level => level - sharpness);
    return {
      type: 'continuous',
      time: round3(from * BODY_STEP),
      duration: round3(Math.min(to * BODY_STEP, body.seconds) - from * BODY_STEP),
      intensity: mode === 'both' ? peak * BODY_UNDER_TAPS : peak,
      sharpness,
      intensityCurve: curveOf(gains, INTENSITY_TOLERANCE),
      sharpnessCurve: curveOf(shifts, SHARPNESS_TOLERANCE),
    };
  });
}

/** The body, in as many events as the taps leave room for, then every tap from the strongest down. */
export function unlimitedEvents(analysis: Analysis, options: SoundOptions): FileEvent[] {
  const taps = tapEvents(analysis, options).sort((a, b) => b.intensity - a.intensity);
  return [...bodyEvents(analysis.body, options, Math.max(1, MAX_EVENTS - taps.length)), ...taps];
}

/** One pattern from a sound of up to 30 s, cheaply enough to follow a slider. */
export function soundEvents(
  analysis: Analysis,
  options: SoundOptions,
): { events: HapticEvent[]; notes: string[] } {
  const drafts = unlimitedEvents(analysis, options);
  const excess = drafts.length - MAX_EVENTS;
  return {
    events: makeEvents(drafts.slice(0, MAX_EVENTS)),
    notes:
      excess > 0
        ? [`Left out ${countOf(excess, 'tap')}, the faintest: a pattern holds ${MAX_EVENTS} events.`]
        : [],
  };
}
