import { pointCount } from '../../pattern/measure';
import { clamp, round3 } from '../../pattern/precision';
import { buzzSharpness } from '../mix/samples';
import { duckedLevel } from './steps';
import type { Track } from './track';
import type { EnvelopeEffect } from './types';

// Every phone with envelopes manages these ramps, so one plan serves the app and the exported code.
const MIN_RAMP_MS = 20;
const MAX_RAMP_MS = 1000;

const MAX_POINTS = 128;
/** A pattern with more bars than points, or more drawn points than this, would hold up Play and seldom fit. */
const MAX_DRAWN_POINTS = 1024;

const INTENSITY_TOLERANCE = 0.02;
const SHARPNESS_TOLERANCE = 0.04;
/** Samples that bend less than this are a straight run, which is crossed in strides. */
const STRAIGHT = 1e-6;
const STRIDE_MS = 8;

interface Point {
  atMs: number;
  intensity: number;
  sharpness: number;
}

/** A ramp strays out of tolerance only some way past a corner, so it goes back to end on the corner. */
function backToCorner(samples: Float32Array, earliestMs: number, strayMs: number): number {
  for (let ms = strayMs; ms >= earliestMs; ms--) {
    if (Math.abs(samples[ms + 1] - 2 * samples[ms] + samples[ms - 1]) > STRAIGHT) return ms;
  }
  return strayMs;
}

/** How far one straight ramp can follow the samples. */
function reach(samples: Float32Array, fromMs: number, from: number, limitMs: number, tolerance: number): number {
  // The slopes that pass close enough to every sample so far.
  let lowest = -Infinity;
  let highest = Infinity;
  for (let ms = fromMs; ms < limitMs; ) {
    const span = ms - fromMs + 0.5;
    const sample = samples[ms];
    const slope = (sample - from) / span;
    if (slope < lowest || slope > highest) return backToCorner(samples, fromMs + MIN_RAMP_MS, ms);
    // Near 0 the slack shrinks, so that a silence stays silent and a faint buzz is kept.
    const slack = (sample < 2 * tolerance ? sample / 2 : tolerance) / span;
    if (slope - slack > lowest) lowest = slope - slack;
    if (slope + slack < highest) highest = slope + slack;
    const bend = samples[ms + STRIDE_MS] - sample - STRIDE_MS * (samples[ms + 1] - sample);
    ms += Math.abs(bend) < STRIDE_MS * STRAIGHT ? STRIDE_MS : 1;
  }
  return limitMs;
}

/** Where the buzz changes faster than a ramp can, its extreme stands for it, so a blip is not skipped. */
function furthestSample(levels: Float32Array, from: Point, toMs: number): number {
  const distance = (ms: number): number => Math.abs(levels[ms] - from.intensity);
  let furthest = toMs - 1;
  for (let ms = from.atMs; ms < toMs; ms++) if (distance(ms) > distance(furthest)) furthest = ms;
  return furthest;
}

/** Starts with the silence at 0. Stops following the buzz once it has more than `maxPoints` after that. */
function tracePoints({ taps, bars, levels }: Track, maxPoints: number): Point[] {
  const sharpness = buzzSharpness(bars, levels.length);
  const points: Point[] = [{ atMs: 0, intensity: 0, sharpness: sharpness[0] }];
  const last = (): Point => points[points.length - 1];

  function addBuzzPoint(atMs: number, sampleMs: number): void {
    points.push({ atMs, intensity: levels[sampleMs], sharpness: sharpness[sampleMs] });
  }

  /** The last sample is half a millisecond short of the ramp's end, where a fade reaches 0. */
  function addRampTo(atMs: number): void {
    const sample = levels[atMs - 1];
    const slope = (sample - last().intensity) / (atMs - last().atMs - 0.5);
    const intensity = sample > 0 ? round3(clamp(sample + slope / 2, 0, 1)) : 0;
    points.push({ atMs, intensity, sharpness: sharpness[atMs - 1] });
  }

  function followBuzzUntil(endMs: number): void {
    while (endMs - last().atMs >= MIN_RAMP_MS && points.length <= maxPoints + 1) {
      const from = last();
      let toMs = Math.min(endMs, from.atMs + MAX_RAMP_MS);
      toMs = reach(levels, from.atMs, from.intensity, toMs, INTENSITY_TOLERANCE);
      toMs = reach(sharpness, from.atMs, sharpness[from.atMs], toMs, SHARPNESS_TOLERANCE);
      const earliestMs = from.atMs + MIN_RAMP_MS;
      if (toMs >= earliestMs) addRampTo(toMs);
      else addBuzzPoint(earliestMs, furthestSample(levels, from, earliestMs));
    }
  }

  taps.forEach((tap, index) => {
    const ducked = duckedLevel(levels, tap);
    // The foot of the tap needs a whole ramp before it, and needs no other point there in a silence.
    followBuzzUntil(tap.atMs - MIN_RAMP_MS);
    const before = points[points.length - 2];
    const isSilent = ducked === 0 && last().intensity === 0 && before?.intensity === 0;
    if (isSilent && tap.atMs - before.atMs <= MAX_RAMP_MS) points.pop();
    if (tap.atMs >= MIN_RAMP_MS) points.push({ ...tap, intensity: ducked });
    const peakMs = tap.atMs + MIN_RAMP_MS;
    points.push({ ...tap, atMs: peakMs, intensity: Math.max(tap.intensity, levels[peakMs]) });
    const settledMs = peakMs + Math.max(MIN_RAMP_MS, tap.lengthMs);
    if (settledMs + MIN_RAMP_MS <= (taps[index + 1]?.atMs ?? Infinity)) addBuzzPoint(settledMs, settledMs);
  });

  let endMs = levels.length;
  while (endMs > last().atMs && levels[endMs - 1] === 0) endMs--;
  followBuzzUntil(endMs);
  if (last().atMs < endMs) followBuzzUntil(last().atMs + MIN_RAMP_MS);
  if (last().intensity > 0) points.push({ ...last(), atMs: last().atMs + MIN_RAMP_MS, intensity: 0 });
  return points;
}

/** A silent point takes the sharpness of the sound beside it, or that sound would slide in pitch. */
function sharpnessAt(points: readonly Point[], index: number): number {
  const near = [points[index], points[index + 1], points[index - 1]];
  return (near.find(point => point?.intensity > 0) ?? points[index]).sharpness;
}

/** Null if the track needs more points than the phone takes, or has taps too close to rise and fall. */
export function planEnvelope(track: Track, phoneMaxPoints: number = MAX_POINTS): EnvelopeEffect | null {
  const { taps, bars } = track;
  const maxPoints = Math.min(phoneMaxPoints, MAX_POINTS);
  const isCrowded = taps.some((tap, i) => i > 0 && tap.atMs - taps[i - 1].atMs < 2 * MIN_RAMP_MS);
  if (isCrowded || maxPoints < 2 * Math.max(1, taps.length)) return null;
  if (bars.length > MAX_POINTS || pointCount(bars) > MAX_DRAWN_POINTS) return null;

  const traced = tracePoints(track, maxPoints);
  const points = traced.slice(1);
  const intensities = points.map(point => round3(point.intensity));
  if (points.length > maxPoints || !intensities.some(intensity => intensity > 0)) return null;
  return {
    tier: 'envelope',
    timings: points.map((point, i) => point.atMs - traced[i].atMs),
    intensities,
    sharpnesses: points.map((_, i) => round3(sharpnessAt(points, i))),
  };
}
