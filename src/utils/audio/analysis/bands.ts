import { clamp } from '../../pattern/precision';
import { SAMPLE_RATE } from '../sound';

/** The power in each band of pitch, over 32 ms. */
export type Frame = Float32Array;

export const FFT_SIZE = 512;
const BANDS_PER_OCTAVE = 8;
const ROUND_HZ = 70;
const SHARP_HZ = 5000;
/** No one band counts for more than 13 dB. */
const MAX_RISE = 20;
const TREBLE_HZ = 3000;

/** The first bin of each band, and the end of the last. The lowest two bins hold any constant offset. */
export const BAND_EDGES = [2];
for (let edge = 2; edge < FFT_SIZE / 2; BAND_EDGES.push(edge)) {
  edge = clamp(Math.round(edge * 2 ** (1 / BANDS_PER_OCTAVE)), edge + 1, FFT_SIZE / 2);
}

const WIDTHS = BAND_EDGES.slice(1).map((edge, band) => edge - BAND_EDGES[band]);
export const BANDS = WIDTHS.length;
const FIRST_TREBLE_BAND = BAND_EDGES.findIndex(edge => (edge * SAMPLE_RATE) / FFT_SIZE >= TREBLE_HZ);

// A narrow band wavers more by chance, so it has to rise further and counts for less.
const MARGINS = WIDTHS.map(width => Math.exp(0.6 / Math.sqrt(width)));
const WEIGHTS = WIDTHS.map(width => width ** 0.25);
const TOTAL_WEIGHT = WEIGHTS.reduce((sum, weight) => sum + weight);

const BRIGHTNESS = WIDTHS.map((width, band) => {
  const hertz = ((BAND_EDGES[band] + (width - 1) / 2) * SAMPLE_RATE) / FFT_SIZE;
  return Math.log(hertz / ROUND_HZ) / Math.log(SHARP_HZ / ROUND_HZ);
});

export function powerOf(frame: Frame, firstBand: number = 0): number {
  let power = 0;
  for (let band = firstBand; band < BANDS; band++) power += frame[band];
  return power;
}

/** Where the power lies, from 0 for a bass drum to 1 for a hi-hat. */
export function brightnessOf(frame: Frame): number {
  let weighted = 0;
  for (let band = 0; band < BANDS; band++) weighted += frame[band] * BRIGHTNESS[band];
  return clamp(weighted / (powerOf(frame) || 1), 0, 1);
}

/** The most that each band reaches in any of the frames. */
export function ceilingOf(frames: readonly Frame[]): Frame {
  const ceiling = new Float32Array(BANDS);
  for (const frame of frames) {
    for (let band = 0; band < BANDS; band++) if (frame[band] > ceiling[band]) ceiling[band] = frame[band];
  }
  return ceiling;
}

/** Spectral flux: the mean logarithm of how far each band has risen. Power under `floor` hardly counts. */
export function riseOver(before: Frame, frame: Frame, floor: number): number {
  let sum = 0;
  for (let band = 0; band < BANDS; band++) {
    const rise = (frame[band] + floor) / ((before[band] + floor) * MARGINS[band]);
    if (rise > 1) sum += WEIGHTS[band] * Math.log(Math.min(MAX_RISE, rise));
  }
  return sum / TOTAL_WEIGHT;
}

/** The flux of the treble as one band. It hears a hi-hat in a snare's hiss, which no narrow band can. */
export function trebleRiseOver(before: Frame, frame: Frame, floor: number): number {
  const treble = (of: Frame): number => powerOf(of, FIRST_TREBLE_BAND) + floor * (BANDS - FIRST_TREBLE_BAND);
  return Math.log(clamp(treble(frame) / treble(before), 1, MAX_RISE));
}
