import type { Sound } from '../services/audio';

/** Of every sound that Thrum plays: ample for a phone's speaker, and a whole 16 samples a millisecond. */
export const SAMPLE_RATE = 16000;
export const PCM16_PEAK = 32767;

export function soundSeconds({ samples, sampleRate }: Sound): number {
  return samples.length / sampleRate;
}

/** Never empty, since no platform plays a sound without samples. */
export function silentSound(seconds: number): Sound {
  const length = Math.max(1, Math.round(seconds * SAMPLE_RATE));
  return { samples: new Float32Array(length), sampleRate: SAMPLE_RATE };
}

export function toPcm16(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  for (let i = 0, end = pcm.length; i < end; i++) pcm[i] = samples[i] * PCM16_PEAK;
  return pcm;
}

/** Sounds of Thrum's own rate as one, cut or padded to `seconds` so that it loops with a pattern. */
export function mixSounds(sounds: readonly Sound[], seconds: number): Sound {
  const mix = silentSound(seconds);
  const out = mix.samples;
  const gain = 1 / sounds.length;
  for (const { samples } of sounds) {
    const end = Math.min(samples.length, out.length);
    if (gain === 1) out.set(samples.subarray(0, end));
    else for (let i = 0; i < end; i++) out[i] += samples[i] * gain;
  }
  return mix;
}

export function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let i = 0, end = samples.length; i < end; i++) {
    const sample = samples[i];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}
