import FFT from 'fft.js';
import type { Job } from '../../job';
import { BAND_EDGES, BANDS, FFT_SIZE, powerOf, type Frame } from './bands';
import { SAMPLE_RATE } from '../sound';

const HOP = 160;
export const FRAME_SECONDS = HOP / SAMPLE_RATE;

/** Frame `i` is centred on sample `i * HOP`. */
export interface Spectrum {
  frames: Frame[];
  /** Of each frame. */
  powers: Float32Array;
}

export function* spectrumOf(samples: Float32Array): Job<Spectrum> {
  const fft = new FFT(FFT_SIZE);
  const taper = Array.from({ length: FFT_SIZE }, (_, i) => Math.sin((Math.PI * i) / FFT_SIZE) ** 2);
  const input = new Float64Array(FFT_SIZE);
  const bins: number[] = fft.createComplexArray();
  const frames: Frame[] = [];
  const powers = new Float32Array(Math.ceil(samples.length / HOP));
  for (let t = 0; t < powers.length; t++) {
    const start = t * HOP - FFT_SIZE / 2;
    const end = Math.min(FFT_SIZE, samples.length - start);
    input.fill(0);
    for (let i = Math.max(0, -start); i < end; i++) input[i] = samples[start + i] * taper[i];
    fft.realTransform(bins, input);

    const frame = new Float32Array(BANDS);
    for (let band = 0, i = 2 * BAND_EDGES[0]; band < BANDS; band++) {
      let power = 0;
      for (const next = 2 * BAND_EDGES[band + 1]; i < next; i++) power += bins[i] * bins[i];
      frame[band] = power;
    }
    frames.push(frame);
    powers[t] = powerOf(frame);
    yield t / powers.length;
  }
  return { frames, powers };
}
