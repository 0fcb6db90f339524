import { stage, type Job } from '../../job';
import type { Sound } from '../../services/audio';
import { brightnessOf, ceilingOf, powerOf } from './bands';
import { findOnsets } from './onsets';
import { peakOf, soundSeconds } from '../sound';
import { FRAME_SECONDS, spectrumOf, type Spectrum } from './spectrum';

interface Tap {
  time: number;
  intensity: number;
  sharpness: number;
  clarity: number;
}

/** Levels every `BODY_STEP` seconds. */
export interface Body {
  intensity: Float32Array;
  sharpness: Float32Array;
  seconds: number;
}

/** All that a sound could give, at any setting of the controls. */
export interface Analysis {
  taps: Tap[];
  body: Body;
}

const FRAMES_PER_STEP = 2;
export const BODY_STEP = FRAMES_PER_STEP * FRAME_SECONDS;

/** Intensity is the root of amplitude, as in every export, and amplitude is the root of power. */
const intensityOf = (power: number, loudest: number): number => (power / loudest) ** 0.25;

function* followBody({ frames }: Spectrum, seconds: number): Job<Body> {
  const powers = new Float32Array(Math.ceil(frames.length / FRAMES_PER_STEP));
  const sharpness = new Float32Array(powers.length);
  for (let i = 0; i < powers.length; i++) {
    const t = i * FRAMES_PER_STEP;
    const frame = ceilingOf(frames.slice(Math.max(0, t - 1), t + 1));
    powers[i] = powerOf(frame);
    sharpness[i] = brightnessOf(frame);
    yield i / powers.length;
  }
  const loudest = peakOf(powers) || 1;
  return { intensity: powers.map(power => intensityOf(power, loudest)), sharpness, seconds };
}

/** Takes a sound from `cutSound`. */
export function* analyseSound(sound: Sound): Job<Analysis> {
  const spectrum = yield* stage(spectrumOf(sound.samples), 0, 0.8);
  const onsets = yield* stage(findOnsets(sound.samples, spectrum), 0.8, 0.97);
  const body = yield* stage(followBody(spectrum, soundSeconds(sound)), 0.97, 1);
  // The loudest hit is at full strength, unless the rest of the sound dwarfs it.
  const loudest = onsets.reduce((most, onset) => Math.max(most, onset.power), peakOf(spectrum.powers) / 2);
  const taps = onsets.map(({ time, clarity, power, brightness }) => ({
    time,
    clarity,
    intensity: intensityOf(power, loudest),
    sharpness: brightness,
  }));
  return { taps, body };
}
