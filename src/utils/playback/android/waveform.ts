import { trackSteps, type Tolerance } from './steps';
import type { Track } from './track';
import type { WaveformEffect } from './types';

export const MAX_AMPLITUDE = 255;
const AMPLITUDE_SPREAD = 3 / MAX_AMPLITUDE;

const tolerance: Tolerance = intensity => Math.sqrt(intensity * intensity + AMPLITUDE_SPREAD) - intensity;

/** Felt intensity grows as the root of amplitude. Only silence becomes 0. */
function amplitudeOf(intensity: number): number {
  return intensity > 0 ? Math.round(intensity * intensity * MAX_AMPLITUDE) || 1 : 0;
}

export function planWaveform(track: Track): WaveformEffect {
  const timings: number[] = [];
  const amplitudes: number[] = [];
  for (const { fromMs, toMs, level } of trackSteps(track, tolerance)) {
    const amplitude = amplitudeOf(level);
    const last = timings.length - 1;
    if (amplitude === amplitudes[last]) timings[last] += toMs - fromMs;
    else {
      timings.push(toMs - fromMs);
      amplitudes.push(amplitude);
    }
  }
  return { tier: 'waveform', timings, amplitudes };
}
