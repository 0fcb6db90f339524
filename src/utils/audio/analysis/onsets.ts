import type { Job } from '../../job';
import { clamp } from '../../pattern/precision';
import { attackTime } from './attackTime';
import { brightnessOf, ceilingOf, powerOf, riseOver, trebleRiseOver, type Frame } from './bands';
import { peakOf } from '../sound';
import { FRAME_SECONDS, type Spectrum } from './spectrum';

interface Onset {
  time: number;
  /** How far it stands out. From 1 up it is a hit at the default sensitivity. */
  clarity: number;
  /** Power and brightness are of what the hit adds to whatever was already sounding. */
  power: number;
  brightness: number;
}

/** Anything less clear is not reported. */
export const MIN_CLARITY = 0.4;

// Spans of time, in frames.
/** A frame must top all of these before it, so that a low buzz is not a row of hits. */
const MEMORY = 5;
const PEAK_REACH = 3;
const SURROUNDINGS = 50;
const OPENING = 100;
const OPENING_STEP = 10;
/** A frame this far from an edge in the sound no longer hears it. */
const CLEAR = 2;

/** 60 dB under the loudest frame. */
const FLOOR = 1e-6;
const LEAST_FLUX = 0.032;
const FLUX_OVER_USUAL = 4;
/** 1.3 dB. */
const LEAST_TREBLE_RISE = 0.3;
const RISE_OVER_RIPPLE = 2;
const TREBLE_WEIGHT = 0.5;
/** Where loudness holds within 2 dB, only a great change of colour is a hit. */
const STEADY_RATIO = 1.6;
const LEAST_STEADY_FLUX = 0.5;
/** A band that drops 13 dB at once has been cut off. */
const CUT_RATIO = 20;

function around(values: Float32Array, t: number, reach: number): Float32Array {
  return values.subarray(Math.max(0, t - reach), t + reach + 1);
}

/** A little above the median, so that the hits themselves don't count. */
function usualFlux(flux: Float32Array, t: number): number {
  const ordered = around(flux, t, SURROUNDINGS).slice().sort();
  return ordered[Math.floor((ordered.length - 1) * 0.6)];
}

function isPeak(flux: Float32Array, t: number): boolean {
  for (let k = 1; k <= PEAK_REACH; k++) if (flux[t - k] >= flux[t] || flux[t + k] > flux[t]) return false;
  return true;
}

/** The treble ripples by chance, and in each cycle of a low buzz, so a rise counts by how far it tops that. */
function overRipple(rises: Float32Array, t: number): number {
  const last = Math.max(0, t - CLEAR);
  const ripple = peakOf(rises.subarray(Math.max(0, last - MEMORY), last));
  return Math.max(0, rises[t] - Math.max(LEAST_TREBLE_RISE, RISE_OVER_RIPPLE * ripple));
}

function isSteady(powers: Float32Array, t: number): boolean {
  const near = around(powers.subarray(CLEAR, -CLEAR), t - CLEAR, SURROUNDINGS / 2);
  const peaks: number[] = [];
  for (let i = MEMORY; i <= near.length; i += MEMORY) peaks.push(peakOf(near.subarray(i - MEMORY, i)));
  return peaks.length > 1 && Math.max(...peaks) < STEADY_RATIO * Math.min(...peaks);
}

/** What lasts through the opening is taken to have sounded before it, so a hiss starts with no hit. */
function backgroundOf(frames: readonly Frame[]): Frame {
  const end = clamp(frames.length - CLEAR, SURROUNDINGS, OPENING);
  const ceilings: Frame[] = [];
  for (let t = CLEAR + OPENING_STEP; t <= end; t += OPENING_STEP) {
    ceilings.push(ceilingOf(frames.slice(t - OPENING_STEP, t)));
  }
  return ceilings.reduce((least, ceiling) => least.map((power, band) => Math.min(power, ceiling[band])));
}

/** Finds hits as peaks of spectral flux that stand clear of the flux around them. */
export function* findOnsets(samples: Float32Array, { frames, powers }: Spectrum): Job<Onset[]> {
  const floor = peakOf(powers) * FLOOR;
  const background = backgroundOf(frames);
  const ceilingBefore = (t: number, count: number): Frame =>
    ceilingOf(t < count ? [background, ...frames.slice(0, Math.max(0, t))] : frames.slice(t - count, t));
  const ceilingFrom = (t: number): Frame => ceilingOf(frames.slice(t, t + PEAK_REACH));
  const bandFluxAt = (t: number): number => riseOver(ceilingBefore(t, MEMORY), frames[t], floor);

  // A very short sound has silence for its surroundings.
  const flux = new Float32Array(Math.max(frames.length, SURROUNDINGS));
  const trebleRises = new Float32Array(frames.length);
  for (let t = 0; t < frames.length; t++) {
    trebleRises[t] = trebleRiseOver(frames[t - CLEAR] ?? frames[t], frames[t], floor);
    flux[t] = bandFluxAt(t) + TREBLE_WEIGHT * overRipple(trebleRises, t);
    yield t / frames.length / 2;
  }

  const onsets: Onset[] = [];
  for (let t = 0; t < frames.length; t++) {
    if (flux[t] < LEAST_FLUX * MIN_CLARITY || !isPeak(flux, t)) continue;
    const before = ceilingBefore(t - 1, CLEAR);
    const after = ceilingFrom(t + CLEAR);
    const added = ceilingFrom(t).map((power, band) => Math.max(0, power - before[band]));
    const power = powerOf(added);

    const [heard, least] = isSteady(powers, t) ? [bandFluxAt(t), LEAST_STEADY_FLUX] : [flux[t], LEAST_FLUX];

    // A louder sound that is cut, here or by the file's start, clicks. Only what outlasts that is a hit.
    const cut =
      frames[t - CLEAR]?.map((was, band) => (was > CUT_RATIO * after[band] ? was : 0)) ?? background;
    const lasting = riseOver(before, frames[t + CLEAR] ?? before, floor);
    const rise = powerOf(cut) > power ? Math.min(heard, lasting) : heard;

    const clarity = rise / (least + FLUX_OVER_USUAL * usualFlux(flux, t));
    if (clarity >= MIN_CLARITY && power > floor) {
      onsets.push({
        time: attackTime(samples, t * FRAME_SECONDS),
        clarity,
        power,
        brightness: brightnessOf(added),
      });
    }
    yield (1 + t / frames.length) / 2;
  }
  return onsets;
}
