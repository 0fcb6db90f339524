import type { DecodedSound } from '../services/audio';

/** An opened sound file. Its samples are read only when asked for, so a long one opens at once. */
export interface Recording {
  sampleRate: number;
  /** In samples. */
  length: number;
  seconds: number;
  /** `count` mono samples, `stride` apart. Those past the end are silent. */
  read(from: number, count: number, stride?: number): Float32Array;
}

/** Adds `gain` times a channel's samples, `stride` apart, to the whole of `out`. */
export type Channel = (out: Float32Array, from: number, stride: number, gain: number) => void;

const POLARITY_PROBES = 4099;

/** Whether one channel is nearly the other upside down, so that their sum would be silence. */
function cancel(left: Channel, right: Channel, length: number): boolean {
  const count = Math.min(length, POLARITY_PROBES);
  const power = (polarity: number): number => {
    const probes = new Float32Array(count);
    left(probes, 0, Math.floor(length / count), 1);
    right(probes, 0, Math.floor(length / count), polarity);
    return probes.reduce((sum, sample) => sum + sample * sample, 0);
  };
  return power(1) * 20 < power(-1);
}

export function mixChannels(channels: Channel[], length: number, sampleRate: number): Recording {
  const gains = channels.map(() => 1 / channels.length);
  if (channels.length === 2 && cancel(channels[0], channels[1], length)) gains[1] *= -1;
  return {
    sampleRate,
    length,
    seconds: length / sampleRate,
    read(from, count, stride = 1) {
      const samples = new Float32Array(count);
      const inside = samples.subarray(0, Math.max(0, Math.ceil((length - from) / stride)));
      channels.forEach((add, i) => add(inside, from, stride, gains[i]));
      return samples;
    },
  };
}

export function recordingOf({ channels, sampleRate }: DecodedSound): Recording {
  const adders = channels.map((samples): Channel => (out, from, stride, gain) => {
    for (let i = 0, at = from, end = out.length; i < end; i++, at += stride) out[i] += samples[at] * gain;
  });
  return mixChannels(adders, channels[0].length, sampleRate);
}
